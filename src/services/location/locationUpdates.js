import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

// The OS stores this name to relaunch the app, so it never changes.
const TASK_NAME = 'mendward-travel-location';

const TASK_OPTIONS = {
  accuracy: Location.Accuracy.High,
  // Android requires both intervals to pass and iOS ignores timeInterval, so "60 s or 200 m" is applied in JavaScript.
  timeInterval: 10_000,
  distanceInterval: 0,
  // Batches iOS's one update a second while the app is in the background.
  deferredUpdatesInterval: 5000,
  activityType: Location.ActivityType.AutomotiveNavigation,
  // iOS would pause in a traffic jam, and not resume until the app is opened.
  pausesUpdatesAutomatically: false,
  // With these two, "while using the app" permission covers a locked screen and another app in front.
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Location is on',
    notificationBody: 'The hospital sees your arrival time until you tap Arrived.',
  },
};

const toSample = ({ coords, timestamp }) => ({ lat: coords.latitude, lng: coords.longitude, at: timestamp });

/** The device's position updates. A sample is `{ lat, lng, at }`, with `at` in device time. */
export const locationUpdates = {
  /** Call this while the bundle loads: the task manager unregisters a task that has no definition when it fires. */
  setHandlers: ({ onSample, onError }) =>
    defineTask(TASK_NAME, ({ data, error }) => (error ? onError() : onSample(toSample(data.locations.at(-1))))),
  /** Rejects on Android while the app is in the background. Repeating it restarts the foreground service. */
  start: () => Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS),
  stop: async () => {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) await Location.stopLocationUpdatesAsync(TASK_NAME);
  },
  getSample: async () => toSample(await Location.getCurrentPositionAsync({ mayShowUserSettingsDialog: false })),
};
