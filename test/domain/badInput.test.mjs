import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COMMAND_DEFINITIONS, MAX_BATCH_SIZE } from '@mendward/domain';
import fc from 'fast-check';
import { createBusyCompany, runAndRollBack } from '../support/busyCompany.mjs';

const company = await createBusyCompany();
const SENDERS_BY_ROLE = { staff: company.nurse, technician: company.technician, manager: company.manager };

const junk = fc.oneof(
  fc.jsonValue(),
  fc.string({ unit: 'grapheme' }),
  fc.constantFrom(
    '',
    ' ',
    '__proto__',
    'constructor',
    'a/b',
    '..',
    '<b>x</b>',
    '=1+1',
    '2027-02-30',
    '9999-12-31',
    -1,
    0.5,
    1e300,
  ),
);

const sendJunk = (definition, payload, at) =>
  runAndRollBack(company, () => company.trySend(SENDERS_BY_ROLE[definition.roles[0]], definition, payload, at));

for (const definition of COMMAND_DEFINITIONS) {
  const validPayload = definition.schema.parse(company.validPayloads[definition.type]);
  const fieldNames = Object.keys(validPayload);

  test(`${definition.type} answers junk without an exception or a partial write`, async () => {
    const corruptedPayload = fc
      .tuple(fc.constantFrom(...fieldNames), junk)
      .map(([name, value]) => ({ ...validPayload, [name]: value }));
    const property = fc.asyncProperty(
      fc.oneof(junk, corruptedPayload, corruptedPayload),
      fc.double({ noNaN: true, noDefaultInfinity: true }),
      async (payload, at) => {
        const { result: refusal, writtenKeys } = await sendJunk(definition, payload, at);
        assert.deepEqual(company.services.sent.errors.splice(0), []);
        if (refusal) assert.deepEqual(writtenKeys, []);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 150 });
  });

  test(`${definition.type} limits every text and list`, () => {
    const createOversized = (value) => (Array.isArray(value) ? Array(2001).fill(value[0]) : 'x'.repeat(300_001));
    const unlimitedNames = fieldNames.filter(
      (name) => definition.schema.safeParse({ ...validPayload, [name]: createOversized(validPayload[name]) }).success,
    );
    assert.deepEqual(unlimitedNames, []);
  });

  test(`${definition.type} accepts its own parsed payload, as the server receives it`, () => {
    assert.deepEqual(definition.schema.parse(JSON.parse(JSON.stringify(validPayload))), validPayload);
  });
}

test('an oversized batch is refused, naming the limit', async () => {
  const { call, buildCommand, nurse } = company;
  const commands = Array.from({ length: MAX_BATCH_SIZE + 1 }, () =>
    buildCommand(nurse, { type: 'ticket.comment' }, {}),
  );
  assert.equal(
    (await call(nurse, 'applyCommands', { userId: nurse.id, commands })).refusal.message,
    'Send at most 100 changes at once.',
  );
});
