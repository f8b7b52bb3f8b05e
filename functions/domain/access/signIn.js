import { z } from 'zod';
import { emailSchema } from '../common/fields.js';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

const CODE_MESSAGE = `Enter the ${CODE_LENGTH} digits from the e-mail.`;

export const requestCodeSchema = z.object({ email: emailSchema });

export const verifyCodeSchema = z.object({
  email: emailSchema,
  code: z
    .string(CODE_MESSAGE)
    .max(32, CODE_MESSAGE)
    .transform((code) => code.replace(/[\s-]/g, ''))
    .pipe(z.string().regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), CODE_MESSAGE)),
});
