import { addToTicket } from './addToTicket.js';
import { cancelTicket } from './cancelTicket.js';
import { confirmTicket } from './closeTicket.js';
import { commentOnTicket } from './commentOnTicket.js';
import { createTicket, createUnlistedTicket } from './createTicket.js';
import { reportStillBroken } from './reportStillBroken.js';

export * from './addToTicket.js';
export * from './cancelTicket.js';
export * from './closeTicket.js';
export * from './commentOnTicket.js';
export * from './copies.js';
export * from './createTicket.js';
export * from './events.js';
export * from './openTicket.js';
export * from './priority.js';
export * from './reference.js';
export * from './reportStillBroken.js';
export * from './review.js';
export * from './status.js';
export * from './symptoms.js';
export * from './ticketAccess.js';
export * from './ticketSearch.js';
export * from './transitions.js';

export const ticketCommands = [
  createTicket,
  createUnlistedTicket,
  addToTicket,
  cancelTicket,
  commentOnTicket,
  confirmTicket,
  reportStillBroken,
];
