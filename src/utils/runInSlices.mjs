// Short enough for a tap to feel immediate, and long enough that timers and progress updates add little.
const SLICE_DURATION_MS = 30;

// Not setImmediate, which is a microtask in React Native and so lets no event or frame through.
const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve));

/**
 * Runs `task`, a generator, in short slices between which the UI can respond. Resolves to its return value, or to null
 * if `signal` aborts first. Between slices, `onProgress` gets the last fraction that `task` yielded.
 */
export const runInSlices = async (task, { signal, onProgress } = {}) => {
  let fraction = 0;
  let sliceEnd = performance.now() + SLICE_DURATION_MS;

  while (!signal?.aborted) {
    const { done, value } = task.next();
    if (done) return value;
    fraction = value ?? fraction;

    if (performance.now() >= sliceEnd) {
      onProgress?.(fraction);
      await yieldToEventLoop();
      sliceEnd = performance.now() + SLICE_DURATION_MS;
    }
  }
  return null;
};
