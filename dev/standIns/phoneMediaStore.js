import { localFiles } from '../../src/services/media/localFiles';

const getPath = (key) => `media-store/${key}`;

/** A MediaStore in the phone's own file system. Other devices cannot see its files. */
export const createPhoneMediaStore = () => ({
  put: async ({ key, uri }) => {
    await localFiles.saveFile(getPath(key), uri);
    return key;
  },
  url: (key) => localFiles.getFileUri(getPath(key)),
  remove: (key) => localFiles.removeFile(getPath(key)),
});
