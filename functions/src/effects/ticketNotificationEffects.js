import { getCurrentHold, HOLD_REASON_LABELS } from '@mendward/domain';
import {
  createNotificationEffect,
  findAssignedTechnicians,
  findHospitalStaff,
  findManagers,
  findPreviousTechnicians,
  findRegionTechnicians,
  notifyMembers,
} from '../services/notificationService.js';

const describeTicket = (ticket) => ({
  body: `${ticket.machine.name} at ${ticket.hospital.name} · ${ticket.reference}`,
  hospitalId: ticket.hospitalId,
  ticketId: ticket.id,
});

const becomes = (predicate) => (before, after) => Boolean(predicate(after)) && !(before && predicate(before));
const entersStatus = (status) => becomes((ticket) => ticket.status === status);
const isHandover = (before, after) => Boolean(before?.technicianId) && before.technicianId !== after.technicianId;
const isReturnReplanned = (before, after) => {
  const previousHold = before && getCurrentHold(before);
  const hold = getCurrentHold(after);
  return Boolean(previousHold && hold) && previousHold.returnAt !== hold.returnAt;
};

const RULES = [
  { when: entersStatus('open'), to: [findRegionTechnicians], getTitle: () => 'New job on offer' },
  { when: entersStatus('assigned'), to: [findAssignedTechnicians], getTitle: () => 'New job assigned to you' },
  {
    when: entersStatus('assigned'),
    to: [findHospitalStaff],
    getTitle: ({ technician }) => `${technician.name} was assigned`,
  },
  {
    when: entersStatus('accepted'),
    to: [findHospitalStaff],
    getTitle: ({ technician }) => `${technician.name} accepted the job`,
  },
  {
    when: entersStatus('en_route'),
    to: [findHospitalStaff],
    getTitle: ({ technician }) => `${technician.name} is on the way`,
  },
  { when: entersStatus('resolved'), to: [findHospitalStaff], getTitle: () => 'Resolved: please confirm' },
  { when: entersStatus('cancelled'), to: [findAssignedTechnicians], getTitle: () => 'Job cancelled' },
  { when: isHandover, to: [findAssignedTechnicians], getTitle: () => 'Job handed over to you' },
  {
    when: isHandover,
    to: [findPreviousTechnicians, findHospitalStaff],
    getTitle: ({ technician }) => `Job handed over to ${technician.name}`,
  },
  {
    when: becomes(getCurrentHold),
    to: [findHospitalStaff],
    getTitle: (ticket) => `On hold: ${HOLD_REASON_LABELS[getCurrentHold(ticket).reason].toLowerCase()}`,
  },
  { when: isReturnReplanned, to: [findAssignedTechnicians, findHospitalStaff], getTitle: () => 'Return visit planned' },
  { when: becomes((ticket) => ticket.decline), to: [findManagers], getTitle: () => 'Job handed back' },
  {
    when: becomes((ticket) => ticket.reviewReasons.includes('late_report')),
    to: [findManagers],
    getTitle: () => 'Report after a handover',
  },
  { when: becomes((ticket) => ticket.isBreachNotified), to: [findManagers], getTitle: () => 'Ticket is overdue' },
  {
    when: becomes((ticket) => ticket.priority === 'critical'),
    to: [findAssignedTechnicians],
    getTitle: () => 'Your job is now critical',
  },
  {
    when: becomes((ticket) => ticket.priority === 'critical'),
    to: [findManagers],
    getTitle: () => 'Critical ticket',
    shouldEmail: true,
  },
  {
    when: becomes((ticket) => ticket.reviewReasons.includes('harm')),
    to: [findManagers],
    getTitle: () => 'Possible patient harm',
    shouldEmail: true,
  },
  {
    when: becomes((ticket) => ticket.isEscalated),
    to: [findManagers],
    getTitle: () => 'Critical ticket not accepted',
    shouldEmail: true,
  },
];

const findCommentRecipients = async (store, ticket, author) => {
  const staff = author.role === 'staff' ? [] : await findHospitalStaff(store, ticket);
  const technicians = await findAssignedTechnicians(store, ticket);
  const managers = author.role === 'staff' && technicians.length === 0 ? await findManagers(store, ticket) : [];
  return [...staff, ...technicians, ...managers];
};

const notifyOfComment = async ({ after: event }, context) => {
  if (event.type !== 'comment') return;
  const { store, actor } = context;
  const ticket = await store.getRow('tickets', event.ticketId);
  notifyMembers(context, await findCommentRecipients(store, ticket, actor), {
    ...describeTicket(ticket),
    title: `${actor.displayName} commented`,
  });
};

export const ticketNotificationEffects = [
  { collection: 'tickets', run: createNotificationEffect(RULES, describeTicket) },
  { collection: 'events', run: notifyOfComment },
];
