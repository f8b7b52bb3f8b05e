import { DAY_MS, MINUTE_MS } from '../common/time.js';
import { getDistanceKm } from './estimate.js';

/** @typedef {{ lat: number, lng: number, at: number }} Sample A position, and when it was measured. */

const PING_INTERVAL_MS = MINUTE_MS;
const PING_DISTANCE_KM = 0.2;
const ETA_INTERVAL_MS = 2 * MINUTE_MS;

// firestore.rules enforces both limits.
const MAX_SAMPLE_AGE_MS = 2 * MINUTE_MS;
const PING_LIFETIME_MS = DAY_MS;

/** True when `sample` is recent enough to be written, or to be the basis of an ETA. */
export const isSampleFresh = (sample, now) => now - sample.at <= MAX_SAMPLE_AGE_MS;

/** True when `sample` is 60 s or 200 m from `lastPing`, or there is no `lastPing`. */
export const isPingDue = (lastPing, sample) =>
  !lastPing || sample.at - lastPing.at >= PING_INTERVAL_MS || getDistanceKm(lastPing, sample) >= PING_DISTANCE_KM;

/** True when `sample` is 2 minutes after `lastEtaAt`, or there is no `lastEtaAt`. */
export const isEtaDue = (lastEtaAt, sample) => !lastEtaAt || sample.at - lastEtaAt >= ETA_INTERVAL_MS;

/** Returns the `locationPings` row that records `sample` for the technician of `ticket`. */
export const createPing = (id, ticket, { lat, lng, at }) => ({
  id,
  orgId: ticket.orgId,
  ticketId: ticket.id,
  technicianId: ticket.technicianId,
  lat,
  lng,
  // iOS reports fractional milliseconds, and the rules require an integer.
  at: Math.round(at),
  expiresAt: new Date(at + PING_LIFETIME_MS),
});
