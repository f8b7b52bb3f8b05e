import { createTransport } from 'nodemailer';

/**
 * The mail interface. `send` resolves once the message is accepted for delivery, and rejects otherwise.
 * Messages are plain text, so user input is never interpreted as markup.
 * @typedef {{ send: (message: { to: string, subject: string, text: string }) => Promise<void> }} Mailer
 */

const SMTP_TIMEOUT_MS = 10_000;

/**
 * @param {() => { url: string, from: string }} getSettings Called per message: secrets are unreadable at load time.
 * @returns {Mailer}
 */
export const createSmtpMailer = (getSettings) => ({
  send: async ({ to, subject, text }) => {
    const { url, from } = getSettings();
    const transport = createTransport({
      url,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
    await transport.sendMail({ from, to, subject, text });
  },
});
