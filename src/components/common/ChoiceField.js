import { Chip } from './Chip';
import { FieldFrame } from './FieldFrame';
import { Row } from './Layout';

export const YES_NO_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

/** Returns the `{ value, label }` options for an object of labels by value. */
export const toOptions = (labelsByValue) => Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));

/** One choice among a few `options`, all in view. */
export const ChoiceField = ({ options, value, onChange, ...frameProps }) => (
  <FieldFrame {...frameProps}>
    <Row isWrapping role="radiogroup" aria-label={frameProps.label}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  </FieldFrame>
);
