import { getTicketHistoryQuery, isUnfinished, matchesFilters } from '@mendward/domain';
import { usePagedQuery } from './usePagedQuery';
import { useRows } from './useRows';
import { useMember } from './useSession';

/** Returns the tickets that match `filters`, newest first: the live ones, and older ones a page at a time. */
export const useTicketHistory = (filters, { isEnabled = true } = {}) => {
  const live = useRows('tickets');
  const history = usePagedQuery(getTicketHistoryQuery(useMember(), filters), { isEnabled });

  // Every unfinished ticket is live, so a paged row that is unfinished and not live is out of date.
  const liveIds = new Set(live.rows.map((ticket) => ticket.id));
  const olderRows = history.rows.filter((ticket) => !liveIds.has(ticket.id) && !isUnfinished(ticket));
  const rows = [...live.rows.filter((ticket) => matchesFilters(ticket, filters)), ...olderRows];
  return { ...(isEnabled ? history : live), rows: rows.sort((first, second) => second.createdAt - first.createdAt) };
};
