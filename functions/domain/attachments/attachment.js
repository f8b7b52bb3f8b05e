import { z } from 'zod';
import { insertRow } from '../commands/definition.js';
import { formatCount } from '../common/text.js';

const MEGABYTE = 1024 * 1024;

export const MEDIA_LIMITS = {
  photo: { maxCount: 6, maxBytes: 10 * MEGABYTE, maxEdgePixels: 1920 },
  video: { maxCount: 2, maxBytes: 100 * MEGABYTE, maxSeconds: 60 },
};

const createMediaSchema = (kind, mimeTypes) => {
  const { maxBytes } = MEDIA_LIMITS[kind];
  return z.object({
    id: z.uuid(),
    kind: z.literal(kind),
    mimeType: z.enum(mimeTypes, `This kind of ${kind} file is not supported.`),
    sizeBytes: z
      .int()
      .min(1, `This ${kind} is empty.`)
      .max(maxBytes, `A ${kind} can be at most ${maxBytes / MEGABYTE} MB.`),
  });
};

/** A picked file as a command describes it. */
export const attachmentSchema = z.discriminatedUnion('kind', [
  createMediaSchema('photo', ['image/jpeg']),
  createMediaSchema('video', ['video/mp4', 'video/quicktime', 'video/webm']),
]);

/** Returns how many of `attachments` are of `kind`. */
export const countAttachments = (attachments, kind) =>
  attachments.filter((attachment) => attachment.kind === kind).length;

/** Returns the schema of a command's `attachments` field. */
export const createAttachmentListSchema = ({ minPhotoCount = 0, maxVideoCount = MEDIA_LIMITS.video.maxCount } = {}) =>
  z
    .array(attachmentSchema)
    .refine(
      (list) => countAttachments(list, 'photo') >= minPhotoCount,
      `Add at least ${formatCount(minPhotoCount, 'photo')}.`,
    )
    .refine(
      (list) => countAttachments(list, 'photo') <= MEDIA_LIMITS.photo.maxCount,
      `Add at most ${MEDIA_LIMITS.photo.maxCount} photos.`,
    )
    .refine((list) => countAttachments(list, 'video') <= maxVideoCount, `Add at most ${maxVideoCount} videos.`);

/** Returns the changes that create pending attachment rows for `owner`: `{ ticketId, hospitalId, reportId? }`. */
export const insertAttachments = (attachments, owner, { actor, at }) =>
  attachments.map((attachment, index) =>
    insertRow('attachments', {
      ...attachment,
      reportId: null,
      ...owner,
      index,
      uploaderId: actor.id,
      storageKey: `${actor.orgId}/${owner.hospitalId}/${attachment.id}`,
      uploadState: 'pending',
      createdAt: at,
    }),
  );
