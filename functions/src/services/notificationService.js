import { randomUUID } from 'node:crypto';
import { MANAGER_ROLES } from '@mendward/domain';

/** Returns the active members of an organization who match `filter`. */
export const findActiveMembers = (store, orgId, filter) =>
  store.findRows({ collection: 'memberships', where: [['orgId', '==', orgId], ['active', '==', true], filter] });

export const findManagers = (store, orgId) => findActiveMembers(store, orgId, ['role', 'in', MANAGER_ROLES]);

/** Returns the staff of the hospital that a ticket or visit belongs to. */
export const findHospitalStaff = (store, { orgId, hospitalId }) =>
  findActiveMembers(store, orgId, ['hospitalId', '==', hospitalId]);

/** Returns the technician of a ticket or visit as a list, which is empty if there is no active one. */
export const findAssignedTechnicians = async (store, { orgId, technicianId }) => {
  const member = technicianId && (await store.getRow('memberships', technicianId));
  return member?.active && member.orgId === orgId && member.role === 'technician' ? [member] : [];
};

/**
 * Writes a notification for each recipient other than the actor, and pushes it after the commit. `title` and
 * `body` leave the system, so they must not contain a description or a comment.
 * @param {{ title: string, body: string, hospitalId: string, ticketId?: string, visitId?: string }} message
 * @param {{ shouldEmail?: boolean }} [options]
 */
export const notifyMembers = ({ store, actor, now }, recipients, message, { shouldEmail = false } = {}) => {
  const { title, body, hospitalId, ticketId = null, visitId = null } = message;

  for (const recipient of recipients.filter((member) => member.id !== actor.id)) {
    const payload = { id: randomUUID(), title, body, ticketId, visitId };
    store.setRow('notifications', {
      ...payload,
      orgId: recipient.orgId,
      hospitalId,
      userId: recipient.id,
      read: false,
      at: now,
    });
    store.runAfterCommit(({ push }) => push?.send(recipient.id, payload));
    if (shouldEmail) {
      const text = `${body}\n\nOpen Mendward for the details.`;
      store.runAfterCommit(({ mailer }) => mailer.send({ to: recipient.email, subject: title, text }));
    }
  }
};

/** Returns a notification message about `ticket`. */
export const createTicketMessage = (ticket, title) => ({
  title,
  body: `${ticket.machine.name} at ${ticket.hospital.name} · ${ticket.reference}`,
  hospitalId: ticket.hospitalId,
  ticketId: ticket.id,
});
