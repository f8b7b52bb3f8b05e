import { MACHINE_STATUS_LABELS } from '@mendward/domain';

export const MACHINE_FILTERS = [
  { value: 'all', label: 'All' },
  ...Object.entries(MACHINE_STATUS_LABELS).map(([value, label]) => ({
    value,
    label,
    matches: (machine) => machine.status === value,
  })),
];
