import { readFile } from 'node:fs/promises';
import { getReportPresets, getZonedDate, HOUR_MS } from '@mendward/domain';
import { DESK_VIEWPORT } from '../support/device.mjs';
import { emulatorServices } from '../support/emulatorServices.mjs';
import { copyTicket } from '../support/periodReports.mjs';
import { capturePrintedPdf, extractPageTexts } from '../support/printing.mjs';
import { createTestCompany } from '../support/testCompany.mjs';
import { expect, test } from './fixtures.mjs';

// Last month, North General had 30 equal repairs (on site after 2 h, resolved after 5 h) and South Clinic 1 fault.
const createCompanyWithHistory = async () => {
  const [lastMonth] = getReportPresets(getZonedDate(Date.now(), 'America/Los_Angeles'));
  const clock = { time: Date.parse(`${lastMonth.fromDate}T20:00Z`), now: () => clock.time };
  const company = await createTestCompany({ ...emulatorServices, clock });

  await company.reportFault(company.otherNurse, company.otherMachine, {
    description: '=1+1 shows on the écran at start.',
  });
  const ticket = await company.reportFault(company.nurse, company.machine, {
    description: 'It shows <b>E42</b> and stops.',
  });
  company.advanceClock(2 * HOUR_MS);
  await company.advanceTo(company.technician, ticket, 'on_site');
  company.advanceClock(3 * HOUR_MS);
  await company.advanceTo(company.technician, ticket, 'resolved', { parts: [{ name: 'Door latch', qty: 2 }] });
  await copyTicket(company, await company.advanceTo(company.nurse, ticket, 'closed'), 29);
  return company;
};

test('acceptance 11: a manager prints last month’s report for one hospital', async ({ openApp }) => {
  const company = await createCompanyWithHistory();
  const manager = await openApp(company.manager, { viewport: DESK_VIEWPORT });
  await manager.openTab('Reports');
  await manager.choose('Last month');
  await manager.tap('Hospital: All hospitals');
  await manager.tap(/^North General/);
  const pdf = await capturePrintedPdf(manager.page, () => manager.tap('Create PDF'));
  const pages = (await extractPageTexts(pdf)).map((text) => text.replace(/\s+/g, ' '));
  const text = pages.join(' ');

  expect(pages[0]).toMatch(/Harbor Service.*Service report North General/);
  expect(pages[0]).toMatch(/2\.0 h 30 tickets attended.*5\.0 h 30 tickets closed.*100% 30 of 30 tickets/);
  expect(pages[0]).toContain('An unfinished overdue ticket is a miss');
  expect(text).toContain('Door latch 1 2');
  expect(text.match(/It shows <b>E42<\/b>/g)).toHaveLength(30);
  expect(text).not.toMatch(/South Clinic|S-200/);
  for (const page of pages) expect(page).toContain('Service report: North General');

  const jobPages = pages.filter((page) => page.includes('E42'));
  expect(jobPages.length).toBeGreaterThan(1);
  for (const page of jobPages) expect(page).toContain('Problem and work done');
});

test('staff download the CSV of their own hospital', async ({ openApp }) => {
  const company = await createCompanyWithHistory();
  const nurse = await openApp(company.otherNurse);
  await nurse.openTab('Reports');
  const [download] = await Promise.all([nurse.page.waitForEvent('download'), nurse.tap('Export CSV')]);
  const [, ...rows] = (await readFile(await download.path(), 'utf8')).trim().split('\r\n');

  expect(rows).toEqual([expect.stringMatching(/South Clinic.*"'=1\+1 shows on the écran/)]);
});
