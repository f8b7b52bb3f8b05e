import { putRow, refuse } from '../commands/definition.js';
import { addTicketEvent } from './events.js';
import { canTransition, TICKET_STATUS_LABELS } from './status.js';

/** Returns the time of a transition: the device time, but never before the previous transition. */
export const getTransitionTime = (ticket, { at }) => Math.max(at, ticket.statusChangedAt);

/**
 * Moves `ticket` through `statuses` in order. The events of all but the last are marked `isSkipped`.
 * @param {object} [eventFields] Overrides for each timeline event.
 * @returns The ticket's change followed by one event per status, or a refusal if the table forbids a transition.
 */
export const transitionTicket = (ticket, statuses, context, eventFields = {}) => {
  const at = getTransitionTime(ticket, context);
  const events = [];
  let current = ticket;

  for (const toStatus of statuses) {
    const fromStatus = current.status;
    if (!canTransition(fromStatus, toStatus)) {
      return refuse(
        'invalid_transition',
        `This ticket is “${TICKET_STATUS_LABELS[fromStatus]}”, so it cannot change to “${TICKET_STATUS_LABELS[toStatus]}”.`,
      );
    }
    const isSkipped = toStatus !== statuses.at(-1);
    events.push(
      addTicketEvent(ticket, context, { type: 'status', fromStatus, toStatus, at, isSkipped, ...eventFields }),
    );
    current = {
      ...current,
      status: toStatus,
      statusChangedAt: at,
      statusTimes: { ...current.statusTimes, [toStatus]: at },
      version: current.version + 1,
    };
  }
  return [putRow('tickets', current), ...events];
};
