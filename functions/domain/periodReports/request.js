import { z } from 'zod';
import { dateSchema, idSchema } from '../common/fields.js';
import { DAY_MS } from '../common/time.js';

const MAX_REPORT_YEARS = 5;
const MAX_REPORT_DAYS = Math.ceil(MAX_REPORT_YEARS * 365.25);

/** Returns the number of dates from `fromDate` to `toDate`, both included. */
export const countPeriodDays = ({ fromDate, toDate }) => (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS + 1;

/** What a period report covers. Both dates are inclusive, and a null `hospitalId` means every hospital. */
export const reportRequestSchema = z
  .object({ fromDate: dateSchema, toDate: dateSchema, hospitalId: idSchema.nullable().default(null) })
  .refine(({ fromDate, toDate }) => fromDate <= toDate, {
    path: ['toDate'],
    error: 'The last day cannot be before the first day.',
  })
  .refine((request) => countPeriodDays(request) <= MAX_REPORT_DAYS, {
    path: ['toDate'],
    error: `A report can cover at most ${MAX_REPORT_YEARS} years.`,
  });
