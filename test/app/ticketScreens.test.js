import { DAY_MS, declineJob } from '@mendward/domain';
import { act, screen } from '@testing-library/react-native';
import { createMemoryServices } from '../../dev/standIns/memoryServices.mjs';
import { createTestCompany } from '../support/testCompany.mjs';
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

test('a ticket reads as received once the server replies, before its row arrives', async () => {
  const company = await createLiveCompany();
  const { api } = await renderApp(company, company.nurse);
  await fillNewTicket();
  const callWithoutSnapshots = (name, data) => company.call(company.nurse, name, data);
  jest.spyOn(api, 'callFunction').mockImplementation(callWithoutSnapshots);
  jest.spyOn(api, 'subscribeToQuery').mockReturnValue(() => {});
  await pressControl('Submit');

  expect(await screen.findByText('Received. Waiting for a technician.')).toBeOnTheScreen();
  expect(screen.queryByText(/Not sent yet|waiting to send/)).not.toBeOnTheScreen();
  // Only the server's row has a due time.
  expect(screen.queryByText('Fix due by')).not.toBeOnTheScreen();
});

test('a resolved ticket asks the nurse whether the machine works', async () => {
  const company = await createLiveCompany();
  await company.advanceTo(company.technician, await company.reportFault(company.nurse, company.machine), 'resolved');
  await renderApp(company, company.nurse);
  await pressControl(/Please confirm/);

  expect(await screen.findByText('Tom Tech has finished. Is the machine working?')).toBeOnTheScreen();
});

test('a resolved ticket’s card says when the machine is beyond repair', async () => {
  const company = await createLiveCompany();
  const ticket = await company.reportFault(company.nurse, company.machine);
  await company.advanceTo(company.technician, ticket, 'resolved', { outcome: 'beyond_repair' });
  await renderApp(company, company.nurse);

  expect(await screen.findByText('Beyond repair')).toBeOnTheScreen();
});

test('a job that was handed back on the way shows the nurse no arrival time', async () => {
  const company = await createLiveCompany();
  const ticket = await company.advanceTo(
    company.technician,
    await company.reportFault(company.nurse, company.machine),
    'en_route',
  );
  await company.send(company.technician, declineJob, { ticketId: ticket.id, reason: 'My van broke down.' });
  await renderApp(company, company.nurse);
  await pressControl(/occlusion alarm/);

  expect(await screen.findByText('Waiting for another technician.')).toBeOnTheScreen();
  expect(screen.queryByText('Working out the arrival time')).not.toBeOnTheScreen();
});

test('leaving a screen closes its sheet', async () => {
  const company = await createLiveCompany();
  await renderApp(company, company.nurse);
  await pressControl('Profile', 'tab');
  await pressControl('Sign out');
  await pressControl('Home', 'tab');

  expect(screen.queryByText('Sign out?', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test('a visit whose time has passed is not the nurse’s next visit', async () => {
  const company = await createTestCompany(createMemoryServices(Date.now() - DAY_MS));
  await company.advanceTo(company.technician, await company.reportFault(company.nurse, company.machine), 'accepted');
  company.advanceClock(DAY_MS);
  await renderApp(company, company.nurse);
  await screen.findByText(/occlusion alarm/);

  expect(screen.queryByText('Next visit')).not.toBeOnTheScreen();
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
