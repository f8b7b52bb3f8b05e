import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { ListPage } from '../../components/common';
import { TicketCard } from '../../components/tickets/TicketCard';
import {
  compareNewestFirst,
  getTicketSearchFields,
  STAFF_TICKET_FILTERS,
} from '../../components/tickets/ticketFilters';
import { useRows } from '../../hooks/useRows';
import { useTicketHistory } from '../../hooks/useTicketHistory';

export const StaffTicketsScreen = ({ navigation, route }) => {
  const showsHistory = route.params?.filter === 'all';
  const liveTickets = useRows('tickets');
  const allTickets = useTicketHistory([], { isEnabled: showsHistory });

  return (
    <ListPage
      title="Tickets"
      source={showsHistory ? allTickets : liveTickets}
      searchLabel="Reference, machine or ward"
      getSearchFields={getTicketSearchFields}
      filters={STAFF_TICKET_FILTERS}
      compareRows={compareNewestFirst}
      empty="Your hospital has no tickets yet."
      emptyIcon={ClipboardList}
      emptyAction={{ label: 'Report an issue', onPress: () => navigation.navigate('NewTicket') }}
      renderRow={(ticket) => <TicketCard ticket={ticket} />}
    />
  );
};
