// Drafts as version 1.0.0 stored them. Later versions must still open and send them, so do not edit the values.
import { waitFor } from '@testing-library/react-native';
import { deviceStorage } from '../../src/store/deviceStorage';
import { createLiveCompany, pressControl, renderApp } from './support/renderApp';

const PHOTO = { id: '7f0c2a52-6f0e-4a43-9d0b-0f6f4f1f9a01', kind: 'photo', mimeType: 'image/jpeg', sizeBytes: 1000 };

const storeDrafts = (member, drafts) =>
  deviceStorage.multiSet(
    Object.entries(drafts).map(([draftKey, values]) => [
      `mendward:v1:user:${member.id}:drafts:${draftKey}`,
      JSON.stringify(values),
    ]),
  );

const waitForRow = (company, collection, expectedFields) =>
  waitFor(async () => expect(await company.findRows(collection)).toMatchObject([expectedFields]));

test('a stored New Ticket draft opens and is sent', async () => {
  const company = await createLiveCompany();
  const fault = {
    machineId: company.machine.id,
    hospitalId: company.hospital.id,
    description: 'The screen stays black after switching on.',
    priority: 'high',
    isMachineUsable: false,
    isHarmReported: false,
    diagnosisAnswers: [],
  };
  const draft = { ...fault, machineName: '', location: '', isSameFault: true, attachments: [PHOTO] };
  await storeDrafts(company.nurse, { 'ticket:': draft });

  await renderApp(company, company.nurse);
  await pressControl('Report an issue');
  await pressControl('Submit');
  await waitForRow(company, 'tickets', fault);
});

test('a stored service report draft opens and is sent', async () => {
  const company = await createLiveCompany();
  const ticket = await company.reportFault(company.nurse, company.machine);
  await company.advanceTo(company.technician, ticket, 'in_progress');
  const details = {
    outcome: 'repaired',
    workDone: 'Replaced the backlight.',
    readings: [{ name: 'Leakage', value: '0.10', unit: 'mA', isPass: true }],
    wasOutOfUse: true,
    signatoryName: 'Nia Nurse',
    signature: null,
  };
  const draft = { ...details, attachments: [PHOTO], parts: [{ name: 'Backlight', qty: '2' }], minutesOnSite: '40' };
  await storeDrafts(company.technician, { [`report:${ticket.id}`]: draft });

  await renderApp(company, company.technician);
  await pressControl(/Flowline 300/);
  await pressControl('Complete');
  await pressControl('Submit report');
  await waitForRow(company, 'reports', { ...details, parts: [{ name: 'Backlight', qty: 2 }], minutesOnSite: 40 });
});
