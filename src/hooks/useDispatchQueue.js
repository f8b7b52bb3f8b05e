import { findOrphanedTickets, isOverdue, isUnfinished } from '@mendward/domain';
import { useMemo } from 'react';
import { useNow } from './useNow';
import { useRows } from './useRows';

/** Returns the `source` of unfinished tickets, and the predicates that select those waiting for a dispatcher. */
export const useDispatchQueue = () => {
  const now = useNow();
  const tickets = useRows('tickets');
  const rows = useMemo(() => tickets.rows.filter(isUnfinished), [tickets.rows]);
  const orphanedIds = new Set(findOrphanedTickets(rows, useRows('memberships').rows).map(({ id }) => id));

  const isOrphaned = (ticket) => orphanedIds.has(ticket.id);
  const isOverdueNow = (ticket) => isOverdue(ticket, now);
  const needsTechnician = (ticket) => ticket.status === 'open' || ticket.decline !== null || isOrphaned(ticket);
  const needsAction = (ticket) => needsTechnician(ticket) || isOverdueNow(ticket);
  return { source: { ...tickets, rows }, isOrphaned, isOverdueNow, needsTechnician, needsAction };
};
