// Writes the fixture of the version in package.json: what the real code stores on the server and on three phones.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { COMMAND_DEFINITIONS, commentOnTicket, createPing, createTicket, logDiagnosis } from '@mendward/domain';
import { ACCESS_TABLE } from '../rules/accessTable.mjs';
import { createBusyCompany, runAndRollBack } from '../support/busyCompany.mjs';
import { createSimulation, SYNC_DURATION_MS } from './support/simulation.mjs';
import { writeFixture } from './support/storedDataFile.mjs';

const addRemainingCollections = async ({ services, call, send, nurse, getTicket, ticketIds, validPayloads }) => {
  await call(nurse, 'requestCode', { email: nurse.email });
  await call(nurse, 'recordCrash', { name: 'TypeError', operation: 'render', platform: 'android', stack: '' });
  await send(nurse, logDiagnosis, { ...validPayloads[logDiagnosis.type], id: randomUUID() });

  const sample = { lat: 37.8, lng: -122.4, at: services.clock.now() };
  const ping = createPing(randomUUID(), await getTicket({ id: ticketIds.travelling }), sample);
  await services.database.runTransaction(async ({ setRow }) => setRow('locationPings', ping));
};

/** Leaves the phone offline with a refused command, an answered command whose result is not cached, and a draft. */
const preparePhone = async (company, { addSyncedDevice, waitFor, runFor }, member) => {
  const device = await addSyncedDevice(member);
  const { sync, draftStore } = device.session;
  const sendAndSync = (...command) => waitFor(sync.send(...command)).then(() => runFor(SYNC_DURATION_MS));
  const ticketId = company.ticketIds.working;

  if (member.role === 'staff') {
    const payload = { ...company.validPayloads[createTicket.type], ticketId: randomUUID() };
    await sendAndSync(createTicket, { ...payload, attachments: [device.pickPhoto()] });
  }
  await sendAndSync(commentOnTicket, { ticketId: randomUUID(), text: 'Refused' });
  device.callFaults.push('disconnectAfterReply');
  await sendAndSync(commentOnTicket, { ticketId, text: 'Answered' });

  const drafts = { [`comment:${ticketId}`]: { text: 'Half written' } };
  await waitFor(draftStore.setState(drafts));
  return { device, drafts };
};

/** Queues a valid command on the first device whose member the server would accept it from. */
const queueCommand = async (company, { waitFor }, devices, definition) => {
  const payload = company.validPayloads[definition.type];
  for (const { member, session, pickPhoto } of devices) {
    const { result: refusal } = await runAndRollBack(company, () => company.trySend(member, definition, payload));
    if (refusal) continue;
    return waitFor(
      session.sync.send(definition, { ...payload, ...(payload.attachments && { attachments: [pickPhoto()] }) }),
    );
  }
  throw new Error(`No member can send this command: type=${definition.type}`);
};

const company = await createBusyCompany();
await addRemainingCollections(company);
const simulation = createSimulation(company.services.database.collections, { startTime: company.services.clock.now() });
simulation.isMediaStoreDown = true;

const phones = [];
for (const member of [company.nurse, company.technician, company.admin]) {
  phones.push(await preparePhone(company, simulation, member));
}
const devices = phones.map(({ device }) => device);
for (const definition of COMMAND_DEFINITIONS) await queueCommand(company, simulation, devices, definition);
await simulation.runFor(SYNC_DURATION_MS);

const { collections } = simulation.server.replica;
for (const { collection } of ACCESS_TABLE) {
  assert.ok(collections.get(collection)?.size > 0, `The fixture needs a document: collection=${collection}`);
}

const filePath = await writeFixture(JSON.parse(readFileSync('package.json', 'utf8')).version, {
  savedAt: simulation.clock.now,
  collections,
  phones: phones.map(({ device: { member, disk }, drafts }) => ({ member, disk, drafts })),
});
console.log(`Wrote ${filePath}`);
