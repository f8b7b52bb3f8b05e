import { useDispatchQueue } from '../../hooks/useDispatchQueue';
import { Pill } from '../common';

/** The number of tickets that wait for a dispatcher, if there are any. */
export const DispatchBadge = () => {
  const { source, needsAction } = useDispatchQueue();
  const ticketCount = source.rows.filter(needsAction).length;
  return ticketCount > 0 && <Pill label={ticketCount} tone="warning" />;
};
