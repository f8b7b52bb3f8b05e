import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';

const RANGE_OPERATORS = ['<', '<=', '>', '>='];
const ORDERS = { asc: 'ASCENDING', desc: 'DESCENDING' };
const MAX_DISJUNCTION_COUNT = 30;

export const INDEX_FILE = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));

const isRangeFilter = ([, operator]) => RANGE_OPERATORS.includes(operator);

// Firestore merges indexes that end in the same sort fields, provided that together they cover every equality filter.
const findUnindexedFields = (collection, equalityFields, sortFields) => {
  const coveredFields = INDEX_FILE.indexes
    .filter(
      ({ collectionGroup, fields }) =>
        collectionGroup === collection && isDeepStrictEqual(fields.slice(-sortFields.length), sortFields),
    )
    .map(({ fields }) => fields.slice(0, -sortFields.length).map(({ fieldPath }) => fieldPath))
    .filter((prefixFields) => prefixFields.every((field) => equalityFields.includes(field)))
    .flat();
  return equalityFields.filter((field) => !coveredFields.includes(field));
};

const findQueryProblem = ({ collection, where = [], orderBy }) => {
  const disjunctionCount = where.reduce((count, [, , value]) => count * (Array.isArray(value) ? value.length : 1), 1);
  if (disjunctionCount > MAX_DISJUNCTION_COUNT) return `it has ${disjunctionCount} disjunctions`;

  const rangeFields = where.filter(isRangeFilter).map(([field]) => field);
  if (!orderBy && rangeFields.length === 0) return null;

  // Range fields are sorted by implicitly, after the explicit order and in its direction.
  const sortFieldPaths = new Set([orderBy?.[0], ...rangeFields.sort()].filter(Boolean));
  const sortFields = [...sortFieldPaths].map((fieldPath) => ({ fieldPath, order: ORDERS[orderBy?.[1] ?? 'asc'] }));

  const equalityFields = where.filter((filter) => !isRangeFilter(filter)).map(([field]) => field);
  const unindexedFields = findUnindexedFields(collection, equalityFields, sortFields);
  return unindexedFields.length > 0 ? `no index covers ${unindexedFields.join(', ')}` : null;
};

/** Throws if a deployed Firestore could not serve `query` from firestore.indexes.json. The emulator serves any. */
export const assertIndexed = (query) => {
  const problem = findQueryProblem(query);
  if (problem)
    throw new Error(
      `Firestore would reject this query, because ${problem}: ${JSON.stringify({ ...query, after: undefined })}`,
    );
};
