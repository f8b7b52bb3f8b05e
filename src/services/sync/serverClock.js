import { getDeviceKey } from '../../config/storageKeys';

const OFFSET_KEY = getDeviceKey('clockOffset');

/** Returns a clock that corrects the device's time by the last measured offset from the server's. */
export const loadServerClock = async (storage) => {
  let offsetMs = Number(await storage.getItem(OFFSET_KEY)) || 0;
  const toServerTime = (deviceTime) => deviceTime + offsetMs;

  return {
    toServerTime,
    now: () => toServerTime(Date.now()),
    /** `serverTime` was read between the device times `sentAt` and now. An offset that agrees with that is kept. */
    recordServerTime: async (serverTime, sentAt) => {
      const receivedAt = Date.now();
      if (toServerTime(sentAt) <= serverTime && serverTime <= toServerTime(receivedAt)) return;
      offsetMs = serverTime - receivedAt;
      // An offset that cannot be stored is measured again at the next start.
      await storage.setItem(OFFSET_KEY, String(offsetMs)).catch(() => {});
    },
  };
};
