import { refuse } from '@mendward/domain';
import { RateLimiterMemory } from 'rate-limiter-flexible';

export const MAX_POINTS_PER_MINUTE = 1200;

const TOO_MANY_CALLS = refuse('rate_limited', 'Too much was sent at once. Try again in a minute.');

/**
 * Returns `checkCallLimit(request)`, which resolves to a refusal once the caller has used up this minute's points, and
 * otherwise to null. A call costs one point, or one per command. The counts are in this instance's memory, so that a
 * flood costs no database reads.
 */
export const createCallLimiter = () => {
  const limiter = new RateLimiterMemory({ points: MAX_POINTS_PER_MINUTE, duration: 60 });

  return ({ data, user, ipAddress }) => {
    const commandCount = Array.isArray(data?.commands) ? data.commands.length : 0;
    return limiter.consume(user?.id ?? ipAddress, Math.max(1, commandCount)).then(
      () => null,
      () => TOO_MANY_CALLS,
    );
  };
};
