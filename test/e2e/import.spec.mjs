import { createWorkbook } from '../support/imports.mjs';
import { expect, test } from './fixtures.mjs';

const chooseFile = (device, name, content) =>
  device.pickFiles('Choose a file', { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });

test('a manager matches a column, chooses the date order and imports a workbook', async ({ company, openApp }) => {
  const workbook = await createWorkbook({
    Inventory: [
      ['Site', 'Make', 'Model', 'Nr', 'Installed'],
      ['North General', 'Aerolume', 'V300', '000417', '03/04/2021'],
      ['North General', 'Aerolume', 'V300', '1.8E+11', '05/04/2021'],
    ],
  });
  const manager = await openApp(company.manager);
  await manager.page.goto('/import/machines');
  await chooseFile(manager, 'inventory.xlsx', workbook);
  await expect(manager.getButton('Preview')).toBeDisabled();
  await manager.choose(/day first/);
  await manager.tap('Match more columns');
  await manager.tap(/^Serial number:/);
  await manager.tap(/^Nr/);
  await manager.tap('Preview');
  await expect(manager.getText(/A spreadsheet has rounded this/)).toBeVisible();
  await manager.tap('Import 1 machine');

  await expect(manager.getText('1 machine added')).toBeVisible();
  expect(await company.findRows('machines', ['serial', '==', '000417'])).toMatchObject([
    { name: 'Aerolume V300', hospitalId: company.hospital.id, installedAt: '2021-04-03' },
  ]);
});

test('a downloaded export reads back with nothing to change', async ({ company, openApp }) => {
  const manager = await openApp(company.manager);
  await manager.page.goto('/import/hospitals');
  const [download] = await Promise.all([manager.page.waitForEvent('download'), manager.tap('Export as CSV')]);
  await manager.pickFiles('Choose a file', await download.path());
  await manager.tap('Preview');

  await expect(manager.getText('Nothing to add or change')).toBeVisible();
  await expect(manager.getText('2 hospitals already up to date.')).toBeVisible();
});
