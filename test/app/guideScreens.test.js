import { screen, waitFor } from '@testing-library/react-native';
import { addGuide, POWER_QUESTION, RESTART_QUESTION } from '../support/guides.mjs';
import { createLiveCompany, fillFields, pressButtons, pressControl, renderApp } from './support/renderApp';

const createCompanyWithGuide = async () => {
  const company = await createLiveCompany();
  await addGuide(company);
  return company;
};

describe('Self-Diagnosis', () => {
  const startDiagnosis = async (company) => {
    await renderApp(company, company.nurse);
    await pressControl('Machines', 'tab');
    await pressButtons(/SN N-100/, 'Troubleshoot');
  };

  test('a model without a guide skips to New Ticket', async () => {
    await startDiagnosis(await createLiveCompany());

    expect(await screen.findByLabelText('What is wrong?')).toBeOnTheScreen();
  });

  test('going back shows the previous question', async () => {
    await startDiagnosis(await createCompanyWithGuide());
    await pressButtons('Yes', 'Yes', 'Back to the last question');

    expect(screen.getByText(RESTART_QUESTION.text)).toBeOnTheScreen();
  });

  test('skipping logs the answers so far as unresolved', async () => {
    const company = await createCompanyWithGuide();
    await startDiagnosis(company);
    await pressButtons('Yes', 'Skip and report the issue');

    const expectedLog = { resolved: false, answers: [{ text: POWER_QUESTION.text, answer: true }] };
    await waitFor(async () => expect(await company.findRows('diagnosisLogs')).toMatchObject([expectedLog]));
  });
});

describe('the guide editor', () => {
  const openEditor = async (company) => {
    await renderApp(company, company.manager);
    await pressControl('More', 'tab');
    await pressButtons('Equipment', 'Models', /^Corvane Flowline 300/, /self-diagnosis guide/);
  };

  test('names the step that a removal leaves as a dead end', async () => {
    await openEditor(await createCompanyWithGuide());
    await pressButtons(/^Step 4/, 'Remove step', 'Save guide');

    expect(screen.getByRole('button', { name: /^Step 2/ })).toHaveTextContent(/Step 2 is a dead end/);
  });

  test('restores unsaved text', async () => {
    await openEditor(await createLiveCompany());
    await fillFields({ Text: 'Is the green light on?' });
    await pressButtons('Back', /self-diagnosis guide/);

    expect(await screen.findByLabelText('Text')).toHaveDisplayValue('Is the green light on?');
  });
});
