import { getTicketDetailQueries, isUnfinished } from '@mendward/domain';

/**
 * Keeps the timeline, attachments and reports of some tickets subscribed while no screen shows them: a
 * technician's own jobs, so that they open offline, and tickets with a queued command, so that its result is cached
 * before its preview ends.
 */
export const createDetailSubscriptions = (member, liveQueries) => {
  const unsubscribersByTicketId = new Map();

  return (tickets, outboxEntries) => {
    const ownJobs = tickets.filter((ticket) => ticket.technicianId === member.id && isUnfinished(ticket));
    const queuedTicketIds = outboxEntries
      .filter((entry) => !entry.refusal)
      .map((entry) => entry.command.payload.ticketId);
    const ticketIds = new Set([...ownJobs.map((ticket) => ticket.id), ...queuedTicketIds.filter(Boolean)]);

    for (const ticketId of ticketIds) {
      if (unsubscribersByTicketId.has(ticketId)) continue;
      unsubscribersByTicketId.set(
        ticketId,
        Object.values(getTicketDetailQueries(member, ticketId)).map(liveQueries.subscribe),
      );
    }
    for (const [ticketId, unsubscribers] of unsubscribersByTicketId) {
      if (ticketIds.has(ticketId)) continue;
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      unsubscribersByTicketId.delete(ticketId);
    }
  };
};
