import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import { CONTROLLERS } from './controllers/index.js';
import { SCHEDULED_JOBS } from './cron/index.js';
import { createCallLimiter } from './services/callLimitService.js';
import { runController } from './services/controllerService.js';
import { createFirestoreDatabase } from './services/firestoreDatabase.js';

/**
 * What controllers, effects and scheduled jobs use to reach the outside.
 * @typedef {object} Services
 * @property {import('./services/firestoreDatabase.js').Database} database
 * @property {import('firebase-admin/auth').Auth} auth
 * @property {import('./services/mailService.js').Mailer} mailer
 * @property {{ send: (userId: string, payload: object) => Promise<void> }|null} push The server half of PushService.
 * @property {{ now: () => number }} clock
 * @property {{ error: Function }} logger
 */

// Google's front end appends the caller's address. Earlier entries, which `request.ip` uses, come from the caller.
const getCallerAddress = (request) => request.get('x-forwarded-for')?.split(',').at(-1).trim();

/**
 * Builds every Cloud Function, by name, around the adapters that the entry point provides. `runtimeOptions` apply to
 * all of them, and `optionsByName` to single callables.
 */
export const createFunctions = ({ mailer, push, clock, runtimeOptions, optionsByName = {} }) => {
  const app = initializeApp();
  const database = createFirestoreDatabase(getFirestore(app));
  const services = { database, auth: getAuth(app), mailer, push, clock, logger };

  const checkCallLimit = createCallLimiter();

  const callables = Object.entries(CONTROLLERS).map(([name, controller]) => [
    name,
    onCall(
      { ...runtimeOptions, ...controller.runtimeOptions, ...optionsByName[name] },
      async ({ data, auth, rawRequest }) => {
        const user = auth
          ? { id: auth.uid, email: auth.token.email, isEmailVerified: auth.token.email_verified }
          : null;
        const request = { data, user, ipAddress: getCallerAddress(rawRequest) };
        return (await checkCallLimit(request)) ?? runController(controller, request, services);
      },
    ),
  ]);
  const schedules = Object.entries(SCHEDULED_JOBS).map(([name, job]) => [
    name,
    onSchedule({ ...runtimeOptions, schedule: job.schedule, timeoutSeconds: 540 }, () => job.run(services)),
  ]);
  return Object.fromEntries([...callables, ...schedules]);
};
