import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { useMapBridge } from '../../src/hooks/useMapBridge';
import { ServicesContext } from '../../src/hooks/useServices';
import { device, resetDevice } from './support/nativeLocation';
import { createLiveCompany, pressControl, renderApp } from './support/renderApp';

const mockPackBytes = Uint8Array.from({ length: 30_000 }, (value, index) => index % 251);

jest.unmock('../../src/services/map/openAsset');
jest.mock('expo-asset', () => ({
  Asset: { fromModule: (name) => ({ downloadAsync: async () => ({ localUri: `file:///bundle/${name}` }) }) },
}));
jest.mock('expo-file-system', () => {
  const fileSystem = require('./support/memoryFileSystem');
  const { FileMode } = jest.requireActual('expo-file-system');
  class File extends fileSystem.File {
    text = async () => `content of ${this.uri}`;

    open(mode) {
      if (mode !== FileMode.ReadOnly) throw new Error(`The app bundle is read-only: mode=${mode}`);
      const handle = { offset: 0, close: () => {} };
      handle.readBytes = (length) => mockPackBytes.slice(handle.offset, handle.offset + length);
      return handle;
    }
  }
  return { ...fileSystem, File, FileMode };
});

const DIRECTIONS_URL_PREFIX = Platform.select({ ios: 'maps://?dirflg=d&daddr=', android: 'geo:0,0?q=' });

const openJobAt = async (hospitalFields) => {
  const company = await createLiveCompany();
  const hospital = await company.addHospital({ name: 'St Luke & Mary', ...hospitalFields });
  const machine = await company.addMachine({ hospitalId: hospital.id, modelId: company.model.id, serial: 'L-1' });
  await company.advanceTo(company.technician, await company.reportFault(company.manager, machine), 'accepted');
  await renderApp(company, company.technician);
  await pressControl(/occlusion alarm/);
};

const queryWebView = () => screen.UNSAFE_queryByType('WebView');

const connectPage = async (scene) => {
  const wrapper = ({ children }) => (
    <ServicesContext value={{ reportError: console.error }}>{children}</ServicesContext>
  );
  const { result, rerender } = renderHook(useMapBridge, { wrapper, initialProps: scene });
  const messages = [];
  result.current.frameRef.current = { postMessage: (text) => messages.push(JSON.parse(text)) };
  const sendFromPage = (message) => act(async () => result.current.handleMessage(JSON.stringify(message)));
  await sendFromPage({ type: 'ready' });
  return { messages, sendFromPage, setScene: rerender };
};

beforeEach(() => {
  resetDevice();
  Linking.openURL.mockResolvedValue(true);
});

test('a job shows the distance and the driving time', async () => {
  Object.assign(device, { permission: 'granted', position: { lat: 37.7793, lng: -122.4193 } });
  await openJobAt({ lat: 37.77409, lng: -122.45375 });
  expect(await screen.findByText(/^(1.9 mi|3.1 km) in a straight line · about 12 min$/)).toBeOnTheScreen();
});

test('the WebView gets the bundled page', async () => {
  await openJobAt({ lat: 37.5, lng: -122.25 });
  expect(queryWebView().props.source).toEqual({ html: 'content of file:///bundle/page.html' });
});

test('the WebView is replaced when the OS kills its process', async () => {
  await openJobAt({ lat: 37.5, lng: -122.25 });
  const killedWebView = queryWebView();
  await act(async () => fireEvent(killedWebView, 'renderProcessGone'));
  expect(queryWebView() === killedWebView).toBe(false);
});

test('Directions opens the maps app at the hospital’s position', async () => {
  await openJobAt({ lat: 37.5, lng: -122.25 });
  await pressControl('Directions');
  expect(Linking.openURL).toHaveBeenLastCalledWith(`${DIRECTIONS_URL_PREFIX}37.5,-122.25`);
});

test('a hospital with no position gets Directions by address, and no map', async () => {
  await openJobAt({ address: '#2 Main St' });
  await pressControl('Directions');
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    `${DIRECTIONS_URL_PREFIX}St%20Luke%20%26%20Mary%2C%20%232%20Main%20St`,
  );
  expect(queryWebView()).toBeNull();
});

test('the page gets the byte range that it asks for', async () => {
  const { messages, sendFromPage } = await connectPage({});
  await sendFromPage({ type: 'read', requestId: 7, packName: 'world', offset: 100, length: 20_000 });
  const base64 = Buffer.from(mockPackBytes.slice(100, 20_100)).toString('base64');
  expect(messages.at(-1)).toEqual({ type: 'bytes', requestId: 7, base64 });
});

test('the page gets a scene only when the scene changes', async () => {
  const { messages, setScene } = await connectPage({ technician: null });
  setScene({ technician: null });
  setScene({ technician: { lat: 1, lng: 2 } });
  expect(messages.map(({ scene }) => scene.technician)).toEqual([null, { lat: 1, lng: 2 }]);
});
