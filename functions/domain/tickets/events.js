import { putRow } from '../commands/definition.js';
import { TICKET_STATUSES } from './status.js';

/**
 * Returns the change that adds an event to a ticket's timeline. One command may add one event per type and
 * target status. `fields` needs `type`, and may set `text`, `at`, `fromStatus`, `toStatus` and `summary`, the
 * heading that the timeline shows in place of the status label.
 */
export const addTicketEvent = (ticket, { actor, commandKey, at }, fields) =>
  putRow('events', {
    id: `${commandKey}_${fields.toStatus ?? fields.type}`,
    ticketId: ticket.id,
    hospitalId: ticket.hospitalId,
    actorId: actor.id,
    actorName: actor.displayName,
    fromStatus: null,
    toStatus: null,
    summary: null,
    text: null,
    at: Math.max(at, ticket.createdAt),
    ...fields,
  });

const getStatusRank = (event) => (event.toStatus ? TICKET_STATUSES.indexOf(event.toStatus) : TICKET_STATUSES.length);

/** Sort comparator: oldest first, and simultaneous transitions in the order of the status table. */
export const compareEvents = (first, second) => first.at - second.at || getStatusRank(first) - getStatusRank(second);
