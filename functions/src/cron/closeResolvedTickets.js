import { closeUnconfirmedTicket } from '@mendward/domain';
import { updateMatchingRows } from '../services/bulkUpdateService.js';

export const closeResolvedTickets = {
  schedule: 'every 15 minutes',
  run: (services) => {
    const query = {
      collection: 'tickets',
      where: [
        ['status', '==', 'resolved'],
        ['autoCloseAt', '<=', services.clock.now()],
      ],
      orderBy: ['autoCloseAt', 'asc'],
    };
    return updateMatchingRows(services, query, closeUnconfirmedTicket);
  },
};
