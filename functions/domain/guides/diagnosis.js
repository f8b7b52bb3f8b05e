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

const formatSummary = ({ conclusion, answers }, maxLength) => {
  const answerLines = answers.map(({ text, answer }) => `• ${text} ${answer ? 'Yes' : 'No'}`);
  const lines = [conclusion, ...answerLines];
  while (lines.length > 0 && lines.join('\n').length > maxLength) lines.pop();
  return lines.join('\n');
};

const PARAGRAPH_SEPARATOR = '\n\n';

/**
 * Returns a ticket draft with an unresolved diagnosis added after the user's own text. Lines that would exceed the
 * description's limit are left out; `diagnosisAnswers` is always complete. `diagnosisSummary` records the added
 * text, so that a later run replaces it.
 * @param {{ conclusion: string, answers: object[] }} diagnosis
 */
export const mergeDiagnosisIntoDraft = (draft, diagnosis) => {
  const { description = '', diagnosisSummary: previousSummary = '' } = draft ?? {};
  const userText = description.replace(previousSummary, '').trim();
  const summary = formatSummary(diagnosis, MAX_NOTE_LENGTH - userText.length - PARAGRAPH_SEPARATOR.length);
  return {
    ...draft,
    description: [userText, summary].filter(Boolean).join(PARAGRAPH_SEPARATOR),
    diagnosisAnswers: diagnosis.answers,
    diagnosisSummary: summary,
  };
};
