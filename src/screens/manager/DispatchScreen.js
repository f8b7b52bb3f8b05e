import { compareByUrgency } from '@mendward/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ListPage, PillRow } from '../../components/common';
import { AssignSheet, getAssignLabel } from '../../components/dispatch/AssignSheet';
import { LogTicketButton } from '../../components/dispatch/LogTicketButton';
import { TechnicianPanel } from '../../components/dispatch/TechnicianPanel';
import { createQueueTable } from '../../components/dispatch/ticketTable';
import { TicketCard } from '../../components/tickets/TicketCard';
import { getTicketSearchFields } from '../../components/tickets/ticketFilters';
import { useDispatchQueue } from '../../hooks/useDispatchQueue';
import { useNow } from '../../hooks/useNow';
import { useIsDesktop } from '../../hooks/useTheme';
import { joinDetails } from '../../utils/format';

const ACTION_COLUMN_WIDTH = 132;

const createFilters = ({ source, needsAction, isOverdueNow }) =>
  [
    {
      value: 'board',
      label: 'To act on',
      matches: needsAction,
      empty: 'Every ticket has a technician, and none is overdue.',
    },
    {
      value: 'unassigned',
      label: 'Unassigned',
      matches: (ticket) => ticket.status === 'open',
      empty: 'No ticket is unassigned.',
    },
    { value: 'overdue', label: 'Overdue', matches: isOverdueNow, empty: 'No ticket is overdue.' },
    {
      value: 'down',
      label: 'Machine down',
      matches: (ticket) => !ticket.isMachineUsable,
      empty: 'No machine is down.',
    },
    { value: 'open', label: 'All open', matches: () => true },
  ].map((filter) => ({ ...filter, label: joinDetails(filter.label, source.rows.filter(filter.matches).length) }));

export const DispatchScreen = () => {
  const queue = useDispatchQueue();
  const isDesktop = useIsDesktop();
  // Held here rather than in a row, because the list reuses rows for other tickets as it changes.
  const [ticketToAssign, setTicketToAssign] = useState(null);

  const getOrphanPill = (ticket) => queue.isOrphaned(ticket) && { label: 'Technician has left', tone: 'warning' };
  const renderAssignButton = (ticket) => (
    <Button
      variant={queue.needsTechnician(ticket) ? 'primary' : 'link'}
      label={getAssignLabel(ticket)}
      onPress={() => setTicketToAssign(ticket)}
    />
  );
  const renderCard = (ticket) => (
    <TicketCard ticket={ticket}>
      <PillRow pills={[getOrphanPill(ticket)]} />
      {queue.needsTechnician(ticket) && renderAssignButton(ticket)}
    </TicketCard>
  );
  const table = {
    ...createQueueTable(useNow(), getOrphanPill),
    action: { width: ACTION_COLUMN_WIDTH, render: renderAssignButton },
  };

  return (
    <View style={styles.board}>
      <ListPage
        title="Dispatch Board"
        actions={<LogTicketButton />}
        source={queue.source}
        searchLabel="Reference, machine, hospital"
        getSearchFields={getTicketSearchFields}
        filters={createFilters(queue)}
        compareRows={compareByUrgency}
        empty="No tickets are open. New ones appear here as they are reported."
        emptyIcon={CircleCheck}
        table={table}
        renderRow={renderCard}
      />
      {isDesktop && <TechnicianPanel />}
      {ticketToAssign && <AssignSheet ticket={ticketToAssign} onClose={() => setTicketToAssign(null)} />}
    </View>
  );
};

const styles = StyleSheet.create({ board: { flex: 1, flexDirection: 'row' } });
