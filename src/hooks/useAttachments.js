import { countAttachments, MEDIA_LIMITS } from '@mendward/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { getDownloadPath, getUploadPath } from '../services/media/mediaPaths';
import { getAssetKind, importAsset, pickAssets } from '../services/media/pickerService';
import { UserError } from '../utils/errors';
import { useAction } from './useAction';
import { runFormTask } from './useSchemaForm';
import { useServices } from './useServices';
import { useMember, useSession } from './useSession';
import { useIsOffline } from './useSyncStatus';

/** Returns `resolveUri(attachment)`, which prefers a copy on the device and resolves to null if there is no file. */
export const useUriResolver = () => {
  const { localFiles, mediaStore } = useServices();
  const userId = useMember().id;

  return async (attachment) => {
    const localUri =
      (await localFiles.getFileUri(getDownloadPath(userId, attachment))) ??
      (await localFiles.getFileUri(getUploadPath(userId, attachment)));
    if (localUri) return localUri;
    return attachment.uploadState === 'uploaded' && mediaStore ? mediaStore.url(attachment.storageKey) : null;
  };
};

/** Returns a URI that displays `attachment`, if its file can be reached. */
export const useAttachmentUri = (attachment) => {
  const resolveUri = useUriResolver();
  const options = {
    queryKey: ['uri', attachment.id, attachment.uploadState, useIsOffline()],
    queryFn: () => resolveUri(attachment),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { isTransient: true },
  };
  return useQuery(options, useSession().sync.queryClient).data;
};

/** Returns the upload's state in words (null once it is uploaded), and `retry` if this user can retry it. */
export const useUploadStatus = (attachment) => {
  const { mediaStore } = useServices();
  const { uploads } = useSession();
  const isOwn = attachment.uploaderId === useMember().id;
  const isActive = useStore(uploads.progressStore, (state) => state.activeId === attachment.id);
  const backoff = useStore(uploads.backoffStore, (state) => state[attachment.id]);

  if (attachment.uploadState === 'failed')
    return { label: 'Failed', retry: isOwn ? () => uploads.retryUpload(attachment) : null };
  if (attachment.uploadState !== 'pending') return { label: null };
  if (!mediaStore) return { label: isOwn ? 'On this phone only' : 'On the sender’s phone' };
  if (!isOwn) return { label: 'Not here yet' };
  if (isActive) return { label: 'Uploading' };
  return { label: backoff ? 'Will retry' : 'Waiting' };
};

/** Returns an action that picks media and appends each file to the `attachments` field of `form`. */
export const useAddMedia = (form) => {
  const userId = useMember().id;

  const addMedia = async (pickerOptions) => {
    let firstError = null;
    for (const asset of await pickAssets(pickerOptions)) {
      const kind = getAssetKind(asset);
      const { maxCount } = MEDIA_LIMITS[kind];
      try {
        if (countAttachments(form.getFieldValue('attachments'), kind) >= maxCount) {
          throw new UserError(`You can add at most ${maxCount} ${kind}s.`);
        }
        const attachment = await importAsset(userId, asset);
        form.setFieldValue('attachments', (attachments) => [...attachments, attachment]);
      } catch (error) {
        // One refused file must not cost the user the others that they picked.
        firstError ??= error;
      }
    }
    if (firstError) throw firstError;
  };
  return useAction((pickerOptions) => runFormTask(form, () => addMedia(pickerOptions)));
};
