import { forEachInBatches } from './batches.js';
import { getCellText } from './cells.js';
import { isAmbiguousDate, parseDateCandidates } from './dates.js';
import { IMPORT_FIELDS } from './importFields.js';

/** Returns the indexes of the columns that `mapping` assigns to date fields. */
export const getDateColumnIndexes = (kind, mapping) =>
  IMPORT_FIELDS[kind]
    .filter(({ name, isDate }) => isDate && mapping[name] !== undefined)
    .map(({ name }) => mapping[name]);

/**
 * Infers one date order for the columns of `table` at `columnIndexes`, from the dates that are valid under only one.
 * @returns {import('./batches.js').Task<{ dateOrder: 'dayFirst'|'monthFirst'|null, ambiguousDate?: object }>}
 *   `dateOrder` is null when the evidence is absent or contradictory. `ambiguousDate` is the first date that depends
 *   on the order.
 */
export function* inferDateOrder(table, columnIndexes) {
  const seenCells = new Set();
  const provenOrders = new Set();
  let ambiguousDate;

  const inspectCell = (cell) => {
    if (seenCells.has(cell)) return;
    seenCells.add(cell);
    const text = getCellText(cell);
    const candidates = parseDateCandidates(text);
    if (candidates.dayFirst && !candidates.monthFirst) provenOrders.add('dayFirst');
    if (candidates.monthFirst && !candidates.dayFirst) provenOrders.add('monthFirst');
    if (isAmbiguousDate(candidates)) ambiguousDate ??= { text, ...candidates };
  };
  for (const columnIndex of columnIndexes) {
    yield* forEachInBatches(table.rows, ({ cells }) => inspectCell(cells[columnIndex]));
  }

  const [dateOrder] = provenOrders;
  return { dateOrder: provenOrders.size === 1 ? dateOrder : null, ambiguousDate };
}
