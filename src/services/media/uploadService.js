import { MINUTE_MS, setUploadState } from '@mendward/domain';
import { createStore } from 'zustand';
import { getUserKey } from '../../config/storageKeys';
import { createPersistedStore } from '../../store/createPersistedStore';
import { createWorker } from '../../utils/createWorker';
import { getUploadDirectory, getUploadPath } from './mediaPaths';

const RETRY_DELAYS_MS = [1, 5, 30].map((minutes) => minutes * MINUTE_MS);
const POLL_INTERVAL_MS = 5000;

/**
 * Uploads the member's files, apart from the outbox so that a large file never holds up a command. The queue is
 * the member's own attachment rows that the server holds as pending.
 */
export const startUploads = async (member, sync, { mediaStore, localFiles, storage, reportError }) => {
  const backoffStore = createPersistedStore(storage, getUserKey(member.id, 'uploadBackoff'), {});
  const progressStore = createStore(() => ({ activeId: null }));
  // Attachments whose file the MediaStore has, but whose "uploaded" command is not stored yet.
  const unrecordedIds = new Set();
  await backoffStore.persist.rehydrate();

  const setState = async (attachment, uploadState) => {
    await sync.send(setUploadState, { attachmentId: attachment.id, uploadState });
    await backoffStore.setState({ [attachment.id]: undefined });
  };

  const recordFailure = async (attachment) => {
    // Being offline uses up no attempt.
    if (!(await sync.probeServer())) return;
    const failureCount = backoffStore.getState()[attachment.id]?.failureCount ?? 0;
    if (failureCount === RETRY_DELAYS_MS.length) {
      await setState(attachment, 'failed');
      return;
    }
    const retryAt = sync.clock.now() + RETRY_DELAYS_MS[failureCount];
    await backoffStore.setState({ [attachment.id]: { failureCount: failureCount + 1, retryAt } });
  };

  const transferFile = async (attachment) => {
    const uri = await localFiles.getFileUri(getUploadPath(member.id, attachment));
    // The file was picked on another of this user's devices.
    if (!uri) return;

    progressStore.setState({ activeId: attachment.id });
    try {
      await mediaStore.put({ key: attachment.storageKey, uri, mimeType: attachment.mimeType });
      unrecordedIds.add(attachment.id);
    } catch {
      await recordFailure(attachment);
    } finally {
      progressStore.setState({ activeId: null });
    }
  };

  const uploadFile = async (attachment) => {
    if (!unrecordedIds.has(attachment.id)) await transferFile(attachment);
    if (!unrecordedIds.has(attachment.id)) return;
    try {
      await setState(attachment, 'uploaded');
      unrecordedIds.delete(attachment.id);
    } catch {
      // The disk is full. The next pass records the upload without a new transfer, and no attempt is used up.
    }
  };

  const isDue = ({ id, uploadState, isLocalOnly }) =>
    uploadState === 'pending' && !isLocalOnly && (backoffStore.getState()[id]?.retryAt ?? 0) <= sync.clock.now();

  const worker = createWorker({
    getItems: () =>
      mediaStore && sync.connectionStore.getState().status === 'online'
        ? sync.getRows('attachments').filter(isDue)
        : [],
    processItem: uploadFile,
    onError: (error) => reportError(error, 'upload'),
    intervalMs: POLL_INTERVAL_MS,
  });
  sync.viewStore.subscribe(worker.wake);

  sync.onSettle(async ({ type, payload }) => {
    if (type !== setUploadState.type || payload.uploadState !== 'uploaded') return;
    const paths = await localFiles.listFiles(getUploadDirectory(member.id));
    await Promise.all(paths.filter((path) => path.includes(payload.attachmentId)).map(localFiles.removeFile));
  });

  return {
    /** `{ failureCount, retryAt }` by attachment id. */
    backoffStore,
    progressStore,
    retryUpload: (attachment) => setState(attachment, 'pending'),
    /** Deletes picked files that will not be sent. */
    discardFiles: (attachments) =>
      Promise.all(attachments.map((attachment) => localFiles.removeFile(getUploadPath(member.id, attachment)))),
    stop: worker.stop,
  };
};
