import {
  acceptJob,
  addToTicket,
  advanceJob,
  assignTicket,
  cancelTicket,
  changePriority,
  commentOnTicket,
  confirmTicket,
  createTicket,
  getCurrentHold,
  handOverTicket,
  holdJob,
  isAwaitingAcceptance,
  isUnfinished,
  PRIORITIES,
  reportStillBroken,
  resumeJob,
  saveMachine,
  submitReport,
} from '@mendward/domain';

const NEXT_JOB_STATUSES = { accepted: 'en_route', en_route: 'on_site', on_site: 'in_progress' };
const REPORT_OUTCOMES = ['repaired', 'repaired', 'repaired', 'no_fault_found', 'duplicate', 'beyond_repair'];
// With few tickets, devices often act on the same one.
const MAX_TICKET_COUNT = 8;

const pickItem = (items, choice) => items[choice % items.length];

const listNewTicketActions = ({ sync, text, choice, createId, pickPhoto }) => {
  const machine = pickItem(sync.getRows('machines'), choice);
  if (!machine || sync.getRows('tickets').length >= MAX_TICKET_COUNT) return [];
  const fault = { machineId: machine.id, description: text, priority: pickItem(PRIORITIES, choice) };
  return [() => [createTicket, { ...fault, ticketId: createId(), attachments: [pickPhoto()] }]];
};

const listMachineActions = ({ sync, choice }) =>
  sync.getRows('machines').map((machine) => () => [saveMachine, { ...machine, location: `Room ${choice}` }]);

const listStaffActions = (ticket, { text, createId }) => {
  const ticketId = ticket.id;
  const isResolved = ticket.status === 'resolved';
  return [
    () => [commentOnTicket, { ticketId, text }],
    isUnfinished(ticket) && (() => [addToTicket, { ticketId, description: text, priority: 'high' }]),
    isAwaitingAcceptance(ticket) && (() => [cancelTicket, { ticketId }]),
    isResolved && (() => [confirmTicket, { ticketId }]),
    isResolved && (() => [reportStillBroken, { ticketId, followUpTicketId: createId() }]),
  ];
};

const listTechnicianActions = (ticket, { text, choice, createId, pickPhoto }) => {
  const { id: ticketId, status, version } = ticket;
  const createReport = (isWithoutVisit) => ({
    reportId: createId(),
    ticketId,
    isWithoutVisit,
    outcome: pickItem(REPORT_OUTCOMES, choice),
    workDone: text,
    minutesOnSite: 30,
    signatoryName: 'Charge nurse',
    attachments: [pickPhoto()],
  });
  if (getCurrentHold(ticket)) return [() => [resumeJob, { ticketId }]];
  return [
    isAwaitingAcceptance(ticket) && (() => [acceptJob, { ticketId, version }]),
    status in NEXT_JOB_STATUSES && (() => [advanceJob, { ticketId, toStatus: NEXT_JOB_STATUSES[status] }]),
    status === 'accepted' && (() => [submitReport, createReport(true)]),
    status === 'in_progress' && (() => [submitReport, createReport(false)]),
    status === 'in_progress' && (() => [holdJob, { ticketId, reason: 'part', note: text }]),
  ];
};

const listManagerActions = (ticket, { choice, technicianIds }) => {
  const { id: ticketId, version } = ticket;
  if (!isUnfinished(ticket)) return [];
  const technicianId = pickItem(technicianIds, choice);
  return [
    () => [changePriority, { ticketId, priority: pickItem(PRIORITIES, choice) }],
    () => [ticket.technicianId ? handOverTicket : assignTicket, { ticketId, technicianId, version }],
  ];
};

const ACTIONS_BY_ROLE = {
  staff: { listForTicket: listStaffActions, listOthers: listNewTicketActions },
  technician: { listForTicket: listTechnicianActions, listOthers: () => [] },
  manager: { listForTicket: listManagerActions, listOthers: listMachineActions },
};

/**
 * Returns `[definition, payload]` for one of the things that the device's screens offer now, selected by `choice`,
 * or undefined if they offer nothing. Any text in the payload is unique.
 */
export const chooseCommand = (simulation, device, { choice, technicianIds }) => {
  const { sync } = device.session;
  const context = {
    sync,
    technicianIds,
    choice: simulation.random.nextInt(0, 999),
    text: `Text ${simulation.createId()}`,
    createId: simulation.createId,
    pickPhoto: device.pickPhoto,
  };
  const { listForTicket, listOthers } = ACTIONS_BY_ROLE[device.member.role];
  const ticketActions = sync.getRows('tickets').flatMap((ticket) => listForTicket(ticket, context));
  return pickItem([...ticketActions.filter(Boolean), ...listOthers(context)], choice)?.();
};
