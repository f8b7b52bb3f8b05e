import { randomUUID } from 'node:crypto';
import { expect, test } from './fixtures.mjs';

const createEmail = () => `${randomUUID()}@example.org`;

test('acceptance 1: a new user names a company, sees an empty Dashboard, and stays signed in', async ({ openApp }) => {
  const admin = await openApp({ email: createEmail() });
  await expect(admin.getText('Your account is not linked to an organization')).toBeVisible();
  await admin.tap('Set up your company');
  await admin.fill({ 'Company name': 'Golden Gate Biomed', 'Your name': 'Ada Admin' });
  await admin.tap('Create company');
  await expect(admin.getText('Add your first hospital')).toBeVisible();

  await admin.restart();
  await expect(admin.getText('Add your first hospital')).toBeVisible();
});

test('acceptance 2: invited staff see only their own hospital’s machine', async ({ company, openApp }) => {
  const email = createEmail();
  const admin = await openApp(company.admin);
  await admin.page.goto('/invite');
  await admin.fill({ Name: 'Ana Silva', 'E-mail': email });
  await admin.tap(/^Hospital:/);
  await admin.tap(/^South Clinic/);
  await admin.tap('Send invitation');

  const nurse = await openApp({ email });
  await nurse.tap('Join Harbor Service');
  await nurse.openTab('Machines');
  await expect(nurse.getText(/SN S-200/)).toBeVisible();
  await expect(nurse.getText(/SN N-100/)).toHaveCount(0);
});

test('a wrong code shows an inline error', async ({ openApp }) => {
  const device = await openApp();
  await device.fill({ 'Work e-mail': createEmail() });
  await device.tap('E-mail me a code');
  const code = (await device.getText(/^Local inbox: \d+/).textContent()).slice(-6);
  await device.fill({ '6-digit code': code === '000000' ? '000001' : '000000' });
  await device.tap('Sign in');
  await expect(device.getText(/That code is not right/)).toBeVisible();
});

test('"Change address" keeps the address for correction', async ({ openApp }) => {
  const email = createEmail();
  const device = await openApp();
  await device.fill({ 'Work e-mail': email });
  await device.tap('E-mail me a code');
  await device.tap('Change address');
  await expect(device.getField('Work e-mail')).toHaveValue(email);
});

test('an unreachable server offers Retry on the sign-in screen', async ({ openApp }) => {
  const device = await openApp();
  await device.fill({ 'Work e-mail': createEmail() });
  await device.goOffline();
  await device.tap('E-mail me a code');
  await expect(device.getText(/cannot be reached/)).toBeVisible();

  await device.goOnline();
  await device.tap('Retry');
  await expect(device.getText('Check your e-mail')).toBeVisible();
});
