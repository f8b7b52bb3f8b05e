/** Returns `compute` with its results cached by `getCacheKey(argument)`. The cache is never evicted. */
export const memoize = (compute, getCacheKey = (argument) => argument) => {
  const resultsByKey = new Map();
  return (argument) => {
    const key = getCacheKey(argument);
    if (!resultsByKey.has(key)) resultsByKey.set(key, compute(argument));
    return resultsByKey.get(key);
  };
};
