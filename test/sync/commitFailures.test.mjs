import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commentOnTicket } from '@mendward/domain';
import { applyCommandBatch } from '../../functions/src/services/commandService.js';
import { createCompanyWithTicket } from '../support/testCompany.mjs';

const INVALID_ARGUMENT = { code: 3, message: 'Transaction too big.' };
const TRANSIENT_FAILURES = [
  { code: 2, message: 'Stream removed' },
  { code: 3, message: 'The referenced transaction has expired or is no longer valid.' },
  { code: 14, message: 'The service is unavailable.' },
];
const TEXTS = ['A', 'B', 'C', 'D', 'E'];

/** Sends one comment per text to a database that fails with `code` to commit when `shouldFail(commentTexts)`. */
const sendComments = async ({ code, message }, shouldFail) => {
  const { services, buildCommand, findRows, nurse, ticket } = await createCompanyWithTicket();
  const { runTransaction } = services.database;
  services.database.runTransaction = (callback) =>
    runTransaction(async (transaction) => {
      const commentTexts = [];
      const setRow = (collection, row) => {
        if (collection === 'events') commentTexts.push(row.text);
        transaction.setRow(collection, row);
      };
      const result = await callback({ ...transaction, setRow });
      if (shouldFail(commentTexts)) throw Object.assign(new Error(message), { code });
      return result;
    });

  const commands = TEXTS.map((text) => buildCommand(nurse, commentOnTicket, { ticketId: ticket.id, text }));
  const { outcomes } = await applyCommandBatch(services, nurse.id, commands);
  return {
    refusalCodes: outcomes.map(({ refusal }) => refusal?.code ?? null),
    storedTexts: (await findRows('events', ['type', '==', 'comment'])).map(({ text }) => text).sort(),
  };
};

test('a batch that is too large for one commit is applied in several', async () => {
  assert.deepEqual((await sendComments(INVALID_ARGUMENT, (texts) => texts.length > 2)).storedTexts, TEXTS);
});

test('a command that the database rejects is refused, and the rest of its batch is applied', async () => {
  assert.deepEqual(await sendComments(INVALID_ARGUMENT, (texts) => texts.includes('B')), {
    refusalCodes: [null, 'internal', null, null, null],
    storedTexts: ['A', 'C', 'D', 'E'],
  });
});

for (const failure of TRANSIENT_FAILURES) {
  test(`a transient failure refuses nothing, so that the device sends the batch again: code=${failure.code}`, async () => {
    await assert.rejects(
      sendComments(failure, (texts) => texts.length > 0),
      failure,
    );
  });
}
