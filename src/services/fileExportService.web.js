import { MINUTE_MS } from '@mendward/domain';

/** Downloads `text` as `fileName`. */
export const shareTextFile = async ({ fileName, text, mimeType }) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
  // The browser reads the URL asynchronously, and no event reports that it has finished.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
};
