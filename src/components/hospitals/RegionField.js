import { getRegionKey } from '@mendward/domain';
import { useRegionNames } from '../../hooks/useRegionNames';
import { matchesSearch } from '../../utils/search';
import { Chip, Row, Stack, TextField } from '../common';

const MAX_SUGGESTION_COUNT = 6;

/** A region's name. Those in use are suggested, because a misspelt one is offered to no regional technician. */
export const RegionField = ({ value, onChange, error }) => {
  const suggestions = useRegionNames()
    .filter((name) => matchesSearch([name], value) && getRegionKey(name) !== getRegionKey(value))
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <Stack gap="sm">
      <TextField
        label="Region"
        kind="name"
        hint="Its tickets are offered to this region’s technicians. Leave it empty to offer them to all."
        value={value}
        onChange={onChange}
        error={error}
      />
      {suggestions.length > 0 && (
        <Row isWrapping>
          {suggestions.map((name) => (
            <Chip key={name} role="button" label={name} onPress={() => onChange(name)} />
          ))}
        </Row>
      )}
    </Stack>
  );
};
