import {
  getContractVisitsQuery,
  getFiguresQuery,
  getServiceHistoryQuery,
  getStandingQueries,
  getTicketDetailQueries,
  getTicketFilters,
  getTicketHistoryQuery,
  getVisitRangeQuery,
  getVisitReportsQuery,
  isManager,
  MAX_SEARCHED_MACHINE_COUNT,
} from '@mendward/domain';

const listSubsets = (items) =>
  items.reduce((subsets, item) => [...subsets, ...subsets.map((subset) => [...subset, item])], [[]]);

const listTicketSearchQueries = (member, choiceGroups) => {
  const machineIds = Array.from({ length: MAX_SEARCHED_MACHINE_COUNT }, (_, index) => `machine-${index}`);
  const searchFilterLists = [[], [['reference', '==', 'ABC-123']], [['machineId', 'in', machineIds]]];
  return listSubsets(choiceGroups).flatMap((groups) =>
    searchFilterLists.map((searchFilters) =>
      getTicketHistoryQuery(member, [...getTicketFilters(Object.assign({}, ...groups)), ...searchFilters]),
    ),
  );
};

/** Returns every shape of query that the app makes for `member`, who can read the ticket `ticketId`. */
export const listAppQueries = (member, ticketId) => {
  const queries = [
    ...getStandingQueries(member),
    ...Object.values(getTicketDetailQueries(member, ticketId)),
    getVisitReportsQuery(member, 'visit'),
  ];
  if (member.role === 'technician') {
    return [
      ...queries,
      getTicketHistoryQuery(member, [
        ['technicianId', '==', member.id],
        ['status', 'in', ['resolved', 'closed']],
      ]),
    ];
  }

  queries.push(getServiceHistoryQuery(member, 'machine'));
  if (!isManager(member)) return [...queries, ...listTicketSearchQueries(member, [{ status: 'unfinished' }])];

  const choiceGroups = [
    { status: 'unfinished' },
    { hospitalId: 'hospital' },
    { technicianId: 'technician' },
    { from: '2027-01-01', to: '2027-01-31' },
    { dateOf: 'resolved' },
  ];
  return [
    ...queries,
    getFiguresQuery(member, '2027-01-31'),
    getVisitRangeQuery(member, 0, 1),
    getContractVisitsQuery(member, 'contract'),
    ...listTicketSearchQueries(member, choiceGroups),
  ];
};
