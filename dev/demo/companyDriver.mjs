import { randomUUID } from 'node:crypto';
import {
  acceptJob,
  advanceJob,
  confirmTicket,
  createTicket,
  inviteMember,
  saveHospital,
  saveMachine,
  saveModel,
  submitReport,
} from '@mendward/domain';
import { CONTROLLERS } from '../../functions/src/controllers/index.js';
import { applyCommandBatch } from '../../functions/src/services/commandService.js';
import { runController } from '../../functions/src/services/controllerService.js';

export const describePhoto = () => ({ id: randomUUID(), kind: 'photo', mimeType: 'image/jpeg', sizeBytes: 1000 });

export const createReportPayload = (ticketId, fields) => ({
  reportId: randomUUID(),
  ticketId,
  workDone: 'Replaced the pressure sensor and ran the self-test.',
  minutesOnSite: 45,
  signatoryName: 'Charge nurse',
  attachments: [describePhoto()],
  ...fields,
});

const getNextStep = ({ id: ticketId, status, version }, reportFields) =>
  ({
    open: [acceptJob, { ticketId, version }],
    assigned: [acceptJob, { ticketId, version }],
    accepted: [advanceJob, { ticketId, toStatus: 'en_route' }],
    en_route: [advanceJob, { ticketId, toStatus: 'on_site' }],
    on_site: [advanceJob, { ticketId, toStatus: 'in_progress' }],
    in_progress: [submitReport, createReportPayload(ticketId, reportFields)],
    resolved: [confirmTicket, { ticketId }],
  })[status];

/** Founds a company on `services`, and returns helpers that change it only through the real commands and callables. */
export const createCompanyDriver = async (services, { name, timeZone, admin: adminDetails }) => {
  const { auth, clock } = services;

  const call = (user, functionName, data) =>
    runController(
      CONTROLLERS[functionName],
      { data, user: { id: user.id, email: user.email, isEmailVerified: true } },
      services,
    );

  const createUser = async ({ id, email = `${randomUUID()}@example.org` }) => {
    const { uid } = await auth.createUser({ uid: id, email, emailVerified: true });
    return { id: uid, email };
  };

  const buildCommand = (member, definition, payload, at = clock.now()) => ({
    id: randomUUID(),
    orgId: member.orgId,
    type: definition.type,
    payload,
    at,
  });

  /** Resolves to the command's refusal, or null. */
  const trySend = async (member, ...commandArgs) => {
    const reply = await applyCommandBatch(services, member.id, [buildCommand(member, ...commandArgs)]);
    return reply.refusal ?? reply.outcomes[0].refusal;
  };

  const send = async (member, definition, payload, at) => {
    const refusal = await trySend(member, definition, payload, at);
    if (refusal)
      throw new Error(`${definition.type} was refused: code=${refusal.code} message=${refusal.message}`, {
        cause: services.sent?.errors.at(-1)?.error,
      });
  };

  const { member: admin } = await call(await createUser(adminDetails), 'createOrganization', {
    name,
    timeZone,
    displayName: adminDetails.displayName,
  });

  const addRow = async (collection, definition, { id = randomUUID(), ...fields }) => {
    await send(admin, definition, { id, ...fields });
    return services.database.getRow(collection, id);
  };
  const getTicket = (ticket) => services.database.getRow('tickets', ticket.id);

  return {
    services,
    admin,
    call,
    createUser,
    buildCommand,
    trySend,
    send,
    addRow,
    getTicket,
    findRows: (collection, ...filters) =>
      services.database.findRows({ collection, where: [['orgId', '==', admin.orgId], ...filters] }),
    addHospital: (fields) => addRow('hospitals', saveHospital, fields),
    addModel: (fields) => addRow('machineModels', saveModel, fields),
    addMachine: (fields) => addRow('machines', saveMachine, fields),
    addMember: async (details) => {
      const user = await createUser(details);
      const invite = await addRow('invites', inviteMember, { ...details, id: randomUUID(), email: user.email });
      return (await call(user, 'acceptInvite', { inviteId: invite.id })).member;
    },
    reportFault: async (reporter, machine, { ticketId = randomUUID(), ...fields } = {}) => {
      const defaults = { priority: 'normal', description: 'The occlusion alarm sounds although the line is clear.' };
      await send(reporter, createTicket, { ticketId, machineId: machine.id, ...defaults, ...fields });
      return getTicket({ id: ticketId });
    },
    /** Has `member` move the ticket along the status table until it has `status`. */
    advanceTo: async (member, ticket, status, reportFields) => {
      let current = await getTicket(ticket);
      while (current.status !== status) {
        await send(member, ...getNextStep(current, reportFields));
        current = await getTicket(ticket);
      }
      return current;
    },
  };
};
