import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  addAddendum,
  assignTicket,
  cancelTicket,
  compareEvents,
  DAY_MS,
  getMinutesOnSite,
  handOverTicket,
  holdJob,
  MINUTE_MS,
  resumeJob,
  submitReport,
} from '@mendward/domain';
import { createReportPayload } from '../../dev/demo/companyDriver.mjs';
import { createCompanyWithTicket, START_TIME } from '../support/testCompany.mjs';

describe('a hold', () => {
  const HOLD = { reason: 'part', note: 'Ordered a sensor.' };

  test('changes neither the status, the version nor the due time', async () => {
    const { send, getTicket, technician, ticket } = await createCompanyWithTicket({ status: 'in_progress' });
    await send(technician, holdJob, { ticketId: ticket.id, ...HOLD });
    const { status, version, slaDueAt } = await getTicket(ticket);
    assert.deepEqual([status, version, slaDueAt], [ticket.status, ticket.version, ticket.slaDueAt]);
  });

  test('is not time on site', async () => {
    const { send, getTicket, advanceClock, technician, ticket } = await createCompanyWithTicket({
      status: 'in_progress',
    });
    advanceClock(30 * MINUTE_MS);
    await send(technician, holdJob, { ticketId: ticket.id, ...HOLD });
    advanceClock(600 * MINUTE_MS);
    await send(technician, resumeJob, { ticketId: ticket.id });
    assert.equal(getMinutesOnSite(await getTicket(ticket), START_TIME + 645 * MINUTE_MS), 45);
  });
});

describe('a handover', () => {
  const createHandedOverJob = async () => {
    const company = await createCompanyWithTicket({ status: 'in_progress' });
    await company.send(company.manager, handOverTicket, {
      ticketId: company.ticket.id,
      technicianId: company.southTechnician.id,
    });
    return company;
  };

  test('changes the technician and keeps the status', async () => {
    const { getTicket, ticket } = await createHandedOverJob();
    const { status, technician } = await getTicket(ticket);
    assert.deepEqual([status, technician.name], ['in_progress', 'Vic Tech']);
  });

  test('takes the visit with it', async () => {
    const { findRows, southTechnician } = await createHandedOverJob();
    assert.equal((await findRows('visits'))[0].technicianId, southTechnician.id);
  });

  test('is told to both technicians', async () => {
    const { getNotificationTitles, technician, southTechnician } = await createHandedOverJob();
    assert.deepEqual(await getNotificationTitles(technician), ['Job handed over to Vic Tech', 'New job on offer']);
    assert.deepEqual(await getNotificationTitles(southTechnician), ['Job handed over to you']);
  });

  test('keeps the previous technician’s hold note on the timeline', async () => {
    const { send, findRows, technician, ticket } = await createHandedOverJob();
    await send(technician, holdJob, { ticketId: ticket.id, reason: 'part', note: 'Left dismantled.' });
    assert.equal((await findRows('events', ['type', '==', 'comment']))[0].text, 'Left dismantled.');
  });

  test('keeps and flags the previous technician’s report, without resolving the ticket', async () => {
    const { send, getTicket, findRows, technician, ticket } = await createHandedOverJob();
    await send(technician, submitReport, createReportPayload(ticket.id));
    const { status, reviewReasons } = await getTicket(ticket);
    assert.deepEqual(
      [status, reviewReasons, (await findRows('reports'))[0].isLate],
      ['in_progress', ['late_report'], true],
    );
  });
});

describe('a report', () => {
  test('on a job that was cancelled meanwhile is kept', async () => {
    const { send, findRows, manager, technician, ticket } = await createCompanyWithTicket();
    await send(manager, assignTicket, { ticketId: ticket.id, technicianId: technician.id, version: 1 });
    await send(manager, cancelTicket, { ticketId: ticket.id });
    await send(technician, submitReport, createReportPayload(ticket.id));
    assert.equal((await findRows('reports'))[0].isLate, true);
  });

  test('is refused more than 30 days after the job was finished', async () => {
    const { trySend, advanceClock, secondTechnician, ticket } = await createCompanyWithTicket({ status: 'resolved' });
    advanceClock(31 * DAY_MS);
    assert.equal((await trySend(secondTechnician, submitReport, createReportPayload(ticket.id))).code, 'not_your_job');
  });

  test('of "beyond repair" retires the machine', async () => {
    const { advanceTo, getMachine, technician, ticket } = await createCompanyWithTicket();
    await advanceTo(technician, ticket, 'resolved', { outcome: 'beyond_repair' });
    assert.equal((await getMachine()).status, 'retired');
  });

  test('without a visit walks the remaining transitions, and shows only the last', async () => {
    const { send, findRows, technician, ticket } = await createCompanyWithTicket({ status: 'accepted' });
    await send(technician, submitReport, createReportPayload(ticket.id, { isWithoutVisit: true }));
    const events = (await findRows('events')).sort(compareEvents).slice(2);
    assert.deepEqual(
      events.map((event) => [event.toStatus, event.isSkipped]),
      [
        ['en_route', true],
        ['on_site', true],
        ['in_progress', true],
        ['resolved', false],
      ],
    );
  });

  test('without a visit records no time on site', async () => {
    const { send, findRows, technician, ticket } = await createCompanyWithTicket({ status: 'accepted' });
    await send(technician, submitReport, createReportPayload(ticket.id, { isWithoutVisit: true, minutesOnSite: 30 }));
    assert.equal((await findRows('reports'))[0].minutesOnSite, 0);
  });

  test('is corrected by an addendum that leaves its text alone', async () => {
    const { send, findRows, technician } = await createCompanyWithTicket({ status: 'resolved' });
    const [report] = await findRows('reports');
    await send(technician, addAddendum, { reportId: report.id, text: 'Two sensors.' });
    const [{ workDone, addenda }] = await findRows('reports');
    assert.deepEqual([workDone, addenda[0].text], [report.workDone, 'Two sensors.']);
  });
});
