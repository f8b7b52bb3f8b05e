import { compareByUrgency, isUnfinished, UNFINISHED_STATUSES } from '@mendward/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button, FigureTiles, Hero, LiveList, Row, Section, Stack } from '../../components/common';
import { HomePage } from '../../components/notifications/HomePage';
import { TicketCard } from '../../components/tickets/TicketCard';
import { STAGE_FILTERS } from '../../components/tickets/ticketFilters';
import { VisitCard } from '../../components/visits/VisitCard';
import { compareVisits } from '../../components/visits/visitText';
import { useNow } from '../../hooks/useNow';
import { useRow, useRows } from '../../hooks/useRows';
import { useMember } from '../../hooks/useSession';

export const StaffHomeScreen = ({ navigation }) => {
  const hospital = useRow('hospitals', useMember().hospitalId).row;
  const now = useNow();
  const tickets = useRows('tickets');
  const machines = useRows('machines');
  const faultyCount = machines.isLoading ? '–' : machines.rows.filter((machine) => machine.status === 'faulty').length;
  const countTickets = (statuses) =>
    tickets.isLoading ? '–' : tickets.rows.filter((ticket) => statuses.includes(ticket.status)).length;
  const openTickets = tickets.rows.filter(isUnfinished).sort(compareByUrgency);
  const [nextVisit] = useRows('visits')
    .rows.filter((visit) => visit.plannedEnd > now)
    .sort(compareVisits);
  const resolvedTickets = tickets.rows.filter((ticket) => ticket.status === 'resolved');
  const showTickets = (filter) => navigation.navigate('Tickets', { filter });

  const header = (
    <Stack>
      <Hero
        eyebrow={hospital?.name}
        value={countTickets(UNFINISHED_STATUSES)}
        label={openTickets.length === 1 ? 'open ticket' : 'open tickets'}
        onPress={() => showTickets('open')}
        chips={[
          {
            label: `${countTickets(['resolved'])} to confirm`,
            icon: CircleCheck,
            tone: 'good',
            onPress: () => showTickets('resolved'),
          },
          {
            label: `${faultyCount} faulty`,
            icon: TriangleAlert,
            tone: 'danger',
            onPress: () => navigation.navigate('Machines', { filter: 'faulty' }),
          },
        ]}
      />
      <FigureTiles
        tiles={STAGE_FILTERS.map(({ value, label, tone, statuses }) => ({
          label,
          tone,
          value: countTickets(statuses),
          onPress: () => showTickets(value),
        }))}
      />
      <Row isWrapping>
        <Button icon={ScanLine} label="Scan" isFlexible onPress={() => navigation.navigate('Scan')} />
        <Button
          variant="secondary"
          icon={Plus}
          label="Report an issue"
          isFlexible
          onPress={() => navigation.navigate('NewTicket')}
        />
      </Row>
      {nextVisit && (
        <Section title="Next visit">
          <VisitCard visit={nextVisit} showsDate />
        </Section>
      )}
      <Section title="Your hospital’s tickets" />
    </Stack>
  );

  return (
    <HomePage isList>
      <LiveList
        source={{ ...tickets, rows: [...resolvedTickets, ...openTickets] }}
        header={header}
        empty="Nothing is waiting. If a machine plays up, report it here."
        emptyIcon={CircleCheck}
        renderRow={(ticket) => <TicketCard ticket={ticket} />}
      />
    </HomePage>
  );
};
