import { randomUUID } from 'node:crypto';
import { getGuideImageKey, saveGuide, setUploadState } from '@mendward/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { describePhoto } from '../../dev/demo/companyDriver.mjs';
import { localFiles } from '../../src/services/media/localFiles';
import { getDownloadDirectory, getDownloadPath } from '../../src/services/media/mediaPaths';
import { createLiveCompany, pressControl, renderApp } from './support/renderApp';

const getRemoteUrl = async (key) => `https://media.example/${key}`;

const expectDownloads = (member, pictures) =>
  waitFor(async () =>
    expect(await localFiles.listFiles(getDownloadDirectory(member.id))).toEqual(
      pictures.map((picture) => getDownloadPath(member.id, picture)),
    ),
  );

const reportWithUploads = async (company, attachments) => {
  const ticket = await company.reportFault(company.nurse, company.machine, { attachments });
  for (const { id } of attachments)
    await company.send(company.nurse, setUploadState, { attachmentId: id, uploadState: 'uploaded' });
  return ticket;
};

const startWithJob = async (url = getRemoteUrl) => {
  const company = await createLiveCompany();
  const photo = describePhoto();
  const video = { ...describePhoto(), kind: 'video', mimeType: 'video/mp4' };
  const ticket = await company.advanceTo(
    company.technician,
    await reportWithUploads(company, [photo, video]),
    'accepted',
  );
  await reportWithUploads(company, [describePhoto()]);
  const services = await renderApp(company, company.technician, { mediaStore: { url } });
  const resolveJob = async () => {
    await company.advanceTo(company.technician, ticket, 'resolved');
    await act(async () => services.api.publishSnapshots());
  };
  return { ...services, technician: company.technician, photo, resolveJob };
};

test('a technician keeps the photos of their own job, but no video and no photo of an offer', async () => {
  const { technician, photo } = await startWithJob();
  await expectDownloads(technician, [photo]);
});

test('the photos of a finished job are pruned', async () => {
  const { technician, photo, resolveJob } = await startWithJob();
  await expectDownloads(technician, [photo]);
  await resolveJob();
  await expectDownloads(technician, []);
});

test('a photo is not pruned while a screen shows it', async () => {
  const { technician, photo, resolveJob } = await startWithJob();
  await pressControl(/occlusion alarm/);
  await screen.findByRole('button', { name: /Photo 1/ });
  await resolveJob();
  await screen.findByText('Finished. The hospital will confirm.');
  await expectDownloads(technician, [photo]);
});

test('a failed download is retried when the connection returns', async () => {
  const url = jest.fn(getRemoteUrl).mockRejectedValueOnce(new Error('Connection lost'));
  const { api, technician, photo } = await startWithJob(url);
  await waitFor(() => expect(url).toHaveBeenCalledTimes(1));
  await act(async () => api.setOnline(false));
  await act(async () => api.setOnline(true));
  await expectDownloads(technician, [photo]);
});

test('sign-out erases the copies', async () => {
  const { account, technician, photo } = await startWithJob();
  await expectDownloads(technician, [photo]);
  await act(account.signOut);
  await expectDownloads(technician, []);
});

test('a download that ends after sign-out leaves no file', async () => {
  let resolveUrl;
  const { account, technician } = await startWithJob(() => new Promise((resolve) => (resolveUrl = resolve)));
  await waitFor(() => expect(resolveUrl).toBeDefined());
  await act(account.signOut);
  await act(async () => resolveUrl('https://media.example/photo'));
  await expectDownloads(technician, []);
});

test('staff keep the pictures of guides', async () => {
  const company = await createLiveCompany();
  const picture = { id: randomUUID(), mimeType: 'image/jpeg' };
  const steps = [
    {
      id: 'start',
      text: 'Is it plugged in?',
      yesNext: 'call',
      noNext: 'fixed',
      imageKey: getGuideImageKey(company.admin.orgId, picture.id),
    },
    { id: 'fixed', text: 'Plug it in.', endResolved: true },
    { id: 'call', text: 'Report the fault.', endResolved: false },
  ];
  await company.send(company.manager, saveGuide, { modelId: company.model.id, steps });
  await renderApp(company, company.nurse, { mediaStore: { url: getRemoteUrl } });
  await expectDownloads(company.nurse, [picture]);
});
