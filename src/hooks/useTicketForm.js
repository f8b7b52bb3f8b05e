import { addToTicket, createTicket, createUnlistedTicket, isUnfinished } from '@mendward/domain';
import { useLayoutEffect, useMemo } from 'react';
import { createId } from '../utils/createId';
import { useCommandForm, useFieldValue } from './useCommandForm';
import { useHospitalRows, useRows, useRowsById } from './useRows';
import { useSession } from './useSession';

export const UNLISTED_MACHINE_ID = 'unlisted';

const EMPTY_TICKET = {
  machineName: '',
  location: '',
  isSameFault: true,
  description: '',
  priority: 'normal',
  isMachineUsable: true,
  isHarmReported: false,
  diagnosisAnswers: [],
  attachments: [],
};

const getDraftKey = (machineId) => `ticket:${machineId}`;
const isInService = (machine) => machine.status !== 'retired' && !machine.isArchived;

/** The New Ticket form. It files a ticket, one for an unlisted machine, or an addition to the machine's open one. */
export const useTicketForm = (initialMachineId, onSent) => {
  const { draftStore } = useSession();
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
    draftKey: getDraftKey(initialMachineId),
    defaultValues: {
      ...EMPTY_TICKET,
      machineId: initialMachineId,
      hospitalId: findMachine(initialMachineId)?.hospitalId ?? '',
    },
    toInput: (values) => ({ ...values, ...getCommand(values).ids }),
    onSent,
  });

  // A restored draft may name another machine, but the one that was scanned or opened must win.
  useLayoutEffect(() => {
    if (initialMachineId && form.getFieldValue('machineId') !== initialMachineId)
      form.setFieldValue('machineId', initialMachineId);
  }, [form, initialMachineId]);

  const machineId = useFieldValue(form, 'machineId');
  const isSameFault = useFieldValue(form, 'isSameFault');
  const hospitalMachines = useHospitalRows('machines', useFieldValue(form, 'hospitalId'));
  const machineRows = useMemo(() => hospitalMachines.rows.filter(isInService), [hospitalMachines.rows]);
  const openTicket = findOpenTicket(machineId);

  // A self-diagnosis picks up the chosen machine's draft. An earlier draft there is kept unless this one has content.
  const moveDraftToMachine = () => {
    const { values } = form.state;
    const hasContent = values.description !== '' || values.attachments.length > 0;
    return draftStore.setState({
      [getDraftKey(initialMachineId)]: undefined,
      ...(hasContent && { [getDraftKey(machineId)]: values }),
    });
  };

  return {
    form,
    submit,
    machines: { ...hospitalMachines, rows: machineRows },
    machine: findMachine(machineId),
    openTicket,
    isUnlisted: machineId === UNLISTED_MACHINE_ID,
    isAddition: Boolean(openTicket) && isSameFault,
    moveDraftToMachine,
  };
};
