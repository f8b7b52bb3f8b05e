const FIRST_TIMEOUT_MS = 2000;

/**
 * Restarts the listeners that `findLagging()` returns both at a `check` and after a timeout. The timeout doubles until
 * a check finds none, so that a listener on a slow connection can finish.
 */
export const createStallWatchdog = ({ findLagging, restartListener }) => {
  let timer = null;
  let timeoutMs = FIRST_TIMEOUT_MS;

  const reset = () => {
    clearTimeout(timer);
    timer = null;
    timeoutMs = FIRST_TIMEOUT_MS;
  };

  const restartStalled = (suspects) => {
    timer = null;
    timeoutMs *= 2;
    findLagging()
      .filter((subscription) => suspects.includes(subscription))
      .forEach(restartListener);
    check();
  };

  const check = () => {
    const suspects = findLagging();
    if (suspects.length === 0) reset();
    else timer ??= setTimeout(() => restartStalled(suspects), timeoutMs);
  };

  return { check, reset };
};
