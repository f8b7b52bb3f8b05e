import { screen } from '@testing-library/react-native';
import { addGuide, UNRESOLVED_ENDING } from '../support/guides.mjs';
import { createLiveCompany, fillFields, pressButtons, pressControl, renderApp } from './support/renderApp';

const TYPED_TEXT = 'The screen stays black after switching on.';
const DIAGNOSIS_SUMMARY = `Troubleshooting result: ${UNRESOLVED_ENDING.text}`;

const renderNurseApp = async () => {
  const company = await createLiveCompany();
  await addGuide(company);
  await company.addMachine({ hospitalId: company.hospital.id, modelId: company.model.id, serial: 'N-101' });
  await renderApp(company, company.nurse);
};

const startDraftFromHome = async () => {
  await pressControl('Home', 'tab');
  await pressButtons('Report an issue', /^Machine:/, /SN N-100/);
  await fillFields({ 'What is wrong?': TYPED_TEXT });
};

const openDraftOfMachine = async () => {
  await pressControl('Machines', 'tab');
  await pressButtons(/SN N-100/, 'Report issue');
};

const runUnresolvedDiagnosis = () => pressButtons('Troubleshoot', 'Yes', 'No');

const findDescription = () => screen.findByLabelText('What is wrong?');

test('troubleshooting adds its result to the text that was typed', async () => {
  await renderNurseApp();
  await startDraftFromHome();
  await runUnresolvedDiagnosis();
  await pressButtons('Back', 'Report an issue');

  expect((await findDescription()).props.value).toBe(`${TYPED_TEXT}\n\n${DIAGNOSIS_SUMMARY}`);
});

test('the advice of an unresolved ending is shown outside the description', async () => {
  await renderNurseApp();
  await startDraftFromHome();
  await runUnresolvedDiagnosis();

  expect(await screen.findByText(DIAGNOSIS_SUMMARY)).toBeOnTheScreen();
});

test('troubleshooting from one draft keeps another draft of the same machine', async () => {
  await renderNurseApp();
  await openDraftOfMachine();
  await fillFields({ 'What is wrong?': 'The door latch is cracked.' });
  await pressButtons('Back', 'Back');
  await startDraftFromHome();
  await runUnresolvedDiagnosis();
  await pressControl('Back');
  await openDraftOfMachine();

  expect(await findDescription()).toHaveDisplayValue('The door latch is cracked.');
});

test('Back from troubleshooting returns to the draft', async () => {
  await renderNurseApp();
  await startDraftFromHome();
  await pressButtons('Troubleshoot', 'Back');

  expect(await findDescription()).toHaveDisplayValue(TYPED_TEXT);
});

test('choosing another machine removes the first one’s troubleshooting result', async () => {
  await renderNurseApp();
  await startDraftFromHome();
  await runUnresolvedDiagnosis();
  await pressButtons(/^Machine:/, /SN N-101/);

  expect(await findDescription()).toHaveDisplayValue(TYPED_TEXT);
});

test('a cleared draft is empty when it is opened again', async () => {
  await renderNurseApp();
  await startDraftFromHome();
  await pressButtons('Clear', 'Yes, clear it', 'Back', 'Report an issue');

  expect(await findDescription()).toHaveDisplayValue('');
  expect(screen.getByRole('button', { name: 'Machine: Choose the machine' })).toBeOnTheScreen();
});
