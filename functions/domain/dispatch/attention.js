import { DAY_MS, HOUR_MS, shiftDate } from '../common/time.js';
import { getContractedMachineIds, isContractEndingSoon } from '../contracts/coverage.js';
import { getCurrentHold } from '../jobs/holds.js';
import { isAwaitingAcceptance, isUnfinished } from '../tickets/status.js';
import { isActiveTechnician } from './assignTicket.js';

const BREACH_WARNING_MS = HOUR_MS;
const LONG_HOLD_MS = 3 * DAY_MS;

const isAboutToBreach = (ticket, now) => now <= ticket.slaDueAt && ticket.slaDueAt - now <= BREACH_WARNING_MS;

// A hold with a return visit still ahead has been dealt with.
const isOnLongHold = (ticket, now) => {
  const hold = getCurrentHold(ticket);
  return hold !== null && now - hold.startedAt >= LONG_HOLD_MS && (hold.returnAt ?? 0) < now;
};

/** True when the contract ends soon, has no successor among `contracts`, and no manager has chosen to let it end. */
export const needsRenewal = (contract, contracts, today) => {
  if (!isContractEndingSoon(contract, today) || contract.acknowledgedEndDate === contract.endDate) return false;
  const hospitalContracts = contracts.filter(({ hospitalId }) => hospitalId === contract.hospitalId);
  const renewedIds = getContractedMachineIds(hospitalContracts, shiftDate(contract.endDate, 1));
  return !contract.machineIds.every((id) => renewedIds.has(id));
};

/** Returns the unfinished tickets whose technician is no longer an active one. It is empty until `members` load. */
export const findOrphanedTickets = (tickets, members) => {
  if (members.length === 0) return [];
  const technicianIds = new Set(members.filter(isActiveTechnician).map(({ id }) => id));
  return tickets.filter(
    (ticket) => isUnfinished(ticket) && ticket.technicianId && !technicianIds.has(ticket.technicianId),
  );
};

/** Returns what a manager should act on, most pressing first, as `{ id, kind, row }`. */
export const getAttentionItems = ({ tickets, visits, machines, contracts, members }, { now, today }) => {
  const openTickets = tickets.filter(isUnfinished);
  const rowsByKind = {
    unacceptedCritical: openTickets.filter((ticket) => ticket.priority === 'critical' && isAwaitingAcceptance(ticket)),
    harm: tickets.filter((ticket) => ticket.reviewReasons.includes('harm')),
    handedBack: openTickets.filter((ticket) => ticket.decline),
    technicianLeft: findOrphanedTickets(tickets, members),
    aboutToBreach: openTickets.filter((ticket) => isAboutToBreach(ticket, now)),
    longHold: openTickets.filter((ticket) => isOnLongHold(ticket, now)),
    missedVisit: visits.filter((visit) => visit.needsAttention && !visit.rescheduleRequest),
    rescheduleRequest: visits.filter((visit) => visit.needsAttention && visit.rescheduleRequest),
    provisionalMachine: machines.filter((machine) => machine.isProvisional),
    lateReport: tickets.filter((ticket) => ticket.reviewReasons.includes('late_report')),
    contractEnding: contracts.filter((contract) => needsRenewal(contract, contracts, today)),
  };
  return Object.entries(rowsByKind).flatMap(([kind, rows]) =>
    rows.map((row) => ({ id: `${kind}:${row.id}`, kind, row })),
  );
};
