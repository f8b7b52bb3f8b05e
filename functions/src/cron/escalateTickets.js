import { MINUTE_MS, putRow, UNFINISHED_STATUSES } from '@mendward/domain';
import { updateMatchingRows } from '../services/bulkUpdateService.js';

const ACCEPTANCE_TIMEOUT_MS = 15 * MINUTE_MS;

// Setting the flag sends the notification, in the same transaction, so each is sent once.
const flagTickets = (services, flag, filters, [timeField, latestTime]) => {
  const where = [[flag, '==', false], ...filters, [timeField, '<=', latestTime]];
  return updateMatchingRows(services, { collection: 'tickets', where, orderBy: [timeField, 'asc'] }, (ticket) => [
    putRow('tickets', { ...ticket, [flag]: true }),
  ]);
};

export const escalateTickets = {
  schedule: 'every 1 minutes',
  run: async (services) => {
    const now = services.clock.now();
    const unacceptedCritical = [
      ['priority', '==', 'critical'],
      ['status', 'in', ['open', 'assigned']],
    ];
    await flagTickets(services, 'isEscalated', unacceptedCritical, ['createdAt', now - ACCEPTANCE_TIMEOUT_MS]);
    await flagTickets(services, 'isBreachNotified', [['status', 'in', UNFINISHED_STATUSES]], ['slaDueAt', now - 1]);
  },
};
