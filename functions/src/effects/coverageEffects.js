import { getCoverage, getZonedDate } from '@mendward/domain';

const recordCoverage = async ({ before, after: { id, orgId, hospitalId, machineId } }, { store, now }) => {
  if (before) return;
  const [ticket, machine, organization, contracts] = await Promise.all([
    store.getRow('tickets', id),
    store.getRow('machines', machineId),
    store.getRow('organizations', orgId),
    store.findRows({
      collection: 'contracts',
      where: [
        ['orgId', '==', orgId],
        ['hospitalId', '==', hospitalId],
        ['isArchived', '==', false],
      ],
    }),
  ]);
  store.setRow('tickets', {
    ...ticket,
    coverage: getCoverage(machine, contracts, getZonedDate(now, organization.timeZone)),
  });
};

export const coverageEffects = [{ collection: 'tickets', run: recordCoverage }];
