import { test as baseTest, expect } from '@playwright/test';
import { closeDevices, openDevice } from '../support/device.mjs';
import { createEmulatorCompany } from '../support/emulatorServices.mjs';

export { expect };

export const test = baseTest.extend({
  /** A new company on the emulators. */
  company: async ({}, provide) => provide(await createEmulatorCompany()),

  /** `openApp(person?)` opens a device. The test fails if one logs an error or makes a request beyond loopback. */
  openApp: async ({ browser }, provide, testInfo) => {
    const devices = [];
    await provide(async (person, contextOptions) => {
      const device = await openDevice(browser, contextOptions);
      devices.push(device);
      if (person) await device.signIn(person.email);
      return device;
    });

    for (const [index, device] of devices.entries()) {
      if (testInfo.status !== 'passed')
        await device.page.screenshot({ path: testInfo.outputPath(`device-${index}.png`) });
    }
    await closeDevices(devices);
    expect(devices.flatMap((device) => device.problems)).toEqual([]);
  },
});
