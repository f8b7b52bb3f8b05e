import {
  CODE_LIFETIME_MINUTES,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  requestCodeSchema,
  verifyCodeSchema,
} from '@mendward/domain';
import { consumeRateLimits } from '../services/rateLimitService.js';
import { issueCode, redeemCode } from '../services/signInCodeService.js';

const DAILY_LIMIT_MESSAGE = 'Too many codes were requested today. Try again tomorrow.';

const getCodeLimits = (email, ipAddress) => [
  // A whole hospital can share one public IP address.
  {
    key: `code-network:${ipAddress}`,
    maxCount: 300,
    windowMs: HOUR_MS,
    message: 'Too many codes were requested from this network. Try again in an hour.',
  },
  // Below the next limit, so that a stranger on one network cannot lock the address out for the day.
  { key: `code-network-day:${ipAddress}:${email}`, maxCount: 20, windowMs: DAY_MS, message: DAILY_LIMIT_MESSAGE },
  // With 5 tries for each code, this allows 150 guesses a day at one address.
  { key: `code-address-day:${email}`, maxCount: 30, windowMs: DAY_MS, message: DAILY_LIMIT_MESSAGE },
  {
    key: `code-address:${email}`,
    maxCount: 5,
    windowMs: 15 * MINUTE_MS,
    message: 'Too many codes were requested. Try again in 15 minutes.',
  },
];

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
    const refusal = await consumeRateLimits(services, getCodeLimits(email, ipAddress));
    if (refusal) return refusal;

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
