import { getTicketEta, hasPosition } from '@mendward/domain';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useLocationSharing } from '../../hooks/useLocation';
import { useNow } from '../../hooks/useNow';
import { formatAge, formatTime } from '../../utils/format';
import { Button, Notice } from '../common';

const describeSharedEta = (eta, now) => {
  if (eta.state === 'live') return `The hospital expects you at about ${formatTime(eta.arrivalAt)}.`;
  if (eta.state === 'stale') return `Your arrival time was last sent ${formatAge(eta.estimatedAt, now)}.`;
  return 'The hospital gets your arrival time once this phone has a position and signal.';
};

/** Tells a travelling technician whether their location is in use, and what the hospital sees. */
export const LocationNotice = ({ ticket }) => {
  const { status, enableLocation } = useLocationSharing();
  const now = useNow();
  if (ticket.status !== 'en_route' || ticket.decline) return null;

  if (!hasPosition(ticket.hospital)) {
    const message = 'This hospital has no position on the map, so your location is not used. A manager can add one.';
    return <Notice tone="warning" title="ETA unavailable" message={message} />;
  }
  if (status === 'unavailable') {
    const message = 'Location is off, so the hospital cannot see when you will arrive. You can carry on with the job.';
    return (
      <Notice tone="warning" title="ETA unavailable" message={message}>
        <Button variant="secondary" icon={LocateFixed} label="Turn on location" onPress={enableLocation} />
      </Notice>
    );
  }
  if (status === 'off') {
    const message = 'Allow location to give the hospital your arrival time. They never see where you are.';
    return <Notice icon={LocateFixed} title="Starting location" message={message} />;
  }
  const message = `${describeSharedEta(getTicketEta(ticket, now), now)} They never see where you are. Location stops when you tap Arrived.`;
  return <Notice tone="good" icon={LocateFixed} title="Location is on" message={message} />;
};
