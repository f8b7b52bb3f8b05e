import { MAX_BATCH_SIZE } from '@mendward/domain';
import { isUnsent } from './outbox';

const MAX_BATCH_LENGTH = 1_000_000;
const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 8000;

const selectBatch = (entries) => {
  const commands = [];
  let batchLength = 0;
  for (const { command } of entries.filter(isUnsent).slice(0, MAX_BATCH_SIZE)) {
    commands.push(command);
    batchLength += JSON.stringify(command).length;
    if (batchLength > MAX_BATCH_LENGTH) break;
  }
  return commands;
};

/** Sends the outbox in order, one batch at a time, and retries without limit until each command has a reply. */
export const createOutboxSender = ({ member, api, outbox, clock, onReply }) => {
  let isSending = false;
  let isStopped = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer;

  const sendBatch = async (commands) => {
    const sentAt = Date.now();
    const reply = await api.callFunction('applyCommands', { userId: member.id, commands });
    if (reply.outcomes?.length !== commands.length) {
      throw new Error(`applyCommands gave no outcomes: commandCount=${commands.length} refusal=${reply.refusal?.code}`);
    }
    if (isStopped) return;
    await outbox.recordOutcomes(reply.outcomes);
    await clock.recordServerTime(reply.serverTime, sentAt);
    onReply();
  };

  const flush = async () => {
    if (isSending || isStopped) return;
    isSending = true;
    clearTimeout(retryTimer);
    try {
      await outbox.reload();
      while (!isStopped && outbox.getEntries().some(isUnsent)) await sendBatch(selectBatch(outbox.getEntries()));
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    } catch {
      // The outcome is unknown. Resending is safe, because the server answers a repeat from its receipt.
      if (!isStopped) retryTimer = setTimeout(flush, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    } finally {
      isSending = false;
    }
  };

  return {
    flush,
    /** Sends an empty batch, which also measures the clock offset. Resolves to whether the server replied. */
    probeServer: () =>
      sendBatch([]).then(
        () => true,
        () => false,
      ),
    stop: () => {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
};
