import { getCoverage, getZonedDate } from '@mendward/domain';

/** Returns the contracts of the hospital that a ticket or machine belongs to. */
export const findHospitalContracts = (store, { orgId, hospitalId }) =>
  store.findRows({
    collection: 'contracts',
    where: [
      ['orgId', '==', orgId],
      ['hospitalId', '==', hospitalId],
      ['isArchived', '==', false],
    ],
  });

const recordCoverage = async ({ before, after: { id, orgId, hospitalId, machineId } }, { store, now }) => {
  if (before) return;
  const [ticket, machine, organization, contracts] = await Promise.all([
    store.getRow('tickets', id),
    store.getRow('machines', machineId),
    store.getRow('organizations', orgId),
    findHospitalContracts(store, { orgId, hospitalId }),
  ]);
  store.setRow('tickets', {
    ...ticket,
    coverage: getCoverage(machine, contracts, getZonedDate(now, organization.timeZone)),
  });
};

export const coverageEffects = [{ collection: 'tickets', run: recordCoverage }];
