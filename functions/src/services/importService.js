import { randomUUID } from 'node:crypto';
import { IMPORT_COMMANDS, NOT_FOUND } from '@mendward/domain';
import { executeCommand } from './commandService.js';
import { runUnitOfWork } from './transactionService.js';
import { createUnitOfWork } from './unitOfWork.js';

const isAlreadyApplied = ({ isInsert, fields }, storedRow) =>
  isInsert || Object.entries(fields).every(([name, value]) => storedRow[name] === value);

const applyWrite = async (store, write, sender) => {
  const { collection, id, isInsert, fields } = write;
  const { orgId } = sender.actor;
  const row = await store.getRow(collection, id);
  const storedRow = row?.orgId === orgId ? row : null;
  if (storedRow?.isArchived || (!storedRow && !isInsert)) return { id, isWritten: false, ...NOT_FOUND };
  if (storedRow && isAlreadyApplied(write, storedRow)) return { id, isWritten: false, refusal: null };

  // The command's schema drops the stored fields that are not part of its payload.
  const payload = { ...storedRow, ...fields, id };
  const command = { id: randomUUID(), orgId, type: IMPORT_COMMANDS[collection].type, payload, at: sender.now };
  const refusal = await executeCommand(store, command, sender);
  return { id, isWritten: !refusal, refusal };
};

/**
 * Applies `writes` in order for `actor`, in one transaction. Writes are idempotent, so they need no receipts.
 * @returns {Promise<{ outcomes: { id: string, isWritten: boolean, refusal: object|null }[] }>}
 */
export const applyImportWrites = (services, actor, writes) =>
  runUnitOfWork(services, async ({ store, now }) => {
    const sender = { actor, now };
    // A concurrent dry run batches the reads, so the ordered pass is served from the transaction's cache.
    await Promise.allSettled(writes.map((write) => applyWrite(createUnitOfWork(store), write, sender)));

    const outcomes = [];
    for (const write of writes) outcomes.push(await applyWrite(store, write, sender));
    return { outcomes };
  });
