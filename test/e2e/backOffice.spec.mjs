import { HOUR_MS, saveHospital } from '@mendward/domain';
import { createEmulatorCompany } from '../support/emulatorServices.mjs';
import { expect, test } from './fixtures.mjs';
import { readStoredText, tapEach } from './steps.mjs';

test('a hospital with an open ticket cannot be deleted, and its odd name stays text', async ({ company, openApp }) => {
  const name = '<img src=x> "=1+1" مستشفى 🏥';
  await company.send(company.manager, saveHospital, { ...company.hospital, name });
  await company.reportFault(company.nurse, company.machine);
  const manager = await openApp(company.manager);
  await manager.page.goto(`/hospital/${company.hospital.id}`);
  await expect(manager.page.getByRole('heading', { name })).toBeVisible();
  await manager.getButton('Open tickets: 1').waitFor();
  await manager.tap('Delete hospital');

  await expect(manager.getText('A hospital with open tickets cannot be deleted.')).toBeVisible();
});

test('a deactivated member’s open app loses the company’s data and keeps their unsent work', async ({
  company,
  openApp,
}) => {
  const ticket = await company.advanceTo(
    company.technician,
    await company.reportFault(company.nurse, company.machine),
    'accepted',
  );
  const [technician, manager] = await Promise.all([openApp(company.technician), openApp(company.manager)]);
  await technician.tap(/occlusion alarm/);
  await technician.blockCommands();
  await technician.fill({ 'Add a comment': 'Bringing a spare sensor.' });
  await technician.tap('Send comment');

  await manager.page.goto(`/member/${company.technician.id}`);
  await manager.getText('Active jobs').waitFor();
  await tapEach(manager, ['Deactivate', 'Deactivate, and decide later']);
  await expect(technician.getText('Your account is not linked to an organization')).toBeVisible();
  await expect.poll(() => readStoredText(technician)).not.toContain('North General');

  await technician.page.unrouteAll();
  await manager.tap('Reactivate');
  const findComments = () =>
    company.services.database.findRows({
      collection: 'events',
      ticketId: ticket.id,
      where: [['type', '==', 'comment']],
    });
  await expect.poll(async () => (await findComments()).map(({ text }) => text)).toEqual(['Bringing a spare sensor.']);
});

test('a manager adds a contract and assigns one of its visits', async ({ company, openApp }) => {
  const nextYear = new Date().getFullYear() + 1;
  const manager = await openApp(company.manager);
  await manager.openTab('More');
  await tapEach(manager, [
    'Contracts',
    'Add contract',
    /^Hospital:/,
    /^North General/,
    'Choose machines',
    'Select all 1',
    'Done',
  ]);
  await manager.fill({ 'First day': `${nextYear}-03-31` });
  await expect(manager.getField('Last day')).toHaveValue(`${nextYear + 1}-03-30`);
  await manager.tap('Save contract');
  await expect.poll(async () => (await company.findRows('visits')).length).toBe(2);
  await tapEach(manager, [/^North General/, /^Sep 30/, 'Assign', /^Tom Tech/]);

  await expect.poll(() => company.getNotificationTitles(company.technician)).toEqual(['New visit in your schedule']);
});

test('a ticket turns overdue on the board with no refresh', async ({ company, openApp }) => {
  await company.reportFault(company.nurse, company.machine, { priority: 'critical' });
  const manager = await openApp(company.manager);
  await manager.openTab('Dispatch');
  await expect(manager.getText(/ left$/)).toBeVisible();
  await manager.goOffline();
  await manager.page.clock.setSystemTime(Date.now() + 5 * HOUR_MS);

  await expect(manager.getText(/^Overdue by/)).toBeVisible();
});

test('a covered list keeps its layout, so it renders only the rows in view', async ({ openApp }) => {
  const company = await createEmulatorCompany(async ({ addMachine, hospital, model }) => {
    for (let index = 0; index < 200; index += 1)
      await addMachine({ hospitalId: hospital.id, modelId: model.id, serial: `L-${index}` });
  });
  const manager = await openApp(company.manager);
  await manager.openTab('More');
  await tapEach(manager, ['Equipment', /SN L-0/, 'Edit machine']);
  await manager.getButton('Save machine').waitFor();

  const rowHeights = await manager.page.getByText(/SN L-/).evaluateAll((rows) => rows.map((row) => row.offsetHeight));
  expect(Math.min(...rowHeights)).toBeGreaterThan(0);
  expect(rowHeights.length).toBeLessThan(50);
});
