import { z } from 'zod';
import { refuse } from '../commands/definition.js';
import { idSchema } from '../common/fields.js';
import { TICKET_READ } from '../tickets/ticketAccess.js';
import { transitionTicket } from '../tickets/transitions.js';

export const NOT_YOUR_JOB = refuse('not_your_job', 'This job is not assigned to you.');

export const advanceJob = {
  type: 'job.advance',
  label: 'Job status',
  roles: ['technician'],
  schema: z.object({ ticketId: idSchema, toStatus: z.enum(['en_route', 'on_site', 'in_progress']) }),
  reads: { ticket: TICKET_READ },
  decide: (context) => {
    const { ticket, actor, payload } = context;
    if (ticket.technicianId !== actor.id) return NOT_YOUR_JOB;
    return transitionTicket({ ...ticket, etaMinutes: null, decline: null }, [payload.toStatus], context);
  },
};
