import { computeDashboard, getAttentionItems, getFiguresQuery } from '@mendward/domain';
import { useNow } from './useNow';
import { useLiveQuery, useRows } from './useRows';
import { useMember } from './useSession';
import { useToday } from './useToday';

/** Returns the dashboard's figures, with the sources of the live ones (`tickets`) and the 30-day ones (`figures`). */
export const useDashboard = () => {
  const time = { now: useNow(), today: useToday() };
  const tickets = useRows('tickets');
  const figures = useLiveQuery(getFiguresQuery(useMember(), time.today));
  return { ...computeDashboard({ figures: figures.rows, tickets: tickets.rows }, time), tickets, figures };
};

/** Returns what needs a manager's attention, as a source. */
export const useAttentionItems = () => {
  const tickets = useRows('tickets');
  const rowsByName = {
    tickets: tickets.rows,
    visits: useRows('visits').rows,
    machines: useRows('machines').rows,
    contracts: useRows('contracts').rows,
    members: useRows('memberships').rows,
  };
  return { ...tickets, rows: getAttentionItems(rowsByName, { now: useNow(), today: useToday() }) };
};
