import { createHash } from 'node:crypto';
import { refuse } from '@mendward/domain';

/** Returns a document id for `key` that does not reveal it. */
export const hashKey = (key) => createHash('sha256').update(key).digest('hex');

/**
 * Counts one use against every limit, each in its own fixed window, and resolves to null. If one of them is used up,
 * it counts nothing and resolves to a refusal with that limit's `message`.
 * @param {{ key: string, maxCount: number, windowMs: number, message: string }[]} limits
 */
export const consumeRateLimits = ({ database, clock }, limits) =>
  database.runTransaction(async (transaction) => {
    const now = clock.now();
    const storedRows = await transaction.getRows(
      limits.map(({ key }) => ({ collection: 'rateLimits', id: hashKey(key) })),
    );

    const updatedRows = [];
    for (const [index, { key, maxCount, windowMs, message }] of limits.entries()) {
      const stored = storedRows[index];
      const { count, resetsAt } = stored && stored.resetsAt > now ? stored : { count: 0, resetsAt: now + windowMs };
      if (count >= maxCount) return refuse('rate_limited', message);
      updatedRows.push({ id: hashKey(key), count: count + 1, resetsAt, expiresAt: new Date(resetsAt) });
    }
    for (const row of updatedRows) transaction.setRow('rateLimits', row);
    return null;
  });
