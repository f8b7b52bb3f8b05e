import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { createPhotoFile } from '../support/photos.mjs';
import { expect, test } from './fixtures.mjs';
import { fileReport, tapEach } from './steps.mjs';

const HOSPITAL_NAME = "St. Mary's Medical Center";
const MACHINE = /Baxter Sigma Spectrum/;
const WORK_DONE = 'Replaced the door latch and checked the flow rate.';

const setUpCompany = async (admin) => {
  await admin.tap('Set up your company');
  await admin.fill({ 'Company name': 'Golden Gate Biomed', 'Your name': 'Ada Admin' });
  await admin.tap('Create company');

  await admin.tap(/Add your first hospital/);
  await admin.fill({
    Name: HOSPITAL_NAME,
    Address: '450 Stanyan Street, San Francisco',
    Position: '37.77409, -122.45375',
  });
  await admin.tap('Save hospital');

  await admin.openTab('More');
  await admin.tap('Equipment');
  await admin.tap('Add machine');
  await admin.tap(/^Hospital:/);
  await admin.tap(/^St. Mary/);
  await admin.tap(/^Model:/);
  await admin.tap('Add a model');
  await admin.fill({ Manufacturer: 'Baxter', 'Model name': 'Sigma Spectrum' });
  await admin.tap('Save model');
  await admin.fill({ 'Serial number': '0048213', 'Ward or room': 'ICU' });
  await admin.tap('Save machine');
};

const inviteTeam = async (admin, nurseEmail, technicianEmail) => {
  await admin.openTab('More');
  await admin.tap('Team');
  await admin.tap('Invite someone');
  await admin.fill({ Name: 'Nia Nurse', 'E-mail': nurseEmail });
  await admin.tap(/^Hospital:/);
  await admin.tap(/^St. Mary/);
  await admin.tap('Send invitation');

  await admin.tap('Invite someone');
  await admin.fill({ Name: 'Tom Tech', 'E-mail': technicianEmail });
  await admin.choose('Technician');
  await admin.tap('Send invitation');
};

const readImageMetadata = async (imageLocator) => {
  const bytes = await imageLocator.evaluate(async ({ src }) => new Uint8Array(await (await fetch(src)).arrayBuffer()));
  return sharp(bytes).metadata();
};

test('a ticket goes from report to close on a new company, through the screens alone', async ({ openApp }) => {
  const [adminEmail, nurseEmail, technicianEmail] = ['admin', 'nurse', 'tech'].map(
    (name) => `${name}-${randomUUID()}@example.org`,
  );
  const admin = await openApp({ email: adminEmail });
  await setUpCompany(admin);
  await inviteTeam(admin, nurseEmail, technicianEmail);
  await admin.openTab('Dispatch');

  const [nurse, technician] = await Promise.all([openApp({ email: nurseEmail }), openApp({ email: technicianEmail })]);
  await Promise.all([nurse, technician].map((device) => device.tap('Join Golden Gate Biomed')));

  await test.step('the nurse reports a fault with a 12-megapixel photo', async () => {
    await nurse.tap('Report an issue');
    await nurse.tap(/^Machine:/);
    await nurse.tap(MACHINE);
    await nurse.fill({ 'What is wrong?': 'The door will not latch, so the pump will not start.' });
    await nurse.pickFiles('Library', await createPhotoFile({ width: 4000, height: 3000, orientation: 6 }));
    await expect(nurse.getButton('Remove Photo 1')).toBeVisible();
    await nurse.tap('Submit');
    await expect(nurse.getText('Received. Waiting for a technician.')).toBeVisible();
  });

  await test.step('the admin assigns it', async () => {
    await admin.tap('Assign');
    await admin.tap(/^Tom Tech/);
  });

  await test.step('the technician gets the photo upright, at 1920 px and without EXIF', async () => {
    await technician.tap(/door will not latch/);
    const { width, height, exif } = await readImageMetadata(technician.page.getByAltText('Photo 1'));
    expect({ width, height, exif }).toEqual({ width: 1440, height: 1920, exif: undefined });
  });

  await test.step('the technician does the job offline', async () => {
    await technician.tap('Accept');
    await expect(nurse.getText('Tom Tech has accepted the job.')).toBeVisible();
    await technician.goOffline();
    await tapEach(technician, ['Start travel', 'Arrived', 'Start work']);
    await fileReport(technician, WORK_DONE);
    await expect(technician.getText('Offline · 4 changes and 1 file waiting')).toBeVisible();
    await expect(nurse.getText('Tom Tech has accepted the job.')).toBeVisible();
    await technician.goOnline();
  });

  await test.step('the nurse sees the report with its photo, and confirms', async () => {
    await expect(nurse.getText(WORK_DONE)).toBeVisible();
    await expect(nurse.page.getByAltText('Photo 1')).toHaveCount(2);
    expect((await readImageMetadata(nurse.page.getByAltText('Photo 1').first())).width).toBe(800);
    await nurse.tap('Confirm');
    await expect(technician.getText('This job is closed.')).toBeVisible();
  });

  await test.step('the machine is operational, with the job in its history', async () => {
    await nurse.tap('Back');
    await nurse.openTab('Machines');
    await nurse.tap(/SN 0048213/);
    await expect(nurse.getText('Operational')).toBeVisible();
    await expect(nurse.getText(WORK_DONE)).toBeVisible();
  });
});
