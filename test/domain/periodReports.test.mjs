import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  DAY_MS,
  deleteMachine,
  getReportPresets,
  HOUR_MS,
  reportRequestSchema,
  setMachineRetired,
} from '@mendward/domain';
import { REPORT_PAGE_SIZE } from '../../functions/src/services/reportSourceService.js';
import { copyTicket, runPeriodReport } from '../support/periodReports.mjs';
import { createCompanyWithTicket, createTestCompany } from '../support/testCompany.mjs';

const MARCH = { fromDate: '2027-03-01', toDate: '2027-03-31' };
const APRIL = { fromDate: '2027-04-01', toDate: '2027-04-30' };

const getSummary = async (company, request = MARCH) =>
  (await runPeriodReport(company, company.manager, request)).summary;

const getRefusalCode = async (company, member, request) =>
  (await company.call(member, 'readReportPages', { request, cursors: { tickets: null } })).refusal?.code;

const collectReadRows = async (testContext, company, request) => {
  const findRows = testContext.mock.method(company.services.database, 'findRows');
  await runPeriodReport(company, company.manager, request);
  return (await Promise.all(findRows.mock.calls.map((call) => call.result))).flat();
};

describe('access', () => {
  test('staff get a report with nothing of another hospital', async () => {
    const company = await createCompanyWithTicket({ status: 'resolved' });
    const request = { ...MARCH, hospitalId: company.otherHospital.id };
    const report = await runPeriodReport(company, company.otherNurse, request);
    assert.equal(report.hospital.name, 'South Clinic');
    assert.doesNotMatch(JSON.stringify(report), /North General|N-100|pressure sensor/);
  });

  test('staff are refused another hospital', async () => {
    const company = await createTestCompany();
    assert.equal(
      await getRefusalCode(company, company.nurse, { ...MARCH, hospitalId: company.otherHospital.id }),
      'no_access',
    );
  });

  test('staff are refused all hospitals', async () => {
    const company = await createTestCompany();
    assert.equal(await getRefusalCode(company, company.nurse, MARCH), 'no_access');
  });

  test('a technician is refused', async () => {
    const company = await createTestCompany();
    assert.equal(await getRefusalCode(company, company.technician, MARCH), 'no_access');
  });

  test('a manager is refused the hospital of another company', async () => {
    const company = await createTestCompany();
    const otherCompany = await createTestCompany(company.services);
    assert.equal(
      await getRefusalCode(company, company.manager, { ...MARCH, hospitalId: otherCompany.hospital.id }),
      'not_found',
    );
  });
});

describe('period', () => {
  const getErrorMessage = (request) => reportRequestSchema.safeParse(request).error?.issues[0].message;

  test('the last day cannot precede the first', () => {
    assert.match(getErrorMessage({ fromDate: '2027-03-02', toDate: '2027-03-01' }), /cannot be before/);
  });

  test('the limit is five years', () => {
    assert.equal(getErrorMessage({ fromDate: '2024-01-01', toDate: '2028-12-31' }), undefined);
    assert.match(getErrorMessage({ fromDate: '2024-01-01', toDate: '2029-01-01' }), /at most 5 years/);
  });

  test('a period in the future is refused', async () => {
    const company = await createTestCompany();
    assert.equal(await getRefusalCode(company, company.manager, APRIL), 'period_not_started');
  });

  test('presets in January reach into the previous year', () => {
    assert.deepEqual(getReportPresets('2027-01-31').map(Object.values), [
      ['Last month', '2026-12-01', '2026-12-31'],
      ['This month', '2027-01-01', '2027-01-31'],
      ['Last quarter', '2026-10-01', '2026-12-31'],
      ['Last 12 months', '2026-01-01', '2026-12-31'],
    ]);
  });
});

describe('figures', () => {
  test('an unfinished ticket that is not yet due is in no mean or share', async () => {
    const { response, resolution, sla, firstTimeFix } = await getSummary(await createCompanyWithTicket());
    assert.deepEqual(
      [response.meanHours, resolution.meanHours, sla.ticketCount, firstTimeFix.ticketCount],
      [null, null, 0, 0],
    );
  });

  for (const [delayMs, expectedMetCount] of [
    [30 * DAY_MS, 0],
    [30 * DAY_MS + 1, 1],
  ]) {
    test(`a new ticket ${delayMs} ms after the resolution leaves ${expectedMetCount} first-time fixes`, async () => {
      const company = await createCompanyWithTicket();
      company.advanceClock(60 * DAY_MS);
      await company.advanceTo(company.technician, company.ticket, 'resolved');
      company.advanceClock(delayMs);
      await company.reportFault(company.nurse, company.machine);
      assert.equal((await getSummary(company)).firstTimeFix.metCount, expectedMetCount);
    });
  }

  for (const status of ['open', 'resolved']) {
    test(`a fault that spans the whole period and is now ${status} is downtime throughout`, async () => {
      const company = await createCompanyWithTicket({ isMachineUsable: false });
      company.advanceClock(90 * DAY_MS);
      await company.advanceTo(company.technician, company.ticket, status);
      assert.equal((await getSummary(company, APRIL)).uptime.downtimeMs, 30 * DAY_MS);
    });
  }

  test('uptime of a period that is not over counts no future time', async () => {
    const company = await createCompanyWithTicket({ isMachineUsable: false });
    company.advanceClock(5 * HOUR_MS);
    const { uptime } = await getSummary(company);
    assert.deepEqual([uptime.downtimeMs, uptime.serviceMs], [5 * HOUR_MS, 2 * 5 * HOUR_MS]);
  });

  test('a retired or deleted machine earns no uptime afterwards', async () => {
    const company = await createTestCompany();
    company.advanceClock(HOUR_MS);
    await company.send(company.manager, setMachineRetired, { id: company.machine.id, isRetired: true });
    await company.send(company.manager, deleteMachine, { id: company.otherMachine.id });
    company.advanceClock(DAY_MS);
    assert.equal((await getSummary(company)).uptime.serviceMs, 2 * HOUR_MS);
  });
});

describe('reading', () => {
  test('pages lose no ticket when many share one createdAt', async () => {
    const company = await createCompanyWithTicket();
    await copyTicket(company, company.ticket, 2 * REPORT_PAGE_SIZE);
    const ticketCounts = [];
    const { jobs } = await runPeriodReport(company, company.manager, MARCH, ({ ticketCount }) =>
      ticketCounts.push(ticketCount),
    );
    assert.deepEqual(ticketCounts, [REPORT_PAGE_SIZE, 2 * REPORT_PAGE_SIZE, 2 * REPORT_PAGE_SIZE + 1]);
    assert.equal(jobs.length, 2 * REPORT_PAGE_SIZE + 1);
  });

  test('tickets finished before the period, or opened long after it, are not read', async (testContext) => {
    const company = await createCompanyWithTicket({ status: 'resolved' });
    const repairAfter = async (delayMs) => {
      company.advanceClock(delayMs);
      return company.advanceTo(
        company.technician,
        await company.reportFault(company.nurse, company.machine),
        'resolved',
      );
    };
    const aprilTicket = await repairAfter(40 * DAY_MS);
    const juneTicket = await repairAfter(60 * DAY_MS);

    const readIds = (await collectReadRows(testContext, company, APRIL)).map((row) => row.ticketId ?? row.id);
    assert.deepEqual(
      [company.ticket, aprilTicket, juneTicket].map(({ id }) => readIds.includes(id)),
      [false, true, false],
    );
  });

  test('signatures are not read', async (testContext) => {
    const company = await createCompanyWithTicket();
    await company.advanceTo(company.technician, company.ticket, 'resolved', {
      signature: 'data:image/png;base64,AAAA',
    });
    const readText = JSON.stringify(await collectReadRows(testContext, company, MARCH));
    assert.match(readText, /pressure sensor/);
    assert.doesNotMatch(readText, /data:image/);
  });
});
