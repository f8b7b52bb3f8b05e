import { compareByUrgency, isUnfinished } from '@mendward/domain';
import { useRows } from './useRows';
import { useMember } from './useSession';

/** Returns the technician's tickets as a source, with `jobsByTab`: the rows of each tab of My Jobs. */
export const useJobs = () => {
  const tickets = useRows('tickets');
  const memberId = useMember().id;
  const ownTickets = tickets.rows.filter((ticket) => ticket.technicianId === memberId);

  const jobsByTab = {
    offered: tickets.rows.filter((ticket) => ticket.status === 'open').sort(compareByUrgency),
    assigned: ownTickets.filter(isUnfinished).sort(compareByUrgency),
    done: ownTickets
      .filter((ticket) => ticket.resolvedAt !== null)
      .sort((first, second) => second.resolvedAt - first.resolvedAt),
  };
  return { ...tickets, jobsByTab };
};
