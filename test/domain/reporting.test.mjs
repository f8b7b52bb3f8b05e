import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  addToTicket,
  createUnlistedTicket,
  faultSchema,
  getTicketReference,
  HOUR_MS,
  parseTicketReference,
  reportStillBroken,
  saveMachine,
  SYMPTOMS,
} from '@mendward/domain';
import { createCompanyWithTicket, createTestCompany, START_TIME } from '../support/testCompany.mjs';

const description = 'Now it does not start at all.';

test('every symptom is a valid fault', () => {
  assert.deepEqual(
    SYMPTOMS.filter((symptom) => !faultSchema.safeParse(symptom).success),
    [],
  );
});

test('a reference derives from the ticket id', () => {
  assert.equal(getTicketReference('0007fffc-0000-4000-8000-000000000000'), '003-ZZZ');
});

test('a reference is recognized as it is typed after a phone call', () => {
  assert.equal(parseTicketReference(' o1k l4z'), '01K-14Z');
});

test('an addition raises the priority, marks the machine unusable and flags harm', async () => {
  const { send, getTicket, nurse, ticket } = await createCompanyWithTicket();
  await send(nurse, addToTicket, {
    ticketId: ticket.id,
    description,
    priority: 'critical',
    isMachineUsable: false,
    isHarmReported: true,
  });
  const { priority, slaDueAt, isMachineUsable, reviewReasons } = await getTicket(ticket);
  assert.deepEqual(
    [priority, slaDueAt, isMachineUsable, reviewReasons],
    ['critical', START_TIME + 4 * HOUR_MS, false, ['harm']],
  );
});

test('an addition never makes a ticket less urgent', async () => {
  const { send, getTicket, nurse, ticket } = await createCompanyWithTicket({
    priority: 'high',
    isMachineUsable: false,
  });
  await send(nurse, addToTicket, { ticketId: ticket.id, description, priority: 'low', isMachineUsable: true });
  assert.deepEqual(await getTicket(ticket), ticket);
});

test('completing a provisional machine updates its ticket', async () => {
  const { send, getTicket, nurse, manager, hospital, model } = await createTestCompany();
  const [ticketId, machineId] = [randomUUID(), randomUUID()];
  await send(nurse, createUnlistedTicket, {
    ticketId,
    machineId,
    machineName: 'Blue pump',
    description,
    priority: 'low',
  });
  await send(manager, saveMachine, { id: machineId, hospitalId: hospital.id, modelId: model.id });
  const { machine } = await getTicket({ id: ticketId });
  assert.deepEqual([machine.name, machine.isProvisional], ['Corvane Flowline 300', false]);
});

test('"Still broken" closes the ticket and opens a linked one', async () => {
  const { send, getTicket, nurse, ticket } = await createCompanyWithTicket({ status: 'resolved' });
  const followUpTicketId = randomUUID();
  await send(nurse, reportStillBroken, { ticketId: ticket.id, followUpTicketId });
  const followUp = await getTicket({ id: followUpTicketId });
  assert.deepEqual(
    [(await getTicket(ticket)).status, followUp.status, followUp.previousTicketId],
    ['closed', 'open', ticket.id],
  );
});

test('"Still broken" that arrives after the automatic closure still makes the machine faulty', async () => {
  const { send, advanceClock, runJob, getMachine, nurse, ticket } = await createCompanyWithTicket({
    status: 'resolved',
  });
  advanceClock(72 * HOUR_MS);
  await runJob('closeResolvedTickets');
  await send(nurse, reportStillBroken, { ticketId: ticket.id, followUpTicketId: randomUUID() });
  assert.equal((await getMachine()).status, 'faulty');
});

test('an addition to a ticket that was finished meanwhile becomes a new ticket', async () => {
  const { send, findRows, nurse, ticket } = await createCompanyWithTicket({ status: 'resolved' });
  await send(nurse, addToTicket, { ticketId: ticket.id, description, priority: 'high' });
  assert.deepEqual(
    (await findRows('tickets', ['status', '==', 'open'])).map((row) => row.description),
    [description],
  );
});
