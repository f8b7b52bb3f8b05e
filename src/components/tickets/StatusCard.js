import { getCurrentHold } from '@mendward/domain';
import { use, useEffect, useEffectEvent } from 'react';
import { PageScrollContext } from '../../hooks/useFieldScroll';
import { useNow } from '../../hooks/useNow';
import { AppText, Card, PillRow } from '../common';
import { getTicketPills } from './ticketPills';

/** The first card of a ticket's page. The page scrolls back to it when the user's own action changes the status. */
export const StatusCard = ({ ticket, headline, note }) => {
  const now = useNow();
  const scrollRef = use(PageScrollContext);
  const isOnHold = Boolean(getCurrentHold(ticket));
  const isDeclined = Boolean(ticket.decline);

  const handleStatusChange = useEffectEvent(() => {
    if (ticket.isPending) scrollRef.current.scrollTo({ y: 0 });
  });
  useEffect(() => handleStatusChange(), [ticket.status, isOnHold, isDeclined]);

  return (
    <Card gap="md">
      <AppText variant="title" role="status">
        {headline}
      </AppText>
      {note && (
        <AppText variant="detail" tone="textSecondary">
          {note}
        </AppText>
      )}
      <PillRow pills={getTicketPills(ticket, now)} />
    </Card>
  );
};
