import { randomUUID } from 'node:crypto';
import { crashSchema, DAY_MS, HOUR_MS } from '@mendward/domain';
import { consumeRateLimits } from '../services/rateLimitService.js';

const CRASH_LIMIT = { maxCount: 20, windowMs: HOUR_MS, message: 'Too many crash records were sent in the last hour.' };
const CRASH_LIFETIME_MS = 30 * DAY_MS;

export const recordCrash = {
  // The sign-in screen can crash too.
  isPublic: true,
  schema: crashSchema,
  handle: async ({ input, user, ipAddress }, services) => {
    const refusal = await consumeRateLimits(services, [{ ...CRASH_LIMIT, key: `crash:${user?.id ?? ipAddress}` }]);
    if (refusal) return refusal;

    const at = services.clock.now();
    const crash = {
      ...input,
      id: randomUUID(),
      userId: user?.id ?? null,
      at,
      expiresAt: new Date(at + CRASH_LIFETIME_MS),
    };
    await services.database.runTransaction(async (transaction) => transaction.setRow('crashes', crash));
    return {};
  },
};
