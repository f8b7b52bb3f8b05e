import { UNFINISHED_STATUSES } from '../tickets/status.js';
import { getNotificationsQuery, getScopeFilters } from './queries.js';
import { ANY_REGION } from './regions.js';

export const NOTIFICATION_LIMIT = 30;
// A technician's recent tickets also give the count of jobs done today.
const RECENT_TICKET_LIMITS = { staff: 10, technician: 20, manager: 20, admin: 20 };
const RECEIPT_LIMIT = 20;
const RECENT_VISIT_LIMIT = 20;
const NEXT_VISIT_LIMIT = 10;
const PLANNED_VISIT_FILTERS = [
  ['isArchived', '==', false],
  ['status', '==', 'planned'],
];

const createQuery = (member, collection, filters = [], options = {}) => ({
  collection,
  where: [...getScopeFilters(member), ...filters],
  ...options,
});

const createDirectoryQuery = (member, collection) => createQuery(member, collection, [], { isIncremental: true });

const createCatalogQuery = (member, collection) => ({
  collection,
  where: [['orgId', '==', member.orgId]],
  isIncremental: true,
});

// The second query keeps a ticket in view when it finishes and leaves the first.
const createTicketQueries = (member, statuses, filters = []) => [
  createQuery(member, 'tickets', [...filters, ['status', 'in', statuses]]),
  createQuery(member, 'tickets', filters, {
    orderBy: ['statusChangedAt', 'desc'],
    limit: RECENT_TICKET_LIMITS[member.role],
  }),
];

const getCommonQueries = (member) => [
  { collection: 'organizations', id: member.orgId },
  {
    collection: 'receipts',
    where: [['userId', '==', member.id]],
    orderBy: ['updatedAt', 'desc'],
    limit: RECEIPT_LIMIT,
  },
  { ...getNotificationsQuery(member), limit: NOTIFICATION_LIMIT },
  {
    collection: 'attachments',
    where: [
      ['orgId', '==', member.orgId],
      ['uploaderId', '==', member.id],
      ['uploadState', 'in', ['pending', 'failed']],
    ],
  },
];

const getStaffQueries = (member) => [
  { collection: 'hospitals', id: member.hospitalId },
  createDirectoryQuery(member, 'machines'),
  createDirectoryQuery(member, 'contracts'),
  createCatalogQuery(member, 'guides'),
  createQuery(member, 'visits', [...PLANNED_VISIT_FILTERS, ['isAttended', '==', false]], {
    orderBy: ['plannedStart', 'asc'],
    limit: NEXT_VISIT_LIMIT,
  }),
  ...createTicketQueries(member, [...UNFINISHED_STATUSES, 'resolved']),
];

const getTechnicianQueries = (member) => {
  const regionFilters = member.regions.includes(ANY_REGION) ? [] : [['region', 'in', [...member.regions, ANY_REGION]]];
  const ownFilters = [['technicianId', '==', member.id]];
  return [
    createQuery(member, 'tickets', [['status', '==', 'open'], ...regionFilters]),
    ...createTicketQueries(member, UNFINISHED_STATUSES, ownFilters),
    createQuery(member, 'visits', [...ownFilters, ...PLANNED_VISIT_FILTERS]),
    createQuery(member, 'visits', ownFilters, { orderBy: ['updatedAt', 'desc'], limit: RECENT_VISIT_LIMIT }),
    { collection: 'memberships', id: member.id },
  ];
};

const getManagerQueries = (member) => [
  createDirectoryQuery(member, 'hospitals'),
  createDirectoryQuery(member, 'machines'),
  createDirectoryQuery(member, 'contracts'),
  createCatalogQuery(member, 'machineModels'),
  createCatalogQuery(member, 'guides'),
  createQuery(member, 'memberships'),
  createQuery(member, 'invites', [['status', '==', 'pending']]),
  createQuery(member, 'visits', [['needsAttention', '==', true]]),
  createQuery(member, 'tickets', [['needsReview', '==', true]]),
  ...createTicketQueries(member, UNFINISHED_STATUSES),
];

const QUERIES_BY_ROLE = {
  staff: getStaffQueries,
  technician: getTechnicianQueries,
  manager: getManagerQueries,
  admin: getManagerQueries,
};

/**
 * Returns the queries that stay subscribed while `member` is signed in. None grows with history.
 * @returns {import('./queries.js').Query[]}
 */
export const getStandingQueries = (member) => [...getCommonQueries(member), ...QUERIES_BY_ROLE[member.role](member)];
