import { compareByUrgency, isOverdue, isUnfinished } from '@mendward/domain';
import Clock from 'lucide-react-native/icons/clock';
import Send from 'lucide-react-native/icons/send';
import { Button, Hero, InlineList, Section } from '../../components/common';
import { HomePage } from '../../components/notifications/HomePage';
import { TicketCard } from '../../components/tickets/TicketCard';
import { useNow } from '../../hooks/useNow';
import { useOrganization, useRows } from '../../hooks/useRows';

export const DashboardScreen = ({ navigation }) => {
  const now = useNow();
  const organization = useOrganization();
  const hospitals = useRows('hospitals');
  const tickets = useRows('tickets');
  const openTickets = tickets.rows.filter(isUnfinished).sort(compareByUrgency);
  const showDispatch = () => navigation.navigate('Dispatch');

  return (
    <HomePage>
      <Hero
        eyebrow={organization?.name}
        value={openTickets.length}
        label={openTickets.length === 1 ? 'open ticket' : 'open tickets'}
        onPress={showDispatch}
        chips={[
          {
            label: `${openTickets.filter((ticket) => ticket.status === 'open').length} unassigned`,
            icon: Send,
            tone: 'warning',
            onPress: showDispatch,
          },
          {
            label: `${openTickets.filter((ticket) => isOverdue(ticket, now)).length} overdue`,
            icon: Clock,
            tone: 'danger',
            onPress: showDispatch,
          },
        ]}
      />
      {!hospitals.isLoading && hospitals.rows.length === 0 && (
        <Button label="Add your first hospital" onPress={() => navigation.navigate('HospitalForm')} />
      )}
      <Section title="Most urgent">
        <InlineList
          source={{ ...tickets, rows: openTickets.slice(0, 5) }}
          empty="No tickets are open."
          renderRow={(ticket) => <TicketCard ticket={ticket} />}
        />
      </Section>
    </HomePage>
  );
};
