/** Timers in virtual time. `now` moves only when `runNextTimer` is called. */
export const createVirtualClock = (startTime) => {
  // Latest first, so that the next timer is at the end.
  const timers = [];

  const addTimer = (timer, delayMs = 0) => {
    timer.dueAt = clock.now + Math.max(delayMs, 0);
    timers.splice(timers.findLastIndex(({ dueAt }) => dueAt > timer.dueAt) + 1, 0, timer);
    return timer;
  };

  const clock = {
    now: startTime,
    setTimeout: (callback, delayMs) => addTimer({ callback, intervalMs: null, isCleared: false }, delayMs),
    setInterval: (callback, intervalMs) => addTimer({ callback, intervalMs, isCleared: false }, intervalMs),
    clearTimer: (timer) => {
      if (timer) timer.isCleared = true;
    },
    runNextTimer: () => {
      let timer = timers.pop();
      while (timer.isCleared) timer = timers.pop();
      clock.now = timer.dueAt;
      if (timer.intervalMs !== null) addTimer(timer, timer.intervalMs);
      timer.callback();
    },
  };
  return clock;
};
