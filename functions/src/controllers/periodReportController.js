import { MANAGER_ROLES, NOT_FOUND, refuse, reportPagesSchema, shiftDate } from '@mendward/domain';
import { NO_ACCESS } from '../services/controllerService.js';
import { createReportSources } from '../services/reportSourceService.js';
import { getZonedTime } from '../services/timeZoneService.js';

const PERIOD_NOT_STARTED = refuse('period_not_started', 'This period has not begun. Choose an earlier first day.');

const resolvePeriod = (request, { timeZone, now }) => ({
  ...request,
  timeZone,
  now,
  start: getZonedTime(request.fromDate, timeZone),
  end: getZonedTime(shiftDate(request.toDate, 1), timeZone),
});

/** Returns the next page of each source that `cursors` names. Staff may request only their own hospital. */
export const readReportPages = {
  schema: reportPagesSchema,
  roles: ['staff', ...MANAGER_ROLES],
  runtimeOptions: { memory: '512MiB' },
  handle: async ({ input: { request, cursors, lastResolvedAt, asOf }, member }, { database, clock }) => {
    const { orgId } = member;
    if (member.role === 'staff' && request.hospitalId !== member.hospitalId) return NO_ACCESS;

    const [organization, hospital] = await Promise.all([
      database.getRow('organizations', orgId),
      request.hospitalId && database.getRow('hospitals', request.hospitalId),
    ]);
    if (request.hospitalId && hospital?.orgId !== orgId) return NOT_FOUND;

    const period = resolvePeriod(request, asOf ?? { timeZone: organization.timeZone, now: clock.now() });
    if (period.start > period.now) return PERIOD_NOT_STARTED;

    const sources = createReportSources(database, { orgId, hospital, period, lastResolvedAt });
    const pageEntries = await Promise.all(
      Object.entries(cursors).map(async ([source, cursor]) => [source, await sources[source](cursor)]),
    );
    return { period: { ...period, organizationName: organization.name }, pages: Object.fromEntries(pageEntries) };
  },
};
