/**
 * Processes the items that `getItems` returns, one at a time, whenever it is woken and every `intervalMs`. A wake
 * during a pass causes one more pass.
 */
export const createWorker = ({ getItems, processItem, onError, intervalMs }) => {
  let isRunning = false;
  let isPassRequested = false;
  let isStopped = false;

  const wake = async () => {
    isPassRequested = true;
    if (isRunning) return;

    isRunning = true;
    while (isPassRequested && !isStopped) {
      isPassRequested = false;
      for (const item of getItems()) {
        if (!isStopped) await processItem(item).catch(onError);
      }
    }
    isRunning = false;
  };

  const timer = setInterval(wake, intervalMs);
  return {
    wake,
    stop: () => {
      isStopped = true;
      clearInterval(timer);
    },
  };
};
