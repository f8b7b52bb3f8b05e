import { acceptJob, advanceJob, getCurrentHold, resumeJob } from '@mendward/domain';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Play from 'lucide-react-native/icons/play';
import Wrench from 'lucide-react-native/icons/wrench';
import { useEffect, useState } from 'react';
import { useSendCommand } from '../../hooks/useSession';
import { Button } from '../common';

// The button becomes the next step at once, and a status cannot be undone, so a double tap must not take both.
const DOUBLE_TAP_GUARD_MS = 600;

/** The one button that moves an unfinished job on. `onSent` is called once a step's command is stored. */
export const NextStepButton = ({ ticket, onSent }) => {
  const navigation = useNavigation();
  const sendCommand = useSendCommand();
  const [isGuarded, setIsGuarded] = useState(false);

  useEffect(() => {
    const timer = isGuarded && setTimeout(() => setIsGuarded(false), DOUBLE_TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, [isGuarded]);

  const send = async (definition, payload) => {
    setIsGuarded(true);
    await sendCommand(definition, payload);
    onSent?.();
  };
  const advanceTo = (toStatus) => send(advanceJob, { ticketId: ticket.id, toStatus });
  const acceptStep = {
    label: 'Accept',
    icon: Check,
    onPress: () => send(acceptJob, { ticketId: ticket.id, version: ticket.version }),
  };

  const hold = getCurrentHold(ticket);
  const resumeStep = hold && {
    label: hold.returnAt ? 'Arrived' : 'Resume',
    icon: Play,
    onPress: () => send(resumeJob, { ticketId: ticket.id }),
  };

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
  return <Button disabled={isGuarded} {...(resumeStep ?? stepsByStatus[ticket.status])} />;
};
