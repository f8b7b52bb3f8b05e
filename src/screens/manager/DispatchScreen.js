import { compareByUrgency, isOverdue, isTechnicianOut, isUnfinished } from '@mendward/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button, IconButton, ListPage } from '../../components/common';
import { AssignSheet } from '../../components/dispatch/AssignSheet';
import { TicketCard } from '../../components/tickets/TicketCard';
import { getTicketSearchFields } from '../../components/tickets/ticketFilters';
import { useNow } from '../../hooks/useNow';
import { useRows } from '../../hooks/useRows';

const needsTechnician = (ticket) => ticket.status === 'open' || ticket.decline !== null;

const createFilters = (now) => [
  {
    value: 'board',
    label: 'To act on',
    matches: (ticket) => needsTechnician(ticket) || isOverdue(ticket, now),
    empty: 'Every ticket has a technician, and none is overdue.',
  },
  { value: 'unassigned', label: 'Unassigned', matches: (ticket) => ticket.status === 'open' },
  { value: 'overdue', label: 'Overdue', matches: (ticket) => isOverdue(ticket, now) },
  { value: 'down', label: 'Machine down', matches: (ticket) => !ticket.isMachineUsable },
  { value: 'out', label: 'Technician out', matches: isTechnicianOut },
  { value: 'open', label: 'All open' },
];

export const DispatchScreen = ({ navigation }) => {
  const tickets = useRows('tickets');
  // Held here rather than in a row, because the list reuses rows for other tickets as it changes.
  const [ticketToAssign, setTicketToAssign] = useState(null);

  const renderRow = (ticket) => (
    <TicketCard ticket={ticket}>
      {needsTechnician(ticket) && (
        <Button label={ticket.technician ? 'Hand over' : 'Assign'} onPress={() => setTicketToAssign(ticket)} />
      )}
    </TicketCard>
  );
  return (
    <>
      <ListPage
        title="Dispatch Board"
        actions={<IconButton icon={Plus} label="Log a ticket" onPress={() => navigation.navigate('NewTicket')} />}
        source={{ ...tickets, rows: tickets.rows.filter(isUnfinished) }}
        searchLabel="Reference, machine, hospital"
        getSearchFields={getTicketSearchFields}
        filters={createFilters(useNow())}
        compareRows={compareByUrgency}
        empty="No tickets are open. New ones appear here as they are reported."
        emptyIcon={CircleCheck}
        renderRow={renderRow}
      />
      {ticketToAssign && <AssignSheet ticket={ticketToAssign} onClose={() => setTicketToAssign(null)} />}
    </>
  );
};
