import { isValidRecord } from './matching.js';
import { planHospitals } from './planHospitals.js';
import { planMachines } from './planMachines.js';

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
 * Decides what importing `records` does. New rows get ids that derive from their content, so a plan made from
 * stale `storedRows` cannot insert a row twice.
 * @param {PlanContext} context
 * @returns {{ entries: PlanEntry[], referenceWrites: object[] }} One entry per record, in line order, and the
 *   writes that must precede those of the entries.
 */
export const planImport = (kind, records, context) => {
  const plan = PLANNERS[kind](records.filter(isValidRecord), context);
  const entries = [...plan.records, ...records.filter((record) => !isValidRecord(record))]
    .map((record) => ({ ...record, action: getAction(record) }))
    .sort((first, second) => first.line - second.line);
  return { entries, referenceWrites: plan.referenceWrites };
};

/** Returns all the writes of `plan`, in the order that they must be applied. */
export const getPlanWrites = (plan) => [...plan.referenceWrites, ...plan.entries.flatMap(({ write }) => write ?? [])];

/** Returns `plan` as it was applied, given the server's `{ isWritten, refusal }` for each write, by row id. */
export const applyImportOutcomes = (plan, outcomesById) => ({
  entries: plan.entries.map((entry) => {
    if (!entry.write) return entry;
    const { isWritten, refusal } = outcomesById.get(entry.write.id);
    if (refusal) return { ...entry, action: 'skip', errors: [refusal.message] };
    return isWritten ? entry : { ...entry, action: 'unchanged' };
  }),
  referenceWrites: plan.referenceWrites.filter(({ id }) => outcomesById.get(id).isWritten),
});
