import { assignVisit } from '@mendward/domain';
import { act, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { createLiveCompany, fillFields, pressButtons, pressControl, renderApp } from './support/renderApp';

const openJobInProgress = async () => {
  const company = await createLiveCompany();
  await company.advanceTo(company.technician, await company.reportFault(company.nurse, company.machine), 'in_progress');
  const services = await renderApp(company, company.technician);
  await pressControl(/occlusion alarm/);
  return services;
};

const openMaintenanceVisit = async () => {
  const company = await createLiveCompany();
  const { hospital, model, machine, manager, technician } = company;
  const wardMachine = await company.addMachine({
    hospitalId: hospital.id,
    modelId: model.id,
    serial: 'A-1',
    location: 'Ward 5',
  });
  const nextYear = new Date().getFullYear() + 1;
  const contract = await company.addContract({
    startDate: `${nextYear}-02-01`,
    endDate: `${nextYear}-12-31`,
    machineIds: [wardMachine.id, machine.id],
  });
  const [visit] = await company.getContractVisits(contract);
  await company.send(manager, assignVisit, { visitId: visit.id, technicianId: technician.id });
  await renderApp(company, technician);
  await pressControl('Schedule', 'tab');
  await pressControl(/Maintenance: 2 machines/);
};

const getMachineLines = () => screen.getAllByText(/ · SN /).map((line) => line.props.children);

test('accepting an offer shows it under Assigned, with no other offer to tap', async () => {
  const company = await createLiveCompany();
  await company.reportFault(company.nurse, company.machine);
  await renderApp(company, company.technician);
  await pressControl('Offered · 1', 'radio');
  await pressControl('Accept');

  expect(await screen.findByRole('radio', { name: 'Assigned · 1' })).toBeChecked();
});

test('handing a job back scrolls its page to the status', async () => {
  const { api } = await openJobInProgress();
  await pressControl('Can’t take this');
  await fillFields({ Reason: 'My van broke down.' });
  await act(async () => api.setOnline(false));
  ScrollView.prototype.scrollTo.mockClear();
  await pressControl('Tell dispatch');

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0 });
});

describe('an incomplete service report', () => {
  test('scrolls to its first invalid field', async () => {
    await openJobInProgress();
    await pressControl('Complete');
    View.prototype.measureLayout.mockImplementationOnce((_, onMeasured) => onMeasured(0, 500));
    await pressControl('Submit report');

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 484 });
  });

  test('drops an error message once its field is filled in', async () => {
    await openJobInProgress();
    await pressButtons('Complete', 'Submit report');
    await screen.findAllByText('Describe the work you did.');
    await fillFields({ 'Work done': 'Replaced the motor.' });

    expect(screen.queryAllByText('Describe the work you did.')).toHaveLength(0);
  });
});

describe('a maintenance visit', () => {
  test('lists its machines by ward', async () => {
    await openMaintenanceVisit();

    expect(getMachineLines()).toEqual(['ICU · SN N-100', 'Ward 5 · SN A-1']);
  });

  test('lists a serviced machine after those that are due', async () => {
    await openMaintenanceVisit();
    await pressControl(/SN N-100/);
    await pressControl('Passed', 'radio');
    await pressControl('Save record');

    expect(getMachineLines()).toEqual(['Ward 5 · SN A-1', 'ICU · SN N-100']);
  });

  test('opens the first machine without a record from "Next machine"', async () => {
    await openMaintenanceVisit();
    await pressControl('Next machine');
    await pressControl('Not available', 'radio');
    await pressButtons('Save record', 'Next machine');

    expect(getMachineLines()).toEqual(['Ward 5 · SN A-1']);
  });

  test('offers directions to the hospital', async () => {
    await openMaintenanceVisit();

    expect(screen.getByRole('button', { name: 'Directions' })).toBeOnTheScreen();
  });
});
