import {
  createTicketMessage,
  findAssignedTechnicians,
  findHospitalStaff,
  findManagers,
  notifyMembers,
} from '../services/notificationService.js';

const STAFF_TITLES = {
  assigned: (technicianName) => `${technicianName} was assigned`,
  accepted: (technicianName) => `${technicianName} accepted the job`,
  en_route: (technicianName) => `${technicianName} is on the way`,
  resolved: () => 'Resolved: please confirm',
};

const notifyOfStatus = async ({ before, after: ticket }, context) => {
  if (before?.status === ticket.status) return;
  const { store } = context;

  if (ticket.status in STAFF_TITLES) {
    const title = STAFF_TITLES[ticket.status](ticket.technician.name);
    notifyMembers(context, await findHospitalStaff(store, ticket), createTicketMessage(ticket, title));
  }
  if (ticket.status === 'assigned') {
    notifyMembers(
      context,
      await findAssignedTechnicians(store, ticket),
      createTicketMessage(ticket, 'New job assigned to you'),
    );
  }
};

const alertManagers = async ({ before, after: ticket }, context) => {
  if (ticket.priority !== 'critical' || before?.priority === 'critical') return;
  const managers = await findManagers(context.store, ticket.orgId);
  notifyMembers(context, managers, createTicketMessage(ticket, 'Critical ticket'), { shouldEmail: true });
};

export const ticketNotificationEffects = [
  { collection: 'tickets', run: notifyOfStatus },
  { collection: 'tickets', run: alertManagers },
];
