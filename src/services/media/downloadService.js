import { getGuideImage, getTicketDetailQueries, isUnfinished, MINUTE_MS } from '@mendward/domain';
import { createWorker } from '../../utils/createWorker';
import { getQueryKey } from '../sync/rows';
import { getDownloadDirectory, getDownloadPath } from './mediaPaths';

const RETRY_DELAY_MS = MINUTE_MS;
const POLL_INTERVAL_MS = 20_000;

const getJobPhotos = (member, sync) =>
  sync
    .getRows('tickets')
    .filter((ticket) => ticket.technicianId === member.id && isUnfinished(ticket))
    .map((ticket) => getQueryKey(getTicketDetailQueries(member, ticket.id).attachments))
    .flatMap((queryKey) => sync.queryClient.getQueryData(queryKey) ?? [])
    .filter(({ kind, uploadState }) => kind === 'photo' && uploadState === 'uploaded');

const getGuideImages = (sync) =>
  sync
    .getRows('guides')
    .filter((guide) => !guide.isArchived)
    .flatMap((guide) => guide.steps)
    .filter((step) => step.imageKey)
    .map((step) => getGuideImage(step.imageKey));

/**
 * Keeps local copies of the pictures that must open offline: the photos of a technician's own unfinished jobs, and
 * the guide pictures for staff. `stop` erases them.
 */
export const startDownloads = (member, sync, { mediaStore, localFiles, reportError }) => {
  const directory = getDownloadDirectory(member.id);
  const retryTimesByPath = new Map();
  let isStopped = false;

  const canDownload = (path) =>
    Boolean(mediaStore) &&
    !isStopped &&
    sync.connectionStore.getState().status === 'online' &&
    (retryTimesByPath.get(path) ?? 0) <= Date.now();

  const downloadFile = async (path, { storageKey }) => {
    try {
      await localFiles.saveFile(path, await mediaStore.url(storageKey));
    } catch {
      // Weak signal is the usual cause. Until the retry, screens load the picture from the MediaStore.
      retryTimesByPath.set(path, Date.now() + RETRY_DELAY_MS);
    }
    // Sign-out does not wait for a download, so one that ends later erases its own file.
    if (isStopped) await localFiles.removeFile(path);
  };

  // useAttachmentUri holds a ['uri', attachmentId] query for as long as a screen shows that file.
  const isDisplayed = (path) =>
    sync.queryClient.getQueriesData({ queryKey: ['uri'], type: 'active' }).some(([[, id]]) => path.includes(id));

  const updateDirectory = async (pictures) => {
    const picturesByPath = new Map(pictures.map((picture) => [getDownloadPath(member.id, picture), picture]));
    const savedPaths = new Set(await localFiles.listFiles(directory));
    for (const path of savedPaths) {
      if (!picturesByPath.has(path) && !isDisplayed(path)) await localFiles.removeFile(path);
    }
    for (const [path, picture] of picturesByPath) {
      if (!savedPaths.has(path) && canDownload(path)) await downloadFile(path, picture);
    }
  };

  // Each pass has one item: the whole list of pictures that the directory should hold.
  const worker = createWorker({
    getItems: () => [member.role === 'staff' ? getGuideImages(sync) : getJobPhotos(member, sync)],
    processItem: updateDirectory,
    onError: (error) => reportError(error, 'download'),
    intervalMs: POLL_INTERVAL_MS,
  });
  sync.viewStore.subscribe(worker.wake);
  sync.connectionStore.subscribe(({ status }, previous) => {
    if (status === previous.status) return;
    retryTimesByPath.clear();
    worker.wake();
  });
  worker.wake();

  return {
    stop: async () => {
      isStopped = true;
      worker.stop();
      await Promise.all((await localFiles.listFiles(directory)).map(localFiles.removeFile));
    },
  };
};
