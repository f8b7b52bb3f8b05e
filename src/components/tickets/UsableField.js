import { ChoiceField, YES_NO_OPTIONS } from '../common';

export const UsableField = (fieldProps) => (
  <ChoiceField label="Can the machine be used?" options={YES_NO_OPTIONS} {...fieldProps} />
);
