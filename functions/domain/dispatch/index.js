import { assignTicket } from './assignTicket.js';
import { changePriority, markReviewed } from './correctTicket.js';
import { handOverTicket } from './handOverTicket.js';

export * from './assignTicket.js';
export * from './attention.js';
export * from './correctTicket.js';
export * from './handOverTicket.js';
export * from './ranking.js';

export const dispatchCommands = [assignTicket, handOverTicket, changePriority, markReviewed];
