const EARTH_RADIUS_KM = 6371;

// minutes = 5.83 × km^0.61, fitted on public city taxi trips. Average speed rises with distance.
const CURVE_COEFFICIENT = 5.83;
const CURVE_EXPONENT = 0.61;
const MAX_SPEED_KM_PER_HOUR = 65;

const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** Returns the great-circle distance between two `{ lat, lng }` points. */
export const getDistanceKm = (from, to) => {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
};

/**
 * Returns the driving time between two `{ lat, lng }` points in minutes, unrounded.
 * @param {number} [trafficFactor] The organization's multiplier for local traffic; above 1 is slower.
 */
export const estimateMinutes = (from, to, trafficFactor = 1) => {
  const distanceKm = getDistanceKm(from, to);
  const curveMinutes = CURVE_COEFFICIENT * distanceKm ** CURVE_EXPONENT;
  const minMinutes = (distanceKm / MAX_SPEED_KM_PER_HOUR) * 60;
  return Math.max(curveMinutes, minMinutes) * trafficFactor;
};
