import { getAccessKey } from '@mendward/domain';
import { startAlerts } from './alertService';
import { watchConnectivity } from './connectivityService';
import { discardSentDrafts, loadDraftStore } from './draftService';
import { startLocationSharing } from './location/locationService';
import { preloadMapAssets } from './map/mapAssets';
import { startDownloads } from './media/downloadService';
import { startUploads } from './media/uploadService';
import { preloadScanner } from './scannerService';
import { startSync } from './sync/syncService';

/** Starts everything that runs for one member with one level of access. `end` stops it and erases the cache. */
export const startSession = async (member, services) => {
  const [sync, draftStore] = await Promise.all([startSync(member, services), loadDraftStore(member, services)]);
  await discardSentDrafts({ ...services, sync, draftStore });
  const uploads = await startUploads(member, sync, services);
  const downloads = startDownloads(member, sync, services);
  const alerts = startAlerts(member, sync, services);
  const location = startLocationSharing(member, sync, services);
  const connectivity = watchConnectivity(sync);
  preloadScanner(member, sync);
  preloadMapAssets(member);

  return {
    accessKey: getAccessKey(member),
    sync,
    uploads,
    alerts,
    location,
    draftStore,
    end: () => Promise.all([connectivity, location, alerts, downloads, uploads, sync].map((service) => service.stop())),
  };
};
