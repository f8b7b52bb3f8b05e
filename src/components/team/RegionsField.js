import { useRegionNames } from '../../hooks/useRegionNames';
import { Chip, FieldFrame, Row } from '../common';

/** Chooses among the regions that hospitals have. */
export const RegionsField = ({ value, onChange, error }) => {
  const names = useRegionNames(value);
  const toggleRegion = (name) =>
    onChange(value.includes(name) ? value.filter((other) => other !== name) : [...value, name]);
  const hint =
    names.length === 0
      ? 'No hospital has a region yet, so they are offered every job.'
      : 'With none chosen, they are offered jobs everywhere.';

  return (
    <FieldFrame label="Regions" hint={hint} error={error}>
      <Row isWrapping>
        {names.map((name) => (
          <Chip
            key={name}
            role="checkbox"
            label={name}
            isSelected={value.includes(name)}
            onPress={() => toggleRegion(name)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
};
