import { replayCommands } from '@mendward/domain';
import { isUnsent } from './outbox';

// `receipts` holds only the newest few, so a command that was received no later than all of them counts too.
const findReceiptTime = (entry, receipts) => {
  const receipt = receipts.find(({ commandId }) => commandId === entry.command.id);
  if (receipt) return receipt.receivedAt;
  const isOlderThanAll =
    !isUnsent(entry) && receipts.length > 0 && receipts.every(({ receivedAt }) => receivedAt >= entry.receivedAt);
  return isOlderThanAll ? entry.receivedAt : null;
};

const changesOlderRow = (command, receivedAt, { member, getLiveRow }) =>
  Object.entries(replayCommands([command], member, getLiveRow)).some(([collection, rowsById]) =>
    [...rowsById.keys()].some((id) => getLiveRow(collection, id)?.updatedAt < receivedAt),
  );

const isReflected = (entry, cache) => {
  const receivedAt = findReceiptTime(entry, cache.receipts);
  return receivedAt !== null && !changesOlderRow(entry.command, receivedAt, cache);
};

/**
 * Splits the entries that were not refused. The cached rows already include the result of the `reflected` ones:
 * their receipt has arrived, and so have the rows that they change. The `waiting` ones still need their preview.
 * @param {{ receipts: object[], member: object, getLiveRow: (collection: string, id: string) => object }} cache
 */
export const partitionEntries = (entries, cache) => {
  const acceptedEntries = entries.filter((entry) => !entry.refusal);
  const firstWaitingIndex = acceptedEntries.findIndex((entry) => !isReflected(entry, cache));
  const reflectedCount = firstWaitingIndex === -1 ? acceptedEntries.length : firstWaitingIndex;
  return { reflected: acceptedEntries.slice(0, reflectedCount), waiting: acceptedEntries.slice(reflectedCount) };
};
