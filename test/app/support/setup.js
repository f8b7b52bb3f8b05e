import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

configure({ asyncUtilTimeout: 10_000 });

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({
  ...require('@gorhom/bottom-sheet/mock'),
  useBottomSheetScrollableCreator: () => undefined,
}));
// FlashList renders nothing until it has been measured, and Jest has no layout.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes) }));
jest.mock('expo-file-system', () => require('./memoryFileSystem'));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-linking', () => ({ createURL: () => 'mendward://' }));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: () => {} }) }));
jest.mock('expo-video', () => ({ useVideoPlayer: () => ({}), VideoView: 'VideoView' }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: jest.fn(() => [{ granted: true }]),
}));
jest.mock('react-native-signature-canvas', () => 'SignatureCanvas');
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
// The app ships as its own build, but jest-expo presents itself as Expo Go.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-location/build/ExpoLocation', () => require('./nativeLocation').ExpoLocation);
jest.mock('expo-task-manager/build/ExpoTaskManager', () => require('./nativeLocation').ExpoTaskManager);

// Jest has no asset registry. map.test.js covers the reader, and the browser tests cover the generated files.
jest.mock('../../../assets/map', () => ({ MAP_PAGE: 'page.html', TILE_PACKS: { world: 'world.pmtiles' } }), {
  virtual: true,
});
jest.mock('../../../src/services/map/openAsset', () => ({
  openAsset: async () => ({ readText: async () => '<!doctype html>' }),
}));
