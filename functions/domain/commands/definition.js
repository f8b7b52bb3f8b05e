/**
 * One kind of change. The form, the phone's preview and the server all use this one definition.
 * @typedef {object} CommandDefinition
 * @property {string} type The stored name. Outboxes hold it, so it never changes.
 * @property {string} label What the sync list calls it.
 * @property {string[]} roles Who may send it.
 * @property {import('zod').ZodType} schema Validates the payload. It must accept its own output.
 * @property {Object<string, Read>} [reads] Rows loaded by id, in order, and added to the context under their keys.
 * @property {(context: CommandContext) => Change[]|Refusal} decide Pure: no I/O, clock or randomness.
 * @property {(context: CommandContext & { findRows: Function }) => Promise<Refusal|null>} [guard]
 *   A check that needs a query. It runs on the server only, after `decide` has succeeded.
 * @property {(payload: object) => string} [getUserText] What the sender typed, shown if the command is refused.
 *
 * @typedef {object} CommandContext
 * @property {object} payload The parsed payload.
 * @property {object} actor The sender's membership.
 * @property {string} commandId The UUID that the client gave the command.
 * @property {string} commandKey Unique per sender and command; the prefix for derived row ids.
 * @property {number} at When the sender acted, never later than `now`.
 * @property {number} now When the server received the command. Equals `at` in a preview.
 *
 * @typedef {{ collection: string, getId: Function, isRequired: boolean }} Read
 * @typedef {{ collection: string, row: object, isInsert: boolean }} Change
 * @typedef {{ refusal: { code: string, message: string } }} Refusal
 */

/** Returns a refusal. `message` is shown to the sender. */
export const refuse = (code, message) => ({ refusal: { code, message } });

/** The one refusal for a row that is missing or out of the sender's reach, so that it reveals neither. */
export const NOT_FOUND = refuse('not_found', 'This is no longer available to you.');

/**
 * Declares a read that must succeed. `getId(context)` returns an id, an array of ids (which yields an array of
 * rows), or null (which yields null).
 */
export const readRequired = (collection, getId) => ({ collection, getId, isRequired: true });

/** Like `readRequired`, but a missing row yields null. */
export const readOptional = (collection, getId) => ({ collection, getId, isRequired: false });

/** A new row whose id the client chose. The command is refused if that id is in use. */
export const insertRow = (collection, row) => ({ collection, row, isInsert: true });

/** Replaces a row that the command has read, or creates one whose id derives from `commandKey`. */
export const putRow = (collection, row) => ({ collection, row, isInsert: false });

/** Applies `fields` to `existingRow`, or inserts them over `defaults` when `existingRow` is null. */
export const upsertRow = (collection, existingRow, fields, defaults = {}) =>
  existingRow ? putRow(collection, { ...existingRow, ...fields }) : insertRow(collection, { ...defaults, ...fields });

/** Deletes a row by archiving it: it leaves every list, and its history stays. */
export const archiveRow = (collection, row, now) =>
  putRow(collection, { ...row, isArchived: true, archivedAt: row.archivedAt ?? now });
