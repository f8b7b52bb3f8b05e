import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import { Button, Row } from '../common';

/** A technician's next step on a visit that is not done. `listedMachines` are in the order shown. */
export const VisitActions = ({ visit, listedMachines }) => {
  const navigation = useNavigation();
  if (visit.ticketId)
    return <Button label="Open the job" onPress={() => navigation.navigate('Ticket', { id: visit.ticketId })} />;

  // A search can leave the machines that still need a record out of the list.
  const nextMachine = [...listedMachines, ...visit.machines].find(({ id }) => !visit.outcomes[id]);
  const openSignOff = () => navigation.navigate('FinishVisit', { id: visit.id });
  if (!nextMachine) return <Button icon={PenLine} label="Finish and sign" onPress={openSignOff} />;

  return (
    <Row isWrapping>
      <Button variant="link" label="Finish and sign" onPress={openSignOff} />
      <Button
        label="Next machine"
        isFlexible
        onPress={() => navigation.navigate('MaintenanceRecord', { visitId: visit.id, machineId: nextMachine.id })}
      />
    </Row>
  );
};
