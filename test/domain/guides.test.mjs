import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deleteGuide, getGuideImageKey, MAX_STEP_COUNT, saveGuide } from '@mendward/domain';
import { describePhoto } from '../../dev/demo/companyDriver.mjs';
import { DEMO_MODELS } from '../../dev/demo/directory.mjs';
import { addDemoGuides, createQuestion, createResolvedEnding } from '../../dev/demo/guides.mjs';
import { addGuide, GUIDE_STEPS, RESOLVED_ENDING } from '../support/guides.mjs';
import { createTestCompany } from '../support/testCompany.mjs';

const changeStep = (index, fields) => GUIDE_STEPS.with(index, { ...GUIDE_STEPS[index], ...fields });

const trySaveGuide = (company, fields, member = company.manager) =>
  company.trySend(member, saveGuide, { modelId: company.model.id, steps: GUIDE_STEPS, ...fields });

// Both branches of every question lead to the next step, so the number of paths doubles at each.
const createChain = (stepCount) =>
  Array.from({ length: stepCount }, (_, index) =>
    index === stepCount - 1
      ? createResolvedEnding(`s${index}`, 'Ready.')
      : createQuestion(`s${index}`, 'Is it on?', `s${index + 1}`, `s${index + 1}`),
  );

test('saving a guide sets its model’s guideId', async () => {
  const company = await createTestCompany();
  await addGuide(company);
  const [guide] = await company.findRows('guides');
  const [model] = await company.findRows('machineModels');
  assert.deepEqual([model.guideId, guide.modelId], [guide.id, model.id]);
});

test('saving again replaces the model’s guide', async () => {
  const company = await createTestCompany();
  await addGuide(company);
  await trySaveGuide(company, { steps: changeStep(0, { text: 'Is it on?' }) }, company.admin);
  const firstQuestions = (await company.findRows('guides')).map((guide) => guide.steps[0].text);
  assert.deepEqual(firstQuestions, ['Is it on?']);
});

const INVALID_GUIDES = [
  ['a loop', changeStep(1, { yesNext: 'power' }), /^Step 2 makes a loop: “Yes” leads back to step 1/],
  ['a step that leads to itself', changeStep(1, { yesNext: 'restart' }), /^Step 2 makes a loop/],
  ['an unset branch', changeStep(1, { noNext: null }), /^Step 2 is a dead end. Choose where “No” leads/],
  ['a branch to a missing step', changeStep(0, { noNext: 'missing' }), /^Step 1 is a dead end/],
  ['an unreachable step', changeStep(1, { noNext: 'solved' }), /^Step 4 cannot be reached/],
  ['a blank step', changeStep(2, { text: ' ' }), /^Step 3 has no text/],
  ['an overlong step', changeStep(2, { text: 'x'.repeat(501) }), /^Step 3 is too long/],
  ['an ending with a branch', changeStep(2, { yesNext: 'power' }), /^Step 3 ends the guide/],
  ['a duplicate step id', [...GUIDE_STEPS, RESOLVED_ENDING], /^Step 5 is in the guide twice/],
  ['an ending as its first step', [RESOLVED_ENDING], /^Step 1 starts the guide/],
  ['no steps', [], /^Add at least one step/],
  ['too many steps', createChain(MAX_STEP_COUNT + 1), /at most 50 steps/],
];
for (const [description, steps, expectedMessage] of INVALID_GUIDES) {
  test(`a guide with ${description} is refused`, async () => {
    assert.match((await trySaveGuide(await createTestCompany(), { steps })).message, expectedMessage);
  });
}

test('branches that rejoin are not a loop', async () => {
  assert.equal(await trySaveGuide(await createTestCompany(), { steps: createChain(MAX_STEP_COUNT) }), null);
});

test('staff cannot save a guide', async () => {
  const company = await createTestCompany();
  assert.equal((await trySaveGuide(company, {}, company.nurse)).code, 'forbidden');
});

test('another organization’s manager cannot save a guide for the model', async () => {
  const company = await createTestCompany();
  const otherCompany = await createTestCompany(company.services);
  assert.equal((await trySaveGuide(company, {}, otherCompany.manager)).code, 'not_found');
});

test('a new picture becomes a pending upload under its imageKey', async () => {
  const company = await createTestCompany();
  const photo = describePhoto();
  const imageKey = `${company.manager.orgId}/guides/${photo.id}`;
  await trySaveGuide(company, { steps: changeStep(0, { imageKey }), attachments: [photo] });
  const [attachment] = await company.findRows('attachments');
  assert.deepEqual([attachment.storageKey, attachment.uploadState], [imageKey, 'pending']);
});

test('an imageKey outside the organization’s guide pictures is refused', async () => {
  const company = await createTestCompany();
  const { orgId } = company.manager;
  for (const imageKey of ['other/guides/a', `${orgId}/${company.hospital.id}/a`, getGuideImageKey(orgId, '..'), '']) {
    assert.equal((await trySaveGuide(company, { steps: changeStep(0, { imageKey }) })).code, 'invalid_image');
  }
});

test('deleting a guide archives it and clears its model’s guideId', async () => {
  const company = await createTestCompany();
  await addGuide(company);
  await company.send(company.manager, deleteGuide, { id: company.model.id });
  const [guide] = await company.findRows('guides');
  const [model] = await company.findRows('machineModels');
  assert.deepEqual([guide.isArchived, model.guideId], [true, null]);
});

test('a model whose guide was deleted can have a new one', async () => {
  const company = await createTestCompany();
  await addGuide(company);
  await company.send(company.manager, deleteGuide, { id: company.model.id });
  await addGuide(company);
  assert.equal((await company.findRows('guides', ['isArchived', '==', false])).length, 1);
});

test('the three demo guides are valid', async () => {
  const company = await createTestCompany();
  await addDemoGuides(company, [company.model, ...(await Promise.all(DEMO_MODELS.slice(1).map(company.addModel)))]);
  assert.equal((await company.findRows('guides')).length, 3);
});
