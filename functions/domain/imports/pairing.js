/**
 * Pairs as many `records` as possible with distinct `rows` that satisfy `isMatch(record.values, row, rows)`. This is a
 * maximum bipartite matching by augmenting paths: a greedy pairing could give one record's only match to another,
 * and the first would then be inserted again.
 * @returns {Map<object, object>} Records by row.
 */
export const pairRecordsWithRows = (records, rows, isMatch) => {
  const freeRows = [...rows];
  const recordsByRow = new Map();
  const visitedRows = new Set();

  const takeFreeRow = (record) => {
    const index = freeRows.findIndex((row) => isMatch(record.values, row, rows));
    return index < 0 ? undefined : freeRows.splice(index, 1)[0];
  };

  const takePairedRow = (record) =>
    rows.find((row) => {
      if (visitedRows.has(row) || !recordsByRow.has(row) || !isMatch(record.values, row, rows)) return false;
      visitedRows.add(row);
      return assignRow(recordsByRow.get(row));
    });

  const assignRow = (record) => {
    const row = takeFreeRow(record) ?? takePairedRow(record);
    if (row) recordsByRow.set(row, record);
    return Boolean(row);
  };

  for (const record of records) {
    // A failed search changes no pair, so the rows that it visited need no second visit.
    if (freeRows.length > 0 && assignRow(record)) visitedRows.clear();
  }
  return recordsByRow;
};
