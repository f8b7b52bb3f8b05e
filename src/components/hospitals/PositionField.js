import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useCurrentPosition } from '../../hooks/useCurrentPosition';
import { formatPosition } from '../../utils/format';
import { Chip, Row, Stack, TextField } from '../common';

export const PositionField = ({ value, onChange, error }) => {
  const locate = useCurrentPosition((position) => onChange(formatPosition(position)));
  return (
    <Stack gap="sm">
      <TextField
        label="Position"
        placeholder="Latitude, longitude"
        hint="Paste it from a maps app. Without it there is no map or arrival time."
        value={value}
        onChange={onChange}
        error={error ?? locate.errorMessage}
      />
      <Row>
        <Chip
          role="button"
          icon={LocateFixed}
          label="Use where I am now"
          disabled={locate.isRunning}
          onPress={() => locate.run()}
        />
      </Row>
    </Stack>
  );
};
