import { commentOnTicket, createTicket } from '@mendward/domain';
import { waitFor } from '@testing-library/react-native';
import { describePhoto } from '../../dev/demo/companyDriver.mjs';
import { createPhoneMediaStore } from '../../dev/standIns/phoneMediaStore';
import { localFiles } from '../../src/services/media/localFiles';
import { getUploadPath } from '../../src/services/media/mediaPaths';
import { startSession } from '../../src/services/sessionService';
import { deviceStorage } from '../../src/store/deviceStorage';
import { createId } from '../../src/utils/createId';
import { createMemoryApi } from '../support/memoryApi.mjs';
import { createCompanyWithTicket } from '../support/testCompany.mjs';
import { contentsByUri, Paths } from './support/memoryFileSystem';

const mediaStore = createPhoneMediaStore();

/** Runs `callback(session)` in a new session of the company's nurse. */
const runSession = async (company, { isOnline }, callback) => {
  const api = createMemoryApi(company, company.nurse);
  api.setOnline(isOnline);
  const services = { api, mediaStore, localFiles, storage: deviceStorage, reportError: console.error };
  const session = await startSession(company.nurse, services);
  await callback(session).finally(session.end);
};

const moveDocumentsDirectory = (newUri) => {
  for (const [uri, content] of [...contentsByUri]) {
    contentsByUri.delete(uri);
    contentsByUri.set(uri.replace(Paths.document.uri, newUri), content);
  }
  Paths.document = { uri: newUri };
};

test('a queued photo is uploaded after an app update has moved the documents directory', async () => {
  const company = await createCompanyWithTicket();
  const photo = describePhoto();
  contentsByUri.set('file:///picked.jpg', 'photo bytes');
  await localFiles.saveFile(getUploadPath(company.nurse.id, photo), 'file:///picked.jpg');
  contentsByUri.delete('file:///picked.jpg');
  const payload = { ...company.ticket, ticketId: createId(), attachments: [photo] };
  await runSession(company, { isOnline: false }, ({ sync }) => sync.send(createTicket, payload));

  moveDocumentsDirectory('file:///container-2/Documents');
  await runSession(company, { isOnline: true }, () =>
    waitFor(async () => expect(await company.findRows('attachments')).toMatchObject([{ uploadState: 'uploaded' }])),
  );

  const [{ storageKey }] = await company.findRows('attachments');
  expect(contentsByUri.get(await mediaStore.url(storageKey))).toBe('photo bytes');
});

test('a session starts without the drafts whose command is already queued', async () => {
  const company = await createCompanyWithTicket();
  await runSession(company, { isOnline: false }, async ({ sync, draftStore }) => {
    const sentCommandId = createId();
    await draftStore.setState({ sent: { text: 'Bay 2', sentCommandId }, unsent: { text: 'Bay 3' } });
    await sync.send(commentOnTicket, { ticketId: company.ticket.id, text: 'Bay 2' }, sentCommandId);
  });

  await runSession(company, { isOnline: false }, async ({ draftStore }) => {
    expect(draftStore.getState()).toEqual({ unsent: { text: 'Bay 3' } });
  });
});
