import { deleteHospital, deleteMachine, getZonedDate, shiftDate } from '@mendward/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { getOneYearTerm } from '../../src/components/contracts/contractTerm';
import { findButton, renderManagerApp } from './support/managerApp';
import { createLiveCompany, fillFields, pressButtons, pressControl } from './support/renderApp';

let company;

beforeEach(async () => {
  company = await createLiveCompany();
});

describe('a hospital', () => {
  const openHospital = () => renderManagerApp(company, `hospital/${company.hospital.id}`);

  test('is reported as deleted when a link opens it after deletion', async () => {
    await company.send(company.manager, deleteHospital, { id: company.hospital.id });
    await openHospital();

    expect(await screen.findByText('This has been deleted.')).toBeOnTheScreen();
  });

  test('is shown again on going back from its open tickets', async () => {
    await openHospital();
    await pressButtons('Open tickets: 0', 'Back');

    expect(await findButton('Edit hospital')).toBeOnTheScreen();
  });

  test('lists an invitation beside its existing staff', async () => {
    await openHospital();
    await pressControl('Invite someone');
    await fillFields({ Name: 'Ana Silva', 'E-mail': 'ana@example.org' });
    await pressControl('Send invitation');

    expect(await screen.findByText('ana@example.org')).toBeOnTheScreen();
  });
});

describe('a contract', () => {
  const addEndingContract = () => {
    const today = getZonedDate(Date.now(), 'America/Los_Angeles');
    return company.addContract({ startDate: shiftDate(today, -300), endDate: shiftDate(today, 30) });
  };

  test('does not count a deleted machine', async () => {
    await company.addContract();
    await company.send(company.manager, deleteMachine, { id: company.machine.id });
    await renderManagerApp(company, 'contracts');

    expect(await findButton(/^North General/)).toHaveTextContent(/0 machines/);
  });

  test('is renewed on the same terms from the day after it ends', async () => {
    const { id, type, visitsPerYear, machineIds, endDate } = await addEndingContract();
    await renderManagerApp(company, `contract/${id}`);
    await pressButtons('Renew it', 'Save contract');

    const findSuccessors = () => company.findRows('contracts', ['startDate', '==', shiftDate(endDate, 1)]);
    await waitFor(async () => expect(await findSuccessors()).toMatchObject([{ type, visitsPerYear, machineIds }]));
  });

  test('shows no renewal warning once it has a successor', async () => {
    const { id, endDate } = await addEndingContract();
    await company.addContract(getOneYearTerm(shiftDate(endDate, 1)));
    await renderManagerApp(company, `contract/${id}`);
    await findButton('Edit contract');

    expect(screen.queryByText('This contract ends soon')).toBeNull();
  });

  test.each([
    ['2027-01-01', '2027-12-31'],
    ['2027-03-01', '2028-02-29'],
    ['2028-02-29', '2029-02-28'],
  ])('of one year from %s ends on %s', (startDate, endDate) => {
    expect(getOneYearTerm(startDate)).toEqual({ startDate, endDate });
  });
});

test('a model’s machine count opens only those machines', async () => {
  const model = await company.addModel({ manufacturer: 'Halden', modelName: 'Vigil' });
  await company.addMachine({ hospitalId: company.hospital.id, modelId: model.id, serial: 'V-1' });
  await renderManagerApp(company, `model/${model.id}`);
  await pressControl(/^1 machine/);

  expect(await findButton(/SN /)).toHaveTextContent(/SN V-1/);
});

test.each([
  ['hospitals', /^North General/, 'Edit hospital'],
  ['equipment', /SN N-100/, 'Edit machine'],
  ['models', /^Corvane/, 'Edit model'],
  ['team', /^Tom Tech/, 'Edit member'],
  ['contracts', /^North General/, 'Edit contract'],
])('a row of the desktop %s table opens its screen', async (path, rowName, expectedButtonName) => {
  await company.addContract();
  await renderManagerApp(company, path, { isDesktop: true });
  await pressControl(rowName);

  expect(await findButton(expectedButtonName)).toBeOnTheScreen();
});
