import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchCode, parseUdi } from '@mendward/domain';
import fc from 'fast-check';

const GS = '\u001d';
const PUMP_GTIN = '00812345678901';
const OTHER_GTIN = '04098765432105';

const createMachine = (id, modelId, fields) => ({
  id,
  modelId,
  labelCode: id,
  serial: '',
  assetTag: '',
  udi: '',
  isArchived: false,
  ...fields,
});

const MACHINES = [
  createMachine('pump1', 'pump', { serial: 'N-100', assetTag: 'BME 0042', udi: `(01)${PUMP_GTIN}` }),
  createMachine('pump2', 'pump', { serial: '456' }),
  createMachine('pump3', 'pump', { serial: 'N-300', udi: `(01)${PUMP_GTIN}(10)LOT7(21)N-300` }),
  createMachine('monitor1', 'monitor', { serial: '77DEFG45', udi: '+A99912345' }),
  createMachine('monitor2', 'monitor', { serial: 'N-300' }),
  createMachine('beforeMove', 'suction', { serial: 'S-1', labelCode: 'moved', isArchived: true }),
  createMachine('afterMove', 'suction', { serial: 'S-1', labelCode: 'moved' }),
];

const IDENTIFYING_CODES = [
  ['a label', 'mendward://label/pump2', 'pump2'],
  ['a moved machine’s label', 'mendward://label/moved', 'afterMove'],
  ['a moved machine’s serial', 'S-1', 'afterMove'],
  ['a serial in another case, without its hyphen', ' n100\n', 'pump1'],
  ['an asset tag', 'BME0042', 'pump1'],
  ['a bracketed GS1 UDI', `(01) ${PUMP_GTIN} (11) 240131 (21) N-100`, 'pump1'],
  ['a GS1 UDI without brackets', `01${PUMP_GTIN}1124013121N-100`, 'pump1'],
  ['a GS1 UDI with group separators', `${GS}01${PUMP_GTIN}10A21B${GS}21456${GS}240REF`, 'pump2'],
  ['a GS1 UDI with a symbology identifier', `]d201${PUMP_GTIN}21456`, 'pump2'],
  ['a stored GS1 UDI whose group separators were dropped', `01${PUMP_GTIN}10LOT721N-300`, 'pump3'],
  ['a GS1 serial in a barcode of its own', '(21)456', 'pump2'],
  ['a GS1 UDI whose serial two models share', `(01)${PUMP_GTIN}(21)N-300`, 'pump3'],
  ['a GS1 UDI of a model with no stored UDI', `(01)${OTHER_GTIN}(21)S-1`, 'afterMove'],
  ['an HIBCC UDI', '+A99912345/$$52001510X3/16D20111212/S77DEFG457', 'monitor1'],
];
for (const [description, code, expectedId] of IDENTIFYING_CODES) {
  test(`${description} identifies its machine`, () => {
    assert.equal(matchCode(MACHINES, code).machine?.id, expectedId);
  });
}

const INCONCLUSIVE_CODES = [
  ['a GS1 UDI without a serial', `(01)${PUMP_GTIN}(10)LOT7`, ['pump1', 'pump2', 'pump3']],
  ['an EAN-13', PUMP_GTIN.slice(1), ['pump1', 'pump2', 'pump3']],
  ['an HIBCC primary structure', '*+A999123457*', ['monitor1', 'monitor2']],
  ['a serial that two machines share', 'N-300', ['pump3', 'monitor2']],
  ['a serial that may be the end of a lot number', `01${PUMP_GTIN}10LOT721456`, ['pump2']],
  ['an unregistered serial of a known model', `(01)${PUMP_GTIN}(21)999`, []],
  ['another manufacturer’s UDI with a registered serial', `(01)${OTHER_GTIN}(21)456`, []],
  ['a bare serial that starts like a GS1 element', '21456', []],
  ['part of a serial', 'N-10', []],
  ['an unknown label', 'mendward://label/unknown', []],
  ['a blank code', ' - ', []],
];
for (const [description, code, expectedCandidateIds] of INCONCLUSIVE_CODES) {
  test(`${description} identifies no machine`, () => {
    const { machine, candidates } = matchCode(MACHINES, code);
    assert.deepEqual([machine, candidates.map(({ id }) => id)], [null, expectedCandidateIds]);
  });
}

test('a UDI without a serial does not identify even the only machine of its model', () => {
  assert.deepEqual(matchCode([MACHINES[0]], `(01)${PUMP_GTIN}`), { machine: null, candidates: [MACHINES[0]] });
});

test('an HIBCC serial is read after each expiry date format', () => {
  for (const prefix of [
    '$+',
    '$$+0928',
    '$$+2093028',
    '$$+3280930',
    '$$+428093012',
    '$$+528274',
    '$$+62827412',
    '$$+7',
  ]) {
    assert.deepEqual(parseUdi(`+A99912345/${prefix}0001/16D20240131`), { deviceId: 'A9991234', serial: '0001' });
  }
});

test('an HIBCC secondary structure is read without its link and check characters', () => {
  assert.deepEqual(parseUdi('+$+0001LE'), { deviceId: null, serial: '0001' });
});

test('arbitrary codes and stored UDIs never throw, and never match an archived machine', () => {
  const syntaxTokens = fc.constantFrom(
    '(01)',
    '(21)',
    '01',
    '21',
    PUMP_GTIN,
    GS,
    ']d2',
    '+A99912345',
    '/',
    '$$+',
    '*',
    'S-1',
    'mendward://label/',
    'moved',
  );
  const codes = fc
    .array(fc.oneof(syntaxTokens, fc.string({ unit: 'binary' })), { maxLength: 6 })
    .map((tokens) => tokens.join(''));

  fc.assert(
    fc.property(codes, codes, (code, udi) => {
      const { machine, candidates } = matchCode([...MACHINES, createMachine('extra', 'other', { udi })], code);
      return ![machine, ...candidates].some((match) => match?.isArchived);
    }),
    { numRuns: 5000 },
  );
});
