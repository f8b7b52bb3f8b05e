import { addRecentService, applyTicketToMachine } from '@mendward/domain';

const updateMachineStatus = async ({ before, after: ticket }, { store }) => {
  if (before?.status === ticket.status) return;
  const machine = await store.getRow('machines', ticket.machineId);
  store.setRow('machines', applyTicketToMachine(machine, ticket));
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
