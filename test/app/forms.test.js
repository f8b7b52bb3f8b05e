import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createLiveCompany, fillFields, pressControl, renderApp } from './support/renderApp';

const pickDate = async (date) => {
  const picker =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByType('DateTimePicker').props
      : DateTimePickerAndroid.open.mock.lastCall[0];
  await act(async () => picker.onValueChange({}, date));
  if (Platform.OS === 'ios') await pressControl('Done');
};

const renameHospital = async () => {
  const company = await createLiveCompany();
  await renderApp(company, company.manager);
  await pressControl('More', 'tab');
  for (const name of ['Hospitals', /^North General/, 'Edit hospital']) await pressControl(name);
  await fillFields({ Name: 'Renamed' });
};

test('the phone’s date picker stores the local day that was picked', async () => {
  const company = await createLiveCompany();
  await renderApp(company, company.technician);
  await pressControl('Profile', 'tab');
  await pressControl(/^Away until/);
  await pressControl(/^Last day away/);
  await pickDate(new Date(2031, 0, 5, 23, 30));
  await pressControl('Save');

  await waitFor(async () =>
    expect(await company.findRows('memberships', ['awayUntil', '==', '2031-01-05'])).toHaveLength(1),
  );
});

test('leaving an edited form asks first', async () => {
  await renameHospital();
  await pressControl('Back');
  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('saving an edited form returns without asking', async () => {
  await renameHospital();
  await pressControl('Save hospital');
  expect(await screen.findByRole('heading', { name: 'Renamed' })).toBeOnTheScreen();
});

test('a double tap moves a job only one step', async () => {
  const company = await createLiveCompany();
  const ticket = await company.advanceTo(
    company.technician,
    await company.reportFault(company.nurse, company.machine),
    'en_route',
  );
  await renderApp(company, company.technician);
  await pressControl(/occlusion alarm/);
  const button = await screen.findByRole('button', { name: 'Arrived' });

  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'Date'] });
  await act(async () => fireEvent.press(button));
  await act(async () => fireEvent.press(button));
  await act(async () => jest.runOnlyPendingTimers());
  jest.useRealTimers();

  expect((await company.getTicket(ticket)).status).toBe('on_site');
});
