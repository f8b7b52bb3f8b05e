/** Cancelled and duplicate tickets count in no figure. */
export const countsInFigures = (ticket) => ticket.status !== 'cancelled' && ticket.outcome !== 'duplicate';

/** True when a ticket was resolved by its due time and was not then reported as still broken. */
export const hasMetSla = (ticket) =>
  ticket.resolvedAt !== null && ticket.resolvedAt <= ticket.slaDueAt && !ticket.followUpTicketId;

/**
 * Returns what a ticket adds to the daily figures, as `{ date, counts }`. The server applies the difference between
 * a ticket's contributions before and after each change, so the figures always equal a recount.
 */
export const getFigureContributions = (ticket) => {
  if (!countsInFigures(ticket)) return [];
  const opening = { date: ticket.createdDate, counts: { opened: 1 } };
  if (ticket.resolvedAt === null) return [opening];

  const isClosed = ticket.status === 'closed';
  const counts = {
    resolved: 1,
    slaMet: Number(hasMetSla(ticket)),
    lowered: Number(ticket.wasPriorityLowered),
    closed: Number(isClosed),
    closedResolutionMs: isClosed ? ticket.resolvedAt - ticket.createdAt : 0,
  };
  return [opening, { date: ticket.resolvedDate, counts }];
};
