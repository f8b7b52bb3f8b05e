import pLimit from 'p-limit';
import { createStore } from 'zustand';
import { getUserKey } from '../../config/storageKeys';
import { createId } from '../../utils/createId';
import { parseEntry, serializeEntry } from './outboxEntry';

/** True until the server has replied to the entry's command. */
export const isUnsent = (entry) => entry.receivedAt === null;

const indexEntries = (entries) => new Map(entries.map((entry) => [entry.command.id, entry]));

/**
 * One user's durable queue of commands, with one storage key per command.
 * @param {() => Promise<void>} options.freeSpace Called when a command cannot be stored, before one more try.
 */
export const createOutbox = ({ member, storage, clock, freeSpace }) => {
  const keyPrefix = getUserKey(member.id, 'outbox:');
  const store = createStore(() => ({ entries: [] }));
  const runExclusive = pLimit(1);

  const getEntries = () => store.getState().entries;
  const updateEntries = ({ changed = [], removed = [] }) => {
    if (changed.length + removed.length === 0) return;
    const entriesById = indexEntries([...getEntries(), ...changed]);
    removed.forEach((entry) => entriesById.delete(entry.command.id));
    store.setState({ entries: [...entriesById.values()].sort((first, second) => first.sequence - second.sequence) });
  };

  const readEntry = async (key) => {
    const value = await storage.getItem(key);
    return value === null ? null : parseEntry(key, value);
  };
  // False once another browser tab, or an earlier tap, has removed or requeued the entry.
  const isStored = async (entry) => (await readEntry(entry.key))?.command.id === entry.command.id;

  const storeCommand = async (key, command) => {
    // The device time orders two browser tabs; the counter keeps the order if that time jumps back.
    const sequence = Math.max((getEntries().at(-1)?.sequence ?? 0) + 1, Date.now());
    const value = serializeEntry({ command, sequence, receivedAt: null, refusal: null });
    try {
      await storage.setItem(key, value);
    } catch {
      await freeSpace();
      await storage.setItem(key, value);
    }
    return parseEntry(key, value);
  };

  const storeOutcome = async (entry) => {
    if (await isStored(entry)) await storage.setItem(entry.key, serializeEntry(entry));
  };

  // A full disk must not stop the queue. The next call tries again, and after a restart the server repeats the outcome.
  const unstoredEntries = [];
  const storeOutcomes = (entries) =>
    Promise.all(
      [...unstoredEntries.splice(0), ...entries].map((entry) =>
        storeOutcome(entry).catch(() => unstoredEntries.push(entry)),
      ),
    );

  return {
    store,
    getEntries,
    /**
     * Rereads the stored queue, which another browser tab may have changed. A command that the other tab has
     * settled stays in this one until its own cache has the result.
     */
    reload: () =>
      runExclusive(async () => {
        // Only a refused entry's key can come to hold another command, so the others are not read again.
        const skippedKeys = new Set(getEntries().flatMap((entry) => (entry.refusal ? [] : [entry.key])));
        const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix) && !skippedKeys.has(key));
        const storedById = indexEntries((await Promise.all(keys.map(readEntry))).filter(Boolean));
        const knownById = indexEntries(getEntries());
        updateEntries({
          changed: [...storedById.values()].filter((entry) => !knownById.has(entry.command.id)),
          removed: getEntries().filter((entry) => entry.refusal && !storedById.has(entry.command.id)),
        });
      }),
    /** Resolves once the command is stored. Rejects, leaving the queue unchanged, if it cannot be. */
    enqueue: (type, payload, id = createId()) => {
      const command = { id, orgId: member.orgId, type, payload, at: clock.now() };
      return runExclusive(async () => updateEntries({ changed: [await storeCommand(keyPrefix + id, command)] }));
    },
    /** Queues a refused command again. It needs a new id, because the old one has a receipt. */
    requeue: (entry) =>
      runExclusive(async () => {
        const command = { ...entry.command, id: createId() };
        const changed = (await isStored(entry)) ? [await storeCommand(entry.key, command)] : [];
        updateEntries({ changed, removed: [entry] });
      }),
    /** Records replies or receipts, each `{ commandId, receivedAt, refusal }`. */
    recordOutcomes: (outcomes) =>
      runExclusive(async () => {
        const unsentById = indexEntries(getEntries().filter(isUnsent));
        const answered = outcomes
          .filter(({ commandId }) => unsentById.has(commandId))
          .map(({ commandId, receivedAt, refusal }) => ({ ...unsentById.get(commandId), receivedAt, refusal }));
        await storeOutcomes(answered);
        updateEntries({ changed: answered });
      }),
    remove: (entries) =>
      runExclusive(async () => {
        await Promise.all(entries.map(async (entry) => (await isStored(entry)) && storage.removeItem(entry.key)));
        updateEntries({ removed: entries });
      }),
  };
};
