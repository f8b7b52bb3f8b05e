import { useStore } from 'zustand';
import { isUnsent } from '../services/sync/outbox';
import { useRows } from './useRows';
import { useSession } from './useSession';

export const useIsOffline = () => useStore(useSession().sync.connectionStore, (state) => state.status === 'offline');

/** Returns what has not reached the server: unsent commands, refused commands and files. */
export const useSyncStatus = () => {
  const { sync, uploads } = useSession();
  const entries = useStore(sync.outbox.store, (state) => state.entries);
  const attachments = useRows('attachments').rows;

  return {
    isOffline: useIsOffline(),
    unsentEntries: entries.filter(isUnsent),
    refusedEntries: entries.filter((entry) => entry.refusal),
    pendingUploads: attachments.filter((attachment) => attachment.uploadState === 'pending'),
    failedUploads: attachments.filter((attachment) => attachment.uploadState === 'failed'),
    retryEntry: sync.resend,
    dismissEntry: async (entry) => {
      await sync.outbox.remove([entry]);
      await uploads.discardFiles(entry.command.payload.attachments ?? []);
    },
  };
};
