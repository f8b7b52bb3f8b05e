import { attachmentSchema, MEDIA_LIMITS, parseInput } from '@mendward/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { createId } from '../../utils/createId';
import { UserError } from '../../utils/errors';
import { localFiles } from './localFiles';
import { getUploadPath } from './mediaPaths';
import { compressVideo, getVideoSeconds } from './videoCompression';

const JPEG_QUALITY = 0.8;

/** Scales a photo down to `maxEdgePixels`. Re-encoding applies its EXIF orientation and drops all metadata. */
const compressPhoto = async ({ uri, width, height }) => {
  const { maxEdgePixels } = MEDIA_LIMITS.photo;
  const context = ImageManipulator.manipulate(uri);

  if (Math.max(width, height) > maxEdgePixels) {
    context.resize(width >= height ? { width: maxEdgePixels } : { height: maxEdgePixels });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { ...saved, mimeType: 'image/jpeg' };
};

const compressAsset = async (asset) => {
  if (asset.type !== 'video') {
    return compressPhoto(asset).catch((cause) => {
      throw new UserError('That picture cannot be read. Choose a JPEG or PNG photo.', { cause });
    });
  }
  const { maxSeconds } = MEDIA_LIMITS.video;
  if (Math.floor(getVideoSeconds(asset)) > maxSeconds)
    throw new UserError(`A video can be at most ${maxSeconds} seconds long.`);
  return compressVideo(asset);
};

export const getAssetKind = (asset) => (asset.type === 'video' ? 'video' : 'photo');

/**
 * Opens the camera or the library, and resolves to the picked assets.
 * @param {{ source: 'camera'|'library', mediaTypes: ('images'|'videos')[], allowsMultipleSelection?: boolean }} options
 */
export const pickAssets = async ({ source, mediaTypes, allowsMultipleSelection = true }) => {
  const options = { mediaTypes, videoMaxDuration: MEDIA_LIMITS.video.maxSeconds };
  if (source === 'library') {
    return (await ImagePicker.launchImageLibraryAsync({ ...options, allowsMultipleSelection })).assets ?? [];
  }
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new UserError('The camera is switched off for Mendward. Choose from your library instead.');
  return (await ImagePicker.launchCameraAsync(options)).assets ?? [];
};

/** Compresses a picked asset into the app's own directory, and resolves to its description for a command. */
export const importAsset = async (userId, asset) => {
  const { uri, mimeType } = await compressAsset(asset);
  const file = { id: createId(), kind: getAssetKind(asset), mimeType };
  const path = getUploadPath(userId, file);
  const { data, refusal } = parseInput(attachmentSchema, { ...file, sizeBytes: await localFiles.saveFile(path, uri) });
  if (refusal) {
    await localFiles.removeFile(path);
    throw new UserError(refusal.message);
  }
  return data;
};
