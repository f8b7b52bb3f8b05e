import './disableMetadataLookup.mjs';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createFirestoreDatabase } from '../../functions/src/services/firestoreDatabase.js';
import { createInAppPush } from '../standIns/inAppPush.mjs';
import { createInboxMailer } from '../standIns/inbox.mjs';

const COPY_BATCH_SIZE = 400;

/** Returns server services, for use in this process, that are connected to the emulators of `environment`. */
export const createEmulatorServices = ({ host, ports, projectId, getUrl }) => {
  process.env.FIRESTORE_EMULATOR_HOST = `${host}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${host}:${ports.auth}`;
  const app = initializeApp({ projectId }, projectId);

  return {
    database: createFirestoreDatabase(getFirestore(app)),
    auth: getAuth(app),
    mailer: createInboxMailer(() => getUrl('standIns')),
    push: createInAppPush(),
    clock: { now: Date.now },
    logger: console,
  };
};

/** Copies every row of a memory database into `database`. */
export const copyRows = async (memoryDatabase, database) => {
  for (const [collection, rowsById] of memoryDatabase.collections) {
    const rows = [...rowsById.values()];
    for (let start = 0; start < rows.length; start += COPY_BATCH_SIZE) {
      await database.runTransaction(async (transaction) => {
        rows.slice(start, start + COPY_BATCH_SIZE).forEach((row) => transaction.setRow(collection, row));
      });
    }
  }
};
