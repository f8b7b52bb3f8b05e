/** The format version of everything stored on the device. Raising it requires a migration. */
const STORAGE_VERSION = 1;

/** Returns the key of a value that belongs to the device. */
export const getDeviceKey = (name) => `mendward:v${STORAGE_VERSION}:${name}`;

/** Returns the key of a value that belongs to one user. */
export const getUserKey = (userId, name) => getDeviceKey(`user:${userId}:${name}`);
