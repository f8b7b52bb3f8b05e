const ANDROID_MAX_ROW_BYTES = 2 * 1024 * 1024;

/** What a device keeps between runs of the app. Two browser tabs share one. */
export const createDisk = () => ({
  values: new Map(),
  filePaths: new Set(),
  /** The user that Firebase Auth has persisted. */
  authUser: null,
  /** A write fails if it would bring the total length of `values` over this. */
  capacity: Infinity,
  failedWriteCount: 0,
  onWrite: () => {},
});

export const getUsedLength = (disk) => [...disk.values.values()].reduce((total, value) => total + value.length, 0);

/** AsyncStorage over `device.disk`. Operations complete in order, and now and then one is slow. */
export const createSimulatedStorage = ({ random }, device, appProcess) => {
  const { disk } = device;
  let lastOperation = Promise.resolve();

  const enqueueOperation = (runOperation) => {
    const latencyMs = random.nextInt(0, 49) === 0 ? random.nextInt(50, 400) : device.storageLatencyMs;
    const operation = lastOperation.then(() => appProcess.sleep(latencyMs)).then(runOperation);
    lastOperation = operation.catch(() => {});
    return operation;
  };

  const enqueueWrite = (runWrite) =>
    enqueueOperation(() => {
      device.writeCountUntilKill -= 1;
      if (device.writeCountUntilKill >= 0) return runWrite();
      device.kill();
      return new Promise(() => {});
    });

  return {
    getAllKeys: () => enqueueOperation(() => [...disk.values.keys()]),
    getItem: (key) =>
      enqueueOperation(() => {
        const value = disk.values.get(key) ?? null;
        if (device.platform === 'phone' && Buffer.byteLength(value ?? '') > ANDROID_MAX_ROW_BYTES)
          throw new Error(`Row too big to fit into CursorWindow: key=${key}`);
        return value;
      }),
    setItem: (key, value) =>
      enqueueWrite(() => {
        if (getUsedLength(disk) - (disk.values.get(key)?.length ?? 0) + value.length > disk.capacity) {
          disk.failedWriteCount += 1;
          throw Object.assign(new Error(`Database or disk is full: key=${key}`), { code: 'SQLITE_FULL' });
        }
        disk.values.set(key, value);
        disk.onWrite(key, value, device);
      }),
    removeItem: (key) => enqueueWrite(() => disk.values.delete(key)),
  };
};

/** The interface of src/services/media/localFiles.js over `disk`. */
export const createSimulatedFiles = ({ filePaths }) => ({
  getFileUri: async (path) => (filePaths.has(path) ? `file:///${path}` : null),
  removeFile: async (path) => filePaths.delete(path),
  listFiles: async (directoryPath) => [...filePaths].filter((path) => path.startsWith(`${directoryPath}/`)),
});
