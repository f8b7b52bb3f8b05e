import { closeResolvedTickets } from './closeResolvedTickets.js';
import { escalateTickets } from './escalateTickets.js';
import { markMissedVisits } from './markMissedVisits.js';

/** @type {Object<string, { schedule: string, run: (services: object) => Promise<void> }>} */
export const SCHEDULED_JOBS = { closeResolvedTickets, escalateTickets, markMissedVisits };
