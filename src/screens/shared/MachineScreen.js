import { isUnfinished } from '@mendward/domain';
import Plus from 'lucide-react-native/icons/plus';
import { Button, Columns, DetailPage, Page, Row, Section } from '../../components/common';
import { MachineFacts } from '../../components/machines/MachineFacts';
import { ServiceHistory } from '../../components/machines/ServiceHistory';
import { TicketCard } from '../../components/tickets/TicketCard';
import { useRows } from '../../hooks/useRows';

const MachineDetails = ({ machine, navigation }) => {
  const openTickets = useRows('tickets').rows.filter(
    (ticket) => ticket.machineId === machine.id && isUnfinished(ticket),
  );
  const isInService = machine.status !== 'retired' && !machine.isArchived;

  const footer = isInService && (
    <Row isWrapping>
      <Button
        icon={Plus}
        label="Report issue"
        isFlexible
        onPress={() => navigation.navigate('NewTicket', { machineId: machine.id })}
      />
    </Row>
  );
  const currentState = (
    <>
      <MachineFacts machine={machine} />
      {openTickets.length > 0 && (
        <Section title="Open tickets">
          {openTickets.map((ticket) => (
            <TicketCard key={ticket.id} ticket={ticket} />
          ))}
        </Section>
      )}
    </>
  );

  return (
    <Page eyebrow={machine.kind} title={machine.name} footer={footer} isWide>
      <Columns start={currentState} end={<ServiceHistory machine={machine} />} />
    </Page>
  );
};

export const MachineScreen = ({ navigation, route }) => (
  <DetailPage title="Machine" collection="machines" id={route.params.id}>
    {(machine) => <MachineDetails machine={machine} navigation={navigation} />}
  </DetailPage>
);
