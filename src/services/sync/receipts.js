import { isUnsent } from './outbox';

/**
 * True when the cached rows already include the result of `entry`. `receipts` holds only the newest few, so a
 * command that was received no later than all of them counts too.
 */
export const isReflectedInCache = (entry, receipts) =>
  receipts.some((receipt) => receipt.commandId === entry.command.id) ||
  (!isUnsent(entry) && receipts.length > 0 && receipts.every((receipt) => receipt.receivedAt >= entry.receivedAt));
