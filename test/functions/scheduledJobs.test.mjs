import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@mendward/domain';
import { copyRows, createEmulatorServices } from '../../dev/functions/emulatorServices.mjs';
import { SCHEDULED_JOBS } from '../../functions/src/cron/index.js';
import { UPDATE_PAGE_SIZE } from '../../functions/src/services/bulkUpdateService.js';
import { environment } from '../support/environment.mjs';
import { createTestCompany } from '../support/testCompany.mjs';

const ROW_COUNT = 2 * UPDATE_PAGE_SIZE + 1;

const CASES = {
  closeResolvedTickets: { status: 'resolved', collection: 'tickets', filters: [['status', '==', 'closed']] },
  escalateTickets: {
    status: 'open',
    collection: 'tickets',
    filters: [
      ['isEscalated', '==', true],
      ['isBreachNotified', '==', true],
    ],
  },
  markMissedVisits: { status: 'accepted', collection: 'visits', filters: [['status', '==', 'missed']] },
};

// A project of its own, because a job works on every company in the database.
const { database } = createEmulatorServices({ ...environment, projectId: 'demo-scheduled-jobs' });

for (const [name, job] of Object.entries(SCHEDULED_JOBS)) {
  test(`${name} handles more rows than one page holds`, async () => {
    const { status, collection, filters } = CASES[name];
    const { services, reportFault, advanceTo, advanceClock, nurse, technician, machine } = await createTestCompany();
    for (let count = 0; count < ROW_COUNT; count += 1)
      await advanceTo(technician, await reportFault(nurse, machine, { priority: 'critical' }), status);
    for (const unusedCollection of ['receipts', 'notifications', 'events'])
      services.database.collections.delete(unusedCollection);
    await copyRows(services.database, database);

    advanceClock(4 * DAY_MS);
    await job.run({ ...services, database });

    const changedRows = await database.findRows({ collection, where: [['orgId', '==', nurse.orgId], ...filters] });
    assert.equal(changedRows.length, ROW_COUNT);
  });
}
