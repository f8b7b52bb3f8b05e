import { setAwayUntil, setMemberActive } from '@mendward/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { findButton, renderManagerApp } from './support/managerApp';
import { createLiveCompany, fillFields, pressButtons, pressControl } from './support/renderApp';

const createCompanyWithTicket = async (status) => {
  const company = await createLiveCompany();
  const ticket = await company.reportFault(company.nurse, company.machine);
  return { ...company, ticket: await company.advanceTo(company.technician, ticket, status) };
};

const waitForTechnician = (company, { id }) =>
  waitFor(async () => expect((await company.getTicket(company.ticket)).technicianId).toBe(id));

describe('the Dispatch Board', () => {
  test('offers a handover of a job whose technician was deactivated', async () => {
    const company = await createCompanyWithTicket('accepted');
    await company.send(company.manager, setMemberActive, { id: company.technician.id, active: false });
    await renderManagerApp(company, 'dispatch');
    await pressButtons('Hand over', /^Uma Tech/);

    await waitForTechnician(company, company.secondTechnician);
  });

  test('opens the technician picker from a desktop table row', async () => {
    await renderManagerApp(await createCompanyWithTicket('open'), 'dispatch', { isDesktop: true });
    await pressControl('Assign');

    expect(screen.getByText('Corvane Flowline 300 at North General')).toBeOnTheScreen();
  });

  test('shows where each technician is in a desktop window', async () => {
    await renderManagerApp(await createCompanyWithTicket('en_route'), 'dispatch', { isDesktop: true });

    expect(await findButton(/^Tom Tech/)).toHaveTextContent(/North General.*Travelling.*1 active job/);
  });

  test('has its ticket count in the side rail', async () => {
    await renderManagerApp(await createCompanyWithTicket('open'), 'team', { isDesktop: true });

    await waitFor(() => expect(screen.getByRole('tab', { name: /^Dispatch/ })).toHaveTextContent('Dispatch1'));
  });
});

describe('a Dashboard figure', () => {
  test('opens its tickets despite an earlier search', async () => {
    await renderManagerApp(await createCompanyWithTicket('open'), 'dispatch');
    await fillFields({ 'Reference, machine, hospital': 'no such machine' });
    await pressControl('Dashboard', 'tab');
    await pressControl('1 unassigned');

    expect(await findButton(/occlusion alarm/)).toBeOnTheScreen();
  });

  test('opens only the technicians who are active', async () => {
    await renderManagerApp(await createCompanyWithTicket('on_site'), '');
    await pressControl('Active technicians: 1');

    expect(await findButton(/^\w+ Tech/)).toHaveTextContent(/^Tom Tech/);
  });
});

describe('Tickets', () => {
  test('clears every filter with one press', async () => {
    const company = await createCompanyWithTicket('open');
    await renderManagerApp(company, `tickets?status=closed&hospitalId=${company.otherHospital.id}`);
    await pressControl('Clear filters');

    expect(await findButton(/occlusion alarm/)).toBeOnTheScreen();
  });

  test('ignores an invalid date in its link', async () => {
    await renderManagerApp(await createCompanyWithTicket('open'), 'tickets?from=2027-13-45');

    expect(await findButton(/occlusion alarm/)).toBeOnTheScreen();
  });
});

describe('Visits', () => {
  const openFutureWeek = async (options) => {
    const company = await createLiveCompany();
    await company.send(company.technician, setAwayUntil, { awayUntil: '2090-03-14' });
    await company.addContract({ startDate: '2090-03-15', endDate: '2090-03-31' });
    await renderManagerApp(company, 'visits?date=2090-03-17', options);
    return findButton(/Maintenance: 1 machine/);
  };

  test('opens the week of the date in its link', async () => {
    expect(await openFutureWeek()).toBeOnTheScreen();
  });

  test('marks a technician’s days away in the desktop grid', async () => {
    await openFutureWeek({ isDesktop: true });

    expect(screen.getAllByText('Away')).toHaveLength(2);
  });

  test('returns to the current week with one press', async () => {
    await openFutureWeek();
    await pressControl('This week');

    expect(await screen.findByText(/^No visits this week/)).toBeOnTheScreen();
  });
});

test('a member’s screen omits an absence that has ended', async () => {
  const company = await createLiveCompany();
  await company.send(company.technician, setAwayUntil, { awayUntil: '2020-01-01' });
  await renderManagerApp(company, `member/${company.technician.id}`);
  await screen.findByText('Regions');

  expect(screen.queryByText('Away until')).toBeNull();
});
