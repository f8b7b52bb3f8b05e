import { addGuide, POWER_QUESTION, RESOLVED_ENDING, RESTART_QUESTION } from '../support/guides.mjs';
import { createPhotoFile } from '../support/photos.mjs';
import { expect, test } from './fixtures.mjs';

const startDiagnosis = async (nurse) => {
  await nurse.openTab('Machines');
  await nurse.tap(/SN N-100/);
  await nurse.tap('Troubleshoot');
};

const answerQuestion = async (nurse, question, answer) => {
  await expect(nurse.getText(question.text)).toBeVisible();
  await nurse.tap(answer);
};

test('acceptance 3: a resolved self-diagnosis saves a log and creates no ticket', async ({ company, openApp }) => {
  await addGuide(company);
  const nurse = await openApp(company.nurse);
  await startDiagnosis(nurse);
  await answerQuestion(nurse, POWER_QUESTION, 'Yes');
  await answerQuestion(nurse, RESTART_QUESTION, 'Yes');
  await expect(nurse.getText(RESOLVED_ENDING.text)).toBeVisible();
  await nurse.tap('Done');

  await expect
    .poll(() => company.findRows('diagnosisLogs'))
    .toMatchObject([{ machineId: company.machine.id, userId: company.nurse.id, resolved: true }]);
  expect(await company.findRows('tickets')).toEqual([]);
});

test('offline, an unresolved self-diagnosis prefills New Ticket with the answers', async ({ company, openApp }) => {
  await addGuide(company);
  const nurse = await openApp(company.nurse);
  await startDiagnosis(nurse);
  await answerQuestion(nurse, POWER_QUESTION, 'Yes');
  await nurse.goOffline();
  await answerQuestion(nurse, RESTART_QUESTION, 'No');
  await expect(nurse.getField('What is wrong?')).toHaveValue(/A restart did not help/);
  await expect(nurse.getText(`${POWER_QUESTION.text} Yes`)).toBeVisible();
  await expect(nurse.getText(`${RESTART_QUESTION.text} No`)).toBeVisible();
  await nurse.tap('Submit');
  await nurse.goOnline();

  await expect
    .poll(() => company.findRows('tickets'))
    .toMatchObject([{ machineId: company.machine.id, diagnosisAnswers: [{ answer: true }, { answer: false }] }]);
});

test('a guide and its picture, saved offline, survive a restart and reach staff', async ({ company, openApp }) => {
  const manager = await openApp(company.manager);
  await manager.page.goto(`/guide/${company.model.id}`);
  await manager.fill({ Text: 'Is the green light on?' });
  await manager.goOffline();
  await manager.pickFiles('Library', [await createPhotoFile({ width: 800 })]);
  await expect(manager.getButton('Remove picture')).toBeVisible();
  await manager.tap('Save guide');
  await expect(manager.getButton('Save guide')).toBeHidden();
  await manager.restart();
  await manager.goOnline();
  await expect.poll(() => company.findRows('attachments')).toMatchObject([{ uploadState: 'uploaded' }]);

  const nurse = await openApp(company.nurse);
  await startDiagnosis(nurse);
  await expect(nurse.getText('Is the green light on?')).toBeVisible();
  await expect(nurse.page.getByAltText('Picture for this step')).toHaveJSProperty('naturalWidth', 800);
});
