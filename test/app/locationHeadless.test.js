import { MINUTE_MS } from '@mendward/domain';
import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { getUserKey } from '../../src/config/storageKeys';
import { createServices } from '../../src/services/createServices';
import { createPingSender } from '../../src/services/location/pingSender';
import { createChunkedStorage } from '../../src/store/chunkedStorage';
import { deviceStorage } from '../../src/store/deviceStorage';
import { createMemoryApi } from '../support/memoryApi.mjs';
import { device, emitLocations, resetDevice } from './support/nativeLocation';
import { createLiveCompany } from './support/renderApp';

const OAKLAND = { lat: 37.8044, lng: -122.2712 };

let company;
let ticket;
let services;

// What the entry point does when the OS launches the app: no view is mounted.
const launchApp = (appState) => {
  AppState.currentState = appState;
  services = createServices({ api: createMemoryApi(company, company.technician), mediaStore: null, pushService: null });
};

// Sign-out stops the running services. Restoring the storage and the task registration leaves what a kill would.
const killApp = async () => {
  const storedEntries = await deviceStorage.multiGet(await deviceStorage.getAllKeys());
  const optionsByTaskName = new Map(device.optionsByTaskName);
  await services.account.signOut();
  await deviceStorage.multiSet(storedEntries);
  device.optionsByTaskName = optionsByTaskName;
};

beforeEach(async () => {
  resetDevice();
  device.permission = 'granted';
  company = await createLiveCompany();
  ticket = await company.advanceTo(
    company.technician,
    await company.reportFault(company.nurse, company.machine),
    'en_route',
  );
  launchApp('active');
  const cacheKey = getUserKey(company.technician.id, 'cache:work');
  await waitFor(async () => expect(await createChunkedStorage(deviceStorage).getItem(cacheKey)).toContain(ticket.id));
  await killApp();
});

afterEach(() => services.account.signOut());

test('a headless start turns the sample that launched it into an ETA before its task finishes', async () => {
  launchApp('background');
  await emitLocations(OAKLAND);
  expect((await company.getTicket(ticket)).etaMinutes).toBe(32);
});

test('a headless start stops sampling if the trip has ended meanwhile', async () => {
  await company.advanceTo(company.technician, ticket, 'on_site');
  launchApp('background');
  await emitLocations(OAKLAND);
  await waitFor(() => expect(device.optionsByTaskName.size).toBe(0));
});

test('a sample that arrives with nobody signed in stops sampling', async () => {
  expect(device.optionsByTaskName.size).toBe(1);
  await emitLocations(OAKLAND);
  expect(device.optionsByTaskName.size).toBe(0);
});

test('an offline restart resumes sampling from the saved rows', async () => {
  device.optionsByTaskName.clear();
  launchApp('active');
  services.api.setOnline(false);
  await waitFor(() => expect(device.optionsByTaskName.size).toBe(1));
});

test('a sample that could not be sent is not replayed when the signal returns', async () => {
  const api = createMemoryApi(company, company.technician);
  let now = Date.now();
  const { sendSample } = createPingSender({ api, clock: { now: () => now } });
  api.setOnline(false);
  await sendSample(ticket, { ...OAKLAND, at: now });
  api.setOnline(true);
  now += MINUTE_MS;
  await sendSample(ticket, { ...OAKLAND, at: now });

  expect(await company.findRows('locationPings')).toMatchObject([{ at: now }]);
});
