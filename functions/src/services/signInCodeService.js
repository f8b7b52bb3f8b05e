import { CODE_LENGTH, CODE_LIFETIME_MINUTES, MINUTE_MS, refuse } from '@mendward/domain';
import { compare, hash } from 'bcryptjs';
import { generate, generateSecret } from 'otplib';
import { hashKey } from './rateLimitService.js';

const BCRYPT_ROUNDS = 8;
const MAX_WRONG_ATTEMPTS = 5;

// An address with no code gets the same refusal as an expired one, so the reply reveals nothing about it.
const CODE_EXPIRED = refuse('code_expired', 'That code has expired. Ask for a new one.');
const CODE_WRONG = refuse('code_wrong', 'That code is not right. Check the e-mail and try again.');

/** Stores the hash of a new code for `email`, replacing any earlier one, and returns the code. */
export const issueCode = async ({ database, clock }, email) => {
  const code = await generate({ strategy: 'hotp', secret: generateSecret(), counter: 0, digits: CODE_LENGTH });
  const validUntil = clock.now() + CODE_LIFETIME_MINUTES * MINUTE_MS;
  const row = {
    id: hashKey(email),
    codeHash: await hash(code, BCRYPT_ROUNDS),
    wrongAttemptCount: 0,
    validUntil,
    expiresAt: new Date(validUntil),
  };
  await database.runTransaction(async (transaction) => transaction.setRow('signInCodes', row));
  return code;
};

/** Checks `code` and deletes it if it is right. Returns a refusal, or null. The transaction serializes guesses. */
export const redeemCode = ({ database, clock }, email, code) =>
  database.runTransaction(async (transaction) => {
    const stored = await transaction.getRow('signInCodes', hashKey(email));
    if (!stored || stored.validUntil < clock.now() || stored.wrongAttemptCount >= MAX_WRONG_ATTEMPTS)
      return CODE_EXPIRED;

    if (!(await compare(code, stored.codeHash))) {
      transaction.setRow('signInCodes', { ...stored, wrongAttemptCount: stored.wrongAttemptCount + 1 });
      return CODE_WRONG;
    }
    transaction.deleteRow('signInCodes', stored.id);
    return null;
  });
