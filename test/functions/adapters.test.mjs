import { once } from 'node:events';
import { after, describe, test } from 'node:test';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createBrowserMediaStore } from '../../dev/standIns/browserMediaStore.mjs';
import { createInAppPush } from '../../dev/standIns/inAppPush.mjs';
import { createInboxMailer, fetchMessages } from '../../dev/standIns/inbox.mjs';
import { createSmtpMailer } from '../../functions/src/services/mailService.js';
import { defineMailerContract } from '../contracts/mailerContract.mjs';
import { defineMediaStoreContract } from '../contracts/mediaStoreContract.mjs';
import { definePushServiceContract } from '../contracts/pushServiceContract.mjs';
import { environment } from '../support/environment.mjs';

const STAND_IN_URL = environment.getUrl('standIns');

describe('the production mailer, against an SMTP server', () => {
  const servers = [];
  after(() => servers.forEach((server) => server.close()));

  const createMailerFor = async (handlers) => {
    const server = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      ...handlers,
    });
    servers.push(server);
    await once(server.listen(0, environment.host), 'listening');
    return createSmtpMailer(() => ({
      url: `smtp://${environment.host}:${server.server.address().port}`,
      from: 'service@example.org',
    }));
  };

  defineMailerContract(test, async () => {
    const messages = [];
    const onData = async (stream, session, done) => {
      const { subject, text } = await simpleParser(stream);
      messages.push({ to: session.envelope.rcptTo[0].address, subject, text: text.trim() });
      done();
    };
    return {
      mailer: await createMailerFor({ onData }),
      unreachableMailer: await createMailerFor({ onConnect: (session, done) => done(new Error('Unavailable')) }),
      readMessages: () => messages,
    };
  });
});

describe('the inbox mailer', () => {
  defineMailerContract(test, () => ({
    mailer: createInboxMailer(() => STAND_IN_URL),
    unreachableMailer: createInboxMailer(() => `${STAND_IN_URL}/missing`),
    readMessages: async (address) => (await fetchMessages(STAND_IN_URL, address)).slice(-1),
  }));
});

describe('the browser media store', () => {
  defineMediaStoreContract(test, () => ({
    mediaStore: createBrowserMediaStore(STAND_IN_URL),
    createFile: (text) => `data:image/jpeg,${text}`,
    readText: (uri) => fetch(uri).then((response) => (response.ok ? response.text() : null)),
  }));
});

describe('the in-app push service', () => {
  definePushServiceContract(test, () => {
    const pushService = createInAppPush();
    return { device: pushService, server: pushService };
  });
});
