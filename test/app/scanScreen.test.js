import { act, fireEvent, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { addGuide, POWER_QUESTION } from '../support/guides.mjs';
import { createLiveCompany, fillFields, pressControl, renderApp } from './support/renderApp';

const MODEL_UDI = '(01)00812345678901';

const openScanner = async (company) => {
  await renderApp(company, company.nurse);
  await pressControl('Scan');
};

const scanBarcode = async (barcode) => {
  const camera = await screen.findByTestId('camera');
  await act(async () => fireEvent(camera, 'barcodeScanned', barcode));
};

const addMachine = (company, fields) =>
  company.addMachine({ hospitalId: company.hospital.id, modelId: company.model.id, ...fields });

beforeEach(() => useCameraPermissions.mockReturnValue([{ granted: true }]));

test('a UDI is read from Android’s raw value, which keeps the group separators', async () => {
  await openScanner(await createLiveCompany());
  await scanBarcode({ data: '010081234567890110LOT21N-100', raw: '010081234567890110LOT\u001d21N-100' });

  expect(await screen.findByRole('button', { name: /^Machine:/ })).toHaveTextContent(/SN N-100/);
});

test('a UDI without a serial lists only the machines of its model', async () => {
  const company = await createLiveCompany();
  const otherModel = await company.addModel({ manufacturer: 'Halden', modelName: 'Vigil M8' });
  await addMachine(company, { serial: 'N-101', udi: MODEL_UDI });
  await addMachine(company, { serial: 'V-900', modelId: otherModel.id });
  await openScanner(company);
  await scanBarcode({ data: MODEL_UDI });

  expect(await screen.findAllByText(/SN N-10[01]/)).toHaveLength(2);
  expect(screen.queryByText(/SN V-900/)).toBeNull();
});

test('an unknown code leads to a ticket for an unlisted machine', async () => {
  await openScanner(await createLiveCompany());
  await scanBarcode({ data: 'UNKNOWN-1' });
  await pressControl('Machine not listed');

  expect(await screen.findByLabelText('What is the machine?')).toBeOnTheScreen();
});

test('with the camera denied, the machine is chosen by search', async () => {
  useCameraPermissions.mockReturnValue([{ granted: false }]);
  await openScanner(await createLiveCompany());
  await fillFields({ 'Name, serial, tag or ward': 'icu' });
  await pressControl(/SN N-100/);

  expect(await screen.findByRole('button', { name: /^Machine:/ })).toHaveTextContent(/SN N-100/);
});

test('troubleshooting after a scan keeps the typed description', async () => {
  const company = await createLiveCompany();
  await addGuide(company);
  await openScanner(company);
  await scanBarcode({ data: 'N-100' });
  await fillFields({ 'What is wrong?': 'It beeps.' });
  await pressControl('Troubleshoot');
  await screen.findByText(POWER_QUESTION.text);
  await pressControl('Yes');
  await pressControl('No');

  expect(await screen.findByLabelText('What is wrong?')).toHaveDisplayValue(/^It beeps\.\s+Troubleshooting result/);
});
