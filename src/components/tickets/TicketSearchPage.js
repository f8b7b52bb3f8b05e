import { parseTicketReference } from '@mendward/domain';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useSearchText } from '../../hooks/useSearchText';
import { useTicketSearch } from '../../hooks/useTicketSearch';
import { matchesSearch } from '../../utils/search';
import { AdaptiveList, Page, SearchField } from '../common';
import { TicketCard } from './TicketCard';
import { getTicketSearchFields } from './ticketFilters';

const getEmptyMessage = (search, filters) => {
  if (search) return 'No recent ticket matches. A whole reference or serial finds older ones too.';
  if (filters.length > 0) return 'There are no tickets here. Try another filter.';
  return 'No tickets yet. Every fault that is reported will be listed here.';
};

/** A paged, searchable list of the tickets that match `filters`. `children` are the controls that choose them. */
export const TicketSearchPage = ({ filters, table, children, ...pageProps }) => {
  const [search, setSearch] = useSearchText();
  const tickets = useTicketSearch(filters, search);
  const reference = parseTicketReference(search);
  const rows = tickets.rows.filter(
    (ticket) => ticket.reference === reference || matchesSearch(getTicketSearchFields(ticket), search),
  );

  const toolbar = (
    <>
      <SearchField label="Reference, serial or machine" value={search} onChange={setSearch} />
      {children}
    </>
  );
  return (
    <Page title="Tickets" toolbar={toolbar} isList isWide {...pageProps}>
      <AdaptiveList
        key={JSON.stringify(filters)}
        source={{ ...tickets, rows }}
        table={table}
        empty={getEmptyMessage(search, filters)}
        emptyIcon={ClipboardList}
        renderRow={(ticket) => <TicketCard ticket={ticket} />}
      />
    </Page>
  );
};
