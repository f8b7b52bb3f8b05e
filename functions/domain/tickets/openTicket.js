import { insertRow } from '../commands/definition.js';
import { copyMachine } from './copies.js';
import { addTicketEvent } from './events.js';
import { getSlaDueAt } from './priority.js';
import { getTicketReference } from './reference.js';
import { flagForReview } from './review.js';

const INITIAL_FIELDS = {
  status: 'open',
  version: 1,
  technicianId: null,
  technician: null,
  previousTechnicianIds: [],
  decline: null,
  isMachineUsable: true,
  isHarmReported: false,
  diagnosisAnswers: [],
  coverage: null,
  etaMinutes: null,
  holds: [],
  wasPriorityLowered: false,
  resolvedAt: null,
  autoCloseAt: null,
  outcome: null,
  wasOutOfUse: null,
  wasFinishedWithoutVisit: false,
  previousTicketId: null,
  followUpTicketId: null,
  needsReview: false,
  reviewReasons: [],
  isEscalated: false,
  isBreachNotified: false,
};

/**
 * Returns the changes that open a ticket on `machine`: the ticket and its first event.
 * @param {object} fields Needs `id`, `priority`, `description`, and the fields from `copyHospital`.
 */
export const openTicket = (machine, fields, context) => {
  const { actor, at, now } = context;
  const ticket = {
    ...INITIAL_FIELDS,
    reference: getTicketReference(fields.id),
    machineId: machine.id,
    machine: copyMachine(machine),
    createdBy: actor.id,
    createdByName: actor.displayName,
    statusTimes: { open: now },
    statusChangedAt: now,
    reportedAt: at,
    createdAt: now,
    slaDueAt: getSlaDueAt(fields.priority, now),
    ...fields,
  };
  return [
    insertRow('tickets', ticket.isHarmReported ? flagForReview(ticket, 'harm') : ticket),
    addTicketEvent(ticket, context, { type: 'status', toStatus: 'open', summary: 'Reported' }),
  ];
};
