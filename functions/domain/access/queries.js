/**
 * A Firestore query as plain data, so that it can be a cache key and be checked against rules and indexes.
 * @typedef {object} Query
 * @property {string} collection
 * @property {string} [id] Selects one document instead of filtering.
 * @property {string} [ticketId] The parent ticket, for the `events` subcollection.
 * @property {Array<[string, string, *]>} [where] Filters as `[field, operator, value]`.
 * @property {[string, 'asc'|'desc']} [orderBy]
 * @property {number} [limit]
 * @property {string[]} [select] The only fields to read. Server queries only.
 * @property {boolean} [isIncremental] Fetch once, then only rows with a later `updatedAt`. Rows must never leave it.
 */

const OPERATORS = {
  '==': (actual, expected) => actual === expected,
  '<': (actual, bound) => actual !== null && actual < bound,
  '<=': (actual, bound) => actual !== null && actual <= bound,
  '>': (actual, bound) => actual !== null && actual > bound,
  '>=': (actual, bound) => actual !== null && actual >= bound,
  in: (actual, candidates) => candidates.includes(actual),
  'array-contains-any': (actual, candidates) => actual.some((element) => candidates.includes(element)),
};

/** True when `row` satisfies every filter. Applies a query to rows that are not committed yet. */
export const matchesFilters = (row, filters = []) =>
  filters.every(([field, operator, value]) => OPERATORS[operator](row[field], value));

/** Returns the Firestore path of `collection`. Only `events` is nested, under its ticket. */
export const getCollectionPath = (collection, ticketId) =>
  collection === 'events' ? `tickets/${ticketId}/events` : collection;

/** Returns the filters that security rules require of every query by `member`. */
export const getScopeFilters = (member) =>
  member.role === 'staff'
    ? [
        ['orgId', '==', member.orgId],
        ['hospitalId', '==', member.hospitalId],
      ]
    : [['orgId', '==', member.orgId]];

/** Returns the queries for one ticket's timeline, attachments and service reports. */
export const getTicketDetailQueries = (member, ticketId) => {
  const scope = getScopeFilters(member);
  const where = [...scope, ['ticketId', '==', ticketId]];
  return {
    events: { collection: 'events', ticketId, where: scope },
    attachments: { collection: 'attachments', where },
    reports: { collection: 'reports', where },
  };
};

/** Returns the query for a machine's service reports, newest first. */
export const getServiceHistoryQuery = (member, machineId) => ({
  collection: 'reports',
  where: [...getScopeFilters(member), ['machineId', '==', machineId]],
  orderBy: ['submittedAt', 'desc'],
});

/** Returns the query for the member's notifications, newest first. */
export const getNotificationsQuery = (member) => ({
  collection: 'notifications',
  where: [...getScopeFilters(member), ['userId', '==', member.id]],
  orderBy: ['at', 'desc'],
});

/** Returns the query for the tickets that match `filters`, newest first. */
export const getTicketHistoryQuery = (member, filters) => {
  // Firestore orders by the field of a range filter first.
  const [orderField] = filters.find(([, operator]) => ['>=', '<='].includes(operator)) ?? ['createdAt'];
  return { collection: 'tickets', where: [...getScopeFilters(member), ...filters], orderBy: [orderField, 'desc'] };
};
