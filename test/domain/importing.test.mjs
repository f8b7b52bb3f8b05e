import assert from 'node:assert/strict';
import { test } from 'node:test';
import { saveHospital } from '@mendward/domain';
import fc from 'fast-check';
import { formatCsv } from '../../src/utils/formatCsv.mjs';
import { applyPlan, exportFile, fetchStoredRows, importFile, planFile } from '../support/imports.mjs';
import { createTestCompany } from '../support/testCompany.mjs';

const getActions = (entries) => entries.map(({ action }) => action);
const findHospitals = (company, name) => company.findRows('hospitals', ['name', '==', name]);
const importMachines = (company, ...rows) =>
  importFile(company, 'machines', ['Site,Make,Model,Serial,Ward,Address', ...rows].join('\n'));
const sendWrite = (company, member, write) =>
  company.call(member, 'importRows', { orgId: member.orgId, writes: [write] });
const createHospitalWrite = (id, isInsert, name = 'Renamed') => ({
  collection: 'hospitals',
  id,
  isInsert,
  fields: { name },
});

test('hospitals with one name stay distinct, and a repeated row is skipped', async () => {
  const company = await createTestCompany();
  const entries = await importFile(
    company,
    'hospitals',
    'Name,Address\nMercy,1 Elm St\nMercy,2 Oak St\nMERCY,1 elm st.',
  );
  assert.deepEqual(getActions(entries), ['add', 'add', 'skip']);
  assert.equal((await findHospitals(company, 'Mercy')).length, 2);
});

test('an absent column or an empty cell never erases a stored field', async () => {
  const company = await createTestCompany();
  await importFile(company, 'hospitals', 'Name,Contact,Phone\nNorth General,Ann Lee,');
  assert.deepEqual(await findHospitals(company, 'North General'), [{ ...company.hospital, contactName: 'Ann Lee' }]);
});

test('a new address at the same position changes the hospital', async () => {
  const content = 'Name,Address,Lat,Lng\nNorth General,7 New Road,37.77409,-122.45375';
  assert.deepEqual(getActions(await importFile(await createTestCompany(), 'hospitals', content)), ['change']);
});

test('a plan from a stale cache neither duplicates a row nor reverts a later edit', async () => {
  const company = await createTestCompany();
  const content = 'Name,Contact\nMercy,Ann';
  const stalePlan = await planFile(company, 'hospitals', content);
  const [{ id }] = await importFile(company, 'hospitals', content);
  await company.send(company.admin, saveHospital, { id, name: 'Mercy', contactName: 'Bo' });

  await applyPlan(company, stalePlan);
  assert.deepEqual(
    (await findHospitals(company, 'Mercy')).map(({ contactName }) => contactName),
    ['Bo'],
  );
});

test('a deleted hospital can be imported again, as a new row', async () => {
  const company = await createTestCompany();
  await importFile(company, 'hospitals', 'Name\nMercy');
  const [hospital] = await findHospitals(company, 'Mercy');
  await company.services.database.runTransaction(async (transaction) =>
    transaction.setRow('hospitals', { ...hospital, isArchived: true }),
  );

  assert.deepEqual(getActions(await importFile(company, 'hospitals', 'Name\nMercy')), ['add']);
});

test('machines create their hospital and model once, whatever the spelling', async () => {
  const company = await createTestCompany();
  await importMachines(company, 'São Lucas,Aerolume,V300,1,,1 Rua Alta', 'sao lucas ,AEROLUME,v300,2');
  const { hospitals, machineModels, machines } = await fetchStoredRows(company);
  assert.deepEqual([hospitals.length, machineModels.length], [3, 2]);
  assert.equal(machines.filter(({ name }) => name === 'Aerolume V300').length, 2);
});

test('identical rows with no serial are separate machines', async () => {
  const row = 'North General,Kardion,M12,NT,ICU';
  assert.deepEqual(getActions(await importMachines(await createTestCompany(), row, row)), ['add', 'add']);
});

test('changing a machine keeps its status', async () => {
  const company = await createTestCompany();
  await company.reportFault(company.nurse, company.machine);
  await importMachines(company, 'North General,Corvane,Flowline 300,N-100,Ward 9');
  const { location, status } = await company.getMachine();
  assert.deepEqual({ location, status }, { location: 'Ward 9', status: 'faulty' });
});

test('a machine registered elsewhere is skipped, and creates no hospital', async () => {
  const company = await createTestCompany();
  const [entry] = await importMachines(company, 'Mercy,Corvane,Flowline 300,N-100');
  assert.match(entry.errors[0], /registered at North General/);
  assert.deepEqual(await findHospitals(company, 'Mercy'), []);
});

test('a machine needs the address when two hospitals have its hospital’s name', async () => {
  const company = await createTestCompany();
  const { id } = await company.addHospital({ name: 'North General', address: '5 Hill Road, Oakland' });
  const entries = await importMachines(
    company,
    'North General,Kardion,M12,1',
    'North General,Kardion,M12,2,,5 Hill Road',
  );
  assert.match(entries[0].errors[0], /2 hospitals have this name/);
  assert.equal(entries[1].write.fields.hospitalId, id);
});

const CELL_VALUES = {
  hospitals: {
    Name: ['North General', 'Mercy', 'MERCY'],
    Address: ['', '1 North Road', '2 Oak St'],
    GPS: ['', '1.5 2.5', '3.5 4.5'],
    Region: ['', 'North'],
    Contact: ['', 'Ann', 'Bo'],
  },
  machines: {
    Site: ['North General', 'Mercy'],
    Make: ['Corvane'],
    Model: ['Flowline 300', 'M12'],
    Serial: ['', 'NT', 'N-100', '007'],
    Ward: ['', 'ICU', 'icu'],
    Tag: ['', 'T1'],
    Warranty: ['', '2030-01-01'],
  },
};

for (const [kind, valuesByHeader] of Object.entries(CELL_VALUES)) {
  const rowArbitrary = fc.tuple(...Object.values(valuesByHeader).map((values) => fc.constantFrom(...values)));
  const fileArbitrary = fc
    .array(rowArbitrary, { minLength: 1 })
    .map((rows) => formatCsv([Object.keys(valuesByHeader), ...rows]));

  test(`importing any file of ${kind} a second time changes nothing`, () =>
    fc.assert(
      fc.asyncProperty(fileArbitrary, fileArbitrary, async (earlierContent, content) => {
        const company = await createTestCompany();
        await importFile(company, kind, earlierContent);
        await importFile(company, kind, content);
        const expectedRows = await fetchStoredRows(company);

        company.advanceClock(1000);
        await importFile(company, kind, content);
        assert.deepEqual(await fetchStoredRows(company), expectedRows);
      }),
      { numRuns: 100, seed: 1 },
    ));

  test(`an export of ${kind} reads back with no changes`, async () => {
    const company = await createTestCompany();
    for (const text of ['=SUM(A1)', "'=quoted", '000417', '-', 'a;b, "c"\nd', '東京', 'Twin', 'Twin', '', '']) {
      const name = text || 'Plain';
      const hospital = await company.addHospital({
        name,
        address: text,
        contactPhone: '+1 415 555 0100',
        lat: -1e-7,
        lng: 2,
      });
      const model = await company.addModel({ manufacturer: name, modelName: name });
      await company.addMachine({ hospitalId: hospital.id, modelId: model.id, serial: text, installedAt: '2021-04-03' });
    }

    const entries = await importFile(company, kind, await exportFile(company, kind));
    assert.deepEqual(getActions(entries), Array(12).fill('unchanged'));
  });
}

test('renaming a hospital in an export changes that hospital', async () => {
  const company = await createTestCompany();
  const content = await exportFile(company, 'hospitals');
  await importFile(company, 'hospitals', content.replace('North General', 'Bayview'));
  assert.equal((await findHospitals(company, 'Bayview'))[0].id, company.hospital.id);
});

test('CSV keeps formula-like text and leading zeros as text, and numbers as numbers', () => {
  assert.equal(formatCsv([['=1+1\n2', '007', 'é', -1.5, null]]), `\uFEFF"'=1+1\n2","'007",é,-1.5,\r\n`);
});

test('only managers can import', async () => {
  const company = await createTestCompany();
  for (const member of [company.nurse, company.technician]) {
    const { refusal } = await sendWrite(company, member, createHospitalWrite('new', true));
    assert.equal(refusal.code, 'no_access');
  }
});

test('an import cannot write another company’s row', async () => {
  const company = await createTestCompany();
  const otherCompany = await createTestCompany(company.services);
  for (const isInsert of [true, false]) {
    await sendWrite(otherCompany, otherCompany.manager, createHospitalWrite(company.hospital.id, isInsert));
  }
  assert.deepEqual(await findHospitals(company, 'North General'), [company.hospital]);
});

test('the server validates each row with the form’s schema', async () => {
  const company = await createTestCompany();
  const { outcomes } = await sendWrite(company, company.manager, createHospitalWrite('new', true, ' '));
  assert.equal(outcomes[0].refusal.message, 'Enter the hospital’s name.');
});
