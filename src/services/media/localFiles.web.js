import { createStore, del, get, keys, set } from 'idb-keyval';

const blobStore = createStore('mendward-files', 'files');
const objectUrlsByPath = new Map();

export const localFiles = {
  saveFile: async (path, sourceUri) => {
    const response = await fetch(sourceUri);
    if (!response.ok) throw new Error(`File download failed: path=${path} status=${response.status}`);
    const blob = await response.blob();
    await set(path, blob, blobStore);
    return blob.size;
  },
  getFileUri: async (path) => {
    const blob = await get(path, blobStore);
    if (!blob) return null;
    if (!objectUrlsByPath.has(path)) objectUrlsByPath.set(path, URL.createObjectURL(blob));
    return objectUrlsByPath.get(path);
  },
  removeFile: async (path) => {
    await del(path, blobStore);
    URL.revokeObjectURL(objectUrlsByPath.get(path));
    objectUrlsByPath.delete(path);
  },
  listFiles: async (directoryPath) => (await keys(blobStore)).filter((path) => path.startsWith(`${directoryPath}/`)),
};
