export const ROLES = ['staff', 'technician', 'manager', 'admin'];
export const MANAGER_ROLES = ['manager', 'admin'];

export const ROLE_LABELS = { staff: 'Hospital staff', technician: 'Technician', manager: 'Manager', admin: 'Admin' };

/** True for managers and admins, who see the whole organization. */
export const isManager = (member) => MANAGER_ROLES.includes(member.role);

/** Returns a string that changes exactly when the set of rows that `member` may read changes. */
export const getAccessKey = (member) =>
  JSON.stringify([member.id, member.orgId, member.active, member.role, member.hospitalId, member.regions]);
