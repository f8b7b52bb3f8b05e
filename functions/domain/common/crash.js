import { z } from 'zod';

export const CRASH_FIELD_LENGTHS = { name: 100, operation: 100, platform: 40, stack: 4000 };

/** A crash record. It has no error message, because a message can quote what a user typed. */
export const crashSchema = z.object({
  name: z.string().max(CRASH_FIELD_LENGTHS.name),
  operation: z.string().max(CRASH_FIELD_LENGTHS.operation),
  platform: z.string().max(CRASH_FIELD_LENGTHS.platform),
  stack: z.string().max(CRASH_FIELD_LENGTHS.stack),
});
