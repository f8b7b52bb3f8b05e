import { z } from 'zod';
import { ROLES } from '../access/roles.js';
import { NOT_FOUND, putRow, readRequired } from '../commands/definition.js';
import { idSchema } from '../common/fields.js';

export const setUploadState = {
  type: 'attachment.setUploadState',
  label: 'Photo or video',
  roles: ROLES,
  schema: z.object({ attachmentId: idSchema, uploadState: z.enum(['pending', 'uploaded', 'failed']) }),
  reads: { attachment: readRequired('attachments', ({ payload }) => payload.attachmentId) },
  decide: ({ attachment, actor, payload }) => {
    if (attachment.uploaderId !== actor.id) return NOT_FOUND;
    if (attachment.uploadState === 'uploaded') return [];
    return [putRow('attachments', { ...attachment, uploadState: payload.uploadState })];
  },
};
