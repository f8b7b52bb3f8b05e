import { assignTicket } from './assignTicket.js';

export * from './assignTicket.js';

export const dispatchCommands = [assignTicket];
