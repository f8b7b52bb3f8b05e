import { getRegionKeys } from '../access/regions.js';

/** Returns the membership fields that decide access. Only staff have a hospital, and only technicians regions. */
export const getAccessFields = ({ role, hospitalId = null, regionNames = [] }) => {
  const coveredRegionNames = role === 'technician' ? regionNames : [];
  return {
    role,
    hospitalId: role === 'staff' ? hospitalId : null,
    regionNames: coveredRegionNames,
    regions: getRegionKeys(coveredRegionNames),
  };
};

/** Returns a new membership row for `user`, from an invitation or from the details of a company's founder. */
export const buildMembership = (user, { orgId, displayName, phone = '', ...access }, now) => ({
  id: user.id,
  userId: user.id,
  email: user.email,
  orgId,
  displayName,
  phone,
  ...getAccessFields(access),
  active: true,
  awayUntil: null,
  createdAt: now,
  updatedAt: now,
});
