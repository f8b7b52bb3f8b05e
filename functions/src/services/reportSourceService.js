import {
  countMaintenance,
  getZonedDate,
  REPEAT_FAULT_WINDOW_MS,
  REPORT_TICKET_FIELDS,
  toReportJob,
  UNFINISHED_STATUSES,
} from '@mendward/domain';

export const REPORT_PAGE_SIZE = 2000;

const MACHINE_FIELDS = [
  'id',
  'hospitalId',
  'name',
  'serial',
  'assetTag',
  'udi',
  'location',
  'createdAt',
  'retiredAt',
  'archivedAt',
];
const REPORT_FIELDS = ['id', 'ticketId', 'submittedAt', 'isLate', 'workDone', 'parts', 'minutesOnSite', 'addenda'];
const VISIT_FIELDS = ['id', 'hospitalId', 'contractId', 'roundDate', 'isAttended', 'servicedCount', 'machines'];
const LATER_TICKET_FIELDS = ['id', 'machineId', 'createdAt', 'status', 'outcome'];
const DIAGNOSIS_LOG_FIELDS = ['id', 'hospitalId', 'at', 'resolved'];

const createRange = (field, start, end) => ({
  where: [
    [field, '>=', start],
    [field, '<', end],
  ],
  orderBy: [field, 'asc'],
});

/**
 * Returns the readers of a period report's rows, by source name. Each takes a cursor, null for the first page, and
 * resolves to `{ rows, nextCursor }`. All read only the fields that the report uses, and so no signature.
 */
export const createReportSources = (database, { orgId, hospital, period, lastResolvedAt }) => {
  const { start, end, now, timeZone } = period;
  const orgFilter = ['orgId', '==', orgId];
  const scopeFilters = hospital ? [orgFilter, ['hospitalId', '==', hospital.id]] : [orgFilter];

  const findRows = (collection, select, { where = [], ...options }) =>
    database.findRows({ collection, select, where: [...scopeFilters, ...where], ...options });

  const createPagedSource =
    (collection, select, query, mapRows = (rows) => rows) =>
    async (cursor) => {
      const [orderField] = query.orderBy ?? ['id'];
      const after = cursor && { id: cursor.id, [orderField]: cursor.position };
      const rows = await findRows(collection, select, { ...query, after, limit: REPORT_PAGE_SIZE });
      const lastRow = rows[REPORT_PAGE_SIZE - 1];
      return { rows: mapRows(rows), nextCursor: lastRow ? { id: lastRow.id, position: lastRow[orderField] } : null };
    };

  const toJobs = (tickets) => tickets.map((ticket) => toReportJob(ticket, timeZone));
  const selectRepairReports = (reports) => reports.filter((report) => report.ticketId);
  const toMaintenanceCounts = (visits) =>
    visits.map((visit) => ({
      hospitalId: visit.hospitalId,
      ...countMaintenance([visit], getZonedDate(now, timeZone)),
    }));

  const readHospitals = async () => {
    const hospitals = hospital ? [hospital] : await findRows('hospitals', ['id', 'name'], {});
    return { rows: hospitals.map(({ id, name }) => ({ id, name })), nextCursor: null };
  };

  // The tickets that were open at one instant need no paging. Unfinished ones are read first, so that a ticket
  // which is resolved between the two queries is not missed.
  const readCarriedTickets = async () => {
    const findCarried = (filter, orderField) =>
      findRows('tickets', REPORT_TICKET_FIELDS, {
        where: [filter, ['createdAt', '<', start]],
        orderBy: [orderField, 'asc'],
      });
    const unfinishedTickets = await findCarried(['status', 'in', UNFINISHED_STATUSES], 'createdAt');
    const resolvedTickets = await findCarried(['resolvedAt', '>=', start], 'resolvedAt');
    return { rows: toJobs([...unfinishedTickets, ...resolvedTickets]), nextCursor: null };
  };

  // A ticket received after the report began is left out, because its machine may be on a page already read.
  const ticketRange = createRange('createdAt', start, Math.min(end, now + 1));
  const laterTicketRange = createRange('createdAt', end, lastResolvedAt + REPEAT_FAULT_WINDOW_MS + 1);
  const laterReportRange = createRange('submittedAt', end, lastResolvedAt + 1);
  const visitRange = {
    where: [
      ['isArchived', '==', false],
      ['roundDate', '>=', period.fromDate],
      ['roundDate', '<=', period.toDate],
    ],
    orderBy: ['roundDate', 'asc'],
  };

  return {
    hospitals: readHospitals,
    carriedTickets: readCarriedTickets,
    machines: createPagedSource('machines', MACHINE_FIELDS, {}),
    tickets: createPagedSource('tickets', REPORT_TICKET_FIELDS, ticketRange, toJobs),
    reports: createPagedSource('reports', REPORT_FIELDS, createRange('submittedAt', start, end), selectRepairReports),
    visits: createPagedSource('visits', VISIT_FIELDS, visitRange, toMaintenanceCounts),
    diagnosisLogs: createPagedSource('diagnosisLogs', DIAGNOSIS_LOG_FIELDS, createRange('at', start, end)),
    laterTickets: createPagedSource('tickets', LATER_TICKET_FIELDS, laterTicketRange),
    laterReports: createPagedSource('reports', REPORT_FIELDS, laterReportRange, selectRepairReports),
  };
};
