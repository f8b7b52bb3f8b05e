import { importChunkSchema, MANAGER_ROLES } from '@mendward/domain';
import { NO_ACCESS } from '../services/controllerService.js';
import { applyImportWrites } from '../services/importService.js';

/** Applies one chunk of an import's writes. */
export const importRows = {
  schema: importChunkSchema,
  roles: MANAGER_ROLES,
  handle: async ({ input, member }, services) =>
    input.orgId === member.orgId ? applyImportWrites(services, member, input.writes) : NO_ACCESS,
};
