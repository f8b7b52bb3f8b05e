import { randomUUID } from 'node:crypto';
import { crashSchema, DAY_MS, HOUR_MS, refuse } from '@mendward/domain';
import { consumeRateLimit } from '../services/rateLimitService.js';

const CRASH_LIMIT = { maxCount: 20, windowMs: HOUR_MS };
const CRASH_LIFETIME_MS = 30 * DAY_MS;

export const recordCrash = {
  // The sign-in screen can crash too.
  isPublic: true,
  schema: crashSchema,
  handle: async ({ input, user, ipAddress }, services) => {
    if (!(await consumeRateLimit(services, `crash:${user?.id ?? ipAddress}`, CRASH_LIMIT))) {
      return refuse('rate_limited', 'Too many crash records were sent in the last hour.');
    }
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
