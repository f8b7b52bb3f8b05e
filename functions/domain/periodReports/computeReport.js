import { groupByKey } from '../common/groups.js';
import { normalizeText } from '../common/text.js';
import { countsInFigures, hasMetSla } from '../figures/dailyFigures.js';
import { isOverdue } from '../tickets/priority.js';
import { findRepeatedJobIds, REPEAT_FAULT_WINDOW_MS } from './firstTimeFix.js';
import { computeSummary, sumField } from './summary.js';
import { computeTrend } from './trend.js';
import { measureUptime } from './uptime.js';

const NO_MEASURES = { responseMs: null, resolutionMs: null, isSlaMet: null, isFirstTimeFix: null };

const indexById = (rows) => new Map(rows.map((row) => [row.id, row]));

const measureJob = (job, repeatedIds, now) => {
  const isResolved = job.resolvedAt !== null;
  return {
    responseMs: job.arrivedAt === null ? null : job.arrivedAt - job.createdAt,
    resolutionMs: job.status === 'closed' ? job.resolvedAt - job.createdAt : null,
    isSlaMet: isResolved || isOverdue(job, now) ? hasMetSla(job) : null,
    isFirstTimeFix: isResolved ? job.holdCount === 0 && !job.followUpTicketId && !repeatedIds.has(job.id) : null,
    isRepeatWindowOpen: isResolved && now < job.resolvedAt + REPEAT_FAULT_WINDOW_MS,
  };
};

// Returns every ticket that was open at some time in the period, oldest first, with its measures and related rows.
const buildJobs = (rows, period) => {
  // A carried ticket that is resolved while the report is being read arrives twice, the later version last.
  const tickets = [...indexById([...rows.carriedTickets, ...rows.tickets]).values()];
  const repeatedIds = findRepeatedJobIds(
    rows.tickets.filter((job) => job.resolvedAt !== null),
    [...rows.tickets, ...rows.laterTickets].filter(countsInFigures),
  );
  const machinesById = indexById(rows.machines);
  const hospitalsById = indexById(rows.hospitals);
  const reportsByTicketId = groupByKey([...rows.reports, ...rows.laterReports], (report) => report.ticketId);

  return tickets
    .sort((first, second) => first.createdAt - second.createdAt)
    .map((job) => {
      const isCarriedOver = job.createdAt < period.start;
      return {
        ...job,
        ...(countsInFigures(job) && !isCarriedOver ? measureJob(job, repeatedIds, period.now) : NO_MEASURES),
        isCarriedOver,
        machine: machinesById.get(job.machineId),
        hospital: hospitalsById.get(job.hospitalId),
        report: reportsByTicketId.get(job.id)?.find((report) => !report.isLate) ?? null,
      };
    });
};

const measureMachines = (machines, jobs, period) => {
  const jobsByMachineId = groupByKey(jobs, (job) => job.machineId);
  return machines.map((machine) => {
    const machineJobs = jobsByMachineId.get(machine.id) ?? [];
    return {
      ...machine,
      ...measureUptime(machine, machineJobs, period),
      hospital: machineJobs[0]?.hospital,
      ticketCount: machineJobs.length,
      outageCount: machineJobs.filter((job) => job.wasOutOfUse).length,
    };
  });
};

const totalParts = (reports) => {
  const parts = reports.flatMap((report) => report.parts.map((part) => ({ ...part, ticketId: report.ticketId })));
  return [...groupByKey(parts, (part) => normalizeText(part.name)).values()]
    .map((uses) => ({
      name: uses[0].name,
      quantity: sumField(uses, 'qty'),
      jobCount: new Set(uses.map((use) => use.ticketId)).size,
    }))
    .sort((first, second) => second.quantity - first.quantity);
};

const summarizeHospitals = (hospitals, rowsByKind) => {
  const groups = Object.entries(rowsByKind).map(([kind, rows]) => [kind, groupByKey(rows, (row) => row.hospitalId)]);
  return hospitals
    .map(({ id, name }) => {
      const hospitalRows = Object.fromEntries(
        groups.map(([kind, rowsByHospitalId]) => [kind, rowsByHospitalId.get(id)]),
      );
      return { name, ...computeSummary(hospitalRows) };
    })
    .filter(({ tickets, uptime, maintenance }) => tickets.openedCount + uptime.machineCount + maintenance.dueCount > 0)
    .sort((first, second) => first.name.localeCompare(second.name));
};

/** Computes a period report from the result of `loadReportRows`. docs/reports.md defines each figure. */
export const computePeriodReport = ({ period, rows }) => {
  const allJobs = buildJobs(rows, period);
  const countedJobs = allJobs.filter(countsInFigures);
  const jobs = countedJobs.filter((job) => !job.isCarriedOver);
  const machines = measureMachines(rows.machines, countedJobs, period);
  const summaryRows = { jobs, machines, visits: rows.visits, diagnosisLogs: rows.diagnosisLogs };

  return {
    period,
    hospital: period.hospitalId ? rows.hospitals[0] : null,
    summary: computeSummary(summaryRows),
    hospitalSummaries: summarizeHospitals(rows.hospitals, summaryRows),
    trend: computeTrend(countedJobs, period),
    failedMachines: machines
      .filter((machine) => machine.ticketCount > 0)
      .sort((first, second) => second.downtimeMs - first.downtimeMs || second.ticketCount - first.ticketCount),
    parts: totalParts(rows.reports),
    jobs,
    carriedJobs: countedJobs.filter((job) => job.isCarriedOver),
    excludedCount: rows.tickets.length - jobs.length,
    allJobs,
  };
};
