import { getTicketHistoryQuery, matchesFilters } from '@mendward/domain';
import { usePagedQuery } from './usePagedQuery';
import { useRows } from './useRows';
import { useMember } from './useSession';

/** Returns the tickets that match `filters`, newest first: the live ones, and older ones a page at a time. */
export const useTicketHistory = (filters, { isEnabled = true } = {}) => {
  const live = useRows('tickets');
  const history = usePagedQuery(getTicketHistoryQuery(useMember(), filters), { isEnabled });

  const liveIds = new Set(live.rows.map((ticket) => ticket.id));
  const rows = [
    ...live.rows.filter((ticket) => matchesFilters(ticket, filters)),
    ...history.rows.filter((ticket) => !liveIds.has(ticket.id)),
  ];
  return { ...(isEnabled ? history : live), rows: rows.sort((first, second) => second.createdAt - first.createdAt) };
};
