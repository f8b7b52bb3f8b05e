import { z } from 'zod';

export const MAX_STEP_COUNT = 50;
export const MAX_STEP_TEXT_LENGTH = 500;

/** The questions of a self-diagnosis with their answers, in the order asked. */
export const diagnosisAnswersSchema = z
  .array(z.object({ text: z.string().max(MAX_STEP_TEXT_LENGTH), answer: z.boolean() }))
  .max(MAX_STEP_COUNT);
