import { act, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { Video } from 'react-native-compressor';
import { contentsByUri } from './support/memoryFileSystem';
import { createLiveCompany, pressControl, renderApp } from './support/renderApp';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('react-native-compressor', () => ({ Video: { compress: jest.fn() } }));

const PICKED_URI = 'file:///picked.mov';
const COMPRESSED_URI = 'file:///compressed.mp4';

const openNewTicket = async () => {
  const company = await createLiveCompany();
  await renderApp(company, company.nurse);
  for (const name of ['Report an issue', /^Machine:/, /SN N-100/]) await pressControl(name);
  await pressControl('Odd noise', 'radio');
  return company;
};

const pickVideo = ({ durationMs = 5000, sizeBytes = 1000, compression = Promise.resolve(COMPRESSED_URI) }) => {
  contentsByUri.set(COMPRESSED_URI, { length: sizeBytes });
  Video.compress.mockReturnValue(compression);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ type: 'video', uri: PICKED_URI, duration: durationMs }],
  });
  return pressControl('Library');
};

test.each([
  [{ durationMs: 61_000 }, 'A video can be at most 60 seconds long.'],
  [{ sizeBytes: 100 * 1024 * 1024 + 1 }, 'A video can be at most 100 MB.'],
  [{ compression: Promise.resolve(PICKED_URI) }, 'That video cannot be converted. Record it again, or add a photo.'],
])('a video with %j is refused: %s', async (video, message) => {
  await openNewTicket();
  await pickVideo(video);
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('Submit waits for a video that is still being compressed', async () => {
  const company = await openNewTicket();
  let finishCompression;
  await pickVideo({ compression: new Promise((resolve) => (finishCompression = resolve)) });
  await pressControl('Submit');
  await act(async () => finishCompression(COMPRESSED_URI));

  await waitFor(async () => expect(await company.findRows('attachments')).toMatchObject([{ kind: 'video' }]));
});

test('a denied camera points to the library', async () => {
  await openNewTicket();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await pressControl('Take photo');

  expect(await screen.findByText(/Choose from your library instead/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Library' })).toBeEnabled();
});
