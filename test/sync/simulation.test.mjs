import { test } from 'node:test';
import fc from 'fast-check';
import { createScheduleCompany, runSchedule } from './support/runSchedule.mjs';
import { scheduleArbitrary } from './support/schedule.mjs';

test('under random faults, every command is applied once or shown as refused, and every device agrees', async () => {
  const company = await createScheduleCompany();
  const property = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
    await runSchedule(company, schedule);
  });
  await fc.assert(property, { seed: 1, numRuns: 100 });
});
