import { inviteMember, resendInvite, withdrawInvite } from './inviteMember.js';
import { setAwayUntil, setMemberActive, updateMember } from './updateMember.js';

export * from './inviteMember.js';
export * from './memberFields.js';
export * from './membership.js';
export * from './updateMember.js';

export const teamCommands = [inviteMember, resendInvite, withdrawInvite, updateMember, setMemberActive, setAwayUntil];
