import { z } from 'zod';
import { MANAGER_ROLES } from '../access/roles.js';
import { archiveRow, readRequired, refuse } from '../commands/definition.js';
import { idSchema } from '../common/fields.js';
import { UNFINISHED_STATUSES } from '../tickets/status.js';

export const HOSPITAL_HAS_OPEN_TICKETS = refuse('has_open_tickets', 'A hospital with open tickets cannot be deleted.');

export const deleteHospital = {
  type: 'hospital.delete',
  label: 'Delete hospital',
  roles: MANAGER_ROLES,
  schema: z.object({ id: idSchema }),
  reads: { hospital: readRequired('hospitals', ({ payload }) => payload.id) },
  decide: ({ hospital, now }) => [archiveRow('hospitals', hospital, now)],
  guard: async ({ hospital, findRows }) => {
    const where = [
      ['hospitalId', '==', hospital.id],
      ['status', 'in', UNFINISHED_STATUSES],
    ];
    const openTickets = await findRows({ collection: 'tickets', where, limit: 1 });
    return openTickets.length > 0 ? HOSPITAL_HAS_OPEN_TICKETS : null;
  },
};
