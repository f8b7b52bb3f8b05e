import { advanceJob } from '@mendward/domain';
import { createPhotoFile } from '../support/photos.mjs';
import { expect, test } from './fixtures.mjs';
import { fileReport, tapEach } from './steps.mjs';

const TICKET_CARD = /occlusion alarm/;

test('acceptance 4: a 15-character description is blocked with a length message', async ({ company, openApp }) => {
  const nurse = await openApp(company.nurse);
  await nurse.page.goto(`/machine/${company.machine.id}`);
  await nurse.tap('Report issue');
  await nurse.fill({ 'What is wrong?': 'Pump is broken.' });
  await nurse.tap('Submit');

  await expect(nurse.getText('Describe the problem in at least 20 characters.').first()).toBeVisible();
  expect(await company.findRows('tickets')).toEqual([]);
});

test('acceptance 5: an offline ticket with 2 photos is pending, then on the Dashboard within 10 s', async ({
  company,
  openApp,
}) => {
  const [nurse, manager] = await Promise.all([openApp(company.nurse), openApp(company.manager)]);
  await nurse.openTab('Machines');
  await nurse.tap(/SN N-100/);
  await nurse.goOffline();
  await nurse.tap('Report issue');
  await nurse.fill({ 'What is wrong?': 'The screen stays black after switching on.' });
  await nurse.pickFiles('Library', [await createPhotoFile(), await createPhotoFile()]);
  await expect(nurse.getButton('Remove Photo 2')).toBeVisible();
  await nurse.tap('Submit');
  await expect(nurse.getText('Not sent yet')).toBeVisible();
  await expect(manager.getButton('0 open tickets')).toBeVisible();

  await nurse.goOnline();
  await expect(manager.getButton('1 open ticket')).toBeVisible({ timeout: 10_000 });
  await expect
    .poll(async () => (await company.findRows('attachments')).map((row) => row.uploadState))
    .toEqual(['uploaded', 'uploaded']);
});

test('acceptance 6: assigning alerts the technician, and staff see "assigned"', async ({ company, openApp }) => {
  await company.reportFault(company.nurse, company.machine);
  const [manager, technician, nurse] = await Promise.all(
    [company.manager, company.technician, company.nurse].map((member) => openApp(member)),
  );
  await manager.openTab('Dispatch');
  await manager.tap('Assign');
  await manager.tap(/^Tom Tech/);

  await expect(technician.getText('New job assigned to you')).toBeVisible();
  await expect(nurse.getText('Assigned')).toBeVisible();
});

test('acceptance 7: of two technicians who accept one offer, one sees "Already taken"', async ({
  company,
  openApp,
}) => {
  const ticket = await company.reportFault(company.nurse, company.machine);
  const devices = await Promise.all([openApp(company.technician), openApp(company.secondTechnician)]);
  for (const device of devices) {
    await device.choose('Offered · 1');
    await device.goOffline();
    await device.tap('Accept');
    await device.choose('Assigned · 1');
    await expect(device.getText('Not yours yet')).toBeVisible();
  }
  await Promise.all(devices.map((device) => device.goOnline()));

  await expect.poll(async () => (await company.getTicket(ticket)).status).toBe('accepted');
  const [winner, loser] =
    (await company.getTicket(ticket)).technicianId === company.technician.id ? devices : devices.toReversed();
  await expect(loser.getText(/Already taken/)).toBeVisible();
  await expect(loser.getRadio('Assigned · 0')).toBeVisible();
  await expect(winner.getText('Not yours yet')).toHaveCount(0);
  await expect(winner.getRadio('Assigned · 1')).toBeVisible();

  await loser.tap(/Already taken/);
  await expect(loser.getText(new RegExp(`^Ticket ${ticket.reference}`))).toBeVisible();
});

test('acceptance 9: a report filed offline resolves the ticket and makes the machine operational', async ({
  company,
  openApp,
}) => {
  const ticket = await company.reportFault(company.nurse, company.machine);
  await company.advanceTo(company.technician, ticket, 'accepted');
  const technician = await openApp(company.technician);
  await technician.tap(TICKET_CARD);
  await technician.goOffline();
  await tapEach(technician, ['Start travel', 'Arrived', 'Start work']);
  await fileReport(technician, 'Replaced the sensor.');
  await expect(technician.getText('Finished. The hospital will confirm.')).toBeVisible();
  expect((await company.getTicket(ticket)).status).toBe('accepted');

  await technician.goOnline();
  await expect.poll(async () => (await company.getTicket(ticket)).status).toBe('resolved');
  expect((await company.services.database.getRow('machines', company.machine.id)).status).toBe('operational');
});

test('acceptance 10: moving a resolved ticket back to "on the way" is rejected', async ({ company, openApp }) => {
  const ticket = await company.reportFault(company.nurse, company.machine);
  await company.advanceTo(company.technician, ticket, 'accepted');
  const stalePhone = await openApp(company.technician);
  await stalePhone.tap(TICKET_CARD);
  await stalePhone.goOffline();
  await company.advanceTo(company.technician, ticket, 'resolved');
  await stalePhone.tap('Start travel');
  await stalePhone.goOnline();

  await stalePhone.tap(/1 change not saved/);
  await expect(stalePhone.getText(advanceJob.label)).toBeVisible();
  await expect(stalePhone.getText('This ticket is “Resolved”, so it cannot change to “On the way”.')).toBeVisible();
  expect((await company.getTicket(ticket)).status).toBe('resolved');
});
