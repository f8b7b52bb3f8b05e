export const TICKET_STATUS_TONES = {
  open: 'warning',
  assigned: 'primary',
  accepted: 'primary',
  en_route: 'primary',
  on_site: 'primary',
  in_progress: 'primary',
  resolved: 'good',
  closed: 'textSecondary',
  cancelled: 'textSecondary',
};

export const PRIORITY_TONES = { low: 'textSecondary', normal: 'textSecondary', high: 'warning', critical: 'danger' };

export const MACHINE_STATUS_TONES = {
  operational: 'good',
  faulty: 'danger',
  under_service: 'warning',
  retired: 'textSecondary',
};

export const OUTCOME_TONES = {
  repaired: 'good',
  no_fault_found: 'good',
  fixed_remotely: 'good',
  duplicate: 'textSecondary',
  beyond_repair: 'danger',
  passed: 'good',
  fault_found: 'danger',
  not_available: 'warning',
};
