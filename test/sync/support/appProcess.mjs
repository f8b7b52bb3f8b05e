/**
 * One run of the app on `device`. All its I/O completes through its timers, so once it is killed none of its code
 * runs again.
 */
export const createAppProcess = ({ clock, random }, device) => {
  const timers = [];
  const killListeners = [];

  const createScheduler = (methodName) => (callback, delayMs) => {
    if (!appProcess.isRunning) return undefined;
    const timer = clock[methodName](callback, delayMs);
    timers.push(timer);
    return timer;
  };
  const setTimeout = createScheduler('setTimeout');

  const appProcess = {
    isRunning: true,
    globals: {
      Date: { now: () => clock.now + device.clockSkewMs },
      crypto: { getRandomValues: (bytes) => bytes.map(() => random.nextInt(0, 255)) },
      setTimeout,
      setInterval: createScheduler('setInterval'),
      clearTimeout: clock.clearTimer,
      clearInterval: clock.clearTimer,
    },
    sleep: (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)),
    onKill: (listener) => killListeners.push(listener),
    kill: () => {
      appProcess.isRunning = false;
      timers.forEach(clock.clearTimer);
      killListeners.splice(0).forEach((listener) => listener());
    },
  };
  return appProcess;
};
