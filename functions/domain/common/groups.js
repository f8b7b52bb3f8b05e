/** Adds `row` to `groups`, a map from each key to its rows, unless `key` is falsy. */
export const addToGroup = (groups, key, row) => {
  if (!key) return;
  if (groups.has(key)) groups.get(key).push(row);
  else groups.set(key, [row]);
};

/** Returns a map from each key to its rows. Rows whose key is falsy are left out. */
export const groupByKey = (rows, getKey) => {
  const groups = new Map();
  for (const row of rows) addToGroup(groups, getKey(row), row);
  return groups;
};
