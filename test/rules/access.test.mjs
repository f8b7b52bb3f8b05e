import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, before, describe, test } from 'node:test';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { getCollectionPath } from '@mendward/domain';
import { setLogLevel } from 'firebase/firestore';
import { listAppQueries } from '../support/appQueries.mjs';
import { environment } from '../support/environment.mjs';
import { ACCESS_TABLE, CALLERS, MEMBERS } from './accessTable.mjs';
import { createRestClient } from './restClient.mjs';

const PROJECT_ID = 'demo-access-rules';
const rules = readFileSync('firestore.rules', 'utf8');
const clients = Object.fromEntries(
  CALLERS.map((name) => [name, createRestClient(PROJECT_ID, name === 'signedOut' ? null : name)]),
);
let testEnvironment;

const isAllowed = (request) =>
  request.then(
    () => true,
    (error) => {
      if (error.code !== 'permission-denied') throw error;
      return false;
    },
  );

const listAllowedCallers = async (makeRequest) => {
  const results = await Promise.all(CALLERS.map((name) => isAllowed(makeRequest(clients[name]))));
  return CALLERS.filter((_, index) => results[index]).sort();
};

before(async () => {
  setLogLevel('silent');
  testEnvironment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { rules, host: environment.host, port: environment.ports.firestore },
  });
  await testEnvironment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    const memberRows = Object.values(MEMBERS).map((row) => ({ collection: 'memberships', row }));
    for (const { collection, row } of [...ACCESS_TABLE, ...memberRows])
      await firestore.doc(`${getCollectionPath(collection, row.ticketId)}/${row.id}`).set(row);
  });
});

after(() => testEnvironment.cleanup());

test('every collection in the rules has a row in the access table', () => {
  const collections = [...rules.matchAll(/match \/(\w+)\/\{\w+\} \{/g)].map((match) => match[1]);
  assert.ok(collections.includes('tickets'));
  assert.deepEqual(
    collections.filter((name) => !ACCESS_TABLE.some(({ collection }) => collection === name)),
    [],
  );
});

for (const { collection, row, readers, listers = readers } of ACCESS_TABLE) {
  describe(`${collection}/${row.id}`, () => {
    const { id, ...fields } = row;
    const target = { collection, ticketId: row.ticketId, id };

    test(`get is allowed to: ${readers.join(', ') || 'nobody'}`, async () => {
      assert.deepEqual(await listAllowedCallers((client) => client.read(target)), readers.toSorted());
    });

    test(`list is allowed to: ${listers.join(', ') || 'nobody'}`, async () => {
      const where = Object.entries(fields).map(([field, value]) => [field, '==', value]);
      assert.deepEqual(
        await listAllowedCallers((client) => client.read({ ...target, id: null, where })),
        listers.toSorted(),
      );
    });

    test('an unfiltered list is allowed to nobody', async () => {
      assert.deepEqual(await listAllowedCallers((client) => client.read({ ...target, id: null, where: [] })), []);
    });

    const writes = {
      create: (client) => client.set({ ...target, id: 'new' }, { ...row, id: 'new' }),
      update: (client) => client.set(target, { ...row, role: 'admin' }),
      delete: (client) => client.delete(target),
    };
    for (const [operation, makeRequest] of Object.entries(writes)) {
      test(`${operation} is allowed to nobody`, async () =>
        assert.deepEqual(await listAllowedCallers(makeRequest), []));
    }
  });
}

for (const name of ['staff', 'technician', 'manager']) {
  test(`the rules allow every query that the app makes for ${name}`, async () => {
    for (const query of listAppQueries(MEMBERS[name], 'assigned'))
      assert.ok(await isAllowed(clients[name].read(query)), JSON.stringify(query));
  });
}
