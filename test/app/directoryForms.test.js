import { deleteHospital, inviteMember } from '@mendward/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { findButton, renderManagerApp } from './support/managerApp';
import { createLiveCompany, fillFields, pressButtons, pressControl } from './support/renderApp';

let company;

beforeEach(async () => {
  company = await createLiveCompany();
});

const submitForm = async (path, valuesByLabel, buttonName) => {
  await renderManagerApp(company, path);
  await fillFields(valuesByLabel);
  await pressControl(buttonName);
};

describe('a duplicate', () => {
  const expectError = (message) => expect(screen.getAllByText(message)[0]).toBeOnTheScreen();

  test('hospital is rejected', async () => {
    await submitForm('hospital-form', { Name: 'south clinic' }, 'Save hospital');
    expectError('You already have a hospital with this name and address.');
  });

  test('model is rejected', async () => {
    await submitForm('model-form', { Manufacturer: 'CORVANE', 'Model name': 'Flowline  300' }, 'Save model');
    expectError('You already have this model.');
  });

  test('serial number of one model is rejected', async () => {
    const path = `machine-form?hospitalId=${company.hospital.id}&modelId=${company.model.id}`;
    await submitForm(path, { 'Serial number': 'n-100' }, 'Save machine');
    expectError('A machine of this model already has this serial number.');
  });

  test('of a member’s address is rejected', async () => {
    await submitForm('invite?role=technician', { Name: 'Tom', 'E-mail': company.technician.email }, 'Send invitation');
    expectError('Someone with this address is already under Team.');
  });

  test('invitation is rejected', async () => {
    const email = 'ana@example.org';
    await company.addRow('invites', inviteMember, { displayName: 'Ana', email, role: 'technician' });
    await submitForm('invite?role=technician', { Name: 'Ana', 'E-mail': email }, 'Send invitation');
    expectError('This address already has an invitation.');
  });

  test('that already exists stays editable', async () => {
    const { id } = await company.addMachine({
      hospitalId: company.hospital.id,
      modelId: company.model.id,
      serial: 'N-100',
    });
    await submitForm(`machine-form?id=${id}`, { 'Ward or room': 'Theatre' }, 'Save machine');

    await waitFor(async () =>
      expect(await company.findRows('machines', ['location', '==', 'Theatre'])).toHaveLength(1),
    );
  });
});

describe('the hospital field', () => {
  test('starts with the company’s only hospital', async () => {
    await company.send(company.manager, deleteHospital, { id: company.otherHospital.id });
    await renderManagerApp(company, 'equipment');
    await screen.findByText(/North General/);
    await pressControl('Add machine');

    expect(await findButton('Hospital: North General')).toBeOnTheScreen();
  });

  test('selects a hospital that was added from its picker', async () => {
    await renderManagerApp(company, 'machine-form');
    await pressButtons(/^Hospital:/, 'Add a hospital');
    await fillFields({ Name: 'East Infirmary' });
    await pressControl('Save hospital');

    expect(await findButton('Hospital: East Infirmary')).toBeOnTheScreen();
  });

  test('of a move omits the machine’s current hospital', async () => {
    await renderManagerApp(company, `machine/${company.machine.id}/move`);
    await pressControl(/^Hospital:/);
    await findButton(/^South Clinic/);

    expect(screen.queryByText('North General')).toBeNull();
  });
});

test('an invitation cannot be resent in its first minute', async () => {
  await company.addRow('invites', inviteMember, { displayName: 'Ana', email: 'ana@example.org', role: 'technician' });
  await renderManagerApp(company, 'team?filter=invited');

  expect(await findButton('Resend')).toBeDisabled();
});

test('saving the company’s settings confirms them on the same screen', async () => {
  await submitForm('company', { 'On-call phone': '415 555 0199' }, 'Save settings');
  await screen.findByText('These settings are saved.');

  expect(screen.getByLabelText('On-call phone')).toHaveDisplayValue('415 555 0199');
});
