import { expect, test } from './fixtures.mjs';

const TICKET_CARD = /occlusion alarm/;
const OAKLAND = { latitude: 37.8044, longitude: -122.2712 };
const CIVIC_CENTER = { latitude: 37.7793, longitude: -122.4193 };
const LOCATION_GRANTED = { permissions: ['geolocation'], geolocation: OAKLAND };

const createAcceptedTicket = async (company, machine = company.machine) =>
  company.advanceTo(company.technician, await company.reportFault(company.manager, machine), 'accepted');

test('acceptance 8: after Start travel, staff see an ETA that updates as the technician moves', async ({
  company,
  openApp,
}) => {
  await createAcceptedTicket(company);
  const [technician, nurse] = await Promise.all([
    openApp(company.technician, LOCATION_GRANTED),
    openApp(company.nurse),
  ]);
  // A running app can read 0 from the clock during its installation, and treats that as the time being set back.
  await technician.page.goto('about:blank');
  await technician.page.clock.install();
  await technician.page.goto('/');
  await nurse.tap(TICKET_CARD);
  await technician.tap(TICKET_CARD);
  await technician.tap('Start travel');

  await expect(technician.getText('Location is on')).toBeVisible();
  await expect(nurse.getText(/^About 3[12] min away$/)).toBeVisible();
  await expect(nurse.getText(/^\d+:\d\d\s[AP]M$/)).toBeVisible();

  await technician.context.setGeolocation(CIVIC_CENTER);
  // Skips most of the 2 minutes between estimates. The rules refuse a clock that is 2 minutes ahead.
  await technician.page.clock.setSystemTime(Date.now() + 115_000);
  await expect(nurse.getText(/^About 1[12] min away$/)).toBeVisible();
  await expect(technician.getText(/^1\.9 mi in a straight line/)).toBeVisible();

  await technician.tap('Arrived');
  await expect(nurse.getText('Tom Tech has arrived.')).toBeVisible();
  await expect(nurse.getText('Expected at about')).toHaveCount(0);
  await expect(technician.getText('Location is on')).toHaveCount(0);
});

test('acceptance 12: with location denied, Start travel changes the status and shows "ETA unavailable"', async ({
  company,
  openApp,
}) => {
  await createAcceptedTicket(company);
  const [technician, nurse] = await Promise.all([
    openApp(company.technician, { permissions: [] }),
    openApp(company.nurse),
  ]);
  await nurse.tap(TICKET_CARD);
  await technician.tap(TICKET_CARD);
  await technician.tap('Start travel');

  await expect(technician.getText('ETA unavailable')).toBeVisible();
  await expect(nurse.getText('Tom Tech is on the way.')).toBeVisible();
  await expect(nurse.getText('ETA unavailable')).toBeVisible();

  await technician.tap('Arrived');
  await expect(nurse.getText('Tom Tech has arrived.')).toBeVisible();
  expect(await company.findRows('locationPings')).toEqual([]);
});

test('the map draws offline, and shows a hospital name with markup as text', async ({ company, openApp }) => {
  const name = '<img src=x onerror=alert(1)> "St" Luke’s</script>';
  const hospital = await company.addHospital({ name, lat: 37.7476, lng: -122.4209 });
  const machine = await company.addMachine({ hospitalId: hospital.id, modelId: company.model.id, serial: 'L-1' });
  await createAcceptedTicket(company, machine);
  const technician = await openApp(null, LOCATION_GRANTED);
  const assetRequests = ['.html', '.pmtiles'].map((extension) =>
    technician.page.waitForEvent('requestfinished', (request) => request.url().endsWith(extension)),
  );
  await Promise.all([technician.signIn(company.technician.email), ...assetRequests]);
  await technician.getButton(TICKET_CARD).waitFor();
  await technician.goOffline();
  await technician.tap(TICKET_CARD);

  const map = technician.page.getByRole('img', { name: `Map of ${name} and your position` });
  await expect(map).toHaveAttribute('aria-busy', 'false');
  await expect(map.frameLocator('iframe').locator('.pin-label')).toHaveText([name, 'You']);
  const hasPaintedTile = await map
    .frameLocator('iframe')
    .locator('canvas')
    .evaluateAll((tiles) =>
      tiles.some((tile) => tile.getContext('2d').getImageData(0, 0, tile.width, tile.height).data.some(Boolean)),
    );
  expect(hasPaintedTile).toBe(true);
});
