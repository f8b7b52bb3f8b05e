import { PRIORITY_LABELS, SLA_HOURS } from '@mendward/domain';
import { ChoiceField, toOptions } from '../common';

const OPTIONS = toOptions(PRIORITY_LABELS);
const MEANINGS = {
  low: 'It can wait',
  normal: 'Work can carry on',
  high: 'Care is held up',
  critical: 'Patients depend on it now',
};

export const PriorityField = (fieldProps) => (
  <ChoiceField
    label="Priority"
    options={OPTIONS}
    hint={`${MEANINGS[fieldProps.value]}. Due to be fixed within ${SLA_HOURS[fieldProps.value]} hours.`}
    {...fieldProps}
  />
);
