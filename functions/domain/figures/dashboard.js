import { HOUR_MS, shiftDate } from '../common/time.js';
import { getCurrentHold } from '../jobs/holds.js';
import { isOverdue } from '../tickets/priority.js';
import { isUnfinished } from '../tickets/status.js';

export const DASHBOARD_DAY_COUNT = 30;

const EMPTY_COUNTS = { opened: 0, resolved: 0, slaMet: 0, lowered: 0, closed: 0, closedResolutionMs: 0, open: 0 };

/** Returns the first of the dashboard's 30 days, which end with `today`. */
const getDashboardStartDate = (today) => shiftDate(today, 1 - DASHBOARD_DAY_COUNT);

/** Returns the query for the daily figures of the dashboard's period. */
export const getFiguresQuery = (member, today) => ({
  collection: 'figures',
  where: [
    ['orgId', '==', member.orgId],
    ['date', '>=', getDashboardStartDate(today)],
  ],
});

/** True while the ticket's technician is travelling to it or is at the hospital. */
export const isTechnicianOut = (ticket) =>
  ['en_route', 'on_site', 'in_progress'].includes(ticket.status) && !getCurrentHold(ticket);

const countDistinct = (rows, field) => new Set(rows.map((row) => row[field])).size;

const getMeanResolutionHours = ({ closed, closedResolutionMs }) =>
  closed === 0 ? null : closedResolutionMs / closed / HOUR_MS;

// Mutates `total`, because a large company has thousands of daily counts and this runs on every render.
const addCounts = (total = { ...EMPTY_COUNTS }, counts) => {
  for (const name of Object.keys(counts)) total[name] += counts[name];
  return total;
};

/** Computes the dashboard from the daily `figures` rows and the live tickets. A mean of no tickets is null. */
export const computeDashboard = ({ figures, tickets }, { now, today }) => {
  const openTickets = tickets.filter(isUnfinished);
  const overdueCount = openTickets.filter((ticket) => isOverdue(ticket, now)).length;

  const totals = { ...EMPTY_COUNTS };
  const countsByDate = {};
  const countsByHospital = {};
  for (const { date, hospitals } of figures) {
    for (const [hospitalId, counts] of Object.entries(hospitals)) {
      addCounts(totals, counts);
      countsByDate[date] = addCounts(countsByDate[date], counts);
      countsByHospital[hospitalId] = addCounts(countsByHospital[hospitalId], counts);
    }
  }
  for (const { hospitalId } of openTickets)
    countsByHospital[hospitalId] = addCounts(countsByHospital[hospitalId], { open: 1 });

  const dates = Array.from({ length: DASHBOARD_DAY_COUNT }, (_, index) =>
    shiftDate(getDashboardStartDate(today), index),
  );
  return {
    openCount: openTickets.length,
    unassignedCount: openTickets.filter((ticket) => ticket.status === 'open').length,
    overdueCount,
    activeTechnicianCount: countDistinct(openTickets.filter(isTechnicianOut), 'technicianId'),
    machineDownCount: countDistinct(
      openTickets.filter((ticket) => !ticket.isMachineUsable),
      'machineId',
    ),
    closedCount: totals.closed,
    meanResolutionHours: getMeanResolutionHours(totals),
    sla: { metCount: totals.slaMet, ticketCount: totals.resolved + overdueCount, loweredCount: totals.lowered },
    days: dates.map((date) => ({
      date,
      openedCount: countsByDate[date]?.opened ?? 0,
      resolvedCount: countsByDate[date]?.resolved ?? 0,
    })),
    hospitals: Object.entries(countsByHospital)
      .filter(([, counts]) => counts.open > 0 || counts.closed > 0)
      .map(([id, counts]) => ({
        id,
        openCount: counts.open,
        closedCount: counts.closed,
        meanResolutionHours: getMeanResolutionHours(counts),
      })),
  };
};
