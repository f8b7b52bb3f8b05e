import { setUploadState } from '@mendward/domain';
import { createBrowserMediaStore } from '../../dev/standIns/browserMediaStore.mjs';
import { environment } from '../support/environment.mjs';
import { createPhotoFile } from '../support/photos.mjs';

export const tapEach = async (device, buttonNames) => {
  for (const name of buttonNames) await device.tap(name);
};

export const signForHospital = async (device) => {
  await device.fill({ 'Hospital signatory': 'Nia Nurse' });
  await device.tap('Sign');
  const pad = device.getField('Signature pad');
  await pad.dragTo(pad, { sourcePosition: { x: 30, y: 140 }, targetPosition: { x: 240, y: 50 }, steps: 5 });
  await device.tap('Done');
};

/** Completes the job that is open on a technician's device, with a photo and a signature. */
export const fileReport = async (device, workDone) => {
  await device.tap('Complete');
  await device.fill({ 'Work done': workDone });
  await device.pickFiles('Library', await createPhotoFile());
  await device.getButton('Remove Photo 1').waitFor();
  await signForHospital(device);
  await device.tap('Submit report');
};

/** Uploads a photo for a pending attachment, as the device of `uploader` would. */
export const uploadPhoto = async (company, uploader, attachmentId) => {
  const { storageKey, mimeType } = await company.services.database.getRow('attachments', attachmentId);
  const uri = `data:image/jpeg;base64,${(await createPhotoFile()).buffer.toString('base64')}`;
  await createBrowserMediaStore(environment.getUrl('standIns')).put({ key: storageKey, uri, mimeType });
  await company.send(uploader, setUploadState, { attachmentId, uploadState: 'uploaded' });
};

export const signOut = async (device) => {
  await device.openTab('Profile');
  await tapEach(device, ['Sign out', 'Yes, sign out']);
};

/** Opens New Ticket on a nurse's device, for the test company's machine. */
export const startTicket = (device) => tapEach(device, ['Report an issue', /^Machine:/, /SN N-100/]);

const readStore = ([databaseName, storeName]) =>
  new Promise((resolve) => {
    indexedDB.open(databaseName).onsuccess = ({ target: { result: database } }) => {
      database.transaction(storeName).objectStore(storeName).getAll().onsuccess = ({ target }) =>
        resolve(target.result.map(String));
    };
  });

/** Resolves to everything in the device's key-value storage, as one string. */
export const readStoredText = async (device) =>
  (await device.page.evaluate(readStore, ['keyval-store', 'keyval'])).join('');

export const countStoredFiles = async (device) =>
  (await device.page.evaluate(readStore, ['mendward-files', 'files'])).length;
