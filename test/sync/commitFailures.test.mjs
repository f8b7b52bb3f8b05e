import assert from 'node:assert/strict';
import { test } from 'node:test';
import { commentOnTicket } from '@mendward/domain';
import { applyCommandBatch } from '../../functions/src/services/commandService.js';
import { createCompanyWithTicket } from '../support/testCompany.mjs';

const INVALID_ARGUMENT = 3;
const UNAVAILABLE = 14;
const TEXTS = ['A', 'B', 'C', 'D', 'E'];

/** Sends one comment per text to a database that fails with `code` to commit when `shouldFail(commentTexts)`. */
const sendComments = async (code, shouldFail) => {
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
      if (shouldFail(commentTexts)) throw Object.assign(new Error(`Commit failed: code=${code}`), { code });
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

test('a database outage refuses nothing, so that the device sends the batch again', async () => {
  await assert.rejects(
    sendComments(UNAVAILABLE, (texts) => texts.length > 0),
    { code: UNAVAILABLE },
  );
});
