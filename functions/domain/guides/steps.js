import { z } from 'zod';
import { idSchema } from '../common/fields.js';
import { MAX_STEP_COUNT, MAX_STEP_TEXT_LENGTH } from './answers.js';

/**
 * A question, which has both branches, or an ending, which has `endResolved`. A guide starts at its first step.
 * @typedef {object} GuideStep
 * @property {string} id
 * @property {string} text
 * @property {string|null} imageKey
 * @property {string|null} yesNext
 * @property {string|null} noNext
 * @property {boolean|null} endResolved
 *
 * @typedef {{ index: number, field: string, message: string }} GuideIssue
 */

export const BRANCH_LABELS = { yesNext: 'Yes', noNext: 'No' };

export const isQuestion = (step) => step.endResolved === null;

/** Returns the names of the fields that link `step` to other steps. */
export const getBranches = (step) => (isQuestion(step) ? Object.keys(BRANCH_LABELS) : []);

/** Returns the index of the step with `stepId`, or -1. */
export const findStepIndex = (steps, stepId) => steps.findIndex((step) => step.id === stepId);

const createIssue = (index, field, predicate) => ({ index, field, message: `Step ${index + 1} ${predicate}` });

const findStepIssues = (step, index, steps) => {
  const issues = [];
  const addIssue = (field, predicate) => issues.push(createIssue(index, field, predicate));

  if (findStepIndex(steps, step.id) !== index) addIssue('id', 'is in the guide twice.');
  if (step.text.trim() === '') addIssue('text', 'has no text.');
  if (step.text.trim().length > MAX_STEP_TEXT_LENGTH) {
    addIssue('text', `is too long. Use at most ${MAX_STEP_TEXT_LENGTH} characters.`);
  }
  if (!isQuestion(step) && index === 0) addIssue('endResolved', 'starts the guide, so it must be a question.');
  if (!isQuestion(step) && (step.yesNext || step.noNext)) {
    addIssue('endResolved', 'ends the guide, so it cannot lead to another step.');
  }
  for (const branch of getBranches(step)) {
    if (findStepIndex(steps, step[branch]) === -1) {
      addIssue(branch, `is a dead end. Choose where “${BRANCH_LABELS[branch]}” leads.`);
    }
  }
  return issues;
};

// A depth-first search from the first step: a branch to an ancestor is a cycle, and an unvisited step is unreachable.
const findGraphIssues = (steps) => {
  const issues = [];
  const visitedIndexes = new Set();

  const visitStep = (index, ancestorIndexes) => {
    visitedIndexes.add(index);
    const path = [...ancestorIndexes, index];
    for (const branch of getBranches(steps[index])) {
      const nextIndex = findStepIndex(steps, steps[index][branch]);
      if (path.includes(nextIndex)) {
        const predicate = `makes a loop: “${BRANCH_LABELS[branch]}” leads back to step ${nextIndex + 1}.`;
        issues.push(createIssue(index, branch, predicate));
      } else if (nextIndex !== -1 && !visitedIndexes.has(nextIndex)) {
        visitStep(nextIndex, path);
      }
    }
  };
  visitStep(0, []);

  for (const index of steps.keys()) {
    if (!visitedIndexes.has(index)) {
      issues.push(createIssue(index, 'id', 'cannot be reached. Lead an answer to it, or remove it.'));
    }
  }
  return issues;
};

/**
 * Returns every reason why `steps`, a non-empty list, is not a valid guide. Each message names its step.
 * @returns {GuideIssue[]}
 */
export const findGuideIssues = (steps) => [...steps.flatMap(findStepIssues), ...findGraphIssues(steps)];

const stepSchema = z.object({
  id: idSchema,
  text: z.string().trim(),
  imageKey: z.string().nullable().default(null),
  yesNext: idSchema.nullable().default(null),
  noNext: idSchema.nullable().default(null),
  endResolved: z.boolean().nullable().default(null),
});

export const guideStepsSchema = z
  .array(stepSchema)
  .min(1, { error: 'Add at least one step.', abort: true })
  .max(MAX_STEP_COUNT, { error: `A guide can have at most ${MAX_STEP_COUNT} steps.`, abort: true })
  .superRefine((steps, context) => {
    for (const { index, field, message } of findGuideIssues(steps)) {
      context.addIssue({ code: 'custom', path: [index, field], message });
    }
  });
