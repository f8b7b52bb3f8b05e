import { getDeviceKey } from '../../config/storageKeys';

const OFFSET_KEY = getDeviceKey('clockOffset');

/** Returns a clock that corrects the device's time by the last measured offset from the server's. */
export const loadServerClock = async (storage) => {
  let offsetMs = Number(await storage.getItem(OFFSET_KEY)) || 0;
  let lastDeviceTime = Date.now();
  const toServerTime = (deviceTime) => deviceTime + offsetMs;

  const setOffset = (nextOffsetMs) => {
    offsetMs = nextOffsetMs;
    // An offset that cannot be stored is measured again at the next start.
    return storage.setItem(OFFSET_KEY, String(offsetMs)).catch(() => {});
  };

  // When the device's clock is set back, the offset absorbs the jump until the server can measure it.
  const readDeviceTime = () => {
    const deviceTime = Date.now();
    if (deviceTime < lastDeviceTime) setOffset(offsetMs + lastDeviceTime - deviceTime);
    lastDeviceTime = deviceTime;
    return deviceTime;
  };

  return {
    toServerTime,
    now: () => toServerTime(readDeviceTime()),
    /** `serverTime` was read between the device times `sentAt` and now. An offset that agrees with that is kept. */
    recordServerTime: async (serverTime, sentAt) => {
      const receivedAt = readDeviceTime();
      if (toServerTime(sentAt) <= serverTime && serverTime <= toServerTime(receivedAt)) return;
      await setOffset(serverTime - receivedAt);
    },
  };
};
