import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ROLES } from '@mendward/domain';
import { assertIndexed, INDEX_FILE } from '../../dev/standIns/indexCheck.mjs';
import { listAppQueries } from '../support/appQueries.mjs';

// The functions' queries are checked as they run: the in-memory database calls assertIndexed on each.
for (const role of ROLES) {
  test(`every query that the app makes for the ${role} role has an index`, () => {
    const member = { id: 'user', orgId: 'org', role, hospitalId: 'hospital', regions: ['north'] };
    for (const query of listAppQueries(member, 'ticket')) assert.doesNotThrow(() => assertIndexed(query));
  });
}

test('a query without an index is detected', () => {
  const query = {
    collection: 'tickets',
    where: [
      ['orgId', '==', 'org'],
      ['priority', '==', 'low'],
    ],
    orderBy: ['createdAt', 'desc'],
  };
  assert.throws(() => assertIndexed(query), /no index covers priority/);
});

test('every expiring collection has a TTL policy on expiresAt', () => {
  const policies = INDEX_FILE.fieldOverrides.filter(({ ttl, fieldPath }) => ttl && fieldPath === 'expiresAt');
  assert.deepEqual(
    policies.map((policy) => policy.collectionGroup),
    ['crashes', 'locationPings', 'rateLimits', 'receipts', 'signInCodes'],
  );
});
