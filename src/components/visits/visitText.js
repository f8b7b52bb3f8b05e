import { formatCount } from '@mendward/domain';
import { PENDING_PILL } from '../tickets/ticketPills';

export const compareVisits = (first, second) => first.plannedStart - second.plannedStart;

export const describeVisitWork = (visit) =>
  visit.ticketId
    ? `Repair: ${visit.machines[0].name}`
    : `Maintenance: ${formatCount(visit.machines.length, 'machine')}`;

const getStatusPill = ({ status, isAttended, isArchived }) => {
  if (isArchived) return { label: 'Cancelled' };
  if (status === 'done') return { label: 'Done', tone: 'good' };
  if (status === 'missed') return { label: 'Missed', tone: 'danger' };
  return { label: isAttended ? 'Under way' : 'Planned', tone: 'primary' };
};

export const getVisitPills = (visit) => [
  getStatusPill(visit),
  visit.contractId && visit.isAttended && { label: `${visit.servicedCount} of ${visit.machines.length} serviced` },
  !visit.technician && { label: 'No technician yet', tone: 'warning' },
  visit.rescheduleRequest && { label: 'Reschedule requested', tone: 'warning' },
  visit.isPending && PENDING_PILL,
];
