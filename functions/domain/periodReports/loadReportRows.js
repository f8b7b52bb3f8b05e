import { z } from 'zod';
import { timestampSchema } from '../common/fields.js';
import { timeZoneSchema } from '../organizations/organization.js';
import { reportRequestSchema } from './request.js';

const PERIOD_SOURCES = ['hospitals', 'machines', 'carriedTickets', 'tickets', 'reports', 'visits', 'diagnosisLogs'];
// How far these read past the period depends on when its last ticket was resolved.
const LATER_SOURCES = ['laterTickets', 'laterReports'];

// A visit's id extends its contract's, so it can be longer than `idSchema` allows.
const cursorTextSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,255}$/);
const cursorSchema = z.object({ id: cursorTextSchema, position: z.union([z.number(), cursorTextSchema]) });

/**
 * The input of the `readReportPages` function. `asOf` repeats the first reply's time zone and time, so that every
 * page describes the same period.
 */
export const reportPagesSchema = z.object({
  request: reportRequestSchema,
  cursors: z.partialRecord(z.enum([...PERIOD_SOURCES, ...LATER_SOURCES]), cursorSchema.nullable()),
  lastResolvedAt: z.number().default(0),
  asOf: z.object({ timeZone: timeZoneSchema, now: timestampSchema }).nullable().default(null),
});

// Tickets are the bulk of a report and arrive in order of time, so the cursor's position estimates the share read.
const estimateFraction = (ticketCursor, { start, end, now }) =>
  ticketCursor ? Math.min(1, (ticketCursor.position - start) / (Math.min(end, now) - start)) : 1;

/**
 * Reads every row of a period report, one call for the next page of all unfinished sources. Resolves to
 * `{ period, rows }` only when no page is missing: if `readPages` rejects, so does this.
 * @param {(input: object) => Promise<object>} readPages Calls the `readReportPages` function.
 * @param {(progress: { fraction: number, ticketCount: number }) => void} [onProgress]
 */
export const loadReportRows = async (request, readPages, onProgress) => {
  const rows = Object.fromEntries([...PERIOD_SOURCES, ...LATER_SOURCES].map((source) => [source, []]));
  let period = null;

  const readSources = async (sources, lastResolvedAt) => {
    let cursors = Object.fromEntries(sources.map((source) => [source, null]));
    while (Object.keys(cursors).length > 0) {
      const asOf = period && { timeZone: period.timeZone, now: period.now };
      const reply = await readPages({ request, cursors, lastResolvedAt, asOf });
      period ??= reply.period;
      cursors = {};
      for (const [source, page] of Object.entries(reply.pages)) {
        page.rows.forEach((row) => rows[source].push(row));
        if (page.nextCursor) cursors[source] = page.nextCursor;
      }
      onProgress?.({ fraction: estimateFraction(cursors.tickets, period), ticketCount: rows.tickets.length });
    }
  };

  await readSources(PERIOD_SOURCES, 0);
  const jobs = [...rows.carriedTickets, ...rows.tickets];
  const lastResolvedAt = jobs.reduce((latest, job) => Math.max(latest, job.resolvedAt ?? 0), 0);
  if (lastResolvedAt > 0) await readSources(LATER_SOURCES, lastResolvedAt);
  return { period, rows };
};
