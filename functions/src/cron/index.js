import { closeResolvedTickets } from './closeResolvedTickets.js';

/** @type {Object<string, { schedule: string, run: (services: object) => Promise<void> }>} */
export const SCHEDULED_JOBS = { closeResolvedTickets };
