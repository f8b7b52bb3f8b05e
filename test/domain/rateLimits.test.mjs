import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_BATCH_SIZE, MINUTE_MS } from '@mendward/domain';
import { createMemoryServices } from '../../dev/standIns/memoryServices.mjs';
import { CONTROLLERS } from '../../functions/src/controllers/index.js';
import { createCallLimiter, MAX_POINTS_PER_MINUTE } from '../../functions/src/services/callLimitService.js';
import { runController } from '../../functions/src/services/controllerService.js';
import { START_TIME } from '../support/testCompany.mjs';

const FULL_BATCH = { commands: Array(MAX_BATCH_SIZE).fill({}) };

/** Requests a code for one address every 15 minutes, and resolves to how many were sent. */
const requestCodes = async (services, ipAddress, requestCount) => {
  const earlierMailCount = services.sent.mail.length;
  for (let index = 0; index < requestCount; index += 1) {
    services.clock.time += 15 * MINUTE_MS;
    await runController(CONTROLLERS.requestCode, { data: { email: 'ana@example.org' }, ipAddress }, services);
  }
  return services.sent.mail.length - earlierMailCount;
};

const countAllowedCalls = async (checkCallLimit, request) => {
  let callCount = 0;
  while (callCount <= MAX_POINTS_PER_MINUTE && !(await checkCallLimit(request))) callCount += 1;
  return callCount;
};

test('one network gets 20 codes a day for an address', async () => {
  assert.equal(await requestCodes(createMemoryServices(START_TIME), '192.0.2.1', 25), 20);
});

test('one network cannot use up the codes that an address gets on another', async () => {
  const services = createMemoryServices(START_TIME);
  await requestCodes(services, '192.0.2.1', 50);
  assert.equal(await requestCodes(services, '192.0.2.2', 1), 1);
});

test('an address gets 30 codes a day over all networks', async () => {
  const services = createMemoryServices(START_TIME);
  for (const ipAddress of ['192.0.2.1', '192.0.2.2', '192.0.2.3']) await requestCodes(services, ipAddress, 15);
  assert.equal(services.sent.mail.length, 30);
});

test('a caller gets 1,200 calls a minute', async () => {
  assert.equal(await countAllowedCalls(createCallLimiter(), { data: null, ipAddress: '192.0.2.1' }), 1200);
});

test('each command of a batch counts as a call', async () => {
  assert.equal(await countAllowedCalls(createCallLimiter(), { data: FULL_BATCH, user: { id: 'ana' } }), 12);
});

test('a user at their call limit does not limit a colleague on the same network', async () => {
  const checkCallLimit = createCallLimiter();
  const request = { data: FULL_BATCH, ipAddress: '192.0.2.1' };
  await countAllowedCalls(checkCallLimit, { ...request, user: { id: 'ana' } });
  assert.equal(await checkCallLimit({ ...request, user: { id: 'ben' } }), null);
});
