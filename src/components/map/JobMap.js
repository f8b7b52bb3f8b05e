import { estimateMinutes, getDistanceKm, MINUTE_MS } from '@mendward/domain';
import { useReducer } from 'react';
import { useOwnPosition } from '../../hooks/useLocation';
import { useOrganization } from '../../hooks/useRows';
import { formatDistance } from '../../utils/distance';
import { formatDuration } from '../../utils/format';
import { AppText, Stack } from '../common';
import { MapView } from './MapView';

const AT_HOSPITAL_RADIUS_KM = 0.15;

const describeDistance = (position, hospital, trafficFactor) => {
  const distanceKm = getDistanceKm(position, hospital);
  if (distanceKm < AT_HOSPITAL_RADIUS_KM) return 'You are at the hospital';
  const driveMs = estimateMinutes(position, hospital, trafficFactor) * MINUTE_MS;
  return `${formatDistance(distanceKm)} in a straight line · about ${formatDuration(driveMs)}`;
};

/** The map and the distance to `hospital`, which must have a position. */
export const JobMap = ({ hospital }) => {
  const position = useOwnPosition();
  const trafficFactor = useOrganization()?.trafficFactor;
  const [retryCount, retry] = useReducer((count) => count + 1, 0);
  return (
    <Stack gap="sm">
      <MapView key={retryCount} hospital={hospital} position={position} onRetry={retry} />
      {position && (
        <AppText variant="label" tone="textSecondary" isCentered>
          {describeDistance(position, hospital, trafficFactor)}
        </AppText>
      )}
    </Stack>
  );
};
