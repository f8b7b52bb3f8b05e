import { canFinishWithoutVisit, getCurrentHold } from '@mendward/domain';
import { useNavigation } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import { Button, Row } from '../common';

/** What a technician can do with their own unfinished job, besides its next step. */
export const JobActions = ({ ticket }) => {
  const navigation = useNavigation();
  const openScreen = (routeName) => navigation.navigate(routeName, { id: ticket.id });

  return (
    <Row isWrapping>
      {ticket.status === 'in_progress' && !getCurrentHold(ticket) && (
        <Button variant="secondary" icon={Pause} label="Put on hold" isFlexible onPress={() => openScreen('Hold')} />
      )}
      {canFinishWithoutVisit(ticket) && (
        <Button
          variant="secondary"
          icon={PhoneCall}
          label="Finish without a visit"
          isFlexible
          onPress={() => openScreen('ServiceReport')}
        />
      )}
      {!ticket.decline && (
        <Button variant="danger" label="Can’t take this" isFlexible onPress={() => openScreen('Decline')} />
      )}
    </Row>
  );
};
