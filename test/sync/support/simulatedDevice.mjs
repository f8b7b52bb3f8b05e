import { getAccessKey } from '@mendward/domain';
import { createAppProcess } from './appProcess.mjs';
import { loadApp } from './loadApp.mjs';
import { createSimulatedCaller } from './simulatedCalls.mjs';
import { createSimulatedListeners } from './simulatedListeners.mjs';
import { createDisk, createSimulatedFiles, createSimulatedStorage } from './simulatedStorage.mjs';

const createSimulatedAuth = ({ disk }, appProcess) => {
  let userListener = () => {};
  const setUser = async (user) => {
    await appProcess.sleep(5);
    disk.authUser = user;
    userListener(user);
  };
  return {
    signInAs: ({ id, email }) => setUser({ id, email }),
    signOut: () => setUser(null),
    subscribeToUser: (listener) => {
      userListener = listener;
      appProcess.sleep(5).then(() => listener(disk.authUser));
    },
  };
};

const createSimulatedMediaStore = (simulation, device, appProcess) => ({
  put: async ({ key }) => {
    simulation.uploadAttemptTimes.push(simulation.clock.now);
    await appProcess.sleep(500);
    if (device.network !== 'online' || simulation.isMediaStoreDown) throw new Error(`Upload failed: key=${key}`);
    simulation.uploadedKeys.add(key);
  },
});

// src/services/sessionService.js without the services that need native modules.
const startSession = async (app, member, services) => {
  const [sync, draftStore] = await Promise.all([app.startSync(member, services), app.loadDraftStore(member, services)]);
  await app.discardSentDrafts({ ...services, sync, draftStore });
  const uploads = await app.startUploads(member, sync, services);
  const end = () => Promise.all([uploads.stop(), sync.stop()]);
  return { accessKey: getAccessKey(member), sync, uploads, draftStore, end };
};

/** A phone or browser tab that runs the app's real account, sync, upload and draft services. */
export const createSimulatedDevice = (simulation, member, { platform = 'phone', disk = createDisk() } = {}) => {
  let appProcess;
  disk.authUser = { id: member.id, email: member.email };

  const device = {
    member,
    platform,
    disk,
    /** "online", "offline", "unresponsive" or "loginPage". The OS reports the last two as connected. */
    network: 'online',
    callFaults: [],
    clockSkewMs: 0,
    storageLatencyMs: 1,
    isTokenExpired: false,
    writeCountUntilKill: Infinity,
    onSessionStart: () => {},

    get isRunning() {
      return Boolean(appProcess?.isRunning);
    },
    get session() {
      return device.isRunning ? device.app.useSessionStore.getState().session : null;
    },
    kill: () => {
      device.writeCountUntilKill = Infinity;
      appProcess?.kill();
    },
    /** Kills the app if it is running, and starts it. Resolves once the saved account has been restored. */
    launch: () => {
      appProcess?.kill();
      appProcess = createAppProcess(simulation, device);
      const storage = createSimulatedStorage(simulation, device, appProcess);
      const app = loadApp(platform, { globals: appProcess.globals, storage });
      const services = {
        api: {
          ...createSimulatedAuth(device, appProcess),
          ...createSimulatedListeners(simulation, device, appProcess),
          callFunction: createSimulatedCaller(simulation, device, appProcess),
        },
        storage: app.deviceStorage,
        localFiles: createSimulatedFiles(disk),
        mediaStore: createSimulatedMediaStore(simulation, device, appProcess),
        reportError: (error, operation) => simulation.reportedErrors.push({ error, operation }),
      };
      app.useSessionStore.subscribe(({ session }, previous) => {
        if (session && session !== previous.session) device.onSessionStart(session);
      });
      const account = app.createAccountService({
        ...services,
        startSession: (sessionMember) => startSession(app, sessionMember, services),
      });
      Object.assign(device, { app, services, account });
      return account.restored;
    },
    signIn: (nextMember) => {
      device.member = nextMember;
      return device.services.api.signInAs(nextMember);
    },
    setNetwork: (network) => {
      const wasConnected = device.network !== 'offline';
      device.network = network;
      device.services?.api.schedulePublish();
      if (network === 'offline') device.session?.sync.markOffline();
      else if (!wasConnected) device.session?.sync.resume();
    },
    setTokenExpired: (isTokenExpired) => {
      device.isTokenExpired = isTokenExpired;
      device.services.api.schedulePublish();
    },
    /** Stores a photo as the picker does, and returns its description for a payload. */
    pickPhoto: () => {
      const photo = { id: simulation.createId(), kind: 'photo', mimeType: 'image/jpeg', sizeBytes: 1000 };
      disk.filePaths.add(device.app.getUploadPath(device.member.id, photo));
      return photo;
    },
  };
  return device;
};
