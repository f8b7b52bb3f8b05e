import { DAY_MS, evaluateCommand, getCommandDefinition, getCommandKey, refuse } from '@mendward/domain';
import { DatabaseReadError } from './cachedReader.js';
import { applyChanges } from './changeService.js';
import { NO_ACCESS } from './controllerService.js';
import { runUnitOfWork } from './transactionService.js';
import { createUnitOfWork } from './unitOfWork.js';

const RECEIPT_LIFETIME_MS = 90 * DAY_MS;
// The gRPC statuses that describe the database rather than the request, so that the same batch can succeed later.
const TRANSIENT_STATUSES = {
  CANCELLED: 1,
  UNKNOWN: 2,
  DEADLINE_EXCEEDED: 4,
  RESOURCE_EXHAUSTED: 8,
  ABORTED: 10,
  INTERNAL: 13,
  UNAVAILABLE: 14,
  UNAUTHENTICATED: 16,
};
const INTERNAL_ERROR = refuse('internal', 'The server could not process this change.');

// An expired transaction has the status INVALID_ARGUMENT, so Firestore's own client also tells it by its message.
const isTransientError = ({ code, message }) =>
  Object.values(TRANSIENT_STATUSES).includes(code) || /transaction has expired/.test(message);

/** Runs one command against `store`. Returns its refusal, or null if it was applied. */
export const executeCommand = async (store, command, { actor, now }) => {
  const evaluation = evaluateCommand(command, actor, now);
  let step = evaluation.next();
  while (!step.done) {
    step = evaluation.next(await Promise.all(step.value.map(({ collection, id }) => store.getRow(collection, id))));
  }
  const { refusal, changes, context } = step.value;
  if (refusal) return refusal;

  const findRows = (query) => store.findRows({ ...query, where: [['orgId', '==', actor.orgId], ...query.where] });
  const guardResult = await getCommandDefinition(command.type).guard?.({ ...context, findRows });
  if (guardResult) return guardResult.refusal;

  await applyChanges(store, changes, context);
  return null;
};

const executeInIsolation = async (store, command, sender, logger) => {
  const commandStore = createUnitOfWork(store);
  try {
    const refusal = await executeCommand(commandStore, command, sender);
    commandStore.flushTo(store);
    return refusal;
  } catch (error) {
    if (error instanceof DatabaseReadError) throw error;
    logger.error(`Command threw: type=${command.type} id=${command.id}`, error);
    return INTERNAL_ERROR.refusal;
  }
};

// Running the commands concurrently and discarding their writes loads the batch's rows in a few round trips.
// The ordered pass then reads from the cache instead of making several round trips per command.
const prefetchRows = (store, commands, sender) =>
  Promise.allSettled(commands.map((command) => executeCommand(createUnitOfWork(store), command, sender)));

const commitBatch = (services, userId, commands, execute) =>
  runUnitOfWork(services, async ({ store, now }) => {
    const getReceipt = (command) => store.getRow('receipts', getCommandKey(userId, command.id));
    const [actor] = await Promise.all([store.getRow('memberships', userId), ...commands.map(getReceipt)]);
    if (!actor?.active) return NO_ACCESS;

    if (commands.length > 1) await prefetchRows(store, commands, { actor, now });

    const outcomes = [];
    for (const command of commands) {
      let receipt = await getReceipt(command);
      if (!receipt) {
        // Reread, because an earlier command in the batch may have changed the sender's own access.
        const sender = { actor: await store.getRow('memberships', userId), now };
        receipt = {
          id: getCommandKey(userId, command.id),
          orgId: actor.orgId,
          userId,
          commandId: command.id,
          refusal: await execute(store, command, sender, services.logger),
          receivedAt: now,
          expiresAt: new Date(now + RECEIPT_LIFETIME_MS),
        };
        store.setRow('receipts', receipt);
      }
      outcomes.push({ commandId: command.id, refusal: receipt.refusal, receivedAt: receipt.receivedAt });
    }
    return { outcomes };
  });

/**
 * Applies `commands` in order for `userId`, in one transaction that also writes their receipts. A command that
 * already has a receipt is not run again. A batch that the database rejects is split in half until the command at
 * fault is found and refused, so that it cannot block its sender's queue.
 * @returns {Promise<{ outcomes: { commandId: string, refusal: object|null, receivedAt: number }[] }|{ refusal: object }>}
 */
export const applyCommandBatch = async (services, userId, commands) => {
  try {
    return await commitBatch(services, userId, commands, executeInIsolation);
  } catch (error) {
    if (commands.length === 0 || isTransientError(error)) throw error;
    services.logger.error(`Commit failed: commandCount=${commands.length} firstId=${commands[0].id}`, error);
  }
  if (commands.length === 1) return commitBatch(services, userId, commands, () => INTERNAL_ERROR.refusal);

  const middleIndex = Math.floor(commands.length / 2);
  const firstReply = await applyCommandBatch(services, userId, commands.slice(0, middleIndex));
  if (firstReply.refusal) return firstReply;
  const secondReply = await applyCommandBatch(services, userId, commands.slice(middleIndex));
  return secondReply.refusal ? secondReply : { outcomes: [...firstReply.outcomes, ...secondReply.outcomes] };
};
