import { getTicketFilters } from '@mendward/domain';
import Plus from 'lucide-react-native/icons/plus';
import { IconButton } from '../../components/common';
import { TicketFilterBar } from '../../components/dispatch/TicketFilterBar';
import { TicketSearchPage } from '../../components/tickets/TicketSearchPage';

export const AllTicketsScreen = ({ navigation, route: { params: choices = {} } }) => (
  <TicketSearchPage
    filters={getTicketFilters(choices)}
    actions={<IconButton icon={Plus} label="Log a ticket" onPress={() => navigation.navigate('NewTicket')} />}
  >
    <TicketFilterBar choices={choices} onChange={navigation.setParams} />
  </TicketSearchPage>
);
