export const getVideoSeconds = (asset) => asset.duration;

/** A browser has no transcoder, so the video is uploaded as picked, within the same length and size limits. */
export const compressVideo = async ({ uri, mimeType }) => ({ uri, mimeType });
