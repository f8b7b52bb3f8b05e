import { mapInBatches } from './batches.js';

export const isValidRecord = (record) => record.errors.length === 0;

/** Returns `record` with an error that skips it. */
export const rejectRecord = (record, message) => ({ ...record, errors: [message] });

/** Like `mapInBatches`, but a rejected record stays as it is. */
export const mapValidRecords = (records, mapRecord, progressRange) =>
  mapInBatches(records, (record) => (isValidRecord(record) ? mapRecord(record) : record), progressRange);

/** A task that rejects each record that has the exported id of an earlier one or, if it has no such id, its `key`. */
export const rejectDuplicates = (records, index, keyDescription) => {
  const linesByIdentity = new Map();
  return mapValidRecords(records, (record) => {
    const identity = index.getActiveRow(record.values.id)?.id ?? record.key;
    const earlierLine = linesByIdentity.get(identity);
    if (earlierLine) {
      const reason = identity === record.key ? keyDescription : 'Mendward ID';
      return rejectRecord(record, `Repeats line ${earlierLine}: the same ${reason}.`);
    }
    linesByIdentity.set(identity, record.line).set(record.key, record.line);
    return record;
  });
};
