import { compareByUrgency, isOverdue, isUnfinished } from '@mendward/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { ListPage } from '../../components/common';
import { AssignButton } from '../../components/dispatch/AssignButton';
import { TicketCard } from '../../components/tickets/TicketCard';
import { getTicketSearchFields } from '../../components/tickets/ticketFilters';
import { useNow } from '../../hooks/useNow';
import { useRows } from '../../hooks/useRows';

export const DispatchScreen = () => {
  const now = useNow();
  const tickets = useRows('tickets');
  const filters = [
    { value: 'board', label: 'To act on', matches: (ticket) => ticket.status === 'open' || isOverdue(ticket, now) },
    { value: 'open', label: 'All open' },
  ];

  return (
    <ListPage
      title="Dispatch Board"
      source={{ ...tickets, rows: tickets.rows.filter(isUnfinished) }}
      searchLabel="Reference, machine, hospital"
      getSearchFields={getTicketSearchFields}
      filters={filters}
      compareRows={compareByUrgency}
      empty="No tickets are open. New ones appear here as they are reported."
      emptyIcon={CircleCheck}
      renderRow={(ticket) => (
        <TicketCard ticket={ticket}>{ticket.status === 'open' && <AssignButton ticket={ticket} />}</TicketCard>
      )}
    />
  );
};
