import { z } from 'zod';
import { createOptionalTextSchema, createRequiredTextSchema } from '../common/fields.js';

const MAX_LIST_LENGTH = 50;
const MAX_SIGNATURE_LENGTH = 300_000;
const QUANTITY_MESSAGE = 'Enter a quantity from 1 to 9,999.';

export const REPAIR_OUTCOME_LABELS = {
  repaired: 'Repaired',
  no_fault_found: 'No fault found',
  fixed_remotely: 'Fixed remotely',
  duplicate: 'Duplicate',
  beyond_repair: 'Beyond repair',
};
export const MAINTENANCE_OUTCOME_LABELS = {
  passed: 'Passed',
  fault_found: 'Fault found',
  not_available: 'Not available',
};
export const OUTCOME_LABELS = { ...REPAIR_OUTCOME_LABELS, ...MAINTENANCE_OUTCOME_LABELS };

export const partsSchema = z
  .array(
    z.object({
      name: createRequiredTextSchema('Name the part.'),
      qty: z.int(QUANTITY_MESSAGE).min(1, QUANTITY_MESSAGE).max(9999, QUANTITY_MESSAGE),
    }),
  )
  .max(MAX_LIST_LENGTH, `List at most ${MAX_LIST_LENGTH} parts.`)
  .default([]);

/** Test readings. A value is text, so that "<0.1" and "0.50" are recorded as the instrument showed them. */
export const readingsSchema = z
  .array(
    z.object({
      name: createRequiredTextSchema('Name the test.'),
      value: createRequiredTextSchema('Enter the value.', 40),
      unit: createOptionalTextSchema(20),
      isPass: z.boolean('Choose Pass or Fail.'),
    }),
  )
  .max(MAX_LIST_LENGTH, `List at most ${MAX_LIST_LENGTH} readings.`)
  .default([]);

/** Who signed for the hospital, and their signature as a PNG data URL if they drew one. */
export const signOffSchema = z.object({
  signatoryName: createRequiredTextSchema('Enter the name of the person at the hospital.'),
  signature: z
    .string()
    .max(MAX_SIGNATURE_LENGTH, 'This signature is too detailed to store. Clear it and sign again.')
    .regex(/^data:image\/png;base64,[A-Za-z0-9+/=]+$/, 'This signature cannot be read. Clear it and sign again.')
    .nullable()
    .default(null),
});

/** Returns a service report by `actor`. A repair's has a `ticketId`, and a maintenance record's a `visitId`. */
export const buildReport = (actor, fields) => ({
  ticketId: null,
  visitId: null,
  technicianId: actor.id,
  technicianName: actor.displayName,
  parts: [],
  addenda: [],
  isLate: false,
  ...fields,
});
