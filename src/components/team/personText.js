import { formatCount, isActiveTechnician } from '@mendward/domain';
import { formatAge, formatCalendarDate } from '../../utils/format';
import { PENDING_PILL } from '../tickets/ticketPills';

// Each `person` here is a row of `usePeople`.

/** Returns the hospital of a member of staff, the regions of a technician, or undefined for a manager. */
export const formatWorkplace = ({ role, regionNames, hospitalName }) =>
  role === 'technician' ? regionNames.join(', ') || 'All regions' : hospitalName;

/** Returns the pills that say how free a technician is. */
export const getWorkloadPills = ({ isAway, awayUntil, currentJob, jobs }) => [
  isAway && { label: `Away until ${formatCalendarDate(awayUntil)}`, tone: 'danger' },
  currentJob && { label: currentJob.status === 'en_route' ? 'Travelling' : 'On a job', tone: 'primary' },
  { label: formatCount(jobs.length, 'active job') },
];

export const getPersonPills = (person, now) => [
  ...(isActiveTechnician(person) ? getWorkloadPills(person) : []),
  person.isInvite && !person.isPending && { label: `Invited ${formatAge(person.sentAt, now)}`, tone: 'warning' },
  person.active === false && { label: 'Deactivated', tone: 'danger' },
  person.isPending && PENDING_PILL,
];
