import { reportLocationOff } from './reportLocationOff.js';

export * from './estimate.js';
export * from './pings.js';
export * from './reportLocationOff.js';
export * from './ticketEta.js';

export const etaCommands = [reportLocationOff];
