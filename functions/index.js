import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import { createFunctions } from './src/createFunctions.js';
import { createSmtpMailer } from './src/services/mailService.js';

const smtpUrl = defineSecret('SMTP_URL');
const mailFrom = defineString('MAIL_FROM', { description: 'Sender address of sign-in codes, invitations and alerts' });
const minInstances = defineInt('MIN_INSTANCES', { default: 0, description: 'Instances of applyCommands to keep warm' });

export const mendward = createFunctions({
  mailer: createSmtpMailer(() => ({ url: smtpUrl.value(), from: mailFrom.value() })),
  // The operator's PushService adapter goes here. Without one, the in-app list and e-mail still work.
  push: null,
  clock: { now: Date.now },
  runtimeOptions: { secrets: [smtpUrl] },
  optionsByName: { applyCommands: { minInstances, memory: '512MiB', timeoutSeconds: 240 } },
});
