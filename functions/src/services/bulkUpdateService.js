import { randomUUID } from 'node:crypto';
import { matchesFilters, putRow } from '@mendward/domain';
import { applyChanges } from './changeService.js';
import { readPages } from './paginationService.js';
import { runUnitOfWork } from './transactionService.js';

export const UPDATE_PAGE_SIZE = 100;

const createSystemContext = (orgId, now) => ({
  actor: { id: 'system', displayName: 'Mendward', orgId },
  commandKey: `system_${randomUUID()}`,
  payload: {},
  at: now,
  now,
});

/**
 * Applies the changes that `decide(row, context)` returns, and their effects, for every row that matches `query`.
 * Each page is one transaction that rereads its rows, and skips those that no longer match.
 */
export const updateMatchingRows = async (services, query, decide) => {
  for await (const page of readPages(services.database, query, UPDATE_PAGE_SIZE)) {
    await runUnitOfWork(services, async ({ store, now }) => {
      const rows = await Promise.all(page.map(({ id }) => store.getRow(query.collection, id)));
      for (const row of rows.filter((candidate) => matchesFilters(candidate, query.where))) {
        const context = createSystemContext(row.orgId, now);
        const changes = await decide(row, { ...context, store });
        const ownedChanges = changes.map((change) => ({ ...change, row: { ...change.row, orgId: row.orgId } }));
        await applyChanges(store, ownedChanges, context);
      }
    });
  }
};

/** Once `store` has committed, replaces each row that matches `query` with `updateRow(row)`. */
export const updateRowsAfterCommit = (store, query, updateRow) =>
  store.runAfterCommit((services) =>
    updateMatchingRows(services, query, (row) => [putRow(query.collection, updateRow(row))]),
  );
