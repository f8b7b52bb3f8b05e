import { randomUUID } from 'node:crypto';
import { createMemoryDatabase } from './memoryDatabase.mjs';

/** Server services that live in memory and record what they send. The clock moves only when `time` is set. */
export const createMemoryServices = (startTime) => {
  const sent = { mail: [], pushes: [], claims: {}, errors: [] };
  const clock = { time: startTime, now: () => clock.time };

  return {
    sent,
    clock,
    database: createMemoryDatabase(),
    auth: {
      createUser: async ({ uid = randomUUID() }) => ({ uid }),
      setCustomUserClaims: async (userId, claims) => {
        sent.claims[userId] = claims;
      },
    },
    mailer: { send: async (message) => sent.mail.push(message) },
    push: { send: async (userId, payload) => sent.pushes.push({ userId, ...payload }) },
    logger: { error: (message, error) => sent.errors.push({ message, error }) },
  };
};
