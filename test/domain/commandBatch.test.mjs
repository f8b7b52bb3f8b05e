import assert from 'node:assert/strict';
import { test } from 'node:test';
import { acceptJob, advanceJob, commentOnTicket, createTicket, replayCommands } from '@mendward/domain';
import { applyCommandBatch } from '../../functions/src/services/commandService.js';
import { createCompanyWithTicket } from '../support/testCompany.mjs';

const getRefusalCodes = ({ outcomes }) => outcomes.map((outcome) => outcome.refusal?.code ?? null);

const buildTravelCommands = ({ buildCommand, technician, ticket }) => [
  buildCommand(technician, acceptJob, { ticketId: ticket.id, version: 1 }),
  buildCommand(technician, advanceJob, { ticketId: ticket.id, toStatus: 'en_route' }),
];

test('each command in a batch sees the result of the one before', async () => {
  const company = await createCompanyWithTicket();
  await applyCommandBatch(company.services, company.technician.id, buildTravelCommands(company));
  assert.equal((await company.getTicket(company.ticket)).status, 'en_route');
});

test('a repeated batch gets its first outcomes back', async () => {
  const company = await createCompanyWithTicket();
  const commands = buildTravelCommands(company);
  const firstReply = await applyCommandBatch(company.services, company.technician.id, commands);
  company.advanceClock(1000);
  assert.deepEqual(await applyCommandBatch(company.services, company.technician.id, commands), firstReply);
});

test('refused commands do not stop the rest of the batch', async () => {
  const { services, buildCommand, nurse, ticket } = await createCompanyWithTicket();
  const comment = buildCommand(nurse, commentOnTicket, { ticketId: ticket.id, text: 'Bay 2' });
  const commands = [buildCommand(nurse, { type: 'unknown' }, {}), buildCommand(nurse, commentOnTicket, null), comment];
  assert.deepEqual(getRefusalCodes(await applyCommandBatch(services, nurse.id, commands)), [
    'unknown_command',
    'invalid',
    null,
  ]);
});

test('a command whose effect throws is refused and leaves no partial write', async () => {
  const { services, trySend, getTicket, technician, machine, ticket } = await createCompanyWithTicket();
  services.database.collections.get('machines').delete(machine.id);
  const refusal = await trySend(technician, acceptJob, { ticketId: ticket.id, version: 1 });
  assert.deepEqual([refusal.code, await getTicket(ticket)], ['internal', ticket]);
});

test('a failing push adapter does not fail the command', async () => {
  const { services, trySend, technician, ticket } = await createCompanyWithTicket();
  services.push.send = () => Promise.reject(new Error('Push is down'));
  assert.equal(await trySend(technician, acceptJob, { ticketId: ticket.id, version: 1 }), null);
});

test('a client-made id never overwrites a row', async () => {
  const { trySend, otherNurse, otherMachine, ticket } = await createCompanyWithTicket();
  const payload = { ticketId: ticket.id, machineId: otherMachine.id, priority: 'low', description: 'x'.repeat(20) };
  assert.equal((await trySend(otherNurse, createTicket, payload)).code, 'already_exists');
});

test('the preview folds commands over saved rows', async () => {
  const company = await createCompanyWithTicket();
  const preview = replayCommands(buildTravelCommands(company), company.technician, () => company.ticket);
  assert.equal(preview.tickets.get(company.ticket.id).status, 'en_route');
});

test('the preview skips a command whose row is not on the device', async () => {
  const company = await createCompanyWithTicket();
  assert.deepEqual(
    replayCommands(buildTravelCommands(company), company.technician, () => undefined),
    {},
  );
});
