import './disableMetadataLookup.mjs';
import { createFunctions } from '../../functions/src/createFunctions.js';
import { getEnvironmentOfProject } from '../environment.mjs';
import { createInAppPush } from '../standIns/inAppPush.mjs';
import { createInboxMailer } from '../standIns/inbox.mjs';

export const mendward = createFunctions({
  mailer: createInboxMailer(() => getEnvironmentOfProject(process.env.GCLOUD_PROJECT).getUrl('standIns')),
  push: createInAppPush(),
  clock: { now: Date.now },
});
