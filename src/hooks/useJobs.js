import { compareByUrgency, getCurrentHold, isUnfinished } from '@mendward/domain';
import { getLocalDate } from '../utils/localTime';
import { useNow } from './useNow';
import { useRows } from './useRows';
import { useMember } from './useSession';
import { useTicketHistory } from './useTicketHistory';

/** Returns a source for each tab of My Jobs. Today holds maintenance visits as well as tickets. */
export const useJobs = (activeTab) => {
  const memberId = useMember().id;
  const today = getLocalDate(useNow());
  const tickets = useRows('tickets');
  const plannedVisits = useRows('visits').rows.filter((visit) => visit.status === 'planned');
  const done = useTicketHistory(
    [
      ['technicianId', '==', memberId],
      ['status', 'in', ['resolved', 'closed']],
    ],
    { isEnabled: activeTab === 'done' },
  );

  const assignedJobs = tickets.rows
    .filter((ticket) => ticket.technicianId === memberId && isUnfinished(ticket))
    .sort(compareByUrgency);
  const isDueByToday = (timestamp) => getLocalDate(timestamp) <= today;
  const isJobForToday = (ticket) => {
    const hold = getCurrentHold(ticket);
    if (hold) return hold.returnAt !== null && isDueByToday(hold.returnAt);
    const visit = plannedVisits.find(({ ticketId }) => ticketId === ticket.id);
    return !visit || 'en_route' in ticket.statusTimes || isDueByToday(visit.plannedStart);
  };
  const maintenanceVisits = plannedVisits.filter(
    (visit) => visit.contractId && (visit.isAttended || isDueByToday(visit.plannedStart)),
  );

  return {
    offered: { ...tickets, rows: tickets.rows.filter((ticket) => ticket.status === 'open').sort(compareByUrgency) },
    assigned: { ...tickets, rows: assignedJobs },
    today: { ...tickets, rows: [...assignedJobs.filter(isJobForToday), ...maintenanceVisits] },
    done,
  };
};
