import { getTicketEta, MINUTE_MS } from '@mendward/domain';
import Clock from 'lucide-react-native/icons/clock';
import Navigation from 'lucide-react-native/icons/navigation';
import { useNow } from '../../hooks/useNow';
import { formatAge, formatDuration, formatTime } from '../../utils/format';
import { AppText, Card, IconTile, Notice, Row, Stack } from '../common';

const UNAVAILABLE_MESSAGES = {
  location_off: 'The technician is on the way, but their phone is not sharing its location.',
  no_hospital_position: 'The technician is on the way. The service company has not put this hospital on the map yet.',
  no_ping: 'The technician is on the way, but their phone has not sent a location yet.',
};

const describeTimeLeft = ({ state, minutesLeft }) => {
  if (minutesLeft > 0) return `About ${formatDuration(minutesLeft * MINUTE_MS)} away`;
  return state === 'live' ? 'Any minute now' : 'That time has passed';
};

/** The technician's arrival time, for staff and managers. It never shows a position. */
export const EtaCard = ({ ticket }) => {
  const now = useNow();
  if (ticket.status !== 'en_route' || ticket.decline) return null;

  const eta = getTicketEta(ticket, now);
  if (eta.state === 'pending')
    return <Notice icon={Clock} title="Working out the arrival time" message="It will appear here by itself." />;
  if (eta.state === 'unavailable')
    return <Notice tone="warning" title="ETA unavailable" message={UNAVAILABLE_MESSAGES[eta.reason]} />;

  const tone = eta.state === 'live' ? 'primary' : 'warning';
  return (
    <Card tone={tone}>
      <Row gap="md">
        <IconTile icon={Navigation} tone={tone} />
        <Stack gap="none" isFlexible accessible>
          <AppText variant="label" tone="textSecondary">
            Expected at about
          </AppText>
          <AppText variant="display">{formatTime(eta.arrivalAt)}</AppText>
          <AppText variant="heading" tone={tone}>
            {describeTimeLeft(eta)}
          </AppText>
        </Stack>
      </Row>
      {eta.state === 'stale' && (
        <AppText variant="detail" tone="textSecondary">
          Last updated {formatAge(eta.estimatedAt, now)}, so this may have changed.
        </AppText>
      )}
    </Card>
  );
};
