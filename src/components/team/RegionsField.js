import { getRegionKey } from '@mendward/domain';
import { useRows } from '../../hooks/useRows';
import { Chip, FieldFrame, Row } from '../common';

/** Chooses among the regions that hospitals have. */
export const RegionsField = ({ value, onChange, error }) => {
  const hospitals = useRows('hospitals').rows;
  const namesByKey = new Map([
    ...hospitals.filter((hospital) => hospital.regionName).map((hospital) => [hospital.region, hospital.regionName]),
    ...value.map((name) => [getRegionKey(name), name]),
  ]);
  const toggleRegion = (name) =>
    onChange(value.includes(name) ? value.filter((other) => other !== name) : [...value, name]);
  const hint =
    namesByKey.size === 0
      ? 'No hospital has a region yet, so they are offered every job.'
      : 'With none chosen, they are offered jobs everywhere.';

  return (
    <FieldFrame label="Regions" hint={hint} error={error}>
      <Row isWrapping>
        {[...namesByKey.values()].sort().map((name) => (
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
