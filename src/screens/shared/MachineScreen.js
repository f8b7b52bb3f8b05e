import { checkMachineInService, isManager, isUnfinished } from '@mendward/domain';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { Button, Columns, DetailPage, IconButton, Notice, Page, Row, Section } from '../../components/common';
import { MachineAdminActions } from '../../components/machines/MachineAdminActions';
import { MachineFacts } from '../../components/machines/MachineFacts';
import { ServiceHistory } from '../../components/machines/ServiceHistory';
import { TicketCard } from '../../components/tickets/TicketCard';
import { useRows } from '../../hooks/useRows';
import { useMember } from '../../hooks/useSession';

const MachineDetails = ({ machine, navigation }) => {
  const openTickets = useRows('tickets').rows.filter(
    (ticket) => ticket.machineId === machine.id && isUnfinished(ticket),
  );
  const isInService = checkMachineInService(machine) === null;

  const member = useMember();
  const canManage = isManager(member) && !machine.isArchived;

  const footer = isInService && (
    <Row isWrapping>
      {member.role === 'staff' && (
        <Button
          variant="secondary"
          icon={ListChecks}
          label="Troubleshoot"
          isFlexible
          onPress={() => navigation.navigate('SelfDiagnosis', { id: machine.id })}
        />
      )}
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
      {machine.isArchived && (
        <Notice title="This machine was moved or deleted" message="Its history at this hospital is kept here." />
      )}
      {openTickets.length > 0 && (
        <Section title="Open tickets">
          {openTickets.map((ticket) => (
            <TicketCard key={ticket.id} ticket={ticket} />
          ))}
        </Section>
      )}
      <MachineFacts machine={machine} />
      {canManage && <MachineAdminActions machine={machine} />}
    </>
  );

  return (
    <Page
      eyebrow={machine.kind}
      title={machine.name}
      actions={
        canManage && (
          <IconButton
            icon={Pencil}
            label="Edit machine"
            onPress={() => navigation.navigate('MachineForm', { id: machine.id })}
          />
        )
      }
      footer={footer}
      isWide
    >
      <Columns start={currentState} end={<ServiceHistory machine={machine} />} />
    </Page>
  );
};

export const MachineScreen = ({ navigation, route }) => (
  <DetailPage title="Machine" collection="machines" id={route.params.id}>
    {(machine) => <MachineDetails machine={machine} navigation={navigation} />}
  </DetailPage>
);
