import { deleteMachine, hasUnfinishedTickets, MACHINE_HAS_OPEN_TICKETS, setMachineRetired } from '@mendward/domain';
import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import QrCode from 'lucide-react-native/icons/qr-code';
import Truck from 'lucide-react-native/icons/truck';
import { useSendCommand } from '../../hooks/useSession';
import { Button, ConfirmButton, DeleteButton, Row, Section } from '../common';

export const MachineAdminActions = ({ machine }) => {
  const navigation = useNavigation();
  const send = useSendCommand();
  const { id } = machine;
  const setRetired = (isRetired) => send(setMachineRetired, { id, isRetired });

  return (
    <Section title="Manage">
      <Row isWrapping>
        <Button
          variant="secondary"
          icon={QrCode}
          label="Print label"
          isFlexible
          onPress={() => navigation.navigate('Labels', { machineId: id })}
        />
        <Button
          variant="secondary"
          icon={Truck}
          label="Move"
          isFlexible
          onPress={() => navigation.navigate('MoveMachine', { id })}
        />
        {machine.status === 'retired' ? (
          <Button variant="secondary" label="Return to service" isFlexible onPress={() => setRetired(false)} />
        ) : (
          <ConfirmButton
            variant="secondary"
            icon={Archive}
            label="Retire"
            isFlexible
            title="Retire this machine?"
            message="It takes no new tickets and leaves its maintenance visits. Its history stays."
            confirmLabel="Yes, retire it"
            onConfirm={() => setRetired(true)}
          />
        )}
        <DeleteButton
          definition={deleteMachine}
          id={id}
          isFlexible
          blocker={hasUnfinishedTickets(machine) && MACHINE_HAS_OPEN_TICKETS}
          message="It leaves every list. Its past tickets and reports are kept."
        />
      </Row>
    </Section>
  );
};
