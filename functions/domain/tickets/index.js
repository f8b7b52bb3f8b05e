import { cancelTicket } from './cancelTicket.js';
import { confirmTicket } from './closeTicket.js';
import { commentOnTicket } from './commentOnTicket.js';
import { createTicket } from './createTicket.js';

export * from './cancelTicket.js';
export * from './closeTicket.js';
export * from './commentOnTicket.js';
export * from './copies.js';
export * from './createTicket.js';
export * from './events.js';
export * from './priority.js';
export * from './reference.js';
export * from './status.js';
export * from './ticketAccess.js';
export * from './transitions.js';

export const ticketCommands = [createTicket, cancelTicket, commentOnTicket, confirmTicket];
