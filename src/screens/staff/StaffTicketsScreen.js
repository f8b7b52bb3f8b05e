import { FilterChips } from '../../components/common';
import { STAFF_TICKET_FILTERS } from '../../components/tickets/ticketFilters';
import { TicketSearchPage } from '../../components/tickets/TicketSearchPage';

export const StaffTicketsScreen = ({ navigation, route }) => {
  const { value, statuses } =
    STAFF_TICKET_FILTERS.find((filter) => filter.value === route.params?.filter) ?? STAFF_TICKET_FILTERS[0];
  return (
    <TicketSearchPage filters={statuses ? [['status', 'in', statuses]] : []}>
      <FilterChips
        options={STAFF_TICKET_FILTERS}
        value={value}
        onChange={(filter) => navigation.setParams({ filter })}
      />
    </TicketSearchPage>
  );
};
