import pLimit from 'p-limit';
import { createStore } from 'zustand';
import { getUserKey } from '../../config/storageKeys';
import { createId } from '../../utils/createId';

/**
 * @typedef {object} OutboxEntry
 * @property {{ id: string, orgId: string, type: string, payload: object, at: number }} command
 * @property {number} sequence Position in the queue.
 * @property {number|null} receivedAt The server's time of receipt, once it has replied.
 * @property {{ code: string, message: string }|null} refusal
 */

/** True until the server has replied to the entry's command. */
export const isUnsent = (entry) => entry.receivedAt === null;

const sortEntries = (entries) => entries.sort((first, second) => first.sequence - second.sequence);

/**
 * One user's durable queue of commands, with one storage key per command.
 * @param {() => Promise<void>} options.freeSpace Called when a write fails, before it is tried once more.
 */
export const createOutbox = ({ member, storage, clock, freeSpace }) => {
  const keyPrefix = getUserKey(member.id, 'outbox:');
  const store = createStore(() => ({ entries: [] }));
  const runExclusive = pLimit(1);

  const getEntries = () => store.getState().entries;
  const getOtherEntries = (entries) => {
    const keys = new Set(entries.map((entry) => entry.key));
    return getEntries().filter((entry) => !keys.has(entry.key));
  };
  // The device time orders two browser tabs; the counter keeps the order if that time jumps back.
  const getNextSequence = () => Math.max((getEntries().at(-1)?.sequence ?? 0) + 1, Date.now());

  const writeEntry = async ({ key, ...entry }) => {
    const value = JSON.stringify(entry);
    try {
      await storage.setItem(key, value);
    } catch {
      await freeSpace();
      await storage.setItem(key, value);
    }
  };

  const saveEntries = async (entries) => {
    await Promise.all(entries.map(writeEntry));
    store.setState({ entries: sortEntries([...getOtherEntries(entries), ...entries]) });
  };

  const appendCommand = (key, command) =>
    runExclusive(() => saveEntries([{ key, command, sequence: getNextSequence(), receivedAt: null, refusal: null }]));

  return {
    store,
    getEntries,
    /** Rereads the stored queue, which another browser tab may have changed. */
    reload: () =>
      runExclusive(async () => {
        const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
        const values = await Promise.all(keys.map((key) => storage.getItem(key)));
        const entries = keys.flatMap((key, index) => (values[index] ? [{ key, ...JSON.parse(values[index]) }] : []));
        store.setState({ entries: sortEntries(entries) });
      }),
    /** Resolves once the command is stored. Rejects, leaving the queue unchanged, if it cannot be. */
    enqueue: (type, payload) => {
      const command = { id: createId(), orgId: member.orgId, type, payload, at: clock.now() };
      return appendCommand(keyPrefix + command.id, command);
    },
    /** Queues a refused command again. It needs a new id, because the old one has a receipt. */
    requeue: (entry) => appendCommand(entry.key, { ...entry.command, id: createId() }),
    /** Records replies or receipts, each `{ commandId, receivedAt, refusal }`. */
    recordOutcomes: (outcomes) =>
      runExclusive(async () => {
        const unsentById = new Map(
          getEntries()
            .filter(isUnsent)
            .map((entry) => [entry.command.id, entry]),
        );
        const answered = outcomes
          .filter(({ commandId }) => unsentById.has(commandId))
          .map(({ commandId, receivedAt, refusal }) => ({ ...unsentById.get(commandId), receivedAt, refusal }));
        if (answered.length > 0) await saveEntries(answered);
      }),
    remove: (entries) =>
      runExclusive(async () => {
        await Promise.all(entries.map((entry) => storage.removeItem(entry.key)));
        store.setState({ entries: getOtherEntries(entries) });
      }),
  };
};
