import { deviceStorage } from '../store/deviceStorage';
import { createAccountService } from './accountService';
import { createErrorReporter, reportUncaughtErrors } from './errorService';
import { defineLocationTask } from './location/locationTask';
import { localFiles } from './media/localFiles';
import { startSession } from './sessionService';

/**
 * Creates the app's services and restores the saved sign-in.
 * @param {object} adapters
 * @param {object} adapters.api The result of `createApi`.
 * @param {import('./MediaStore').MediaStore|null} adapters.mediaStore
 * @param {import('./PushService').PushService|null} adapters.pushService
 */
export const createServices = ({ api, mediaStore, pushService }) => {
  const reportError = createErrorReporter(api);
  reportUncaughtErrors(reportError);

  const services = { api, mediaStore, pushService, reportError, localFiles, storage: deviceStorage };
  const account = createAccountService({ api, reportError, startSession: (member) => startSession(member, services) });
  defineLocationTask(account.restored);
  return { ...services, account };
};
