// April 2027 at North General, in Auckland. Daylight saving time ends on 4 April (UTC+13 to UTC+12), so the month
// has 721 hours. Machines A and B were registered in March, and C at the start of 21 April. The report is issued on
// 10 May.
//
// ticket       machine  priority  opened        on site  resolved       closed  out of use
// carried      A        normal    31 Mar 18:00  +1 h      1 Apr 06:00   yes     yes
// clockChange  B        high       3 Apr 22:00  +2 h      4 Apr 05:30   yes     yes
// overlap1     A        normal    10 Apr 08:00  +1 h     10 Apr 14:00   yes     yes
// overlap2     A        normal    10 Apr 12:00  +3 h     10 Apr 18:00   yes     yes, says the technician only
// cancelled    B        normal    12 Apr 08:00                                  yes
// duplicate    B        normal    13 Apr 08:00  +1 h     13 Apr 10:00   yes     yes
// stillBroken  A        normal    15 Apr 08:00  +1 h     15 Apr 10:00   yes     yes
// followUp     A        normal    15 Apr 12:00  +1 h     16 Apr 10:00   yes     yes; it had a hold
// remote       C        lowered   22 Apr 08:00  no visit 22 Apr 13:00   yes     no, although the nurse said so
// overdue      C        low       28 Apr 09:00                                  no
// lastDay      C        normal    30 Apr 23:30  +4 h      1 May 05:30   no      yes
// midnight     C        normal     1 May 00:00                                  no
// repeat       C        normal     3 May 08:00                                  no
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  buildJobTable,
  cancelTicket,
  changePriority,
  assignVisit,
  holdJob,
  HOUR_MS,
  logDiagnosis,
  recordMaintenance,
  reportStillBroken,
  saveContract,
  submitReport,
} from '@mendward/domain';
import { createReportPayload } from '../../dev/demo/companyDriver.mjs';
import { createMemoryServices } from '../../dev/standIns/memoryServices.mjs';
import { runPeriodReport } from '../support/periodReports.mjs';
import { createTestCompany } from '../support/testCompany.mjs';

const OUT_OF_USE = { isMachineUsable: false };

const parseLocalTime = (localTime) =>
  Date.parse(`2027-${localTime.replace(' ', 'T')}${localTime < '04-04 03:00' ? '+13:00' : '+12:00'}`);

const createWorkedMonth = async () => {
  const services = createMemoryServices(parseLocalTime('03-25 09:00'));
  const company = await createTestCompany(services, { timeZone: 'Pacific/Auckland' });
  const { nurse, technician, manager, hospital, machine: machineA, send } = company;

  const setClock = (localTime) => {
    services.clock.time = parseLocalTime(localTime);
  };
  const addMachine = (serial) => company.addMachine({ hospitalId: hospital.id, modelId: company.model.id, serial });
  const openAt = (localTime, machine, fields) => {
    setClock(localTime);
    return company.reportFault(manager, machine, fields);
  };
  const arriveAt = (localTime, ticket) => {
    setClock(localTime);
    return company.advanceTo(technician, ticket, 'in_progress');
  };
  const resolveAt = (localTime, ticket, reportFields) => {
    setClock(localTime);
    return company.advanceTo(technician, ticket, 'resolved', reportFields);
  };
  const closeAt = async (...args) => company.advanceTo(nurse, await resolveAt(...args), 'closed');
  const diagnoseAt = (localTime, resolved) => {
    setClock(localTime);
    return send(nurse, logDiagnosis, { id: randomUUID(), machineId: machineA.id, answers: [], resolved });
  };

  const machineB = await addMachine('B');
  await company.addRow('contracts', saveContract, {
    hospitalId: hospital.id,
    type: 'AMC',
    startDate: '2027-01-20',
    endDate: '2027-12-31',
    visitsPerYear: 12,
    machineIds: [machineA.id, machineB.id],
  });

  const carried = await arriveAt('03-31 19:00', await openAt('03-31 18:00', machineA, OUT_OF_USE));
  await closeAt('04-01 06:00', carried, { parts: [{ name: 'Fuse', qty: 1 }] });

  const clockChange = await openAt('04-03 22:00', machineB, { ...OUT_OF_USE, priority: 'high' });
  await closeAt('04-04 05:30', await arriveAt('04-04 00:00', clockChange));

  await diagnoseAt('04-05 10:00', true);
  await diagnoseAt('04-06 10:00', false);
  await openAt('04-07 10:00', company.otherMachine);

  const overlap1 = await arriveAt('04-10 09:00', await openAt('04-10 08:00', machineA, OUT_OF_USE));
  const overlap2 = await openAt('04-10 12:00', machineA);
  await closeAt('04-10 14:00', overlap1, { parts: [{ name: 'fuse', qty: 2 }] });
  await closeAt('04-10 18:00', await arriveAt('04-10 15:00', overlap2), { wasOutOfUse: true });

  const cancelled = await openAt('04-12 08:00', machineB, OUT_OF_USE);
  await send(nurse, cancelTicket, { ticketId: cancelled.id });
  const duplicate = await arriveAt('04-13 09:00', await openAt('04-13 08:00', machineB, OUT_OF_USE));
  await closeAt('04-13 10:00', duplicate, { outcome: 'duplicate' });

  const stillBroken = await arriveAt('04-15 09:00', await openAt('04-15 08:00', machineA, OUT_OF_USE));
  await resolveAt('04-15 10:00', stillBroken);
  const followUp = { id: randomUUID() };
  setClock('04-15 12:00');
  await send(nurse, reportStillBroken, { ticketId: stillBroken.id, followUpTicketId: followUp.id });
  await arriveAt('04-15 13:00', followUp);
  await send(technician, holdJob, { ticketId: followUp.id, reason: 'access', note: 'The theatre is in use.' });
  await closeAt('04-16 10:00', followUp);

  setClock('04-20 09:00');
  const [{ id: visitId }] = await company.findRows('visits', ['roundDate', '==', '2027-04-20']);
  const recordOutcome = (machine, outcome) =>
    send(technician, recordMaintenance, { visitId, machineId: machine.id, reportId: randomUUID(), outcome });
  await send(manager, assignVisit, { visitId, technicianId: technician.id });
  await recordOutcome(machineA, 'passed');
  await recordOutcome(machineB, 'not_available');

  setClock('04-21 00:00');
  const machineC = await addMachine('C');
  const remote = await openAt('04-22 08:00', machineC, { ...OUT_OF_USE, priority: 'critical' });
  await send(manager, changePriority, { ticketId: remote.id, priority: 'normal' });
  await company.advanceTo(technician, remote, 'accepted');
  setClock('04-22 13:00');
  await send(technician, submitReport, createReportPayload(remote.id, { isWithoutVisit: true, wasOutOfUse: false }));
  await company.advanceTo(nurse, remote, 'closed');

  await openAt('04-28 09:00', machineC, { priority: 'low' });
  const lastDay = await openAt('04-30 23:30', machineC, OUT_OF_USE);
  await openAt('05-01 00:00', machineC);
  await resolveAt('05-01 05:30', await arriveAt('05-01 03:30', lastDay), { parts: [{ name: 'Battery', qty: 1 }] });
  await diagnoseAt('05-02 10:00', true);
  await openAt('05-03 08:00', machineC);

  setClock('05-10 09:00');
  return company;
};

const APRIL = { fromDate: '2027-04-01', toDate: '2027-04-30' };
const company = await createWorkedMonth();
const report = await runPeriodReport(company, company.manager, { ...APRIL, hospitalId: company.hospital.id });
const { summary } = report;

test('tickets are those opened in the local month, less the cancelled and duplicate ones', () => {
  // clockChange, overlap1, overlap2, stillBroken, followUp, remote, overdue and lastDay. Only overdue is unfinished.
  assert.deepEqual(summary.tickets, { openedCount: 8, unfinishedCount: 1 });
  assert.equal(report.excludedCount, 2);
});

test('response time leaves out the tickets with no visit', () => {
  // (clockChange 2 + overlap1 1 + overlap2 3 + stillBroken 1 + followUp 1 + lastDay 4) / 6 = 2 h.
  assert.deepEqual(summary.response, { meanHours: 2, ticketCount: 6 });
});

test('resolution time is elapsed time over closed tickets', () => {
  // clockChange took 7.5 h by the wall clock, and 8.5 h in fact. lastDay is not closed.
  // (8.5 + overlap1 6 + overlap2 6 + stillBroken 2 + followUp 22 + remote 5) / 6 = 8.25 h.
  assert.deepEqual(summary.resolution, { meanHours: 8.25, ticketCount: 6 });
});

test('SLA counts late, still-broken and overdue tickets as misses', () => {
  // Missed: clockChange (8.5 h > 8 h), stillBroken and overdue. remote met it only at its lowered priority.
  assert.deepEqual(summary.sla, { metCount: 5, ticketCount: 8, loweredCount: 1 });
});

test('first-time fix needs no hold and no new ticket within 30 days', () => {
  // Of 7 resolved tickets, followUp had a hold. overlap1, overlap2, stillBroken and remote were followed by a
  // ticket in April, and lastDay by one in May. clockChange was followed only by cancelled and duplicate.
  assert.deepEqual(summary.firstTimeFix, { metCount: 1, ticketCount: 7, provisionalCount: 0 });
});

test('downtime merges overlaps and stops at the edges of the month', () => {
  // A: carried 6 (from midnight) + overlap1 and overlap2 10 (08:00 to 18:00) + stillBroken 2 + followUp 22 = 40 h.
  // B: clockChange 8.5 h. C: lastDay 0.5 h (to midnight), in the 10 days since it was registered.
  const hours = report.failedMachines.map(({ serial, downtimeMs, serviceMs }) => [
    serial,
    downtimeMs / HOUR_MS,
    serviceMs / HOUR_MS,
  ]);
  assert.deepEqual(hours, [
    ['N-100', 40, 721],
    ['B', 8.5, 721],
    ['C', 0.5, 240],
  ]);
});

test('uptime is over the time of all machines', () => {
  // 1 − (40 + 8.5 + 0.5) / (721 + 721 + 240) = 1 − 49 / 1,682 = 97.08%, from 7 tickets.
  assert.deepEqual(summary.uptime, {
    downtimeMs: 49 * HOUR_MS,
    serviceMs: 1682 * HOUR_MS,
    machineCount: 3,
    ticketCount: 7,
  });
});

test('maintenance done counts a machine that was not available as still due', () => {
  // The round of 20 April had A and B. Only A was serviced.
  assert.deepEqual(summary.maintenance, { servicedCount: 1, dueCount: 2 });
});

test('self-diagnosis counts the runs of the month', () => {
  // 5 April fixed the fault, and 6 April did not. 2 May is outside the month.
  assert.deepEqual(summary.selfDiagnosis, { fixedCount: 1, runCount: 2 });
});

test('parts are those fitted in the month, whatever the case of their names', () => {
  // carried 1 + overlap1 2. The battery of lastDay was fitted in May.
  assert.deepEqual(report.parts, [{ name: 'Fuse', quantity: 3, jobCount: 2 }]);
});

test('the chart counts tickets on their local dates', () => {
  const activeDays = report.trend.buckets
    .filter(({ openedCount, resolvedCount }) => openedCount + resolvedCount > 0)
    .map(({ date, openedCount, resolvedCount }) => `${date}: ${openedCount} opened, ${resolvedCount} resolved`);
  assert.deepEqual(activeDays, [
    '2027-04-01: 0 opened, 1 resolved',
    '2027-04-03: 1 opened, 0 resolved',
    '2027-04-04: 0 opened, 1 resolved',
    '2027-04-10: 2 opened, 2 resolved',
    '2027-04-15: 2 opened, 1 resolved',
    '2027-04-16: 0 opened, 1 resolved',
    '2027-04-22: 1 opened, 1 resolved',
    '2027-04-28: 1 opened, 0 resolved',
    '2027-04-30: 1 opened, 0 resolved',
  ]);
});

test('the CSV row of the 23:30 ticket has local times and the parts of its May report', () => {
  const table = buildJobTable(report);
  const cells = ['Opened', 'Resolved', 'Response hours', 'SLA met', 'Parts'].map(
    (name) => table.at(-1)[table[0].indexOf(name)],
  );
  assert.deepEqual(cells, ['2027-04-30 23:30', '2027-05-01 05:30', 4, 'Yes', '1 × Battery']);
});

test('the report of all hospitals gives each one the figures of its own report', async () => {
  const { hospitalSummaries, summary: total } = await runPeriodReport(company, company.manager, APRIL);
  assert.deepEqual(hospitalSummaries[0], { name: 'North General', ...summary });
  // South Clinic adds its ticket of 7 April.
  assert.deepEqual(total.tickets, { openedCount: 9, unfinishedCount: 2 });
});
