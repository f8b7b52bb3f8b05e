import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import {
  answerRescheduleRequest,
  assignTicket,
  assignVisit,
  cancelTicket,
  countMaintenance,
  DAY_MS,
  findClashingVisitIds,
  finishVisit,
  getCurrentHold,
  holdJob,
  HOUR_MS,
  recordMaintenance,
  requestReschedule,
  rescheduleVisit,
} from '@mendward/domain';
import { createCompanyWithTicket, createTestCompany, START_TIME } from '../support/testCompany.mjs';

const TOMORROW = START_TIME + DAY_MS;

describe('a repair visit', () => {
  test('is planned for two hours from an offer’s acceptance', async () => {
    const { findRows } = await createCompanyWithTicket({ status: 'accepted' });
    assert.deepEqual(
      (await findRows('visits')).map((visit) => [visit.plannedStart, visit.plannedEnd]),
      [[START_TIME, START_TIME + 2 * HOUR_MS]],
    );
  });

  test('is planned once, at the time that the manager picks', async () => {
    const { send, advanceTo, findRows, manager, technician, ticket } = await createCompanyWithTicket();
    await send(manager, assignTicket, {
      ticketId: ticket.id,
      technicianId: technician.id,
      version: 1,
      plannedStart: TOMORROW,
    });
    await advanceTo(technician, ticket, 'accepted');
    assert.deepEqual(
      (await findRows('visits')).map((visit) => visit.plannedStart),
      [TOMORROW],
    );
  });

  test('is done when its ticket is resolved', async () => {
    const { findRows } = await createCompanyWithTicket({ status: 'resolved' });
    assert.equal((await findRows('visits'))[0].status, 'done');
  });

  test('goes with a cancellation', async () => {
    const { send, findRows, manager, technician, ticket } = await createCompanyWithTicket();
    await send(manager, assignTicket, { ticketId: ticket.id, technicianId: technician.id, version: 1 });
    await send(manager, cancelTicket, { ticketId: ticket.id });
    assert.equal((await findRows('visits'))[0].isArchived, true);
  });

  test('is done at a hold, which plans the return', async () => {
    const { send, findRows, technician, ticket } = await createCompanyWithTicket({ status: 'in_progress' });
    await send(technician, holdJob, { ticketId: ticket.id, reason: 'part', note: 'Ordered.', returnAt: TOMORROW });
    assert.deepEqual(
      (await findRows('visits')).map((visit) => [visit.status, visit.plannedStart]),
      [
        ['done', START_TIME],
        ['planned', TOMORROW],
      ],
    );
  });

  test('moves the hold’s return time with it', async () => {
    const { send, findRows, getTicket, manager, technician, ticket } = await createCompanyWithTicket({
      status: 'in_progress',
    });
    await send(technician, holdJob, { ticketId: ticket.id, reason: 'part', note: 'Ordered.', returnAt: TOMORROW });
    await send(manager, rescheduleVisit, {
      visitId: (await findRows('visits'))[1].id,
      plannedStart: TOMORROW + DAY_MS,
    });
    assert.equal(getCurrentHold(await getTicket(ticket)).returnAt, TOMORROW + DAY_MS);
  });
});

describe('a maintenance visit', () => {
  // The visit is today at 09:00 in Los Angeles.
  const createCompanyWithVisit = async () => {
    const company = await createTestCompany();
    const { send, manager, technician, machine } = company;
    const contract = await company.addContract({ startDate: '2027-03-01' });
    const getVisit = async () => (await company.getContractVisits(contract))[0];
    const { id: visitId } = await getVisit();
    await send(manager, assignVisit, { visitId, technicianId: technician.id });

    const recordMachine = (fields) =>
      send(
        technician,
        recordMaintenance,
        { visitId, machineId: machine.id, reportId: randomUUID(), outcome: 'passed', ...fields },
        START_TIME,
      );
    return { ...company, visitId, getVisit, recordMachine };
  };

  test('shows in the machine’s history', async () => {
    const { recordMachine, getMachine } = await createCompanyWithVisit();
    await recordMachine({ note: 'Annual check.' });
    assert.equal((await getMachine()).recentServices[0].summary, 'Annual check.');
  });

  test('opens a ticket for a fault found', async () => {
    const { recordMachine, findRows } = await createCompanyWithVisit();
    await recordMachine({ outcome: 'fault_found', note: 'The mains lead is cut through.' });
    assert.deepEqual(
      (await findRows('tickets')).map((ticket) => [ticket.status, ticket.description]),
      [['open', 'The mains lead is cut through.']],
    );
  });

  for (const [outcome, servicedCount] of [
    ['passed', 1],
    ['not_available', 0],
  ]) {
    test(`counts ${servicedCount} of 1 serviced when the machine is ${outcome}`, async () => {
      const { recordMachine, findRows } = await createCompanyWithVisit();
      await recordMachine({ outcome });
      assert.deepEqual(countMaintenance(await findRows('visits'), '2027-03-01'), { servicedCount, dueCount: 1 });
    });
  }

  for (const [elapsedMs, expected] of [
    [15 * HOUR_MS - 1, 'planned'],
    [15 * HOUR_MS, 'missed'],
  ]) {
    test(`is ${expected} ${expected === 'missed' ? 'at' : 'just before'} midnight in the company’s time zone`, async () => {
      const { advanceClock, runJob, getVisit } = await createCompanyWithVisit();
      advanceClock(elapsedMs);
      await runJob('markMissedVisits');
      assert.equal((await getVisit()).status, expected);
    });
  }

  test('is no longer missed after a late sync', async () => {
    const { send, advanceClock, runJob, recordMachine, getVisit, technician, visitId } = await createCompanyWithVisit();
    advanceClock(2 * DAY_MS);
    await runJob('markMissedVisits');
    await recordMachine();
    await send(technician, finishVisit, { visitId, signatoryName: 'Nia' }, START_TIME);
    const { status, needsAttention, finishedAt } = await getVisit();
    assert.deepEqual([status, needsAttention, finishedAt], ['done', false, START_TIME]);
  });

  test('keeps the records of a technician who has since lost it', async () => {
    const { send, recordMachine, getVisit, manager, secondTechnician, visitId } = await createCompanyWithVisit();
    await send(manager, assignVisit, { visitId, technicianId: secondTechnician.id });
    await recordMachine();
    assert.equal((await getVisit()).servicedCount, 1);
  });

  test('opens a ticket for a fault that syncs after the machine was passed', async () => {
    const { recordMachine, getMachine } = await createCompanyWithVisit();
    await recordMachine();
    await recordMachine({ outcome: 'fault_found', note: 'The mains lead is cut through.' });
    assert.equal((await getMachine()).status, 'faulty');
  });

  test('notifies managers of a reschedule request', async () => {
    const { send, getNotificationTitles, manager, technician, visitId } = await createCompanyWithVisit();
    await send(technician, requestReschedule, { visitId, proposedStart: TOMORROW, reason: 'Training' });
    assert.deepEqual(await getNotificationTitles(manager), ['Tom Tech asks to reschedule']);
  });

  for (const [isApproved, expectedStart, expectedTitle] of [
    [true, TOMORROW, 'Reschedule approved'],
    [false, START_TIME, 'Reschedule declined'],
  ]) {
    test(`answers a request with "${expectedTitle}"`, async () => {
      const { send, getVisit, getNotificationTitles, manager, technician, visitId } = await createCompanyWithVisit();
      await send(technician, requestReschedule, { visitId, proposedStart: TOMORROW, reason: 'Training' });
      await send(manager, answerRescheduleRequest, { visitId, proposedStart: TOMORROW, isApproved });
      assert.equal((await getVisit()).plannedStart, expectedStart);
      assert.deepEqual(await getNotificationTitles(technician), ['New visit in your schedule', expectedTitle]);
    });
  }
});

test('only overlapping visits of one technician clash', () => {
  const createVisit = (id, technicianId, plannedStart) => ({
    id,
    technicianId,
    plannedStart,
    plannedEnd: plannedStart + 2,
    status: 'planned',
  });
  const visits = [
    createVisit('a', 'tom', 9),
    createVisit('b', 'tom', 10),
    createVisit('c', 'tom', 12),
    createVisit('d', 'uma', 9),
  ];
  assert.deepEqual([...findClashingVisitIds(visits)], ['a', 'b']);
});
