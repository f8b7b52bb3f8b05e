import { z } from 'zod';
import { putRow } from '../commands/definition.js';
import { idSchema } from '../common/fields.js';
import { TICKET_READ } from '../tickets/ticketAccess.js';
import { isTravellingTo } from './ticketEta.js';

export const reportLocationOff = {
  type: 'eta.reportLocationOff',
  label: 'ETA unavailable',
  roles: ['technician'],
  schema: z.object({ ticketId: idSchema }),
  reads: { ticket: TICKET_READ },
  decide: ({ ticket, actor, at }) => {
    // The app sends this by itself, so an outdated report is a no-op rather than a refusal for the user to dismiss.
    if (!isTravellingTo(ticket, actor) || ticket.etaAt > at) return [];
    return [putRow('tickets', { ...ticket, etaMinutes: null, locationOffBy: actor.id })];
  },
};
