import { idSchema } from '../common/fields.js';

/** Returns the storage key of a step's picture. */
export const getGuideImageKey = (orgId, imageId) => `${orgId}/guides/${imageId}`;

/** Returns the stored picture at `imageKey` in the shape of an attachment. */
export const getGuideImage = (imageKey) => ({
  id: imageKey.split('/').at(-1),
  kind: 'photo',
  mimeType: 'image/jpeg',
  storageKey: imageKey,
  uploadState: 'uploaded',
});

/** True when `imageKey` is exactly the key of a guide picture in the organization `orgId`. */
export const isGuideImageKey = (imageKey, orgId) => {
  const { id } = getGuideImage(imageKey);
  return idSchema.safeParse(id).success && imageKey === getGuideImageKey(orgId, id);
};
