import { assignTicket, assignVisit, commentOnTicket, compareEvents, getZonedDate } from '@mendward/domain';
import { describePhoto } from '../../dev/demo/companyDriver.mjs';
import { createEmulatorCompany } from '../support/emulatorServices.mjs';
import { expect, test } from './fixtures.mjs';
import { countStoredFiles, fileReport, readStoredText, signForHospital, tapEach, uploadPhoto } from './steps.mjs';

const START_STEPS = ['Accept', 'Start travel', 'Arrived', 'Start work'];

const addDayOfWork = async (company) => {
  const { send, reportFault, addContract, getContractVisits, nurse, manager, technician, machine } = company;
  const photo = describePhoto();
  const tickets = [];
  for (const name of ['First', 'Second', 'Third']) {
    const ticket = await reportFault(nurse, machine, {
      description: `${name} job: the pump stops by itself.`,
      attachments: name === 'Third' ? [photo] : [],
    });
    await send(manager, assignTicket, { ticketId: ticket.id, technicianId: technician.id, version: 1 });
    tickets.push(ticket);
  }

  await uploadPhoto(company, nurse, photo.id);

  const today = getZonedDate(Date.now(), 'America/Los_Angeles');
  const [visit] = await getContractVisits(await addContract({ startDate: today, endDate: today }));
  await send(manager, assignVisit, { visitId: visit.id, technicianId: technician.id });
  return { tickets, visit };
};

test('a day offline arrives once, in order, at the times it happened', async ({ openApp }) => {
  const company = await createEmulatorCompany(addDayOfWork);
  const { findRows, tickets } = company;
  const technician = await openApp(company.technician);
  await expect.poll(() => countStoredFiles(technician)).toBe(1);
  await expect.poll(async () => (await readStoredText(technician)).match(/Assigned to Tom Tech/g)?.length).toBe(3);
  await technician.goOffline();

  await test.step('the first job, during which the nurse comments', async () => {
    await tapEach(technician, [/First job/, ...START_STEPS]);
    await technician.getButton('Complete').waitFor();
    await company.send(company.nurse, commentOnTicket, { ticketId: tickets[0].id, text: 'It is in bay 2.' });
    await fileReport(technician, 'Replaced the motor.');
    await technician.getText('Finished. The hospital will confirm.').waitFor();
    await technician.tap('Back');
  });

  await test.step('the second job goes on hold, and the app restarts', async () => {
    await tapEach(technician, [/Second job/, ...START_STEPS, 'Put on hold']);
    await technician.choose('Waiting for a part');
    await technician.fill({ 'Work so far': 'The gearbox is cracked.' });
    await technician.tap('Hold the job');
    await technician.getButton('Resume').waitFor();
    await technician.restart();
    await expect(technician.getText('Waiting for a part. There is no return date yet.')).toBeVisible();
    await technician.tap('Back');
  });

  await test.step('the third job opens whole', async () => {
    await technician.tap(/Third job/);
    await expect(technician.getText('Assigned to Tom Tech')).toBeVisible();
    await technician.page.getByAltText('Photo 1').scrollIntoViewIfNeeded();
    await expect(technician.page.getByAltText('Photo 1')).toHaveJSProperty('naturalWidth', 800);
    await tapEach(technician, START_STEPS);
    await fileReport(technician, 'Replaced the battery.');
    await technician.getText('Finished. The hospital will confirm.').waitFor();
    await technician.tap('Back');
  });

  await test.step('the maintenance visit', async () => {
    await technician.choose('Today · 1');
    await tapEach(technician, [/Maintenance: 1 machine/, /SN N-100/]);
    await technician.choose('Passed');
    await technician.tap('Add a reading');
    await technician.fill({ Test: 'Earth leakage', Value: '85', Unit: 'µA' });
    await technician.choose('Pass');
    await tapEach(technician, ['Save record', 'Finish and sign']);
    await signForHospital(technician);
    await technician.tap('Finish visit');
    await technician.getText('Done').waitFor();
  });

  const reconnectedAt = Date.now();
  await technician.goOnline();
  await expect.poll(async () => (await findRows('attachments', ['uploadState', '==', 'uploaded'])).length).toBe(3);

  const timelines = await Promise.all(
    tickets.map(({ id }) => company.services.database.findRows({ collection: 'events', ticketId: id })),
  );
  const start = ['open', 'assigned', 'accepted', 'en_route', 'on_site', 'in_progress'];
  expect(timelines.map((events) => events.sort(compareEvents).map((event) => event.toStatus ?? event.text))).toEqual([
    [...start, 'It is in bay 2.', 'resolved'],
    [...start, 'The gearbox is cracked.'],
    [...start, 'resolved'],
  ]);
  expect(Math.max(...timelines.flat().map(({ at }) => at))).toBeLessThan(reconnectedAt);

  const reports = (await findRows('reports')).sort((first, second) => first.submittedAt - second.submittedAt);
  const signature = expect.stringMatching(/^data:image\/png/);
  expect(reports).toMatchObject([
    { workDone: 'Replaced the motor.', signature },
    { workDone: 'Replaced the battery.', signature },
    { outcome: 'passed', readings: [{ name: 'Earth leakage', value: '85', unit: 'µA', isPass: true }] },
  ]);
  expect(await findRows('visits', ['id', '==', company.visit.id])).toMatchObject([{ status: 'done', signature }]);
});
