const path = require('node:path');

const NAVY = '#0f172a';
const APP_ID = process.env.MENDWARD_APP_ID ?? 'com.mendward.app';
const CAMERA_PERMISSION = 'Mendward uses the camera to scan machine labels and to photograph faults and repairs.';
const MICROPHONE_PERMISSION = 'Mendward records sound with a video, so that the technician can hear the fault.';
const LOCATION_PERMISSION =
  'While you travel to a job, Mendward uses your location to tell the hospital when you will arrive.';

// Absolute, because dev/ shares this configuration from another directory.
const resolvePath = (file) => path.join(__dirname, file);

module.exports = {
  name: 'Mendward',
  slug: 'mendward',
  version: require('./package.json').version,
  scheme: 'mendward',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: NAVY,
  icon: resolvePath('assets/icon.png'),
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    // A restored backup would bring one user's cached rows and outbox to another phone.
    allowBackup: false,
    // expo-task-manager delivers locations through persisted jobs, which Android refuses without this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    adaptiveIcon: { foregroundImage: resolvePath('assets/adaptive-icon.png'), backgroundColor: NAVY },
  },
  web: { favicon: resolvePath('assets/mark.png') },
  plugins: [
    'expo-font',
    'expo-image',
    'expo-video',
    '@react-native-community/datetimepicker',
    'react-native-compressor',
    resolvePath('plugins/withLargeAsyncStorage.js'),
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: resolvePath('assets/mark.png'), imageWidth: 128, backgroundColor: NAVY }],
    ['expo-camera', { cameraPermission: CAMERA_PERMISSION, microphonePermission: MICROPHONE_PERMISSION }],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: MICROPHONE_PERMISSION,
        photosPermission: 'Mendward attaches the photos and videos that you choose to a ticket or report.',
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PERMISSION,
        locationAlwaysAndWhenInUsePermission: LOCATION_PERMISSION,
        locationAlwaysPermission: LOCATION_PERMISSION,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
  ],
};
