import { commandSchema, MAX_BATCH_SIZE } from '@mendward/domain';
import { z } from 'zod';
import { applyCommandBatch } from '../services/commandService.js';
import { NOT_SIGNED_IN } from '../services/controllerService.js';

export const applyCommands = {
  schema: z.object({
    userId: z.string().max(128),
    commands: z.array(commandSchema).max(MAX_BATCH_SIZE, `Send at most ${MAX_BATCH_SIZE} changes at once.`),
  }),
  handle: async ({ input, user }, services) => {
    // On a shared phone, the token can change to the next user's while the previous user's batch is being sent.
    if (input.userId !== user.id) return NOT_SIGNED_IN;

    const result = await applyCommandBatch(services, user.id, input.commands);
    return { ...result, serverTime: services.clock.now() };
  },
};
