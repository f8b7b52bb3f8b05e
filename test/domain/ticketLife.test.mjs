import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  acceptJob,
  advanceJob,
  assignTicket,
  cancelTicket,
  canTransition,
  commentOnTicket,
  compareEvents,
  createTicket,
  HOUR_MS,
  submitReport,
  TICKET_STATUSES,
} from '@mendward/domain';
import { createReportPayload } from '../../dev/demo/companyDriver.mjs';
import { SCHEDULED_JOBS } from '../../functions/src/cron/index.js';
import { createCompanyWithTicket, START_TIME } from '../support/testCompany.mjs';

test('the status table allows exactly these transitions', () => {
  const allowed = TICKET_STATUSES.flatMap((from) =>
    TICKET_STATUSES.filter((to) => canTransition(from, to)).map((to) => `${from}>${to}`),
  );
  assert.deepEqual(allowed, [
    'open>assigned',
    'open>accepted',
    'open>cancelled',
    'assigned>accepted',
    'assigned>cancelled',
    'accepted>en_route',
    'en_route>on_site',
    'on_site>in_progress',
    'in_progress>resolved',
    'resolved>closed',
  ]);
});

describe('reporting', () => {
  for (const [priority, hours] of Object.entries({ critical: 4, high: 8, normal: 24, low: 72 })) {
    test(`a ${priority} ticket is due after ${hours} hours`, async () => {
      const { ticket } = await createCompanyWithTicket({ priority });
      assert.equal(ticket.slaDueAt, START_TIME + hours * HOUR_MS);
    });
  }

  for (const [length, isValid] of [
    [19, false],
    [20, true],
    [2000, true],
    [2001, false],
  ]) {
    test(`a description of ${length} characters is ${isValid ? 'valid' : 'invalid'}`, () => {
      assert.equal(createTicket.schema.shape.description.safeParse('x'.repeat(length)).success, isValid);
    });
  }
});

describe('accepting', () => {
  test('the second technician is told "Already taken"', async () => {
    const { trySend, secondTechnician, ticket } = await createCompanyWithTicket({ status: 'accepted' });
    assert.equal(
      (await trySend(secondTechnician, acceptJob, { ticketId: ticket.id, version: 1 })).message,
      'Already taken',
    );
  });

  test('a comment does not invalidate an offer', async () => {
    const { send, trySend, nurse, technician, ticket } = await createCompanyWithTicket();
    await send(nurse, commentOnTicket, { ticketId: ticket.id, text: 'It is in bay 2.' });
    assert.equal(await trySend(technician, acceptJob, { ticketId: ticket.id, version: ticket.version }), null);
  });

  test('accepting an offer that was meanwhile assigned to you succeeds', async () => {
    const { send, getTicket, manager, technician, ticket } = await createCompanyWithTicket();
    await send(manager, assignTicket, { ticketId: ticket.id, technicianId: technician.id, version: 1 });
    await send(technician, acceptJob, { ticketId: ticket.id, version: 1 });
    assert.equal((await getTicket(ticket)).status, 'accepted');
  });

  test('a manager cannot assign a ticket that a technician has taken', async () => {
    const { trySend, manager, secondTechnician, ticket } = await createCompanyWithTicket({ status: 'accepted' });
    const refusal = await trySend(manager, assignTicket, {
      ticketId: ticket.id,
      technicianId: secondTechnician.id,
      version: 1,
    });
    assert.equal(refusal.code, 'already_taken');
  });
});

test('an accepted ticket cannot be cancelled', async () => {
  const { trySend, nurse, ticket } = await createCompanyWithTicket({ status: 'accepted' });
  assert.equal((await trySend(nurse, cancelTicket, { ticketId: ticket.id })).code, 'invalid_transition');
});

test('a report needs a photo', async () => {
  const { trySend, technician, ticket } = await createCompanyWithTicket({ status: 'in_progress' });
  const refusal = await trySend(technician, submitReport, createReportPayload(ticket.id, { attachments: [] }));
  assert.equal(refusal.message, 'Add at least 1 photo.');
});

test('the timeline lists simultaneous transitions in order', async () => {
  const { findRows } = await createCompanyWithTicket({ status: 'resolved' });
  const statuses = (await findRows('events')).sort(compareEvents).map((event) => event.toStatus);
  assert.deepEqual(statuses, ['open', 'accepted', 'en_route', 'on_site', 'in_progress', 'resolved']);
});

describe('the time of a transition sent two hours after the previous one', () => {
  const cases = [
    ['is the device time', 1, 1],
    ['is not before the previous transition', -9000, 0],
    ['is not after receipt', 24, 2],
  ];
  for (const [title, deviceHours, expectedHours] of cases) {
    test(title, async () => {
      const { send, getTicket, advanceClock, technician, ticket } = await createCompanyWithTicket({
        status: 'accepted',
      });
      advanceClock(2 * HOUR_MS);
      await send(
        technician,
        advanceJob,
        { ticketId: ticket.id, toStatus: 'en_route' },
        START_TIME + deviceHours * HOUR_MS,
      );
      assert.equal((await getTicket(ticket)).statusTimes.en_route, START_TIME + expectedHours * HOUR_MS);
    });
  }
});

describe('machine status', () => {
  for (const [status, expected] of Object.entries({
    open: 'faulty',
    en_route: 'faulty',
    on_site: 'under_service',
    resolved: 'operational',
  })) {
    test(`is ${expected} while its ticket is ${status}`, async () => {
      const { getMachine } = await createCompanyWithTicket({ status });
      assert.equal((await getMachine()).status, expected);
    });
  }

  test('is operational after its ticket is cancelled', async () => {
    const { send, getMachine, nurse, ticket } = await createCompanyWithTicket();
    await send(nurse, cancelTicket, { ticketId: ticket.id });
    assert.equal((await getMachine()).status, 'operational');
  });

  test('stays faulty while another ticket is unfinished', async () => {
    const { reportFault, advanceTo, getMachine, nurse, technician, machine, ticket } = await createCompanyWithTicket();
    await reportFault(nurse, machine);
    await advanceTo(technician, ticket, 'resolved');
    assert.equal((await getMachine()).status, 'faulty');
  });
});

for (const [elapsedMs, expected] of [
  [72 * HOUR_MS - 1, 'resolved'],
  [72 * HOUR_MS, 'closed'],
]) {
  test(`an unconfirmed ticket is ${expected} ${elapsedMs} ms after its report arrived`, async () => {
    const { services, advanceClock, getTicket, ticket } = await createCompanyWithTicket({ status: 'resolved' });
    advanceClock(elapsedMs);
    await SCHEDULED_JOBS.closeResolvedTickets.run(services);
    assert.equal((await getTicket(ticket)).status, expected);
  });
}
