import { dateSchema, getTicketFilters } from '@mendward/domain';
import { LogTicketButton } from '../../components/dispatch/LogTicketButton';
import { TicketFilterBar } from '../../components/dispatch/TicketFilterBar';
import { createHistoryTable } from '../../components/dispatch/ticketTable';
import { TicketSearchPage } from '../../components/tickets/TicketSearchPage';
import { useNow } from '../../hooks/useNow';

export const AllTicketsScreen = ({ navigation, route: { params = {} } }) => {
  // The dates can come from a link, and formatting an invalid one throws.
  const choices = { ...params, from: dateSchema.safeParse(params.from).data, to: dateSchema.safeParse(params.to).data };
  return (
    <TicketSearchPage
      filters={getTicketFilters(choices)}
      table={createHistoryTable(useNow())}
      actions={<LogTicketButton />}
    >
      <TicketFilterBar choices={choices} onChange={navigation.setParams} onClear={() => navigation.replaceParams({})} />
    </TicketSearchPage>
  );
};
