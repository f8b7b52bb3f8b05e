import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { logDiagnosis, MAX_NOTE_LENGTH, mergeDiagnosisIntoDraft, traverseGuide } from '@mendward/domain';
import { GUIDE_STEPS, POWER_QUESTION, RESTART_QUESTION, UNRESOLVED_ENDING } from '../support/guides.mjs';
import { createTestCompany, START_TIME } from '../support/testCompany.mjs';

const ANSWERS = [
  { text: POWER_QUESTION.text, answer: true },
  { text: RESTART_QUESTION.text, answer: false },
];
const DIAGNOSIS = { machineId: 'pump', conclusion: UNRESOLVED_ENDING.text, answers: ANSWERS };
const SUMMARY = 'Troubleshooting result: A restart did not help.';

const createLogPayload = (machine) => ({ id: randomUUID(), machineId: machine.id, answers: ANSWERS, resolved: true });

test('choices lead through the guide and are paired with their questions', () => {
  assert.deepEqual(traverseGuide(GUIDE_STEPS, [true, false]), { step: UNRESOLVED_ENDING, answers: ANSWERS });
});

test('a log records the user, the machine, the answers and the time', async () => {
  const { nurse, machine, send, findRows } = await createTestCompany();
  const payload = createLogPayload(machine);
  await send(nurse, logDiagnosis, payload);
  const { orgId, hospitalId, id: userId } = nurse;
  assert.deepEqual(await findRows('diagnosisLogs'), [
    { ...payload, orgId, hospitalId, userId, at: START_TIME, updatedAt: START_TIME },
  ]);
});

test('a second outcome of the same run replaces its log', async () => {
  const { nurse, machine, send, findRows } = await createTestCompany();
  const payload = createLogPayload(machine);
  await send(nurse, logDiagnosis, payload);
  await send(nurse, logDiagnosis, { ...payload, resolved: false });
  const outcomes = (await findRows('diagnosisLogs')).map((log) => log.resolved);
  assert.deepEqual(outcomes, [false]);
});

test('a colleague cannot replace another user’s log', async () => {
  const { nurse, machine, send, trySend, addMember } = await createTestCompany();
  const colleague = await addMember({ displayName: 'Cy Colleague', role: 'staff', hospitalId: nurse.hospitalId });
  const payload = createLogPayload(machine);
  await send(nurse, logDiagnosis, payload);
  assert.equal((await trySend(colleague, logDiagnosis, payload)).code, 'not_found');
});

test('staff cannot log a diagnosis of another hospital’s machine', async () => {
  const { nurse, otherMachine, trySend } = await createTestCompany();
  assert.equal((await trySend(nurse, logDiagnosis, createLogPayload(otherMachine))).code, 'not_found');
});

test('a diagnosis fills the description of a new draft', () => {
  assert.equal(mergeDiagnosisIntoDraft(undefined, DIAGNOSIS).description, SUMMARY);
});

test('a diagnosis keeps the draft’s text and attachments', () => {
  const draft = mergeDiagnosisIntoDraft({ description: 'It beeps.', attachments: [{ id: 'photo' }] }, DIAGNOSIS);
  assert.deepEqual([draft.description, draft.attachments], [`It beeps.\n\n${SUMMARY}`, [{ id: 'photo' }]]);
});

test('a diagnosis selects its own machine in the draft', () => {
  assert.equal(mergeDiagnosisIntoDraft({ machineId: 'monitor' }, DIAGNOSIS).machineId, 'pump');
});

test('a second diagnosis replaces the summary of the first', () => {
  const firstDraft = mergeDiagnosisIntoDraft({ description: 'It beeps.' }, { conclusion: 'Unfinished.', answers: [] });
  assert.equal(mergeDiagnosisIntoDraft(firstDraft, DIAGNOSIS).description, `It beeps.\n\n${SUMMARY}`);
});

test('a summary that would exceed the description’s limit is left out', () => {
  const description = 'x'.repeat(MAX_NOTE_LENGTH - 30);
  const draft = mergeDiagnosisIntoDraft({ description }, DIAGNOSIS);
  assert.equal(draft.description, description);
  assert.deepEqual(draft.diagnosisAnswers, ANSWERS);
});
