import { MAX_NOTE_LENGTH } from '../common/fields.js';
import { findStepIndex } from './steps.js';

/**
 * Follows `choices` (true for Yes) from the first of `steps`, which must be a valid guide.
 * @returns {{ step: import('./steps.js').GuideStep, answers: { text: string, answer: boolean }[] }}
 */
export const traverseGuide = (steps, choices) => {
  const answers = [];
  let step = steps[0];
  for (const answer of choices) {
    answers.push({ text: step.text, answer });
    step = steps[findStepIndex(steps, answer ? step.yesNext : step.noNext)];
  }
  return { step, answers };
};

/**
 * Returns a ticket draft with an unresolved diagnosis added. Its conclusion follows the user's own text, unless
 * that would exceed the description's limit. `diagnosisSummary` records the added text, so a later run replaces it.
 * @param {{ machineId: string, conclusion: string, answers: object[] }} diagnosis
 */
export const mergeDiagnosisIntoDraft = (draft, { machineId, conclusion, answers }) => {
  const { description = '', diagnosisSummary: previousSummary = '' } = draft ?? {};
  const userText = description.replace(previousSummary, '').trim();
  const summary = `Troubleshooting result: ${conclusion}`;
  const mergedText = `${userText}\n\n${summary}`.trim();
  return {
    ...draft,
    machineId,
    description: mergedText.length <= MAX_NOTE_LENGTH ? mergedText : userText,
    diagnosisAnswers: answers,
    diagnosisSummary: summary,
  };
};
