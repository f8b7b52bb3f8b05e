/**
 * Returns `value` with every lone surrogate in its strings replaced by U+FFFD. Cutting an emoji in half leaves one,
 * and Firestore fails the whole request that contains it.
 */
export const replaceLoneSurrogates = (value) => {
  if (typeof value === 'string') return value.toWellFormed();
  if (Array.isArray(value)) return value.map(replaceLoneSurrogates);
  if (value === null || typeof value !== 'object' || value instanceof Date) return value;
  return Object.fromEntries(Object.entries(value).map(([key, child]) => [key, replaceLoneSurrogates(child)]));
};
