// Prints what importing a file into an empty company would add, and its problems. It needs no server.
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { getDateColumnIndexes, getMissingFields, inferDateOrder, matchColumns, planImport } from '@mendward/domain';
import { readTables } from '../src/services/imports/tableReader.mjs';
import { deriveId } from '../src/utils/deriveId.mjs';
import { runInSlices } from '../src/utils/runInSlices.mjs';

const USAGE = 'Usage: npm run -s import:check -- hospitals|machines FILE [--day-first|--month-first]';
const DATE_ORDERS_BY_FLAG = { '--day-first': 'dayFirst', '--month-first': 'monthFirst' };
const EMPTY_COMPANY = { orgId: 'check', storedRows: { hospitals: [], machineModels: [], machines: [] }, deriveId };
const DEFAULT_VALUES = {
  hospitals: { name: '', address: '', lat: null, lng: null, contactName: '', contactPhone: '' },
  machines: { hospital: '', manufacturer: '', modelName: '', serial: '', installedAt: null, warrantyEnd: null },
};

const exitWithError = (message) => {
  console.error(message);
  process.exit(2);
};

const createFileFailure = ({ line = 1, message }) => ({ rows: [], problems: [{ line, message }] });

const getAddedRows = (kind, { entries }) =>
  entries
    .filter(({ action }) => action === 'add')
    .map(({ values: { id, hospitalId, modelId, ...values } }) => ({ ...DEFAULT_VALUES[kind], ...values }));

const getHeaderProblems = (kind, { tables: [table, ...otherTables], warning }, mapping) =>
  [
    warning,
    otherTables.length > 0 && `Only the sheet “${table.name}” was checked.`,
    kind === 'machines' && mapping.serial === undefined && 'No column found for “Serial number”.',
  ]
    .filter(Boolean)
    .map((message) => ({ line: table.header.line, message }));

const checkFile = async (kind, bytes, requestedDateOrder) => {
  const { tables, warning, refusal } = await readTables(kind, bytes);
  if (refusal) return createFileFailure(refusal);

  const [table] = tables;
  const mapping = matchColumns(kind, table);
  const missingLabels = getMissingFields(kind, { mapping }).map(({ label }) => `“${label}”`);
  if (missingLabels.length > 0) {
    const message = `No column found for ${missingLabels.join(', ')}. Rename the header, or match it in the app.`;
    return createFileFailure({ line: table.header.line, message });
  }

  const inference = await runInSlices(inferDateOrder(table, getDateColumnIndexes(kind, mapping)));
  const dateOrder = requestedDateOrder ?? inference.dateOrder;
  const plan = await runInSlices(planImport(kind, table, { mapping, dateOrder }, EMPTY_COMPANY));
  const rowProblems = plan.entries.flatMap(({ line, errors, warnings }) =>
    [...errors, ...warnings].map((message) => ({ line, message })),
  );
  return {
    rows: getAddedRows(kind, plan),
    problems: [...getHeaderProblems(kind, { tables, warning }, mapping), ...rowProblems],
  };
};

const [kind, filePath, dateFlag] = process.argv.slice(2);
if (!Object.hasOwn(DEFAULT_VALUES, kind) || !filePath || (dateFlag && !DATE_ORDERS_BY_FLAG[dateFlag])) {
  exitWithError(USAGE);
}

// npm runs scripts in the project root, and passes the caller's directory as INIT_CWD.
const bytes = await readFile(resolve(process.env.INIT_CWD ?? '', filePath)).catch((error) =>
  exitWithError(`Cannot read file: path=${filePath} code=${error.code}`),
);
const report = await checkFile(kind, bytes, DATE_ORDERS_BY_FLAG[dateFlag]);
console.log(JSON.stringify(report, null, 2));
process.exitCode = report.rows.length > 0 ? 0 : 1;
