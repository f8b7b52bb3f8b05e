import { UNFINISHED_STATUSES } from './status.js';

// Firestore allows 30 combinations of `in` values, and "unfinished" is six statuses.
export const MAX_SEARCHED_MACHINE_COUNT = 5;

/**
 * Returns the query filters for a manager's choices, all optional: `status` (or "unfinished"), `hospitalId`,
 * `technicianId`, and the dates `from` and `to`, which apply to the day resolved if `dateOf` is "resolved".
 */
export const getTicketFilters = ({ status, hospitalId, technicianId, dateOf, from, to }) => {
  const dateField = dateOf === 'resolved' ? 'resolvedDate' : 'createdDate';
  return [
    status === 'unfinished' ? ['status', 'in', UNFINISHED_STATUSES] : ['status', '==', status],
    ['hospitalId', '==', hospitalId],
    ['technicianId', '==', technicianId],
    [dateField, '>=', from],
    [dateField, '<=', to],
  ].filter(([, , value]) => value);
};
