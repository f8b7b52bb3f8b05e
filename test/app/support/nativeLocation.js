// The native halves of expo-location and expo-task-manager, so that tests run both libraries' own JavaScript.
// The preconditions are those of LocationModule.kt, LocationModule.swift and TaskService.java.
import { AppState, Platform } from 'react-native';

const TASK_EVENT_NAME = 'TaskManager.executeTask';
const taskListeners = new Set();

/** The state of the simulated OS. It outlives an app process, as registered tasks do. */
export const device = {};

export const resetDevice = () =>
  Object.assign(device, {
    permission: 'undetermined',
    promptAnswer: 'denied',
    promptCount: 0,
    areServicesEnabled: true,
    position: null,
    optionsByTaskName: new Map(),
  });
resetDevice();

const getPermission = async () => ({ status: device.permission, granted: device.permission === 'granted' });

const toLocation = ({ lat, lng, at = Date.now() }) => ({ coords: { latitude: lat, longitude: lng }, timestamp: at });

export const ExpoLocation = {
  getForegroundPermissionsAsync: getPermission,
  requestForegroundPermissionsAsync: async () => {
    device.promptCount += 1;
    device.permission = await device.promptAnswer;
    return getPermission();
  },
  hasServicesEnabledAsync: async () => device.areServicesEnabled,
  getCurrentPositionAsync: async () => {
    if (!device.position) throw new Error('Current location is unavailable');
    return toLocation(device.position);
  },
  hasStartedLocationUpdatesAsync: async (taskName) => device.optionsByTaskName.has(taskName),
  startLocationUpdatesAsync: async (taskName, options) => {
    if (device.permission !== 'granted') throw new Error('Foreground location permission is missing');
    if (Platform.OS === 'android' && !options.foregroundService) throw new Error('Background permission is missing');
    if (Platform.OS === 'android' && AppState.currentState === 'background')
      throw new Error('A foreground service cannot be started from the background');
    device.optionsByTaskName.set(taskName, options);
  },
  stopLocationUpdatesAsync: async (taskName) => {
    if (!device.optionsByTaskName.delete(taskName)) throw new Error(`Task not found: taskName=${taskName}`);
  },
};

export const ExpoTaskManager = {
  // expo-modules-core uses a module with this property as its own event emitter.
  __expo_module_name__: 'ExpoTaskManager',
  EVENT_NAME: TASK_EVENT_NAME,
  addListener: (eventName, listener) => taskListeners.add(listener),
  notifyTaskFinishedAsync: async () => {},
  unregisterTaskAsync: ExpoLocation.stopLocationUpdatesAsync,
};

const executeTasks = async (body) => {
  for (const taskName of [...device.optionsByTaskName.keys()]) {
    for (const listener of taskListeners) await listener({ ...body, executionInfo: { eventId: 'event', taskName } });
  }
};

/** Delivers one batch of `{ lat, lng, at? }` to each registered task, and resolves when the tasks have finished. */
export const emitLocations = (...samples) =>
  executeTasks({ data: { locations: samples.map(toLocation) }, error: null });

export const emitLocationError = (error) => executeTasks({ data: null, error });
