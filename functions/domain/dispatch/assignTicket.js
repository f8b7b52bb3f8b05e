import { z } from 'zod';
import { MANAGER_ROLES } from '../access/roles.js';
import { readRequired, refuse } from '../commands/definition.js';
import { idSchema, timestampSchema } from '../common/fields.js';
import { ALREADY_TAKEN } from '../jobs/acceptJob.js';
import { copyTechnician } from '../tickets/copies.js';
import { TICKET_READ } from '../tickets/ticketAccess.js';
import { transitionTicket } from '../tickets/transitions.js';

export const TECHNICIAN_READ = readRequired('memberships', ({ payload }) => payload.technicianId);
export const NOT_A_TECHNICIAN = refuse('not_a_technician', 'That person is no longer an active technician.');

/** True when jobs can be given to `member`. */
export const isActiveTechnician = (member) => member.active && member.role === 'technician';

export const assignTicket = {
  type: 'ticket.assign',
  label: 'Assign technician',
  roles: MANAGER_ROLES,
  schema: z.object({
    ticketId: idSchema,
    technicianId: idSchema,
    version: z.int(),
    plannedStart: timestampSchema.nullable().default(null),
  }),
  reads: {
    ticket: TICKET_READ,
    technician: TECHNICIAN_READ,
  },
  decide: (context) => {
    const { ticket, technician, payload } = context;
    if (!isActiveTechnician(technician)) return NOT_A_TECHNICIAN;
    if (ticket.status !== 'cancelled') {
      if (ticket.technicianId === technician.id) return [];
      if (ticket.technicianId !== null || ticket.version !== payload.version) return ALREADY_TAKEN;
    }
    return transitionTicket({ ...ticket, ...copyTechnician(technician) }, ['assigned'], context, {
      type: 'assign',
      summary: `Assigned to ${technician.displayName}`,
    });
  },
};
