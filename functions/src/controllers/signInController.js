import {
  CODE_LIFETIME_MINUTES,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  refuse,
  requestCodeSchema,
  verifyCodeSchema,
} from '@mendward/domain';
import { consumeRateLimit } from '../services/rateLimitService.js';
import { issueCode, redeemCode } from '../services/signInCodeService.js';

const ADDRESS_LIMIT = { maxCount: 5, windowMs: 15 * MINUTE_MS };
// With 5 tries for each code, this allows 100 guesses a day at one address.
const DAILY_ADDRESS_LIMIT = { maxCount: 20, windowMs: DAY_MS };
// A whole hospital can share one public IP address.
const NETWORK_LIMIT = { maxCount: 300, windowMs: HOUR_MS };

const findOrCreateUser = async (auth, email) => {
  const {
    users: [user],
  } = await auth.getUsers([{ email }]);
  if (user?.emailVerified) return user;

  // Anyone can register an unverified account through another provider; its credentials must not survive.
  if (user) await auth.deleteUser(user.uid);
  return auth.createUser({ email, emailVerified: true });
};

export const requestCode = {
  isPublic: true,
  schema: requestCodeSchema,
  handle: async ({ input: { email }, ipAddress }, services) => {
    if (!(await consumeRateLimit(services, `code-network:${ipAddress}`, NETWORK_LIMIT))) {
      return refuse('rate_limited', 'Too many codes were requested from this network. Try again in an hour.');
    }
    if (!(await consumeRateLimit(services, `code-address:${email}`, ADDRESS_LIMIT))) {
      return refuse('rate_limited', 'Too many codes were requested. Try again in 15 minutes.');
    }

    if (!(await consumeRateLimit(services, `code-address-day:${email}`, DAILY_ADDRESS_LIMIT))) {
      return refuse('rate_limited', 'Too many codes were requested today. Try again tomorrow.');
    }

    const code = await issueCode(services, email);
    await services.mailer.send({
      to: email,
      subject: 'Your Mendward sign-in code',
      text: `Your code is ${code}.\n\nIt works once, for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this e-mail.`,
    });
    return {};
  },
};

export const verifyCode = {
  isPublic: true,
  schema: verifyCodeSchema,
  handle: async ({ input: { email, code } }, services) => {
    const refusal = await redeemCode(services, email, code);
    if (refusal) return refusal;

    const user = await findOrCreateUser(services.auth, email);
    return { token: await services.auth.createCustomToken(user.uid) };
  },
};
