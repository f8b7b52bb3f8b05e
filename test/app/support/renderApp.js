import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../../App';
import { createInAppPush } from '../../../dev/standIns/inAppPush.mjs';
import { createMemoryServices } from '../../../dev/standIns/memoryServices.mjs';
import { createPhoneMediaStore } from '../../../dev/standIns/phoneMediaStore';
import { createServices } from '../../../src/services/createServices';
import { createMemoryApi } from '../../support/memoryApi.mjs';
import { createTestCompany } from '../../support/testCompany.mjs';

const runningServices = [];

afterEach(async () => {
  for (const services of runningServices.splice(0)) await act(services.account.signOut);
});

/** Creates an in-memory test company that runs on the real clock, as the app does. */
export const createLiveCompany = () =>
  createTestCompany({ ...createMemoryServices(), clock: { now: () => Date.now() } });

/** Renders the whole app, signed in as `member`, against the real controllers in memory. Resolves to its services. */
export const renderApp = async (company, member, adapters) => {
  const services = createServices({
    api: createMemoryApi(company, member),
    mediaStore: createPhoneMediaStore(),
    pushService: createInAppPush(),
    ...adapters,
  });
  runningServices.push(services);
  render(<App services={services} />);
  await screen.findAllByRole('tab');
  return services;
};

/** Presses the control with that accessible name, and waits for the work that it starts. */
export const pressControl = async (name, role = 'button') => {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => {
    fireEvent.press(control);
  });
};

export const pressButtons = async (...names) => {
  for (const name of names) await pressControl(name);
};

export const fillFields = async (valuesByLabel) => {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, value));
  }
};
