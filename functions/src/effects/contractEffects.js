import {
  buildVisit,
  checkMachineInService,
  copyHospital,
  copyVisitMachine,
  getRoundDates,
  getZonedDate,
  MAX_MACHINES_PER_VISIT,
  updateVisit,
} from '@mendward/domain';
import { getZonedTime } from '../services/timeZoneService.js';

const VISIT_START_HOUR = 9;

const isReplannable = (visit) => visit.status === 'planned' && !visit.isAttended;

// Returns the machines of each visit that a round still needs, by visit id.
const planRound = (contract, roundDate, machines, fixedVisits) => {
  const roundVisits = fixedVisits.filter((visit) => visit.roundDate === roundDate);
  const coveredIds = new Set(roundVisits.flatMap((visit) => visit.machines.map(({ id }) => id)));
  const remainingMachines = machines.filter(({ id }) => !coveredIds.has(id));

  const machinesByVisitId = new Map();
  for (let partIndex = 0; remainingMachines.length > 0; partIndex += 1) {
    const id = `${contract.id}_${roundDate}_${partIndex}`;
    if (!roundVisits.some((visit) => visit.id === id))
      machinesByVisitId.set(id, remainingMachines.splice(0, MAX_MACHINES_PER_VISIT));
  }
  return machinesByVisitId;
};

// A visit that is done, begun or missed stays as it is. One whose round remains keeps its technician and time.
const planVisits = async ({ after: contract }, { store, now }) => {
  const { id: contractId, orgId } = contract;
  const [{ timeZone }, hospital, visits, ...machineRows] = await Promise.all([
    store.getRow('organizations', orgId),
    store.getRow('hospitals', contract.hospitalId),
    store.findRows({
      collection: 'visits',
      where: [
        ['orgId', '==', orgId],
        ['contractId', '==', contractId],
        ['isArchived', '==', false],
      ],
    }),
    ...contract.machineIds.map((id) => store.getRow('machines', id)),
  ]);
  const today = getZonedDate(now, timeZone);
  const machines = machineRows.filter((machine) => !checkMachineInService(machine)).map(copyVisitMachine);
  const fixedVisits = visits.filter((visit) => !isReplannable(visit));
  const unmatchedVisits = new Map(visits.filter(isReplannable).map((visit) => [visit.id, visit]));

  for (const roundDate of contract.isArchived ? [] : getRoundDates(contract)) {
    for (const [id, visitMachines] of planRound(contract, roundDate, machines, fixedVisits)) {
      if (unmatchedVisits.has(id)) {
        store.setRow('visits', updateVisit(unmatchedVisits.get(id), { machines: visitMachines }));
        unmatchedVisits.delete(id);
      } else if (roundDate >= today) {
        const plannedStart = Math.max(now, getZonedTime(roundDate, timeZone, VISIT_START_HOUR));
        store.setRow(
          'visits',
          buildVisit({
            id,
            orgId,
            contractId,
            roundDate,
            plannedStart,
            machines: visitMachines,
            createdAt: now,
            ...copyHospital(hospital),
          }),
        );
      }
    }
  }
  unmatchedVisits.forEach((visit) => store.setRow('visits', updateVisit(visit, { isArchived: true })));
};

export const contractEffects = [{ collection: 'contracts', run: planVisits }];
