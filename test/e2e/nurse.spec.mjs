import { environment } from '../support/environment.mjs';
import { createPhotoFile } from '../support/photos.mjs';
import { createVideoFile } from '../support/videos.mjs';
import { expect, test } from './fixtures.mjs';
import { readStoredText, signOut, startTicket, tapEach } from './steps.mjs';

test('a ticket with 6 photos and 2 videos, made offline, survives restarts and arrives whole', async ({
  company,
  openApp,
}) => {
  const nurse = await openApp(company.nurse);
  const [photo, video] = [await createPhotoFile(), await createVideoFile(nurse.page)];
  await startTicket(nurse);
  await nurse.goOffline();
  await nurse.choose('No power');
  await nurse.pickFiles('Library', [...Array(7).fill(photo), video, video]);
  await expect(nurse.getText('You can add at most 6 photos.')).toBeVisible();
  await expect.poll(async () => (await readStoredText(nurse)).match(/video\/webm/g)?.length).toBe(2);

  await nurse.restart();
  await nurse.tap('Submit');
  await expect(nurse.getText(/^Saved on this phone/)).toBeVisible();
  await nurse.restart();
  await expect(nurse.getText('Offline · 1 change and 8 files waiting')).toBeVisible();
  await nurse.goOnline();

  const findUploaded = () => company.findRows('attachments', ['uploadState', '==', 'uploaded']);
  await expect.poll(async () => (await findUploaded()).length).toBe(8);
  for (const { storageKey, sizeBytes } of await findUploaded()) {
    const response = await fetch(`${environment.getUrl('standIns')}/media/${storageKey}`);
    expect((await response.blob()).size).toBe(sizeBytes);
  }
  await nurse.tap('Open Video 8');
  await expect(nurse.page.locator('video')).toHaveJSProperty('videoWidth', 300);
});

test('"Still broken" opens a linked ticket', async ({ company, openApp }) => {
  await company.advanceTo(company.technician, await company.reportFault(company.nurse, company.machine), 'resolved');
  const nurse = await openApp(company.nurse);
  await tapEach(nurse, [
    'Notifications, 3 unread',
    /^Resolved: please confirm/,
    'Still broken',
    'Yes, report it again',
  ]);

  await expect(nurse.getText('Received. Waiting for a technician.')).toBeVisible();
  await expect(nurse.getButton('The earlier repair')).toBeVisible();
});

test('a login page that answers 200 does not pass for the server', async ({ company, openApp }) => {
  const nurse = await openApp(company.nurse);
  await startTicket(nurse);
  await nurse.choose('Leak');
  nurse.setNetworkMode('portal');
  await Promise.all([nurse.page.waitForResponse(/applyCommands/), nurse.tap('Submit')]);
  await expect(nurse.getText(/1 change waiting/)).toBeVisible();
  await expect(nurse.getText(/^Saved on this phone/)).toBeVisible();

  nurse.setNetworkMode('online');
  await expect(nurse.getText('Received. Waiting for a technician.')).toBeVisible();
});

test('a second person on a ward’s phone neither sees nor sends the first one’s work', async ({ company, openApp }) => {
  const phone = await openApp(company.nurse);
  await startTicket(phone);
  await phone.goOffline();
  await phone.choose('Leak');
  await phone.tap('Submit');
  await phone.getText(/^Saved on this phone/).waitFor();
  await phone.tap('Back');
  await signOut(phone);
  await expect.poll(() => readStoredText(phone)).not.toContain('N-100');

  await phone.goOnline();
  await phone.signIn(company.otherNurse.email);
  await expect(phone.getButton('0 open tickets')).toBeVisible();
  expect(await company.findRows('tickets')).toEqual([]);

  await signOut(phone);
  await phone.signIn(company.nurse.email);
  await expect
    .poll(async () => (await company.findRows('tickets')).map((ticket) => ticket.createdBy))
    .toEqual([company.nurse.id]);
});

test('a deep link, Back and reload work in a browser', async ({ company, openApp }) => {
  const ticket = await company.reportFault(company.nurse, company.machine);
  const nurse = await openApp(company.nurse);
  await nurse.page.goto(`/ticket/${ticket.id}`);
  await nurse.tap('Machine details');
  await expect(nurse.page).toHaveURL(`/machine/${company.machine.id}`);
  await nurse.restart();
  await expect(nurse.getText('Service history')).toBeVisible();

  await nurse.page.goBack();
  await expect(nurse.getText(`Ticket ${ticket.reference}`)).toBeVisible();
});
