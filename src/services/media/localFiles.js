import { Directory, File, Paths } from 'expo-file-system';

const ROOT_NAME = 'mendward';

// Callers keep relative paths, because an iOS update moves the documents directory.
const getFile = (path) => new File(Paths.document, ROOT_NAME, path);

/** Files that the app keeps on the device, by relative path. */
export const localFiles = {
  /** Copies or downloads `sourceUri` to `path`, and resolves to its size in bytes. */
  saveFile: async (path, sourceUri) => {
    // An interrupted transfer must not leave a partial file under the final name.
    const partialFile = getFile(`${path}.partial`);
    partialFile.parentDirectory.create({ intermediates: true, idempotent: true });
    if (/^https?:/.test(sourceUri)) await File.downloadFileAsync(sourceUri, partialFile, { idempotent: true });
    else await new File(sourceUri).copy(partialFile, { overwrite: true });
    await partialFile.move(getFile(path), { overwrite: true });
    return getFile(path).size;
  },
  /** Resolves to a URI for `path`, or to null if there is no such file. */
  getFileUri: async (path) => {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },
  removeFile: async (path) => {
    const file = getFile(path);
    if (file.exists) file.delete();
  },
  /** Resolves to the paths of the files directly inside `directoryPath`. */
  listFiles: async (directoryPath) => {
    const directory = new Directory(Paths.document, ROOT_NAME, directoryPath);
    return directory.exists ? directory.list().map((file) => `${directoryPath}/${file.name}`) : [];
  },
};
