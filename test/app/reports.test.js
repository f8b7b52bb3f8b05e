import { randomUUID } from 'node:crypto';
import {
  addAddendum,
  assignVisit,
  finishVisit,
  getReportPresets,
  getZonedDate,
  holdJob,
  recordMaintenance,
  saveContract,
  saveMachine,
  setUploadState,
} from '@mendward/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { createMemoryServices } from '../../dev/standIns/memoryServices.mjs';
import { createMemoryApi } from '../support/memoryApi.mjs';
import { createTestCompany } from '../support/testCompany.mjs';
import { contentsByUri, Paths } from './support/memoryFileSystem';
import { createLiveCompany, pressControl, renderApp } from './support/renderApp';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const SIGNATURE = 'data:image/png;base64,U2lnbmF0dXJl';
const UDI = '(01)00844588003288';
const READINGS = [{ name: 'Earth leakage', value: '<0.1', unit: 'mA', isPass: true }];
const today = getZonedDate(Date.now(), 'America/Los_Angeles');
const [lastMonth] = getReportPresets(today);

const printToMemory = async ({ html }) => {
  const uri = `${Paths.cache.uri}/Print/output.pdf`;
  contentsByUri.set(uri, html);
  return { uri };
};

beforeEach(() => {
  shareAsync.mockClear();
  printToFileAsync.mockImplementation(printToMemory);
});

const readSharedFile = async () => {
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  return contentsByUri.get(shareAsync.mock.lastCall[0]);
};

describe('period report', () => {
  // `beforeLastPage` runs before the last call that a report makes, and may delay or fail it.
  const openReports = async ({ description = 'The écran stays black after switching on.', beforeLastPage } = {}) => {
    const company = await createTestCompany(createMemoryServices(Date.parse(`${lastMonth.fromDate}T20:00Z`)));
    const ticket = await company.reportFault(company.nurse, company.machine, { description });
    await company.advanceTo(company.technician, ticket, 'resolved');
    company.services.clock.time = Date.now();

    const api = createMemoryApi(company, company.manager);
    const callFunction = async (name, data) => {
      if (name === 'readReportPages' && 'laterTickets' in data.cursors) await beforeLastPage?.();
      return api.callFunction(name, data);
    };
    await renderApp(company, company.manager, { api: { ...api, callFunction } });
    await pressControl('More', 'tab');
    await pressControl(/^Reports/);
    return { api, ticket };
  };

  test('acceptance 11: a manager’s report for last month opens as a PDF in the share sheet', async () => {
    const { ticket } = await openReports();
    await pressControl('Last month', 'radio');
    await pressControl('Create PDF');

    expect(await readSharedFile()).toContain(ticket.reference);
    expect(shareAsync).toHaveBeenCalledWith(
      `${Paths.cache.uri}/service-report-${lastMonth.fromDate}-to-${lastMonth.toDate}.pdf`,
      expect.objectContaining({ mimeType: 'application/pdf' }),
    );
  });

  test('the hospital can be set back to all hospitals', async () => {
    await openReports();
    await pressControl('Hospital: All hospitals');
    await pressControl(/^South Clinic/);
    await pressControl('Hospital: South Clinic');
    await pressControl('All hospitals');
    await pressControl('Export CSV');

    expect(await readSharedFile()).toContain('North General');
  });

  test('the CSV keeps accents and formulas as text', async () => {
    await openReports({ description: '=SUM(A1:A9) shows on the écran.' });
    await pressControl('Export CSV');

    expect(await readSharedFile()).toMatch(/^\uFEFFTicket,.*"'=SUM\(A1:A9\) shows on the écran\."/s);
  });

  test('a lost connection before the last page shares nothing and says so', async () => {
    await openReports({ beforeLastPage: () => Promise.reject(new Error('The network is offline')) });
    await pressControl('Create PDF');

    expect(await screen.findByText(/Check your signal/)).toBeOnTheScreen();
    expect(shareAsync).not.toHaveBeenCalled();
  });

  test('Cancel does not wait for the page in flight, and shares nothing when it arrives', async () => {
    let releasePage;
    await openReports({ beforeLastPage: () => new Promise((resolve) => (releasePage = resolve)) });
    await pressControl('Create PDF');
    await screen.findByText('1 ticket read…');
    await pressControl('Cancel');
    await screen.findByRole('button', { name: 'Create PDF' });
    await act(async () => releasePage());

    expect(shareAsync).not.toHaveBeenCalled();
  });

  test('Cancel while the PDF is being laid out keeps the share sheet closed', async () => {
    let finishPrinting;
    printToFileAsync.mockImplementation(
      (options) => new Promise((resolve) => (finishPrinting = () => resolve(printToMemory(options)))),
    );
    await openReports();
    await pressControl('Create PDF');
    await screen.findByText('Making the file…');
    await pressControl('Cancel');
    await act(async () => finishPrinting());

    expect(shareAsync).not.toHaveBeenCalled();
  });

  test('offline, the screen says that reports need a signal', async () => {
    const { api } = await openReports();
    await act(async () => api.setOnline(false));

    expect(await screen.findByText('Reports need a signal')).toBeOnTheScreen();
  });
});

describe('service record of a job', () => {
  const shareJobRecord = async ({
    isPhotoUploaded = true,
    getPhotoUrl = async () => 'https://media.example/1',
  } = {}) => {
    const company = await createLiveCompany();
    const { technician, send } = company;
    const ticket = await company.reportFault(company.nurse, company.machine);
    await company.advanceTo(technician, ticket, 'in_progress');
    await send(technician, holdJob, { ticketId: ticket.id, reason: 'part', note: 'Traced it to the sensor.' });
    await company.advanceTo(technician, ticket, 'resolved', { signature: SIGNATURE, readings: READINGS });
    const [{ id: attachmentId, reportId }] = await company.findRows('attachments');
    await send(technician, addAddendum, { reportId, text: 'The sensor was revision C.' });
    await send(company.manager, saveMachine, { ...company.machine, udi: UDI });
    if (isPhotoUploaded) await send(technician, setUploadState, { attachmentId, uploadState: 'uploaded' });

    await renderApp(company, company.nurse, { mediaStore: { url: getPhotoUrl } });
    await pressControl(/occlusion alarm/);
    await pressControl('Share service record');
  };

  test('holds the device, its UDI, the date, the technician, the work, the readings and the addenda', async () => {
    await shareJobRecord();
    const record = await readSharedFile();

    const expectedTexts = [
      'Corvane Flowline 300',
      'N-100',
      UDI,
      'Date of service',
      'Tom Tech',
      'Traced it to the sensor.',
      'Replaced the pressure sensor',
      '&lt;0.1 mA',
      'The sensor was revision C.',
    ];
    expect(expectedTexts.filter((text) => !record.includes(text))).toEqual([]);
  });

  test('embeds the photo and the signature as data', async () => {
    await shareJobRecord();
    const imageSources = [...(await readSharedFile()).matchAll(/src="(.*?)"/g)].map((match) => match[1]);

    expect(imageSources).toEqual([`data:image/jpeg;base64,${btoa('content of https://media.example/1')}`, SIGNATURE]);
  });

  test('says that a photo has not been uploaded', async () => {
    await shareJobRecord({ isPhotoUploaded: false });

    expect(await readSharedFile()).toContain('Photo 1 has not been uploaded');
  });

  test('is not shared when an uploaded photo cannot be loaded', async () => {
    await shareJobRecord({ getPhotoUrl: () => Promise.reject(new Error('The network is offline')) });

    expect(await screen.findByText(/A photo of this job could not be loaded/)).toBeOnTheScreen();
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

test('the service record of a maintenance visit holds each machine’s readings and the signature', async () => {
  const company = await createLiveCompany();
  const { technician, machine, send } = company;
  await send(company.manager, saveMachine, { ...machine, udi: UDI });
  await company.addRow('contracts', saveContract, {
    hospitalId: machine.hospitalId,
    type: 'AMC',
    startDate: today,
    endDate: today,
    visitsPerYear: 1,
    machineIds: [machine.id],
  });
  const [{ id: visitId }] = await company.findRows('visits');
  await send(company.manager, assignVisit, { visitId, technicianId: technician.id });
  await send(technician, recordMaintenance, {
    visitId,
    machineId: machine.id,
    reportId: randomUUID(),
    outcome: 'passed',
    readings: READINGS,
  });
  await send(technician, finishVisit, { visitId, signatoryName: 'Nia Nurse', signature: SIGNATURE });

  await renderApp(company, technician);
  await pressControl('Schedule', 'tab');
  await pressControl(/Maintenance/);
  await pressControl('Share service record');
  const record = await readSharedFile();

  expect([UDI, 'Tom Tech', 'Passed', '&lt;0.1 mA', SIGNATURE].filter((text) => !record.includes(text))).toEqual([]);
});
