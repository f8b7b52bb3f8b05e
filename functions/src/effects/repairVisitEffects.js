import {
  buildVisit,
  copyVisitMachine,
  getCurrentHold,
  moveVisit,
  updateCurrentHold,
  updateVisit,
} from '@mendward/domain';

// A ticket has one visit until its first hold, and at most one more after each hold.
const getVisitId = (ticket) => `${ticket.id}_${ticket.holds.length}`;

const buildRepairVisit = (ticket, plannedStart, now) => {
  const { orgId, hospitalId, hospital, region, technicianId, technician } = ticket;
  const machines = [copyVisitMachine({ ...ticket.machine, id: ticket.machineId })];
  return buildVisit({
    id: getVisitId(ticket),
    ticketId: ticket.id,
    orgId,
    hospitalId,
    hospital,
    region,
    technicianId,
    technician,
    machines,
    plannedStart,
    createdAt: now,
  });
};

// Returns what a change to a ticket means for the visit that it had before that change.
const getVisitUpdate = (before, ticket) => {
  const hasEntered = (status) => ticket.status === status && before.status !== status;
  if (hasEntered('cancelled')) return { isArchived: true };
  if (hasEntered('resolved') || ticket.holds.length > before.holds.length)
    return { status: 'done', finishedAt: ticket.statusChangedAt, rescheduleRequest: null };
  if (hasEntered('on_site') || (getCurrentHold(before) && !getCurrentHold(ticket)))
    return { status: 'planned', isAttended: true, rescheduleRequest: null };
  if (ticket.technicianId !== before.technicianId)
    return { technicianId: ticket.technicianId, technician: ticket.technician, rescheduleRequest: null };
  return null;
};

const followTicket = async ({ before, after: ticket }, { store, payload, now }) => {
  if (!before || ticket.technicianId === null) return;
  if (before.technicianId === null) {
    store.setRow('visits', buildRepairVisit(ticket, payload.plannedStart ?? ticket.statusChangedAt, now));
    return;
  }
  const fields = getVisitUpdate(before, ticket);
  const visit = fields && (await store.getRow('visits', getVisitId(before)));
  if (visit) store.setRow('visits', updateVisit(visit, fields));
};

const planReturn = async ({ before, after: ticket }, { store, now }) => {
  const returnAt = getCurrentHold(ticket)?.returnAt;
  if (!returnAt || returnAt === getCurrentHold(before)?.returnAt) return;
  const visit = await store.getRow('visits', getVisitId(ticket));
  store.setRow('visits', visit ? moveVisit(visit, returnAt) : buildRepairVisit(ticket, returnAt, now));
};

const updateHoldReturnTime = async ({ before, after: visit }, { store }) => {
  if (!visit.ticketId || visit.plannedStart === before.plannedStart) return;
  const ticket = await store.getRow('tickets', visit.ticketId);
  if (getCurrentHold(ticket)) store.setRow('tickets', updateCurrentHold(ticket, { returnAt: visit.plannedStart }));
};

export const repairVisitEffects = [
  { collection: 'tickets', run: followTicket },
  { collection: 'tickets', run: planReturn },
  { collection: 'visits', run: updateHoldReturnTime },
];
