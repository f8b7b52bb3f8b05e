import { randomUUID } from 'node:crypto';
import { ANY_REGION, isActiveTechnician, MANAGER_ROLES } from '@mendward/domain';

const findActiveMembers = (store, orgId, ...filters) =>
  store.findRows({ collection: 'memberships', where: [['orgId', '==', orgId], ['active', '==', true], ...filters] });

export const findManagers = (store, { orgId }) => findActiveMembers(store, orgId, ['role', 'in', MANAGER_ROLES]);

/** Returns the technicians to whom a ticket is offered. */
export const findRegionTechnicians = (store, { orgId, region }) => {
  const regionFilters = region === ANY_REGION ? [] : [['regions', 'array-contains-any', [region, ANY_REGION]]];
  return findActiveMembers(store, orgId, ['role', '==', 'technician'], ...regionFilters);
};

/** Returns the staff of the hospital that a ticket or visit belongs to. */
export const findHospitalStaff = (store, { orgId, hospitalId }) =>
  findActiveMembers(store, orgId, ['hospitalId', '==', hospitalId]);

/** Returns the technician of a ticket or visit as a list, which is empty if there is no active one. */
export const findAssignedTechnicians = async (store, { orgId, technicianId }) => {
  const member = technicianId && (await store.getRow('memberships', technicianId));
  return member?.orgId === orgId && isActiveTechnician(member) ? [member] : [];
};

/** Returns the technician that a ticket or visit had before it changed. */
export const findPreviousTechnicians = (store, after, before) => findAssignedTechnicians(store, before);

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

/**
 * Returns an effect that sends a notification for each rule whose `when(before, after)` is true.
 * @param {{ when: Function, to: Function[], getTitle: Function, shouldEmail?: boolean }[]} rules `to` lists the
 *   functions above that find its recipients.
 * @param {(row: object) => object} describeRow Returns the message without its title.
 */
export const createNotificationEffect =
  (rules, describeRow) =>
  async ({ before, after }, context) => {
    for (const { to, getTitle, shouldEmail } of rules.filter((rule) => rule.when(before, after))) {
      const recipientLists = await Promise.all(
        to.map((findRecipients) => findRecipients(context.store, after, before)),
      );
      notifyMembers(context, recipientLists.flat(), { ...describeRow(after), title: getTitle(after) }, { shouldEmail });
    }
  };
