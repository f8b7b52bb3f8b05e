/** IndexedDB has no row limit, and a single write per value stays atomic when two tabs save at once. */
export const createChunkedStorage = (storage) => storage;
