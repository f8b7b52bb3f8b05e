import { commandSchema } from '@mendward/domain';
import { z } from 'zod';

/**
 * @typedef {object} OutboxEntry
 * @property {string} key Its storage key.
 * @property {{ id: string, orgId: string, type: string, payload: object, at: number }} command
 * @property {number} sequence Position in the queue.
 * @property {number|null} receivedAt The server's time of receipt, once it has replied.
 * @property {{ code: string, message: string }|null} refusal
 */

const storedEntrySchema = z.object({
  command: commandSchema.extend({ payload: z.looseObject({}) }),
  sequence: z.number(),
  receivedAt: z.number().nullable(),
  refusal: z.object({ code: z.string(), message: z.string() }).nullable(),
});

const CORRUPT_REFUSAL = { code: 'corrupt', message: 'This change was damaged on this device. Please make it again.' };

export const serializeEntry = ({ key, ...fields }) => JSON.stringify(fields);

/**
 * Parses a stored value. A corrupt one becomes a refused entry, so the user learns of it and the queue moves on.
 * @returns {OutboxEntry}
 */
export const parseEntry = (key, value) => {
  try {
    return { key, ...storedEntrySchema.parse(JSON.parse(value)) };
  } catch {
    const command = { id: key, orgId: '', type: 'corrupt', payload: {}, at: Date.now() };
    return { key, command, sequence: 0, receivedAt: 0, refusal: CORRUPT_REFUSAL };
  }
};
