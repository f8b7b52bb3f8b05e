import { readRequired } from '../commands/definition.js';
import { getZonedDate, HOUR_MS } from '../common/time.js';

export const MAX_MACHINES_PER_VISIT = 200;
const VISIT_DURATION_MS = 2 * HOUR_MS;

const INITIAL_FIELDS = {
  status: 'planned',
  ticketId: null,
  contractId: null,
  roundDate: null,
  technicianId: null,
  technician: null,
  assignedTechnicianIds: [],
  outcomes: {},
  isAttended: false,
  isMissAcknowledged: false,
  rescheduleRequest: null,
  signatoryName: null,
  signature: null,
  finishedAt: null,
  isArchived: false,
};

/** Reads the visit that `payload.visitId` names. */
export const VISIT_READ = readRequired('visits', ({ payload }) => payload.visitId);

/** Returns the machine fields that a visit carries. */
export const copyVisitMachine = ({ id, name, serial, udi, location }) => ({ id, name, serial, udi, location });

/** True once the machine has been checked on this visit. One that was not available is still due. */
export const isMachineServiced = (visit, machineId) => ['passed', 'fault_found'].includes(visit.outcomes[machineId]);

/** Returns `visit` with `fields` applied and its derived fields recomputed. Every change goes through this. */
export const updateVisit = (visit, fields) => {
  const updated = { ...visit, ...fields };
  const isOutstanding = updated.status !== 'done' && !updated.isArchived;
  const isUnacknowledgedMiss = updated.status === 'missed' && !updated.isMissAcknowledged;
  return {
    ...updated,
    plannedEnd: updated.plannedStart + VISIT_DURATION_MS,
    assignedTechnicianIds: [...new Set([...updated.assignedTechnicianIds, updated.technicianId])].filter(Boolean),
    servicedCount: updated.machines.filter(({ id }) => isMachineServiced(updated, id)).length,
    needsAttention: isOutstanding && (isUnacknowledgedMiss || updated.rescheduleRequest !== null),
  };
};

/** Returns a new visit from `id`, `orgId`, `createdAt`, `plannedStart`, `machines` and the hospital's copy. */
export const buildVisit = (fields) => updateVisit(INITIAL_FIELDS, fields);

/** Returns `visit` planned for `plannedStart`, which also answers a miss or a reschedule request. */
export const moveVisit = (visit, plannedStart) =>
  updateVisit(visit, { plannedStart, status: 'planned', rescheduleRequest: null, isMissAcknowledged: false });

/** True when nobody attended a planned visit by the end of its day in `timeZone`. */
export const isVisitMissed = (visit, now, timeZone) =>
  visit.status === 'planned' &&
  !visit.isAttended &&
  !visit.isArchived &&
  getZonedDate(visit.plannedStart, timeZone) < getZonedDate(now, timeZone);

/** Returns the ids of the planned visits that overlap another of the same technician. */
export const findClashingVisitIds = (visits) => {
  const assignedVisits = visits.filter((visit) => visit.status === 'planned' && visit.technicianId);
  const previousByTechnician = new Map();
  const clashingIds = new Set();

  for (const visit of assignedVisits.sort((first, second) => first.plannedStart - second.plannedStart)) {
    const previous = previousByTechnician.get(visit.technicianId);
    if (previous && visit.plannedStart < previous.plannedEnd) clashingIds.add(previous.id).add(visit.id);
    previousByTechnician.set(visit.technicianId, visit);
  }
  return clashingIds;
};

/** Returns the machines serviced and due, over the maintenance visits whose round has come by `date` or was begun. */
export const countMaintenance = (visits, date) => {
  const dueVisits = visits.filter(
    (visit) => visit.contractId && !visit.isArchived && (visit.roundDate <= date || visit.isAttended),
  );
  return {
    servicedCount: dueVisits.reduce((total, visit) => total + visit.servicedCount, 0),
    dueCount: dueVisits.reduce((total, visit) => total + visit.machines.length, 0),
  };
};
