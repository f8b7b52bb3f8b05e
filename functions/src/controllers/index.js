import { applyCommands } from './commandController.js';
import { recordCrash } from './crashController.js';
import { requestEta } from './etaController.js';
import { importRows } from './importController.js';
import { acceptInvite, createOrganization } from './onboardingController.js';
import { readReportPages } from './periodReportController.js';
import { requestCode, verifyCode } from './signInController.js';

/** @type {Object<string, import('../services/controllerService.js').Controller>} */
export const CONTROLLERS = {
  acceptInvite,
  applyCommands,
  createOrganization,
  importRows,
  readReportPages,
  recordCrash,
  requestCode,
  verifyCode,
  requestEta,
};
