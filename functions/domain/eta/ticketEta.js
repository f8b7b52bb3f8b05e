import { MINUTE_MS } from '../common/time.js';

const STALE_AFTER_MS = 5 * MINUTE_MS;

/** True when `hospital` has coordinates. */
export const hasPosition = (hospital) => Number.isFinite(hospital.lat) && Number.isFinite(hospital.lng);

/** True while `member` is on the way to the hospital of `ticket`. */
export const isTravellingTo = (ticket, member) => ticket.status === 'en_route' && ticket.technicianId === member.id;

/** True when the ticket's current technician has reported location as off. A previous technician's report is void. */
export const isLocationOff = (ticket) => ticket.locationOffBy === ticket.technicianId;

const getUnavailableReason = (ticket, now) => {
  if (!hasPosition(ticket.hospital)) return 'no_hospital_position';
  if (isLocationOff(ticket)) return 'location_off';
  return now - ticket.statusChangedAt > STALE_AFTER_MS ? 'no_ping' : null;
};

/**
 * Describes the ETA of an `en_route` ticket at `now`. `ticket.etaAt` is read only while `etaMinutes` is set, so
 * setting `etaMinutes` to null clears an ETA.
 * @returns {{ state: 'pending' }
 *   | { state: 'unavailable', reason: 'no_hospital_position'|'location_off'|'no_ping' }
 *   | { state: 'live'|'stale', arrivalAt: number, minutesLeft: number, estimatedAt: number }}
 */
export const getTicketEta = (ticket, now) => {
  if (ticket.etaMinutes === null) {
    const reason = getUnavailableReason(ticket, now);
    return reason ? { state: 'unavailable', reason } : { state: 'pending' };
  }
  const arrivalAt = ticket.etaAt + ticket.etaMinutes * MINUTE_MS;
  return {
    state: now - ticket.etaAt > STALE_AFTER_MS ? 'stale' : 'live',
    arrivalAt,
    minutesLeft: Math.max(0, Math.round((arrivalAt - now) / MINUTE_MS)),
    estimatedAt: ticket.etaAt,
  };
};
