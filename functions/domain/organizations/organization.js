import { z } from 'zod';
import { createRequiredTextSchema } from '../common/fields.js';

const isTimeZone = (timeZone) => {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
};

/** An IANA time zone name. */
export const timeZoneSchema = z.string().max(64).refine(isTimeZone, 'Choose a time zone.');

export const newOrganizationSchema = z.object({
  name: createRequiredTextSchema('Enter your company’s name.'),
  displayName: createRequiredTextSchema('Enter your name.'),
  timeZone: timeZoneSchema,
});
