import { estimateMinutes, getDistanceKm, hasPosition, MINUTE_MS } from '@mendward/domain';
import Signpost from 'lucide-react-native/icons/signpost';
import { useReducer } from 'react';
import { useOwnPosition } from '../../hooks/useLocation';
import { useOrganization } from '../../hooks/useRows';
import { formatDistance } from '../../utils/distance';
import { formatDuration } from '../../utils/format';
import { openDirections } from '../../utils/openDirections';
import { AppText, Button, Stack } from '../common';
import { MapView } from './MapView';

const AT_HOSPITAL_RADIUS_KM = 0.15;

const describeDistance = (position, hospital, trafficFactor) => {
  const distanceKm = getDistanceKm(position, hospital);
  if (distanceKm < AT_HOSPITAL_RADIUS_KM) return 'You are at the hospital';
  const driveMs = estimateMinutes(position, hospital, trafficFactor) * MINUTE_MS;
  return `${formatDistance(distanceKm)} in a straight line · about ${formatDuration(driveMs)}`;
};

const HospitalLocator = ({ hospital }) => {
  const position = useOwnPosition();
  const trafficFactor = useOrganization()?.trafficFactor;
  const [retryCount, retry] = useReducer((count) => count + 1, 0);
  return (
    <>
      <MapView key={retryCount} hospital={hospital} position={position} onRetry={retry} />
      {position && (
        <AppText variant="label" tone="textSecondary" isCentered>
          {describeDistance(position, hospital, trafficFactor)}
        </AppText>
      )}
    </>
  );
};

/** The way to a ticket's hospital: the map, the distance, and a hand-over to the device's maps app. */
export const JobMap = ({ ticket: { hospital } }) => (
  <Stack gap="sm">
    {hasPosition(hospital) && <HospitalLocator hospital={hospital} />}
    <Button variant="secondary" icon={Signpost} label="Directions" onPress={() => openDirections(hospital)} />
  </Stack>
);
