import { z } from 'zod';

const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2000;

/** A document id. The pattern excludes "/" and Firestore's reserved "__name__" form. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/, 'This is not a valid reference.');

/** An id that a form selects; `message` is shown while nothing is selected. */
export const createSelectionSchema = (message) => z.string(message).min(1, message).pipe(idSchema);

/** Trimmed text that may be empty. */
export const createOptionalTextSchema = (maxLength = MAX_NAME_LENGTH) =>
  z.string().trim().max(maxLength, `Use at most ${maxLength} characters.`).default('');

/** Trimmed text; `message` is shown while it is empty. */
export const createRequiredTextSchema = (message, maxLength = MAX_NAME_LENGTH) =>
  z.string(message).trim().min(1, message).max(maxLength, `Use at most ${maxLength} characters.`);

const EMAIL_MESSAGE = 'Enter an e-mail address, such as name@hospital.org.';

/** An e-mail address, trimmed and in lower case so that it can be compared. */
export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

/** A phone number as typed, or empty. */
export const phoneSchema = createOptionalTextSchema(40).refine(
  (phone) => phone === '' || phone.replace(/\D/g, '').length >= 3,
  'Enter a phone number, or leave this empty.',
);

/** A calendar date as `YYYY-MM-DD`. */
export const dateSchema = z.iso
  .date('Choose a date.')
  .refine((date) => date >= '1950-01-01' && date <= '2100-12-31', 'Choose a year from 1950 to 2100.');

/** An instant in milliseconds since the epoch. */
export const timestampSchema = z
  .int('Choose a date and time.')
  .min(0)
  .max(Date.UTC(2101, 0, 1));
