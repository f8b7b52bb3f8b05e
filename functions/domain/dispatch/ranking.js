import { coversRegion } from '../access/regions.js';
import { isUnfinished } from '../tickets/status.js';
import { isActiveTechnician } from './assignTicket.js';

/** True through a technician's last day away. */
export const isAway = ({ awayUntil }, today) => awayUntil !== null && today <= awayUntil;

const compareCandidates = (first, second) =>
  Number(first.isAway) - Number(second.isAway) ||
  Number(second.isInRegion) - Number(first.isInRegion) ||
  first.jobCount - second.jobCount ||
  Number(second.didLastService) - Number(first.didLastService) ||
  first.technician.displayName.localeCompare(second.technician.displayName);

/**
 * Ranks the active technicians for `work`, a ticket or a visit: present before away, in its region before outside,
 * then by fewest active jobs, then whoever last serviced the machine.
 */
export const rankTechnicians = (work, { members, tickets, today }) => {
  const jobCounts = new Map();
  for (const { technicianId } of tickets.filter(isUnfinished))
    jobCounts.set(technicianId, (jobCounts.get(technicianId) ?? 0) + 1);

  return members
    .filter(isActiveTechnician)
    .map((technician) => ({
      id: technician.id,
      technician,
      isAway: isAway(technician, today),
      isInRegion: coversRegion(technician, work.region),
      jobCount: jobCounts.get(technician.id) ?? 0,
      didLastService: work.machine?.recentServices[0]?.technicianId === technician.id,
    }))
    .sort(compareCandidates);
};
