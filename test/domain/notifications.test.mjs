import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assignTicket, cancelTicket, commentOnTicket, HOUR_MS, MINUTE_MS } from '@mendward/domain';
import { createCompanyWithTicket, createTestCompany } from '../support/testCompany.mjs';

const getAlertSubjects = (services, member) =>
  services.sent.mail
    .filter(({ to, subject }) => to === member.email && !subject.startsWith('Join'))
    .map(({ subject }) => subject);

const createAssignedTicket = async () => {
  const company = await createCompanyWithTicket();
  await company.send(company.manager, assignTicket, {
    ticketId: company.ticket.id,
    technicianId: company.southTechnician.id,
    version: 1,
  });
  return company;
};

test('staff hear of assignment, acceptance, travel and resolution', async () => {
  const { advanceTo, getNotificationTitles, nurse, southTechnician, ticket } = await createAssignedTicket();
  await advanceTo(southTechnician, ticket, 'resolved');
  assert.deepEqual(await getNotificationTitles(nurse), [
    'Resolved: please confirm',
    'Vic Tech accepted the job',
    'Vic Tech is on the way',
    'Vic Tech was assigned',
  ]);
});

test('an assignment is pushed to the technician', async () => {
  const { services, southTechnician, ticket } = await createAssignedTicket();
  const pushes = services.sent.pushes.filter(({ userId }) => userId === southTechnician.id);
  assert.deepEqual(
    pushes.map(({ title, ticketId }) => [title, ticketId]),
    [['New job assigned to you', ticket.id]],
  );
});

test('an offer reaches only the technicians of its region', async () => {
  const { findRows, technician, secondTechnician } = await createCompanyWithTicket();
  assert.deepEqual(
    (await findRows('notifications')).map(({ userId }) => userId).sort(),
    [technician.id, secondTechnician.id].sort(),
  );
});

test('the technician hears of a cancellation', async () => {
  const { send, getNotificationTitles, nurse, southTechnician, ticket } = await createAssignedTicket();
  await send(nurse, cancelTicket, { ticketId: ticket.id });
  assert.deepEqual(await getNotificationTitles(southTechnician), ['Job cancelled', 'New job assigned to you']);
});

test('a comment reaches the other side only', async () => {
  const { send, findRows, nurse, southTechnician, ticket } = await createAssignedTicket();
  await send(nurse, commentOnTicket, { ticketId: ticket.id, text: 'Bay 2' });
  assert.deepEqual(
    (await findRows('notifications', ['title', '==', 'Nia Nurse commented'])).map(({ userId }) => userId),
    [southTechnician.id],
  );
});

test('nobody is told of their own action', async () => {
  const { reportFault, getNotificationTitles, manager, admin, machine } = await createTestCompany();
  await reportFault(manager, machine, { priority: 'critical' });
  assert.deepEqual(
    [await getNotificationTitles(manager), await getNotificationTitles(admin)],
    [[], ['Critical ticket']],
  );
});

test('a critical ticket and a harm flag are e-mailed to managers', async () => {
  const { services, manager } = await createCompanyWithTicket({ priority: 'critical', isHarmReported: true });
  assert.deepEqual(getAlertSubjects(services, manager), ['Critical ticket', 'Possible patient harm']);
});

test('push and mail hold no description or comment', async () => {
  const { services, send, nurse, ticket } = await createCompanyWithTicket({
    priority: 'critical',
    description: 'Stopped while Mr Jones was on it.',
  });
  await send(nurse, commentOnTicket, { ticketId: ticket.id, text: 'Mr Jones is fine.' });
  assert.doesNotMatch(JSON.stringify([services.sent.pushes, services.sent.mail]), /Jones/);
});

for (const [minutes, status, expectedCount] of [
  [14, 'open', 0],
  [15, 'open', 1],
  [15, 'accepted', 0],
]) {
  test(`a critical ticket that is ${status} after ${minutes} minutes is escalated ${expectedCount} times`, async () => {
    const { services, advanceClock, runJob, manager } = await createCompanyWithTicket({ priority: 'critical', status });
    advanceClock(minutes * MINUTE_MS);
    await runJob('escalateTickets');
    await runJob('escalateTickets');
    assert.equal(
      getAlertSubjects(services, manager).filter((subject) => subject === 'Critical ticket not accepted').length,
      expectedCount,
    );
  });
}

test('managers are notified once of a breach', async () => {
  const { advanceClock, runJob, getNotificationTitles, manager } = await createCompanyWithTicket();
  advanceClock(25 * HOUR_MS);
  await runJob('escalateTickets');
  await runJob('escalateTickets');
  assert.deepEqual(await getNotificationTitles(manager), ['Ticket is overdue']);
});
