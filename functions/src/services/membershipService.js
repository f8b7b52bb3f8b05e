import { refuse } from '@mendward/domain';

export const ALREADY_A_MEMBER = refuse('already_a_member', 'Your account already belongs to a company.');

/** Returns the custom claims that mirror `member`. They are informative: the membership row authorizes. */
export const getClaims = ({ active, orgId, role, hospitalId }) => (active ? { orgId, role, hospitalId } : null);

/** Sets the member's custom claims once `store` has committed. */
export const updateClaims = (store, member) =>
  store.runAfterCommit(({ auth }) => auth.setCustomUserClaims(member.id, getClaims(member)));
