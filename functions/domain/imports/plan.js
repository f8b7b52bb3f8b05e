import { mapInBatches } from './batches.js';
import { planHospitals } from './planHospitals.js';
import { planMachines } from './planMachines.js';
import { parseRecords } from './records.js';
import { isValidRecord } from './rejection.js';

/**
 * @typedef {object} PlanContext
 * @property {string} orgId
 * @property {{ hospitals: object[], machineModels: object[], machines: object[] }} storedRows Archived rows included.
 * @property {(text: string) => string} deriveId Hashes `text` into a row id.
 *
 * @typedef {import('./records.js').ImportRecord & {
 *   action: 'add'|'change'|'skip'|'unchanged', write?: import('./writes.js').ImportWrite, storedRow?: object
 * }} PlanEntry
 */

const PLANNERS = { hospitals: planHospitals, machines: planMachines };

const getAction = (record) => {
  if (!isValidRecord(record)) return 'skip';
  if (!record.write) return 'unchanged';
  return record.write.isInsert ? 'add' : 'change';
};

/**
 * Decides what importing `table` does. New rows get ids that derive from their content, so a plan made from
 * stale `storedRows` cannot insert a row twice.
 * @param {object} settings Those of `parseRecords`.
 * @param {PlanContext} context
 * @returns {import('./batches.js').Task<{ entries: PlanEntry[], referenceWrites: object[] }>} One entry per row, in
 *   line order, and the writes that must precede those of the entries.
 */
export function* planImport(kind, table, settings, context) {
  const parsedRecords = yield* parseRecords(kind, table, settings);
  const { records, referenceWrites } = yield* PLANNERS[kind](parsedRecords, context);
  const entries = yield* mapInBatches(records, (record) => ({ ...record, action: getAction(record) }));
  return { entries, referenceWrites };
}

/** Returns all the writes of `plan`, in the order that they must be applied. */
export const getPlanWrites = (plan) => [
  ...plan.referenceWrites,
  ...plan.entries.map(({ write }) => write).filter(Boolean),
];

/** Returns `plan` as it was applied, given the server's `{ id, isWritten, refusal }` for each write. */
export const applyImportOutcomes = (plan, outcomes) => {
  const outcomesById = new Map(outcomes.map((outcome) => [outcome.id, outcome]));
  return {
    entries: plan.entries.map((entry) => {
      if (!entry.write) return entry;
      const { isWritten, refusal } = outcomesById.get(entry.write.id);
      if (refusal) return { ...entry, action: 'skip', errors: [refusal.message] };
      return isWritten ? entry : { ...entry, action: 'unchanged' };
    }),
    referenceWrites: plan.referenceWrites.filter(({ id }) => outcomesById.get(id).isWritten),
  };
};
