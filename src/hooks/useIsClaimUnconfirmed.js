import { findCachedRow } from '../services/sync/rows';
import { useMember, useSession } from './useSession';

/** True when the member has accepted an offer on this device, and the server has not agreed yet. */
export const useIsClaimUnconfirmed = (ticket) => {
  const { queryClient } = useSession().sync;
  const memberId = useMember().id;
  return (
    Boolean(ticket.isPending) &&
    ticket.technicianId === memberId &&
    findCachedRow(queryClient, 'tickets', ticket.id)?.technicianId !== memberId
  );
};
