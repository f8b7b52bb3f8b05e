import {
  buildVisit,
  checkMachineInService,
  copyHospital,
  copyVisitMachine,
  findNearestRound,
  getRoundDates,
  getZonedDate,
  MAX_MACHINES_PER_VISIT,
  updateVisit,
} from '@mendward/domain';
import { findAssignedTechnicians, notifyMembers } from '../services/notificationService.js';
import { getZonedTime } from '../services/timeZoneService.js';
import { findHospitalContracts } from './coverageEffects.js';

const VISIT_START_HOUR = 9;

const isReplannable = (visit) => visit.status === 'planned' && !visit.isAttended;

// Returns the machines of each visit that a round still needs, by visit id.
const planRound = (contract, roundDate, machines, roundVisits) => {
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

const removeVisits = async (visits, context) => {
  const { store } = context;
  for (const visit of visits) store.setRow('visits', updateVisit(visit, { isArchived: true }));

  const oneVisitPerTechnician = new Map(visits.map((visit) => [visit.technicianId, visit])).values();
  for (const visit of oneVisitPerTechnician) {
    const message = {
      title: 'Visits were taken off your schedule',
      body: `The contract with ${visit.hospital.name} changed`,
      hospitalId: visit.hospitalId,
      visitId: visit.id,
    };
    notifyMembers(context, await findAssignedTechnicians(store, visit), message);
  }
};

// A visit that is done, begun or missed stays as it is, and stands for the round nearest to it. A planned visit whose
// round remains keeps its technician and time.
const planVisits = async ({ after: contract }, context) => {
  const { store, now } = context;
  const { id: contractId, orgId } = contract;
  const [{ timeZone }, hospital, visits, ...machineRows] = await Promise.all([
    store.getRow('organizations', orgId),
    store.getRow('hospitals', contract.hospitalId),
    store.findRows({
      collection: 'visits',
      where: [
        ['orgId', '==', orgId],
        ['contractId', '==', contractId],
      ],
    }),
    ...contract.machineIds.map((id) => store.getRow('machines', id)),
  ]);
  const today = getZonedDate(now, timeZone);
  const machines = machineRows.filter((machine) => !checkMachineInService(machine)).map(copyVisitMachine);
  const roundDates = contract.isArchived ? [] : getRoundDates(contract);
  const fixedVisits = visits
    .filter((visit) => !isReplannable(visit))
    .map((visit) => ({ ...visit, roundDate: findNearestRound(contract, roundDates, visit.roundDate) }));
  const unmatchedVisits = new Map(visits.filter(isReplannable).map((visit) => [visit.id, visit]));

  for (const roundDate of roundDates) {
    const roundVisits = fixedVisits.filter((visit) => visit.roundDate === roundDate);
    for (const [id, visitMachines] of planRound(contract, roundDate, machines, roundVisits)) {
      const existingVisit = unmatchedVisits.get(id);
      unmatchedVisits.delete(id);
      if (existingVisit && !existingVisit.isArchived) {
        store.setRow('visits', updateVisit(existingVisit, { machines: visitMachines }));
      } else if (roundDate >= today) {
        const plannedStart = Math.max(now, getZonedTime(roundDate, timeZone, VISIT_START_HOUR));
        const fields = { id, orgId, contractId, roundDate, plannedStart, machines: visitMachines, isArchived: false };
        store.setRow('visits', buildVisit({ createdAt: now, ...existingVisit, ...fields, ...copyHospital(hospital) }));
      }
    }
  }
  await removeVisits(
    [...unmatchedVisits.values()].filter((visit) => !visit.isArchived),
    context,
  );
};

const planReinstatedMachine = async ({ before, after: machine }, context) => {
  if (before?.status !== 'retired' || checkMachineInService(machine)) return;

  for (const contract of await findHospitalContracts(context.store, machine)) {
    if (contract.machineIds.includes(machine.id)) await planVisits({ after: contract }, context);
  }
};

export const contractEffects = [
  { collection: 'contracts', run: planVisits },
  { collection: 'machines', run: planReinstatedMachine },
];
