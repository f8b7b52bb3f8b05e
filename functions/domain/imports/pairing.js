/**
 * Pairs as many `records` as possible with distinct `rows` that satisfy `isMatch(record.values, row, rows)`. This is a
 * maximum bipartite matching by augmenting paths: a greedy pairing could give one record's only match to another,
 * and the first would then be inserted again.
 * @returns {import('./batches.js').Task<Map<object, object>>} Records by row.
 */
export function* pairRecordsWithRows(records, rows, isMatch) {
  const freeRows = [...rows];
  const recordsByRow = new Map();
  const visitedRows = new Set();

  const takeFreeRow = ({ values }) => {
    const index = freeRows.findIndex((row) => isMatch(values, row, rows));
    return index < 0 ? undefined : freeRows.splice(index, 1)[0];
  };

  const findUnvisitedPairedRow = ({ values }) =>
    rows.find((row) => recordsByRow.has(row) && !visitedRows.has(row) && isMatch(values, row, rows));

  // A depth-first search with its own stack, because a path can pass through thousands of identical machines.
  // Each step's record takes its `row` from the record of the next step.
  function* findAugmentingPath(record) {
    const path = [{ record }];
    while (path.length > 0) {
      yield;
      const step = path.at(-1);
      step.row = takeFreeRow(step.record);
      if (step.row) return path;

      step.row = findUnvisitedPairedRow(step.record);
      if (step.row) {
        visitedRows.add(step.row);
        path.push({ record: recordsByRow.get(step.row) });
      } else {
        path.pop();
      }
    }
    return path;
  }

  for (const record of records) {
    if (freeRows.length === 0) break;
    const path = yield* findAugmentingPath(record);
    for (const step of path) recordsByRow.set(step.row, step.record);
    // A failed search changes no pair, so the rows that it visited need no second visit.
    if (path.length > 0) visitedRows.clear();
  }
  return recordsByRow;
}
