import { MINUTE_MS } from '../common/time.js';

export const HOLD_REASON_LABELS = {
  part: 'Waiting for a part',
  approval: 'Waiting for approval',
  access: 'Waiting for access',
  workshop: 'In the workshop',
};

/** Returns the hold that a ticket is on, or null. */
export const getCurrentHold = (ticket) => ticket.holds.find((hold) => hold.endedAt === null) ?? null;

/** Returns `ticket` with `fields` applied to its current hold, if it has one. */
export const updateCurrentHold = (ticket, fields) => ({
  ...ticket,
  holds: ticket.holds.map((hold) => (hold.endedAt === null ? { ...hold, ...fields } : hold)),
});

/** Returns the minutes from arrival to `now`, less the time on hold. */
export const getMinutesOnSite = (ticket, now) => {
  const heldMs = ticket.holds.reduce((total, hold) => total + (hold.endedAt ?? now) - hold.startedAt, 0);
  return Math.max(0, Math.round((now - (ticket.statusTimes.on_site ?? now) - heldMs) / MINUTE_MS));
};
