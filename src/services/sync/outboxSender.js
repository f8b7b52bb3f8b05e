import { MAX_BATCH_SIZE } from '@mendward/domain';
import { isUnsent } from './outbox';

// Small enough to upload within the call's timeout on a 2G connection.
const MAX_BATCH_LENGTH = 100_000;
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
  let activeRun = null;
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

  const startRun = async () => {
    if (isStopped) return;
    const run = Symbol('run');
    activeRun = run;
    clearTimeout(retryTimer);
    try {
      await outbox.reload();
      while (activeRun === run && outbox.getEntries().some(isUnsent)) await sendBatch(selectBatch(outbox.getEntries()));
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    } catch {
      // The outcome is unknown. Resending is safe, because the server answers a repeat from its receipt.
      if (activeRun === run) retryTimer = setTimeout(startRun, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
    if (activeRun === run) activeRun = null;
  };

  return {
    /** Starts sending, unless a batch is already in flight. */
    flush: () => {
      if (!activeRun) startRun();
    },
    /** Starts sending without waiting for a batch in flight, which may be hanging on a dead connection. */
    restart: () => {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      startRun();
    },
    /** Sends an empty batch, which also measures the clock offset. Resolves to whether it got a reply before `stop`. */
    probeServer: () =>
      sendBatch([]).then(
        () => !isStopped,
        () => false,
      ),
    stop: () => {
      isStopped = true;
      activeRun = null;
      clearTimeout(retryTimer);
    },
  };
};
