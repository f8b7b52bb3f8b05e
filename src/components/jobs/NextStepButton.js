import { acceptJob, advanceJob, getCurrentHold, resumeJob } from '@mendward/domain';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Play from 'lucide-react-native/icons/play';
import Wrench from 'lucide-react-native/icons/wrench';
import { useSendCommand } from '../../hooks/useSession';
import { Button } from '../common';

/** The one button that moves an unfinished job on. */
export const NextStepButton = ({ ticket }) => {
  const navigation = useNavigation();
  const send = useSendCommand();
  const advanceTo = (toStatus) => send(advanceJob, { ticketId: ticket.id, toStatus });
  const acceptStep = {
    label: 'Accept',
    icon: Check,
    onPress: () => send(acceptJob, { ticketId: ticket.id, version: ticket.version }),
  };

  const hold = getCurrentHold(ticket);
  if (hold)
    return (
      <Button
        icon={Play}
        label={hold.returnAt ? 'Arrived' : 'Resume'}
        onPress={() => send(resumeJob, { ticketId: ticket.id })}
      />
    );

  const stepsByStatus = {
    open: acceptStep,
    assigned: acceptStep,
    accepted: { label: 'Start travel', icon: Navigation, onPress: () => advanceTo('en_route') },
    en_route: { label: 'Arrived', icon: MapPin, onPress: () => advanceTo('on_site') },
    on_site: { label: 'Start work', icon: Wrench, onPress: () => advanceTo('in_progress') },
    in_progress: {
      label: 'Complete',
      icon: ClipboardCheck,
      onPress: () => navigation.navigate('ServiceReport', { id: ticket.id }),
    },
  };
  return <Button {...stepsByStatus[ticket.status]} />;
};
