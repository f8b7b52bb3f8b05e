import path from 'node:path';
import { decodeBarcodes, getFakeCameraArguments, writeCameraVideo } from '../support/barcodes.mjs';
import { LAUNCH_OPTIONS } from '../support/chromium.mjs';
import { capturePrintedPdf, extractPageTexts, renderPdfPage } from '../support/printing.mjs';
import { expect, test } from './fixtures.mjs';

const CAMERA_VIDEO_PATH = path.resolve(`.cache/playwright/camera-${process.pid}.mjpeg`);

test.use({
  launchOptions: { ...LAUNCH_OPTIONS, args: [...LAUNCH_OPTIONS.args, ...getFakeCameraArguments(CAMERA_VIDEO_PATH)] },
});

const printLabel = async (manager, machine) => {
  await manager.page.goto('/labels');
  await manager.toggle(new RegExp(`SN ${machine.serial}`));
  return capturePrintedPdf(manager.page, () => manager.tap('Print 1 label'));
};

const startTapCounter = (page) =>
  page.evaluateHandle(() => {
    const counter = { tapCount: 0 };
    document.addEventListener('pointerdown', () => (counter.tapCount += 1), { capture: true });
    return counter;
  });

test('a label printed to PDF, rendered and decoded, opens the right machine', async ({ company, openApp }) => {
  const manager = await openApp(company.manager);
  const pdf = await printLabel(manager, company.otherMachine);
  expect(await extractPageTexts(pdf)).toEqual([expect.stringMatching(/Corvane Flowline 300\s+SN S-200/)]);

  const [link] = await decodeBarcodes(await renderPdfPage(pdf));
  await manager.page.goto(link.replace('mendward://', '/'));
  await expect(manager.page).toHaveURL(`/machine/${company.otherMachine.id}`);
  await expect(manager.getText('S-200')).toBeVisible();
});

test('offline, scanning a printed label files a ticket in 3 taps from Home', async ({ company, openApp }) => {
  const pdf = await printLabel(await openApp(company.manager), company.machine);
  await writeCameraVideo(CAMERA_VIDEO_PATH, await renderPdfPage(pdf));

  const nurse = await openApp(null, { permissions: ['camera'] });
  const [decoderResponse] = await Promise.all([
    nurse.page.waitForResponse(/\.wasm$/),
    nurse.signIn(company.nurse.email),
  ]);
  await decoderResponse.finished();
  await nurse.openTab('Machines');
  await expect(nurse.getText(/SN N-100/)).toBeVisible();
  await nurse.openTab('Home');
  await nurse.goOffline();

  const tapCounter = await startTapCounter(nurse.page);
  await nurse.tap('Scan');
  await nurse.choose('No power');
  await nurse.tap('Submit');
  await expect(nurse.getText(/^Saved on this phone/)).toBeVisible();
  expect(await tapCounter.jsonValue()).toEqual({ tapCount: 3 });

  await nurse.goOnline();
  await expect.poll(() => company.findRows('tickets')).toMatchObject([{ machineId: company.machine.id }]);
});
