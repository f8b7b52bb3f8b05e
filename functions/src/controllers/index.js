import { applyCommands } from './commandController.js';
import { recordCrash } from './crashController.js';
import { requestEta } from './etaController.js';
import { importControllers } from './importController.js';
import { acceptInvite, createOrganization } from './onboardingController.js';
import { periodReportControllers } from './periodReportController.js';
import { requestCode, verifyCode } from './signInController.js';

/** @type {Object<string, import('../services/controllerService.js').Controller>} */
export const CONTROLLERS = {
  acceptInvite,
  applyCommands,
  createOrganization,
  recordCrash,
  requestCode,
  verifyCode,
  requestEta,
  ...importControllers,
  ...periodReportControllers,
};
