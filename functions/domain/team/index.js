import { inviteMember } from './inviteMember.js';

export * from './inviteMember.js';
export * from './membership.js';

export const teamCommands = [inviteMember];
