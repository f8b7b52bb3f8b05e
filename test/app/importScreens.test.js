import { IMPORT_CHUNK_SIZE, MAX_IMPORT_BYTES } from '@mendward/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { strToU8, zipSync } from 'fflate';
import { pickImportFile } from '../../src/services/imports/importService';
import { runInSlices } from '../../src/utils/runInSlices.mjs';
import { contentsByUri } from './support/memoryFileSystem';
import { createLiveCompany, pressControl, renderApp } from './support/renderApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('../../src/utils/runInSlices.mjs', () => ({
  runInSlices: jest.fn(jest.requireActual('../../src/utils/runInSlices.mjs').runInSlices),
}));

const RELATIONSHIP_NAMESPACE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

const mockPickedFile = (content, size = content.length) => {
  const uri = 'file:///container-1/Caches/DocumentPicker/picked';
  contentsByUri.set(uri, content);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'sites', size }] });
};

const openHospitalImport = async () => {
  const company = await createLiveCompany();
  const { api } = await renderApp(company, company.manager);
  await pressControl('More', 'tab');
  await pressControl(/^Hospitals/);
  await pressControl(/^Import/);
  return { company, api };
};

// write-excel-file compresses in a Worker, so this workbook is assembled from its XML.
const createSingleColumnWorkbook = (texts) => {
  const rows = texts.map(
    (text, index) => `<row r="${index + 1}"><c r="A${index + 1}" t="str"><v>${text}</v></c></row>`,
  );
  return zipSync({
    'xl/workbook.xml': strToU8(
      `<workbook xmlns:r="${RELATIONSHIP_NAMESPACE}"><sheets><sheet name="Sites" r:id="rId1"/></sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(
      `<Relationships><Relationship Id="rId1" Type="${RELATIONSHIP_NAMESPACE}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
    ),
    'xl/worksheets/sheet1.xml': strToU8(`<worksheet><sheetData>${rows.join('')}</sheetData></worksheet>`),
  });
};

test('an import that loses its connection resumes at the failed chunk', async () => {
  const { company, api } = await openHospitalImport();
  const names = Array.from({ length: IMPORT_CHUNK_SIZE + 1 }, (_, index) => `Clinic ${index}`);
  mockPickedFile(['Name', ...names].join('\n'));
  await pressControl('Choose a file');
  await pressControl('Preview');

  const { callFunction } = api;
  jest.spyOn(api, 'callFunction').mockImplementationOnce(callFunction).mockRejectedValueOnce(new Error('Offline'));
  await pressControl(`Import ${names.length} hospitals`);
  expect(await screen.findByText(`${IMPORT_CHUNK_SIZE} of ${names.length} saved.`)).toBeOnTheScreen();
  await pressControl('Retry');

  expect(await screen.findByText(`${names.length} hospitals added`)).toBeOnTheScreen();
  expect(await company.findRows('hospitals', ['regionName', '==', ''])).toHaveLength(names.length);
});

describe('a preview in progress', () => {
  // Resolves to a function that lets the preview's task continue.
  const startSuspendedPreview = async () => {
    await openHospitalImport();
    mockPickedFile('Name,Region\nMercy,North');
    await pressControl('Choose a file');
    await screen.findByRole('button', { name: 'Preview', disabled: false });

    let resume;
    runInSlices.mockImplementationOnce(async (task, options) => {
      options.onProgress(0.4);
      await new Promise((resolve) => (resume = resolve));
      return runInSlices(task, options);
    });
    await pressControl('Preview');
    return () => act(async () => resume());
  };

  test('shows its progress', async () => {
    await startSuspendedPreview();
    expect(screen.getByRole('progressbar', { name: 'Preview' })).toHaveAccessibilityValue({ now: 40 });
  });

  test('can be cancelled', async () => {
    const resume = await startSuspendedPreview();
    await pressControl('Cancel');
    await resume();
    expect(screen.getByRole('button', { name: 'Preview' })).not.toBeBusy();
  });

  test('is discarded when a column is changed', async () => {
    const resume = await startSuspendedPreview();
    await pressControl('Region: Region');
    await pressControl('Not in this file');
    await resume();
    expect(screen.getByText('Check the columns')).toBeOnTheScreen();
  });
});

test('an export opens the share sheet with a CSV file', async () => {
  await openHospitalImport();
  await pressControl('Export as CSV');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());

  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect(mimeType).toBe('text/csv');
  expect(contentsByUri.get(uri)).toContain('North General,"1 North Road, San Francisco",North,37.77409,-122.45375');
});

test('a file over the size limit is refused by its reported size', async () => {
  mockPickedFile('Name\nMercy', MAX_IMPORT_BYTES + 1);
  await expect(pickImportFile('hospitals')).rejects.toThrow('larger than 20 MB');
});

test('a sheet over 512 kB is read without a Worker', async () => {
  expect(globalThis.Worker).toBeUndefined();
  mockPickedFile(createSingleColumnWorkbook(['Name', ...Array(3000).fill('Mercy '.repeat(30))]));
  const { tables } = await pickImportFile('hospitals');
  expect(tables[0].rows).toHaveLength(3000);
});
