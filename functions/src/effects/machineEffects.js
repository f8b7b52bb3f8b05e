import { addRecentService, applyTicketToMachine } from '@mendward/domain';
import { refreshMachineOnVisits } from './copyEffects.js';

const updateMachineStatus = async ({ before, after: ticket }, { store }) => {
  if (before?.status === ticket.status) return;
  const machine = await store.getRow('machines', ticket.machineId);
  const updatedMachine = applyTicketToMachine(machine, ticket);
  store.setRow('machines', updatedMachine);
  // "Beyond repair" retires the machine, which takes it off its maintenance visits.
  await refreshMachineOnVisits({ before: machine, after: updatedMachine }, { store });
};

const recordService = async ({ before, after: report }, { store }) => {
  if (before) return;
  const machine = await store.getRow('machines', report.machineId);
  store.setRow('machines', addRecentService(machine, report));
};

export const machineEffects = [
  { collection: 'tickets', run: updateMachineStatus },
  { collection: 'reports', run: recordService },
];
