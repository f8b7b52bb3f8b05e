import { UserError } from '../../utils/errors';

const LONG_EDGE_720P = 1280;

export const getVideoSeconds = (asset) => asset.duration / 1000;

/** Re-encodes a video to at most 720p. The picker can do this itself only on iOS. */
export const compressVideo = async (asset) => {
  // Loaded on use: the module throws on import in a client that lacks its native code, such as Expo Go.
  const { Video } = require('react-native-compressor');
  const uri = await Video.compress(asset.uri, {
    compressionMethod: 'auto',
    maxSize: LONG_EDGE_720P,
    minimumFileSizeForCompress: 0,
  }).catch(() => asset.uri);
  // On iOS a failed export resolves with the original file instead of rejecting.
  if (uri === asset.uri) throw new UserError('That video cannot be converted. Record it again, or add a photo.');
  return { uri, mimeType: 'video/mp4' };
};
