import { OUTCOME_LABELS } from '@mendward/domain';
import { OUTCOME_TONES } from '../../theme/tones';

export const getOutcomePill = (outcome) => ({ label: OUTCOME_LABELS[outcome], tone: OUTCOME_TONES[outcome] });

export const getReportPills = (report) => [
  report.visitId && { label: 'Maintenance' },
  getOutcomePill(report.outcome),
  report.isWithoutVisit && { label: 'Without a visit' },
  report.isLate && { label: 'Filed after the job had moved on', tone: 'warning' },
];
