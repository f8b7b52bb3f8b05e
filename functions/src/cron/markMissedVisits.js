import { isVisitMissed, putRow, updateVisit } from '@mendward/domain';
import { updateMatchingRows } from '../services/bulkUpdateService.js';

const markIfMissed = async (visit, { store, now }) => {
  const { timeZone } = await store.getRow('organizations', visit.orgId);
  return isVisitMissed(visit, now, timeZone) ? [putRow('visits', updateVisit(visit, { status: 'missed' }))] : [];
};

export const markMissedVisits = {
  schedule: 'every 60 minutes',
  run: (services) => {
    const where = [
      ['status', '==', 'planned'],
      ['isAttended', '==', false],
      ['isArchived', '==', false],
      ['plannedStart', '<', services.clock.now()],
    ];
    return updateMatchingRows(
      services,
      { collection: 'visits', where, orderBy: ['plannedStart', 'asc'] },
      markIfMissed,
    );
  },
};
