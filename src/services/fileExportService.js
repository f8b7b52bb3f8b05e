import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Writes `text` to `fileName` in the cache directory, and opens the share sheet for that file. */
export const shareTextFile = async ({ fileName, text, mimeType }) => {
  const file = new File(Paths.cache, fileName);
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
};
