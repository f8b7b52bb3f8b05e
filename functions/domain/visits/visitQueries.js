import { getScopeFilters } from '../access/queries.js';

const createVisitQuery = (member, filters) => ({
  collection: 'visits',
  where: [...getScopeFilters(member), ['isArchived', '==', false], ...filters],
});

/** Returns the query for the visits that start in `[start, end)`. */
export const getVisitRangeQuery = (member, start, end) =>
  createVisitQuery(member, [
    ['plannedStart', '>=', start],
    ['plannedStart', '<', end],
  ]);

export const getContractVisitsQuery = (member, contractId) =>
  createVisitQuery(member, [['contractId', '==', contractId]]);

/** Returns the query for a visit's maintenance records. A technician may read only their own. */
export const getVisitReportsQuery = (member, visitId) => ({
  collection: 'reports',
  where: [
    ...getScopeFilters(member),
    ['visitId', '==', visitId],
    ...(member.role === 'technician' ? [['technicianId', '==', member.id]] : []),
  ],
});
