import { File, Paths } from 'expo-file-system';
import { createId } from '../../utils/createId';

const downloadBase64 = async (url) => {
  const file = new File(Paths.cache, createId());
  try {
    await File.downloadFileAsync(url, file);
    return await file.base64();
  } finally {
    if (file.exists) file.delete();
  }
};

/** Resolves to the local or remote file at `uri` as a data URL, because iOS does not print `file://` images. */
export const readDataUrl = async (uri, mimeType) => {
  const base64 = await (/^https?:/.test(uri) ? downloadBase64(uri) : new File(uri).base64());
  return `data:${mimeType};base64,${base64}`;
};
