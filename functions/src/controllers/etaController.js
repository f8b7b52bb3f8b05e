import {
  estimateMinutes,
  hasPosition,
  idSchema,
  isSampleFresh,
  isTravellingTo,
  NOT_FOUND,
  refuse,
} from '@mendward/domain';
import { z } from 'zod';
import { runUnitOfWork } from '../services/transactionService.js';

const NO_HOSPITAL_POSITION = refuse('no_hospital_position', 'This hospital has no position on the map.');
const NO_RECENT_PING = refuse('no_recent_ping', 'Your phone has not sent a recent location.');

const findLatestPing = async (database, ticketId, technicianId) => {
  const [ping] = await database.findRows({
    collection: 'locationPings',
    where: [
      ['ticketId', '==', ticketId],
      ['technicianId', '==', technicianId],
    ],
    orderBy: ['at', 'desc'],
    limit: 1,
  });
  return ping;
};

/** Writes an ETA from the caller's latest ping on their `en_route` ticket. `version` does not change. */
export const requestEta = {
  roles: ['technician'],
  schema: z.object({ ticketId: idSchema }),
  handle: async ({ input, member }, services) => {
    // Read outside the transaction, so that it does not contend with the next ping.
    const ping = await findLatestPing(services.database, input.ticketId, member.id);
    const { trafficFactor } = await services.database.getRow('organizations', member.orgId);

    return runUnitOfWork(services, async ({ store, now }) => {
      const ticket = await store.getRow('tickets', input.ticketId);
      if (ticket?.orgId !== member.orgId || !isTravellingTo(ticket, member)) return NOT_FOUND;
      if (!hasPosition(ticket.hospital)) return NO_HOSPITAL_POSITION;
      if (!ping || !isSampleFresh(ping, now)) return NO_RECENT_PING;

      const etaMinutes = Math.max(1, Math.round(estimateMinutes(ping, ticket.hospital, trafficFactor)));
      store.setRow('tickets', { ...ticket, etaMinutes, etaAt: Math.min(ping.at, now), locationOffBy: null });
      return { etaMinutes };
    });
  },
};
