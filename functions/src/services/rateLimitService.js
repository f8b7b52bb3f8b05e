import { createHash } from 'node:crypto';

/** Returns a document id for `key` that does not reveal it. */
export const hashKey = (key) => createHash('sha256').update(key).digest('hex');

/** Counts one use of `key` in a fixed window. Returns false once `maxCount` uses have been counted in it. */
export const consumeRateLimit = ({ database, clock }, key, { maxCount, windowMs }) =>
  database.runTransaction(async (transaction) => {
    const id = hashKey(key);
    const now = clock.now();
    const stored = await transaction.getRow('rateLimits', id);
    const { count, resetsAt } = stored && stored.resetsAt > now ? stored : { count: 0, resetsAt: now + windowMs };
    if (count >= maxCount) return false;

    transaction.setRow('rateLimits', { id, count: count + 1, resetsAt, expiresAt: new Date(resetsAt) });
    return true;
  });
