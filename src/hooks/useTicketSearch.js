import { MAX_SEARCHED_MACHINE_COUNT, normalizeText, parseTicketReference } from '@mendward/domain';
import { useRows } from './useRows';
import { useSearch } from './useSearch';
import { useTicketHistory } from './useTicketHistory';

const NO_MACHINES = [];

const getSerial = (machine) => [machine.serial];

/** Returns the paged tickets that match `filters`, plus any in the whole history whose reference or serial is `search`. */
export const useTicketSearch = (filters, search) => {
  const reference = parseTicketReference(search);
  const serial = normalizeText(search);
  const machines = useRows('machines').rows;
  // Indexing every serial is slow, so it waits for a search.
  const machineIds = useSearch(serial === '' ? NO_MACHINES : machines, search, getSerial)
    .filter((machine) => machine.serial.length === serial.length)
    .slice(0, MAX_SEARCHED_MACHINE_COUNT)
    .map(({ id }) => id);

  const pages = useTicketHistory(machineIds.length > 0 ? [...filters, ['machineId', 'in', machineIds]] : filters);
  const byReference = useTicketHistory([...filters, ['reference', '==', reference]], { isEnabled: reference !== null });
  return {
    ...pages,
    rows: [...byReference.rows, ...pages.rows.filter((ticket) => !byReference.rows.some(({ id }) => id === ticket.id))],
  };
};
