// iOS chooses a video's decoder by its file extension.
const EXTENSIONS = { 'image/jpeg': 'jpg', 'video/mp4': 'mp4', 'video/quicktime': 'mov', 'video/webm': 'webm' };

const getFileName = ({ id, mimeType }) => `${id}.${EXTENSIONS[mimeType]}`;

export const getUploadDirectory = (userId) => `${userId}/uploads`;

/** Returns where a picked file waits until the server has it. */
export const getUploadPath = (userId, attachment) => `${getUploadDirectory(userId)}/${getFileName(attachment)}`;

export const getDownloadDirectory = (userId) => `${userId}/downloads`;

/** Returns where a copy of a stored file is kept for offline use. */
export const getDownloadPath = (userId, attachment) => `${getDownloadDirectory(userId)}/${getFileName(attachment)}`;
