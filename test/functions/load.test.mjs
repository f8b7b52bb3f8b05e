import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { acceptJob, createTicket } from '@mendward/domain';
import { MAX_POINTS_PER_MINUTE } from '../../functions/src/services/callLimitService.js';
import { applyCommandBatch } from '../../functions/src/services/commandService.js';
import { createHttpCaller } from '../support/callables.mjs';
import { createEmulatorCompany, emulatorServices } from '../support/emulatorServices.mjs';

const MAX_ATTEMPT_COUNT = 5;

const repeatAsync = (count, createItem) => Promise.all(Array.from({ length: count }, (_, index) => createItem(index)));

// A transaction that loses a lock too often fails, and the outbox then sends its command again.
const sendWithRetries = async (member, command, attemptCount = 1) => {
  try {
    return (await applyCommandBatch(emulatorServices, member.id, [command])).outcomes[0];
  } catch (error) {
    if (attemptCount === MAX_ATTEMPT_COUNT) throw error;
    return sendWithRetries(member, command, attemptCount + 1);
  }
};

const buildTicketCommand = ({ buildCommand, nurse }, machine) =>
  buildCommand(nurse, createTicket, {
    ticketId: randomUUID(),
    machineId: machine.id,
    priority: 'low',
    description: 'x'.repeat(20),
  });

test('of 20 technicians who accept at once, one wins and 19 see "Already taken"', async () => {
  const company = await createEmulatorCompany(async ({ addMember, reportFault, nurse, machine }) => ({
    ticket: await reportFault(nurse, machine),
    technicians: await repeatAsync(20, (index) =>
      addMember({ displayName: `Technician ${index}`, role: 'technician' }),
    ),
  }));
  const payload = { ticketId: company.ticket.id, version: 1 };
  const outcomes = await Promise.all(
    company.technicians.map((member) => sendWithRetries(member, company.buildCommand(member, acceptJob, payload))),
  );

  assert.deepEqual(outcomes.map(({ refusal }) => refusal?.message ?? 'Won').sort(), [
    ...Array(19).fill('Already taken'),
    'Won',
  ]);
});

test('200 tickets filed at once all arrive, with exact figures', async () => {
  const company = await createEmulatorCompany(async ({ addMachine, hospital, model }) => ({
    machines: await repeatAsync(200, () => addMachine({ hospitalId: hospital.id, modelId: model.id })),
  }));
  await Promise.all(
    company.machines.map((machine) => sendWithRetries(company.nurse, buildTicketCommand(company, machine))),
  );

  const figures = await company.findRows('figures');
  const openedCount = figures.reduce((total, { hospitals }) => total + hospitals[company.hospital.id].opened, 0);
  assert.deepEqual([(await company.findRows('tickets')).length, openedCount], [200, 200]);
});

test('a flood of commands is refused by the callable', async () => {
  const user = { id: randomUUID() };
  const call = await createHttpCaller(user);
  const reply = await call('applyCommands', { userId: user.id, commands: Array(MAX_POINTS_PER_MINUTE + 1).fill({}) });
  assert.equal(reply.refusal.code, 'rate_limited');
});

test('a command sent twice through the callable is applied once', async () => {
  const company = await createEmulatorCompany();
  const call = await createHttpCaller(company.nurse);
  const request = { userId: company.nurse.id, commands: [buildTicketCommand(company, company.machine)] };
  const firstReply = await call('applyCommands', request);
  const secondReply = await call('applyCommands', request);

  assert.deepEqual(secondReply.outcomes, firstReply.outcomes);
  assert.equal((await company.findRows('tickets')).length, 1);
});
