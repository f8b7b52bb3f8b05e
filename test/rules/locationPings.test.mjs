import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { after, before, test } from 'node:test';
import { assertFails, assertSucceeds, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { createPing, DAY_MS, MINUTE_MS } from '@mendward/domain';
import { setLogLevel } from 'firebase/firestore';
import { environment } from '../support/environment.mjs';

const createMember = (id, role, fields) => ({ id, role, orgId: 'org', active: true, regions: ['*'], ...fields });
const createTicket = (id, fields) => ({
  id,
  orgId: 'org',
  hospitalId: 'hospital',
  technicianId: 'technician',
  status: 'en_route',
  ...fields,
});

const TICKET = createTicket('enRoute');
const SEED_ROWS = {
  memberships: [
    createMember('technician', 'technician'),
    createMember('colleague', 'technician'),
    createMember('deactivated', 'technician', { active: false }),
    createMember('nurse', 'staff', { hospitalId: 'hospital' }),
    createMember('admin', 'admin'),
  ],
  tickets: [
    TICKET,
    createTicket('accepted', { status: 'accepted' }),
    createTicket('onSite', { status: 'on_site' }),
    createTicket('otherOrg', { orgId: 'otherOrg' }),
    createTicket('ofDeactivated', { technicianId: 'deactivated' }),
    createTicket('ofAdmin', { technicianId: 'admin' }),
  ],
};

let testEnvironment;

before(async () => {
  // The SDK logs every denied write.
  setLogLevel('silent');
  testEnvironment = await initializeTestEnvironment({
    projectId: 'demo-rules-location-pings',
    firestore: {
      host: environment.host,
      port: environment.ports.firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
  await testEnvironment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    for (const [collection, rows] of Object.entries(SEED_ROWS)) {
      await Promise.all(rows.map((row) => firestore.collection(collection).doc(row.id).set(row)));
    }
  });
});

after(() => testEnvironment.cleanup());

const getPingCollection = (userId) =>
  (userId ? testEnvironment.authenticatedContext(userId) : testEnvironment.unauthenticatedContext())
    .firestore()
    .collection('locationPings');

const writePing = async (userId, overrides) => {
  const ping = createPing(randomUUID(), TICKET, { lat: 37.8, lng: -122.27, at: Date.now() + 0.25 });
  await getPingCollection(userId)
    .doc(ping.id)
    .set({ ...ping, ...overrides });
  return ping;
};

test('a technician writes a fresh ping for their own en_route ticket', () => assertSucceeds(writePing('technician')));

const DENIED_WRITERS = {
  'a signed-out user': [null],
  'a colleague, in the technician’s name': ['colleague'],
  'a colleague, in their own name': ['colleague', { technicianId: 'colleague' }],
  'a nurse': ['nurse', { technicianId: 'nurse' }],
  'a deactivated technician': ['deactivated', { technicianId: 'deactivated', ticketId: 'ofDeactivated' }],
  'a technician who has become an admin': ['admin', { technicianId: 'admin', ticketId: 'ofAdmin' }],
};
for (const [writer, [userId, overrides]] of Object.entries(DENIED_WRITERS)) {
  test(`a ping from ${writer} is denied`, () => assertFails(writePing(userId, overrides)));
}

const DENIED_OVERRIDES = {
  'before travel starts': { ticketId: 'accepted' },
  'after arrival': { ticketId: 'onSite' },
  'for a missing ticket': { ticketId: 'missing' },
  'for another organization’s ticket': { ticketId: 'otherOrg' },
  'with another orgId': { orgId: 'otherOrg', ticketId: 'otherOrg' },
  'with another technicianId': { technicianId: 'colleague' },
  'that is 3 minutes old': { at: Date.now() - 3 * MINUTE_MS },
  'from the future': { at: Date.now() + 10 * MINUTE_MS },
  'with a latitude out of range': { lat: 91 },
  'with a longitude that is a string': { lng: '-122.27' },
  'with a latitude of NaN': { lat: NaN },
  'with an extra field': { note: 'text' },
  'whose id is not its document’s': { id: 'other' },
  'that would be kept for 2 days': { expiresAt: new Date(Date.now() + 2 * DAY_MS) },
};
for (const [description, overrides] of Object.entries(DENIED_OVERRIDES)) {
  test(`a ping ${description} is denied`, () => assertFails(writePing('technician', overrides)));
}

test('a ping cannot be changed or deleted', async () => {
  const { id } = await writePing('technician');
  await assertFails(getPingCollection('technician').doc(id).update({ lat: 0 }));
  await assertFails(getPingCollection('technician').doc(id).delete());
});

test('no role can read a ping', async () => {
  const { id } = await writePing('technician');
  for (const userId of ['technician', 'nurse', 'admin']) {
    await assertFails(getPingCollection(userId).doc(id).get());
    await assertFails(getPingCollection(userId).where('orgId', '==', 'org').get());
  }
});
