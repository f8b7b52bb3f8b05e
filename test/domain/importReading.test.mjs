import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT, splitAtHeader } from '@mendward/domain';
import { readTables } from '../../src/services/imports/tableReader.mjs';
import { createWorkbook, readRecords } from '../support/imports.mjs';

const HOSPITAL = { name: 'Hôpital Sud', address: '1 Rue Haute, Lyon', lat: 45.75, lng: 4.85 };
const HOSPITAL_FILES = {
  'quoted cells': 'Name,Address,Latitude,Longitude\nHôpital Sud,"1 Rue Haute, Lyon",45.75,4.85',
  'a title, semicolons and decimal commas': 'Sites\n\nNOM;ADRESSE;LAT;LNG\nHôpital Sud;1 Rue Haute, Lyon;45,75;4,85',
  'tabs, a byte order mark and CRLF':
    '\uFEFFsite_name\taddress\tY\tX\r\nHôpital Sud\t1 Rue Haute, Lyon\t45.75\t4.85\r\n',
  'padded cells and empty rows':
    'Name , Address, Lat, Lng\n,,,\n Hôpital\u00A0 Sud, "1 Rue Haute, Lyon" , 45.75, 4.85\n\n',
  'a city column and one position cell': 'Hospital,Street,City,GPS (WGS84)\nHôpital Sud,1 Rue Haute,Lyon,"45.75, 4.85"',
  'decomposed accents and exponents': 'Name|Address|Lat|Lng\nHo\u0302pital Sud|1 Rue Haute, Lyon|4.575E+01|4.85',
};

const readValues = async (...args) => (await readRecords(...args)).map(({ values }) => values);
const readRefusal = async (content) => (await readTables('hospitals', Buffer.from(content))).refusal;
const readMachines = (header, cells, settings) =>
  readRecords('machines', [`Site;Make;Model;${header}`, ...cells.map((cell) => `A;B;C;${cell}`)].join('\n'), settings);

for (const [description, content] of Object.entries(HOSPITAL_FILES)) {
  test(`reads a file with ${description}`, async () => {
    assert.deepEqual(await readValues('hospitals', content), [HOSPITAL]);
  });
}

const DATE_SPELLINGS = [
  '2019-10-24T23:00:00Z',
  '24.10.19',
  '10/24/2019 0:00',
  '24-Oct-19',
  'Thursday, October 24th, 2019',
  '24 de outubro de 2019',
  '2019年10月24日',
  '20191024',
  '43762',
];

for (const text of DATE_SPELLINGS) {
  test(`reads the date ${text}`, async () => {
    const [record] = await readMachines('Installed', [text]);
    assert.equal(record.values.installedAt, '2019-10-24');
  });
}

for (const text of ['31/02/2020', '18/12/208', '27/07/2105', '2019', 'March 2019']) {
  test(`reports the date ${text}`, async () => {
    const [record] = await readMachines('Installed', [text]);
    assert.match(record.errors[0], /^Installed on: /);
  });
}

test('infers the date order from the other rows', async () => {
  const [record] = await readMachines('Installed', ['03/04/2021', '12/25/2020']);
  assert.equal(record.values.installedAt, '2021-03-04');
});

test('does not guess the date order when the rows contradict each other', async () => {
  const [record] = await readMachines('Installed', ['03/04/2021', '12/25/2020', '25/12/2020']);
  assert.match(record.errors[0], /could be day first or month first/);
});

test('applies the chosen date order to an ambiguous date', async () => {
  const [record] = await readMachines('Installed', ['03/04/2021'], { dateOrder: 'dayFirst' });
  assert.equal(record.values.installedAt, '2021-04-03');
});

test('keeps the leading zeros of a serial, however it is escaped', async () => {
  const records = await readMachines('S/N', ['000417', "'000417", '="000417"']);
  assert.deepEqual(
    records.map(({ values }) => values.serial),
    ['000417', '000417', '000417'],
  );
});

test('reports a serial that a spreadsheet has rounded', async () => {
  const [record] = await readMachines('Serial', ['1,80227E+11']);
  assert.match(record.errors[0], /has rounded this/);
});

test('"NT" is a placeholder for a serial, but not for a state', async () => {
  const [machine] = await readMachines('Serial', ['NT']);
  const [hospital] = await readValues('hospitals', 'Name,Suburb,State\nTop End,Darwin,NT');
  assert.deepEqual([machine.values.serial, hospital.address], [undefined, 'Darwin, NT']);
});

test('an invalid phone number is left out with a warning, and its row is kept', async () => {
  const [{ values, errors, warnings }] = await readRecords('hospitals', 'Name,Phone\nNorth,ask reception');
  assert.deepEqual([values, errors], [{ name: 'North' }, []]);
  assert.match(warnings[0], /is not a phone number/);
});

test('a "Location" column of coordinates is a position, not an address', async () => {
  assert.deepEqual(await readValues('hospitals', 'Name;Location\nA;1.5, 2.5'), [{ name: 'A', lat: 1.5, lng: 2.5 }]);
});

const ERRORS_BY_ROW = {
  'North,1 Elm St, Boston,42.3,-71.1': /more cells than the header/,
  'Name,Address,Lat,Lng': /repeats the header/,
  'Total,,84.6,': /is a total/,
  'Source: health ministry': /is a note/,
  ',1 Elm St,,': /Hospital name: This cell is empty/,
  'North,,42.3,': /both latitude and longitude/,
  'North,,142.3,7': /Latitude: .* out of range/,
};

for (const [row, expectedError] of Object.entries(ERRORS_BY_ROW)) {
  test(`reports the row "${row}"`, async () => {
    const [record] = await readRecords('hospitals', `Name,Address,Lat,Lng\n${row}`);
    assert.match(record.errors[0], expectedError);
  });
}

test('a data row that contains "Hospital" is not taken for the header', async () => {
  const { tables } = await readTables('hospitals', Buffer.from('Nimi,Tyyppi\nMeilahti,Hospital\nJorvi,Hospital'));
  assert.equal(tables[0].header.line, 1);
});

test('a file with no header keeps its first row', async () => {
  const { tables } = await readTables('hospitals', Buffer.from('North,1 Elm St\nSouth,2 Oak St'));
  assert.equal(splitAtHeader(tables[0], -1).rows.length, 2);
});

test('reads the typed cells of the matching sheet of a workbook, with their row numbers', async () => {
  const workbook = await createWorkbook({
    Notes: [['Prepared by'], ['Biomed']],
    Inventory: [
      ['Installed base'],
      [],
      ['Site', 'Make', 'Model', 'Serial', 'Installed'],
      ['North', 'Kardion', 12, 180227000123, new Date('2021-04-03')],
    ],
  });
  const [{ line, values }] = await readRecords('machines', workbook);
  assert.deepEqual(
    { line, ...values },
    {
      line: 4,
      hospital: 'North',
      manufacturer: 'Kardion',
      modelName: '12',
      serial: '180227000123',
      installedAt: '2021-04-03',
    },
  );
});

test('warns of leading zeros that only a number format displays', async () => {
  const workbook = await createWorkbook({ Inventory: [['Serial'], [{ value: 417, format: '000000' }]] });
  assert.match((await readTables('machines', workbook)).warning, /leading zeros that it does not store/);
});

for (const encoding of ['latin1', 'utf16le']) {
  test(`refuses ${encoding} text, and says how to save it`, async () => {
    assert.match((await readRefusal(Buffer.from('Name\nHôpital Sud', encoding))).message, /Save As, then “CSV UTF-8”/);
  });
}

test('refuses an unclosed quote, and names its line', async () => {
  assert.equal((await readRefusal('Name,City\nA,B\n"C,D\nE,F')).line, 3);
});

test('refuses a truncated workbook', async () => {
  const workbook = await createWorkbook({ Sites: [['Name'], ['North']] });
  assert.equal((await readRefusal(workbook.subarray(0, 200))).code, 'unreadable_workbook');
});

test('refuses a file that has only a header', async () => {
  assert.equal((await readRefusal('Name,City\n')).code, 'no_rows');
});

test('the row limit is exact', async () => {
  const content = `Name\n${'A\n'.repeat(MAX_IMPORT_ROW_COUNT)}`;
  assert.equal(await readRefusal(content), undefined);
  assert.equal((await readRefusal(`${content}A`)).code, 'too_many_rows');
});

test('refuses a file over the size limit', async () => {
  assert.equal((await readRefusal(Buffer.alloc(MAX_IMPORT_BYTES + 1, 'A'))).code, 'file_too_large');
});
