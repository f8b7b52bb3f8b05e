import X from 'lucide-react-native/icons/x';
import { DateInput } from './DateInput';
import { FieldFrame } from './FieldFrame';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';

/** Edits a `YYYY-MM-DD` date, or with `mode="time"` an `HH:mm` time. An optional one can be cleared to null. */
export const DateField = ({ mode = 'date', value, onChange, isOptional, ...frameProps }) => (
  <FieldFrame {...frameProps}>
    <Row>
      <Stack isFlexible>
        <DateInput
          label={frameProps.label}
          mode={mode}
          value={value}
          onChange={onChange}
          isInvalid={Boolean(frameProps.error)}
        />
      </Stack>
      {isOptional && Boolean(value) && (
        <IconButton icon={X} label={`Clear ${frameProps.label}`} onPress={() => onChange(null)} />
      )}
    </Row>
  </FieldFrame>
);
