const SAVE_DELAY_MS = 300;
const RETRY_DELAY_MS = 30_000;

/**
 * Calls `save` shortly after `schedule`, once for a burst of calls. While it fails, as on a full disk, it is retried
 * at a slow fixed rate, and only the first failure goes to `onError`.
 */
export const createSaveScheduler = ({ save, onError }) => {
  let timer = null;
  let isFailing = false;
  let isStopped = false;

  const runSave = async () => {
    timer = null;
    try {
      await save();
      isFailing = false;
    } catch (error) {
      if (!isFailing) onError(error);
      isFailing = true;
      schedule();
    }
  };

  const schedule = () => {
    if (!isStopped) timer ??= setTimeout(runSave, isFailing ? RETRY_DELAY_MS : SAVE_DELAY_MS);
  };

  return {
    schedule,
    stop: () => {
      isStopped = true;
      clearTimeout(timer);
    },
  };
};
