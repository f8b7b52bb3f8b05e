import { act, screen } from '@testing-library/react-native';
import { createLiveCompany, fillFields, pressControl, renderApp } from './support/renderApp';

const DESCRIPTION = 'The screen stays black after switching on.';

const fillNewTicket = async () => {
  await pressControl('Report an issue');
  await pressControl(/^Machine:/);
  await pressControl(/SN N-100/);
  await fillFields({ 'What is wrong?': DESCRIPTION });
};

test('a nurse reports a fault and sees that it was received', async () => {
  const company = await createLiveCompany();
  await renderApp(company, company.nurse);
  await fillNewTicket();
  await pressControl('Submit');

  expect(await screen.findByText('Received. Waiting for a technician.')).toBeOnTheScreen();
});

test('a ticket made offline is not shown as received', async () => {
  const company = await createLiveCompany();
  const { api } = await renderApp(company, company.nurse);
  await fillNewTicket();
  await act(async () => api.setOnline(false));
  await pressControl('Submit');

  expect(await screen.findByText(/^Saved on this phone/)).toBeOnTheScreen();
  expect(screen.getByText('Offline · 1 change waiting')).toBeOnTheScreen();
});

test('an offer accepted offline moves to Assigned and reads "Not yours yet"', async () => {
  const company = await createLiveCompany();
  await company.reportFault(company.nurse, company.machine);
  const { api } = await renderApp(company, company.technician);
  await pressControl('Offered · 1', 'radio');
  await act(async () => api.setOnline(false));
  await pressControl('Accept');
  await pressControl('Assigned · 1', 'radio');

  expect(await screen.findByText('Not yours yet')).toBeOnTheScreen();
});

test('a manager assigns a ticket in two taps', async () => {
  const company = await createLiveCompany();
  const ticket = await company.reportFault(company.nurse, company.machine);
  await renderApp(company, company.manager);
  await pressControl('Dispatch', 'tab');
  await pressControl('Assign');
  await pressControl(/^Tom Tech/);

  expect(await company.getTicket(ticket)).toMatchObject({ status: 'assigned', technicianId: company.technician.id });
});

test('signing out says that unsent work is kept', async () => {
  const company = await createLiveCompany();
  const { api } = await renderApp(company, company.nurse);
  await fillNewTicket();
  await act(async () => api.setOnline(false));
  await pressControl('Submit');
  await pressControl('Back');
  await pressControl('Profile', 'tab');
  await pressControl('Sign out');

  expect(screen.getByText(/You have 1 item not sent yet/)).toBeOnTheScreen();
});
