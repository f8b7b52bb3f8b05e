import { DAY_MS, markNotificationsRead, setUploadState } from '@mendward/domain';
import sharp from 'sharp';
import { SCHEDULED_JOBS } from '../../functions/src/cron/index.js';
import { copyRows } from '../functions/emulatorServices.mjs';
import { createMemoryServices } from '../standIns/memoryServices.mjs';
import { createDemoBackOffice, DEMO_ADMIN } from './backOffice.mjs';
import { addMaintenanceHistory, addRepairHistory } from './history.mjs';
import { addOpenWork } from './openWork.mjs';
import { DEMO_PEOPLE } from './people.mjs';
import { createRandom } from './random.mjs';

const HISTORY_DAY_COUNT = 90;

const uploadReportPhotos = async (company, mediaStore) => {
  const photo = await sharp('dev/demo/repairPhoto.svg').jpeg().toBuffer();
  const uri = `data:image/jpeg;base64,${photo.toString('base64')}`;

  for (const { id, orgId, uploaderId, storageKey, mimeType } of await company.findRows('attachments')) {
    await mediaStore.put({ key: storageKey, uri, mimeType });
    await company.send({ id: uploaderId, orgId }, setUploadState, { attachmentId: id, uploadState: 'uploaded' });
  }
};

const readOldNotifications = async (company, latestTime) => {
  const notifications = await company.findRows('notifications');
  for (const { id, orgId, userId } of notifications.filter(({ at }) => at < latestTime)) {
    await company.send({ id: userId, orgId }, markNotificationsRead, { notificationIds: [id] });
  }
};

export const hasDemoCompany = async ({ database }) => (await database.getRow('memberships', DEMO_ADMIN.id)) !== null;

/** Builds the demo company in memory, by running the real commands on a moved clock. Resolves to its driver. */
export const buildDemoCompany = async ({ auth, mediaStore, now }) => {
  const startTime = now - HISTORY_DAY_COUNT * DAY_MS;
  const services = { ...createMemoryServices(startTime), auth };
  const random = createRandom('demo');

  const company = await createDemoBackOffice(services, random);
  await addMaintenanceHistory(company, random, now - 7 * DAY_MS);
  await addRepairHistory(company, random, startTime, now - 1.2 * DAY_MS);
  await addOpenWork(company, random, now);

  services.clock.time = now;
  await uploadReportPhotos(company, mediaStore);
  await readOldNotifications(company, now - DAY_MS / 4);
  for (const job of Object.values(SCHEDULED_JOBS)) await job.run(services);

  return company;
};

/** Builds the demo company and copies it to the emulators. */
export const seedDemoCompany = async ({ auth, database }, mediaStore) => {
  // An interrupted first run can leave its users behind.
  await auth.deleteUsers(DEMO_PEOPLE.map(({ id }) => id));
  const { services } = await buildDemoCompany({ auth, mediaStore, now: Date.now() });
  services.database.collections.delete('receipts');
  await copyRows(services.database, database);
};
