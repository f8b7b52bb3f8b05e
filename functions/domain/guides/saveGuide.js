import { z } from 'zod';
import { MANAGER_ROLES } from '../access/roles.js';
import { attachmentSchema, insertAttachments } from '../attachments/attachment.js';
import { insertRow, NOT_FOUND, putRow, readOptional, readRequired, refuse, upsertRow } from '../commands/definition.js';
import { idSchema } from '../common/fields.js';
import { MAX_STEP_COUNT } from './answers.js';
import { getGuideImageKey, isGuideImageKey } from './imageKey.js';
import { guideStepsSchema } from './steps.js';

const INVALID_IMAGE = refuse('invalid_image', 'A picture does not belong to this guide.');

const photoSchema = attachmentSchema.refine(({ kind }) => kind === 'photo', 'A step can show a photo, not a video.');

// A pending attachment row puts a picture in its sender's upload queue, with the retries of any other photo.
const insertImageAttachments = (attachments, context) =>
  insertAttachments(attachments, { ticketId: null, hospitalId: null }, context).map(({ collection, row }) =>
    insertRow(collection, { ...row, storageKey: getGuideImageKey(context.actor.orgId, row.id) }),
  );

/** A guide has its model's id, so two managers who work offline cannot give one model two guides. */
export const saveGuide = {
  type: 'guide.save',
  label: 'Save guide',
  roles: MANAGER_ROLES,
  schema: z.object({
    modelId: idSchema,
    steps: guideStepsSchema,
    // Only the pictures that this save adds.
    attachments: z.array(photoSchema).max(MAX_STEP_COUNT).default([]),
  }),
  reads: {
    model: readRequired('machineModels', ({ payload }) => payload.modelId),
    guide: readOptional('guides', ({ payload }) => payload.modelId),
  },
  getUserText: ({ steps }) => steps.map((step, index) => `${index + 1}. ${step.text}`).join('\n'),
  decide: (context) => {
    const { model, guide, actor, payload, now } = context;
    const { steps, attachments } = payload;
    if (model.isArchived) return NOT_FOUND;

    const imageKeys = steps.map((step) => step.imageKey).filter((imageKey) => imageKey !== null);
    if (!imageKeys.every((imageKey) => isGuideImageKey(imageKey, actor.orgId))) return INVALID_IMAGE;
    if (!attachments.every(({ id }) => imageKeys.includes(getGuideImageKey(actor.orgId, id)))) return INVALID_IMAGE;

    return [
      upsertRow('guides', guide, { id: model.id, modelId: model.id, steps, isArchived: false }, { createdAt: now }),
      putRow('machineModels', { ...model, guideId: model.id }),
      ...insertImageAttachments(attachments, context),
    ];
  },
};
