import { isDeepStrictEqual } from 'node:util';
import {
  checkMachineInService,
  copyHospital,
  copyMachine,
  copyTechnician,
  copyVisitMachine,
  getModelName,
  isMachineServiced,
  UNFINISHED_STATUSES,
  updateVisit,
} from '@mendward/domain';
import { updateRowsAfterCommit } from '../services/bulkUpdateService.js';

const OUTSTANDING_STATUSES = { tickets: UNFINISHED_STATUSES, visits: ['planned', 'missed'] };

const hasCopyChanged = ({ before, after }, copy) => before !== null && !isDeepStrictEqual(copy(before), copy(after));

const createCopyRefresher =
  (idField, copy) =>
  (change, { store }) => {
    if (!hasCopyChanged(change, copy)) return;
    for (const [collection, statuses] of Object.entries(OUTSTANDING_STATUSES)) {
      const where = [
        ['orgId', '==', change.after.orgId],
        [idField, '==', change.after.id],
        ['status', 'in', statuses],
      ];
      updateRowsAfterCommit(store, { collection, where }, (row) => ({ ...row, ...copy(change.after) }));
    }
  };

const copyModel = (model) => ({ name: getModelName(model), kind: model.kind });

const refreshModelCopies = (change, { store }) => {
  if (!hasCopyChanged(change, copyModel)) return;
  const where = [
    ['orgId', '==', change.after.orgId],
    ['modelId', '==', change.after.id],
    ['isArchived', '==', false],
  ];
  updateRowsAfterCommit(store, { collection: 'machines', where }, (machine) => ({
    ...machine,
    ...copyModel(change.after),
  }));
};

const refreshMachineOnTickets = async (change, { store }) => {
  if (!hasCopyChanged(change, copyMachine)) return;
  for (const ticketId of Object.keys(change.after.unfinishedTickets)) {
    store.setRow('tickets', { ...(await store.getRow('tickets', ticketId)), machine: copyMachine(change.after) });
  }
};

// A machine that is retired, moved or deleted is no longer due.
const copyIfInService = (machine) => (checkMachineInService(machine) ? [] : [copyVisitMachine(machine)]);

/** Updates a changed machine on the planned visits of its hospital. */
export const refreshMachineOnVisits = async (change, { store }) => {
  if (!hasCopyChanged(change, copyIfInService)) return;
  const { id, orgId, hospitalId } = change.after;
  const where = [
    ['orgId', '==', orgId],
    ['hospitalId', '==', hospitalId],
    ['status', 'in', OUTSTANDING_STATUSES.visits],
    ['isMissAcknowledged', '==', false],
    ['isArchived', '==', false],
  ];

  for (const visit of await store.findRows({ collection: 'visits', where })) {
    if (!visit.machines.some((machine) => machine.id === id) || isMachineServiced(visit, id)) continue;
    const copies = visit.contractId ? copyIfInService(change.after) : [copyVisitMachine(change.after)];
    const machines = visit.machines.flatMap((machine) => (machine.id === id ? copies : [machine]));
    store.setRow('visits', updateVisit(visit, { machines, isArchived: machines.length === 0 }));
  }
};

export const copyEffects = [
  { collection: 'hospitals', run: createCopyRefresher('hospitalId', copyHospital) },
  { collection: 'memberships', run: createCopyRefresher('technicianId', copyTechnician) },
  { collection: 'machineModels', run: refreshModelCopies },
  { collection: 'machines', run: refreshMachineOnTickets },
  { collection: 'machines', run: refreshMachineOnVisits },
];
