import { addToTicket, checkMachineInService, createTicket, createUnlistedTicket, isUnfinished } from '@mendward/domain';
import { useMemo } from 'react';
import { createId } from '../utils/createId';
import { useCommandForm, useFieldValue } from './useCommandForm';
import { useHospitalRows, useRows, useRowsById } from './useRows';

export const UNLISTED_MACHINE_ID = 'unlisted';

export const EMPTY_TICKET = {
  machineName: '',
  location: '',
  isSameFault: true,
  description: '',
  priority: 'normal',
  isMachineUsable: true,
  isHarmReported: false,
  diagnosisAnswers: [],
  diagnosisSummary: '',
  attachments: [],
};

const isInService = (machine) => checkMachineInService(machine) === null;

/** The New Ticket form. It files a ticket, one for an unlisted machine, or an addition to the machine's open one. */
export const useTicketForm = (initialMachineId, onSent) => {
  const tickets = useRows('tickets').rows;
  const machinesById = useRowsById('machines');
  const findMachine = (machineId) => [machinesById.get(machineId)].find((machine) => machine && isInService(machine));
  const findOpenTicket = (machineId) =>
    tickets.find((ticket) => ticket.machineId === machineId && isUnfinished(ticket));

  const getCommand = ({ machineId, isSameFault }) => {
    if (machineId === UNLISTED_MACHINE_ID)
      return { definition: createUnlistedTicket, ids: { ticketId: createId(), machineId: createId() } };
    const openTicket = isSameFault && findOpenTicket(machineId);
    if (openTicket) return { definition: addToTicket, ids: { ticketId: openTicket.id } };
    return { definition: createTicket, ids: { ticketId: createId(), machineId: findMachine(machineId)?.id } };
  };

  const { form, submit } = useCommandForm({
    getDefinition: (values) => getCommand(values).definition,
    draftKey: `ticket:${initialMachineId}`,
    defaultValues: {
      ...EMPTY_TICKET,
      machineId: initialMachineId,
      hospitalId: findMachine(initialMachineId)?.hospitalId ?? '',
    },
    toInput: (values) => ({ ...values, ...getCommand(values).ids }),
    onSent,
  });

  const machineId = useFieldValue(form, 'machineId');
  const isSameFault = useFieldValue(form, 'isSameFault');
  const hospitalMachines = useHospitalRows('machines', useFieldValue(form, 'hospitalId'));
  const machineRows = useMemo(() => hospitalMachines.rows.filter(isInService), [hospitalMachines.rows]);
  const openTicket = findOpenTicket(machineId);

  return {
    form,
    submit,
    machines: { ...hospitalMachines, rows: machineRows },
    machine: findMachine(machineId),
    openTicket,
    isUnlisted: machineId === UNLISTED_MACHINE_ID,
    isAddition: Boolean(openTicket) && isSameFault,
  };
};
