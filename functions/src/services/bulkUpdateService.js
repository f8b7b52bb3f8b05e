import { randomUUID } from 'node:crypto';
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
 * Each page is one transaction that rereads its rows, so `decide` must check that a row still qualifies.
 */
export const updateMatchingRows = async (services, query, decide) => {
  for await (const page of readPages(services.database, query, UPDATE_PAGE_SIZE)) {
    await runUnitOfWork(services, async ({ store, now }) => {
      const rows = await Promise.all(page.map(({ id }) => store.getRow(query.collection, id)));
      for (const row of rows) {
        const context = createSystemContext(row.orgId, now);
        const changes = await decide(row, { ...context, store });
        const ownedChanges = changes.map((change) => ({ ...change, row: { ...change.row, orgId: row.orgId } }));
        await applyChanges(store, ownedChanges, context);
      }
    });
  }
};
