import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getPlanWrites, planImport } from '@mendward/domain';
import { pairRecordsWithRows } from '../../functions/domain/imports/pairing.js';
import { deriveId } from '../../src/utils/deriveId.mjs';
import { runInSlices } from '../../src/utils/runInSlices.mjs';
import { readTable } from '../support/imports.mjs';

const EMPTY_COMPANY = { orgId: 'org', storedRows: { hospitals: [], machineModels: [], machines: [] }, deriveId };
const ROW_COUNT = 1000;
const LARGE_FILE = ['Hospital,Make,Model', ...Array.from({ length: ROW_COUNT }, (_, index) => `H${index},A,B`)].join(
  '\n',
);

const createPlanTask = async (kind, content, context) => {
  const { table, settings } = await readTable(kind, content);
  return planImport(kind, table, settings, { ...EMPTY_COMPANY, ...context });
};

const getPlannedIds = async (kind, content) =>
  getPlanWrites(await runInSlices(await createPlanTask(kind, content))).map(({ id }) => id);

test('hospitals get the ids that version 1.0.0 gives them', async () => {
  const content = 'Name,Address,GPS\nHôpital Sud,1 Rue Haute\nMercy,,1.5 2.5\nBayview';
  assert.deepEqual(await getPlannedIds('hospitals', content), [
    '20af0dee-c917-5097-8390-6ca2457b2328',
    '4009c26e-f3da-5d86-bdda-8451807a7d72',
    '92f4d419-10ea-55f3-a12f-cd2809088036',
  ]);
});

test('machines, and the hospital and model that they create, get the ids that version 1.0.0 gives them', async () => {
  const content = 'Site,Make,Model,Serial,Ward\nMercy,Kardion,M12,007\nMercy,Kardion,M12,,ICU';
  assert.deepEqual(await getPlannedIds('machines', content), [
    '8030f036-8e67-508e-8bdb-5953a2fe41b3',
    '247981b8-2b66-5ef8-a702-f0d04b5d5d4e',
    '75588b17-e985-5b99-880e-7dcc369dd7f5',
    '0ca63729-5fde-5424-a759-37d70caffc37',
  ]);
});

for (const kind of ['hospitals', 'machines']) {
  test(`the progress of a plan of ${kind} rises from 0 to 1 in small steps`, async () => {
    const fractions = [0, ...(await createPlanTask(kind, LARGE_FILE)), 1].filter((value) => value !== undefined);
    const increments = fractions.slice(1).map((fraction, index) => fraction - fractions[index]);
    assert.deepEqual(
      increments.filter((increment) => !(increment >= 0 && increment < 0.05)),
      [],
    );
  });
}

test('pairing follows an augmenting path through thousands of rows', async () => {
  const rows = Array.from({ length: 6000 }, (_, index) => ({ index }));
  // Each record first takes the row at its index. The last fits only row 0, so all the others must move up by one.
  const records = [...rows.slice(0, -1), { index: -1 }].map((values) => ({ values }));
  const isMatch = (values, row) => row.index === values.index || row.index === values.index + 1;

  const recordsByRow = await runInSlices(pairRecordsWithRows(records, rows, isMatch));
  assert.equal(recordsByRow.size, rows.length);
});
