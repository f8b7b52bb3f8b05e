import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MINUTE_MS } from '@mendward/domain';
import { fetchLatestCode } from '../../dev/standIns/inbox.mjs';
import { CONTROLLERS } from '../../functions/src/controllers/index.js';
import { runController } from '../../functions/src/services/controllerService.js';
import { hashKey } from '../../functions/src/services/rateLimitService.js';
import { exchangeCustomToken } from '../support/callables.mjs';
import { emulatorServices } from '../support/emulatorServices.mjs';
import { environment } from '../support/environment.mjs';

const { auth, database } = emulatorServices;

const call = (name, data, services = emulatorServices) =>
  runController(CONTROLLERS[name], { data, user: null, ipAddress: randomUUID() }, services);

const requestCode = async (email = `${randomUUID()}@example.org`) => {
  await call('requestCode', { email });
  const code = await fetchLatestCode(environment.getUrl('standIns'), email);
  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
};

test('the mailed code signs in a user with that verified address', async () => {
  const { email, code } = await requestCode();
  const { token } = await call('verifyCode', { email, code });
  const claims = await auth.verifyIdToken(await exchangeCustomToken(token));
  assert.deepEqual([claims.email, claims.email_verified], [email, true]);
});

test('only a hash of the code is stored', async () => {
  const { email } = await requestCode();
  const stored = await database.getRow('signInCodes', hashKey(email));
  assert.deepEqual(Object.keys(stored).sort(), ['codeHash', 'expiresAt', 'id', 'validUntil', 'wrongAttemptCount']);
  assert.match(stored.codeHash, /^\$2b\$/);
});

test('a code works once', async () => {
  const { email, code } = await requestCode();
  await call('verifyCode', { email, code });
  assert.equal((await call('verifyCode', { email, code })).refusal.code, 'code_expired');
});

test('a code expires after 10 minutes', async () => {
  const { email, code } = await requestCode();
  const laterServices = { ...emulatorServices, clock: { now: () => Date.now() + 10 * MINUTE_MS + 1 } };
  assert.equal((await call('verifyCode', { email, code }, laterServices)).refusal.code, 'code_expired');
});

test('a code dies after 5 wrong tries', async () => {
  const { email, code, wrongCode } = await requestCode();
  for (let attempt = 0; attempt < 5; attempt += 1) await call('verifyCode', { email, code: wrongCode });
  assert.equal((await call('verifyCode', { email, code })).refusal.code, 'code_expired');
});

test('at most 5 of 12 parallel guesses are answered', async () => {
  const { email, wrongCode } = await requestCode();
  const results = await Promise.allSettled(
    Array.from({ length: 12 }, () => call('verifyCode', { email, code: wrongCode })),
  );
  const answeredCount = results.filter(({ value }) => value?.refusal.code === 'code_wrong').length;
  assert.ok(answeredCount >= 1 && answeredCount <= 5, `answeredCount=${answeredCount}`);
});

test('the sixth request for one address in 15 minutes is refused', async () => {
  const email = `${randomUUID()}@example.org`;
  for (let request = 0; request < 5; request += 1) await call('requestCode', { email });
  assert.equal((await call('requestCode', { email })).refusal.code, 'rate_limited');
});

test('known and unknown addresses get the same reply', async () => {
  const { email } = await auth.createUser({ email: `${randomUUID()}@example.org`, emailVerified: true });
  assert.deepEqual(
    await call('requestCode', { email }),
    await call('requestCode', { email: `${randomUUID()}@example.org` }),
  );
});

test('an account that someone registered without proving the address is not inherited', async () => {
  const squatter = await auth.createUser({ email: `${randomUUID()}@example.org`, password: 'chosen-by-another' });
  await call('verifyCode', await requestCode(squatter.email));
  assert.notEqual((await auth.getUserByEmail(squatter.email)).uid, squatter.uid);
});
