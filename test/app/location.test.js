import { handOverTicket, MINUTE_MS, SECOND_MS } from '@mendward/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { device, emitLocationError, emitLocations, resetDevice } from './support/nativeLocation';
import { createLiveCompany, fillFields, pressControl, renderApp } from './support/renderApp';

const OAKLAND = { lat: 37.8044, lng: -122.2712 };
const CIVIC_CENTER = { lat: 37.7793, lng: -122.4193 };
const METERS_PER_DEGREE = 111_195;
const TICKET_CARD = /occlusion alarm/;

const moveNorth = ({ lat, lng }, meters) => ({ lat: lat + meters / METERS_PER_DEGREE, lng });

const deliverSamples = (...samples) => act(() => emitLocations(...samples));

const activateApp = () =>
  act(async () => {
    for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
      if (eventName === 'change') listener('active');
    }
  });

const openJob = async () => {
  const company = await createLiveCompany();
  const openTicket = await company.reportFault(company.nurse, company.machine);
  const ticket = await company.advanceTo(company.technician, openTicket, 'accepted');
  const services = await renderApp(company, company.technician);
  await pressControl(TICKET_CARD);
  return {
    ...services,
    company,
    readTicket: () => company.getTicket(ticket),
    readPingTimes: async () => (await company.findRows('locationPings')).map(({ at }) => at).sort(),
  };
};

const startTravel = async (promptAnswer) => {
  device.promptAnswer = promptAnswer;
  const job = await openJob();
  await pressControl('Start travel');
  await waitFor(async () => expect((await job.readTicket()).status).toBe('en_route'));
  return job;
};

const startSampling = async () => {
  const job = await startTravel('granted');
  await screen.findByText('Location is on');
  return job;
};

const expectSamplingStopped = () => waitFor(() => expect(device.optionsByTaskName.size).toBe(0));

beforeEach(() => {
  resetDevice();
  AppState.addEventListener.mockClear();
});

test('opening a job neither prompts for location nor samples it', async () => {
  await openJob();
  await screen.findByText('Directions');
  expect(device).toMatchObject({ promptCount: 0, optionsByTaskName: new Map() });
});

test('Start travel registers updates that continue in the background, with the system’s indicator', async () => {
  await startSampling();
  expect([...device.optionsByTaskName.values()]).toMatchObject([
    {
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: 'Location is on' },
    },
  ]);
});

test('a stationary technician pings every 60 s', async () => {
  const { readPingTimes } = await startSampling();
  const start = Date.now();
  for (const seconds of [0, 59, 60]) await deliverSamples({ ...OAKLAND, at: start + seconds * SECOND_MS });
  expect(await readPingTimes()).toEqual([start, start + MINUTE_MS]);
});

test('a moving technician pings every 200 m', async () => {
  const { readPingTimes } = await startSampling();
  const start = Date.now();
  for (const meters of [0, 190, 210]) await deliverSamples({ ...moveNorth(OAKLAND, meters), at: start + meters });
  expect(await readPingTimes()).toEqual([start, start + 210]);
});

test('the ETA is requested at once, and then every 2 minutes', async () => {
  const { readTicket } = await startSampling();
  const start = Date.now() - MINUTE_MS;
  const etas = [];
  for (const [position, seconds] of [
    [OAKLAND, 0],
    [CIVIC_CENTER, 119],
    [CIVIC_CENTER, 120],
  ]) {
    await deliverSamples({ ...position, at: start + seconds * SECOND_MS });
    etas.push((await readTicket()).etaMinutes);
  }
  expect(etas).toEqual([32, 32, 12]);
});

test('only the newest sample of a batch is sent', async () => {
  const { readPingTimes } = await startSampling();
  const now = Date.now();
  await deliverSamples({ ...OAKLAND, at: now - MINUTE_MS }, { ...CIVIC_CENTER, at: now });
  expect(await readPingTimes()).toEqual([now]);
});

test('a sample that is 3 minutes old is dropped', async () => {
  const { readPingTimes } = await startSampling();
  await deliverSamples({ ...OAKLAND, at: Date.now() - 3 * MINUTE_MS });
  expect(await readPingTimes()).toEqual([]);
});

test('sampling stops when the job is handed back', async () => {
  await startSampling();
  await pressControl('Can’t take this');
  await fillFields({ Reason: 'My van broke down.' });
  await pressControl('Tell dispatch');
  await expectSamplingStopped();
});

test('sampling stops at arrival, even offline', async () => {
  const { api } = await startSampling();
  await act(async () => api.setOnline(false));
  await pressControl('Arrived');
  await expectSamplingStopped();
});

test('sampling stops at a handover', async () => {
  const { api, company, readTicket } = await startSampling();
  const { id: ticketId, version } = await readTicket();
  await company.send(company.manager, handOverTicket, { ticketId, version, technicianId: company.secondTechnician.id });
  await act(async () => api.publishSnapshots());
  await expectSamplingStopped();
});

test('sampling stops at sign-out', async () => {
  const { account } = await startSampling();
  await act(account.signOut);
  await expectSamplingStopped();
});

test('a denial is shown, and reaches the server', async () => {
  const { company, readTicket } = await startTravel('denied');
  expect(await screen.findByText('ETA unavailable')).toBeOnTheScreen();
  await waitFor(async () => expect((await readTicket()).locationOffBy).toBe(company.technician.id));
});

test('returning to the app does not repeat a denied prompt', async () => {
  await startTravel('denied');
  await activateApp();
  expect(device.promptCount).toBe(1);
});

test('"Turn on location" opens Settings, and sampling starts on return', async () => {
  await startTravel('denied');
  await pressControl('Turn on location');
  expect(Linking.openSettings).toHaveBeenCalled();
  device.permission = 'granted';
  await activateApp();
  expect(await screen.findByText('Location is on')).toBeOnTheScreen();
});

test('switching location off during a trip withdraws the ETA', async () => {
  const { readTicket } = await startSampling();
  await deliverSamples(OAKLAND);
  await screen.findByText(/^The hospital expects you/);
  device.areServicesEnabled = false;
  await act(() => emitLocationError({ code: 1, message: 'kCLErrorDenied' }));
  await waitFor(async () => expect((await readTicket()).etaMinutes).toBeNull());
});

test('a prompt that is answered after arrival starts nothing', async () => {
  let answerPrompt;
  await startTravel(new Promise((resolve) => (answerPrompt = resolve)));
  await pressControl('Arrived');
  await screen.findByText('Start work');
  await act(async () => answerPrompt('granted'));
  expect(device).toMatchObject({ permission: 'granted', optionsByTaskName: new Map() });
});

test('staff see the age of an ETA that is more than 5 minutes old', async () => {
  const company = await createLiveCompany();
  const openTicket = await company.reportFault(company.nurse, company.machine);
  const ticket = await company.advanceTo(company.technician, openTicket, 'en_route');
  await company.services.database.runTransaction(async (transaction) =>
    transaction.setRow('tickets', { ...ticket, etaMinutes: 30, etaAt: Date.now() - 8 * MINUTE_MS }),
  );
  await renderApp(company, company.nurse);
  await pressControl(TICKET_CARD);

  expect(await screen.findByText('About 22 min away')).toBeOnTheScreen();
  expect(screen.getByText(/^Last updated 8 min ago/)).toBeOnTheScreen();
});
