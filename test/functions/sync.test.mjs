import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { commentOnTicket, declineJob } from '@mendward/domain';
import fc from 'fast-check';
import { copyRows, createEmulatorServices } from '../../dev/functions/emulatorServices.mjs';
import { applyCommandBatch } from '../../functions/src/services/commandService.js';
import { environment } from '../support/environment.mjs';
import { createCompanyWithTicket } from '../support/testCompany.mjs';
import { createScheduleCompany, runSchedule } from '../sync/support/runSchedule.mjs';
import { scheduleArbitrary } from '../sync/support/schedule.mjs';

const MAX_DOCUMENT_BYTES = 1024 * 1024;

/** Copies an in-memory company into a new project of the Firestore emulator, and returns that project's database. */
const copyToEmulator = async (company) => {
  const { database } = createEmulatorServices({ ...environment, projectId: `demo-sync-${randomUUID().slice(0, 8)}` });
  await copyRows(company.services.database, database);
  return database;
};

const applyInEmulator = async (company, member, commandArgumentLists) => {
  const services = { ...company.services, database: await copyToEmulator(company) };
  const commands = commandArgumentLists.map((commandArguments) => company.buildCommand(member, ...commandArguments));
  const { outcomes } = await applyCommandBatch(services, member.id, commands);
  return outcomes.map(({ refusal }) => refusal?.code ?? null);
};

test('the sync simulation holds against Firestore', async () => {
  const company = await createScheduleCompany();
  const property = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
    await runSchedule(company, schedule, await copyToEmulator(company));
  });
  await fc.assert(property, { seed: 1, numRuns: 3, endOnFailure: true });
});

test('text with a lone surrogate is stored', async () => {
  const company = await createCompanyWithTicket();
  const comment = [commentOnTicket, { ticketId: company.ticket.id, text: 'Cut off \ud83d' }];
  assert.deepEqual(await applyInEmulator(company, company.nurse, [comment]), [null]);
});

test('a command that makes a document too large is refused, and the next one is applied', async () => {
  const company = await createCompanyWithTicket({ status: 'accepted' });
  const { ticket, technician, services } = company;
  const padding = 'x'.repeat(MAX_DOCUMENT_BYTES - JSON.stringify(ticket).length - 3000);
  services.database.collections.get('tickets').set(ticket.id, { ...ticket, padding });

  const refusalCodes = await applyInEmulator(company, technician, [
    [declineJob, { ticketId: ticket.id, reason: '語'.repeat(2000) }],
    [commentOnTicket, { ticketId: ticket.id, text: 'Bay 2' }],
  ]);
  assert.deepEqual(refusalCodes, ['internal', null]);
});
