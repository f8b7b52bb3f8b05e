import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@mendward/domain';
import { buildDemoCompany } from '../../dev/demo/seed.mjs';
import { createMemoryServices } from '../../dev/standIns/memoryServices.mjs';
import { START_TIME } from '../support/testCompany.mjs';

test('the demo company’s history spans about 90 days and ends before now', async () => {
  const company = await buildDemoCompany({
    auth: createMemoryServices().auth,
    mediaStore: { put: async () => {} },
    now: START_TIME,
  });
  const ageInDays = (await company.findRows('events')).map(({ at }) => (START_TIME - at) / DAY_MS);

  assert.ok(Math.max(...ageInDays) > 85);
  assert.ok(Math.min(...ageInDays) >= 0);
});
