import { randomUUID } from 'node:crypto';
import { assignVisit, DAY_MS, holdJob, inviteMember, requestReschedule, saveGuide } from '@mendward/domain';
import { createReportPayload } from '../../dev/demo/companyDriver.mjs';
import { createTestCompany, START_TIME } from './testCompany.mjs';

const GUIDE_STEPS = [
  { id: 'power', text: 'Does it start?', yesNext: 'fixed', noNext: 'broken' },
  { id: 'fixed', text: 'It works.', endResolved: true },
  { id: 'broken', text: 'Report it.', endResolved: false },
];
const FAULT = { priority: 'high', description: 'The screen stays black after switching on.' };

const addWork = async (company) => {
  const { send, addRow, findRows, admin, nurse, technician, machine, hospital, model } = company;
  const ticketIds = {};
  for (const [name, status] of Object.entries({
    open: 'open',
    travelling: 'en_route',
    working: 'in_progress',
    held: 'in_progress',
    resolved: 'resolved',
  })) {
    const ticket = await company.reportFault(nurse, machine, { isHarmReported: true });
    ticketIds[name] = (await company.advanceTo(technician, ticket, status)).id;
  }
  await send(technician, holdJob, { ticketId: ticketIds.held, reason: 'part', note: 'Ordered.' });
  await send(admin, saveGuide, { modelId: model.id, steps: GUIDE_STEPS });

  const contract = await company.addContract({ startDate: '2027-03-05' });
  const [{ id: visitId }] = await company.getContractVisits(contract);
  await send(admin, assignVisit, { visitId, technicianId: technician.id });
  await send(technician, requestReschedule, { visitId, proposedStart: START_TIME, reason: 'Training' });

  return {
    ticketIds,
    visitId,
    contract,
    report: (await findRows('reports'))[0],
    attachment: (await findRows('attachments'))[0],
    notification: (await findRows('notifications', ['userId', '==', nurse.id]))[0],
    invite: await addRow('invites', inviteMember, {
      email: 'invited@example.org',
      displayName: 'Ivy',
      role: 'technician',
    }),
    spareMachine: await company.addMachine({ hospitalId: hospital.id, modelId: model.id }),
    spareModel: await company.addModel({ manufacturer: 'Halden', modelName: 'Vigil' }),
  };
};

const createValidPayloads = (
  company,
  { ticketIds, visitId, contract, report, attachment, notification, invite, spareMachine, spareModel },
) => {
  const {
    hospital,
    otherHospital,
    machine,
    model,
    otherNurse,
    secondTechnician: { id: technicianId },
  } = company;
  const { open, travelling, working, held, resolved } = ticketIds;
  return {
    'attachment.setUploadState': { attachmentId: attachment.id, uploadState: 'uploaded' },
    'contract.save': contract,
    'contract.delete': { id: contract.id },
    'contract.acknowledgeEnd': { id: contract.id },
    'diagnosis.log': { id: randomUUID(), machineId: machine.id, answers: [], resolved: true },
    'eta.reportLocationOff': { ticketId: travelling },
    'guide.save': { modelId: model.id, steps: GUIDE_STEPS },
    'guide.delete': { id: model.id },
    'hospital.save': hospital,
    'hospital.delete': { id: otherHospital.id },
    'invite.create': {
      id: randomUUID(),
      email: 'new@example.org',
      displayName: 'New',
      role: 'staff',
      hospitalId: hospital.id,
    },
    'invite.resend': { id: invite.id },
    'invite.withdraw': { id: invite.id },
    'job.accept': { ticketId: open, version: 1 },
    'job.advance': { ticketId: travelling, toStatus: 'on_site' },
    'job.decline': { ticketId: travelling, reason: 'Flat tyre' },
    'job.hold': { ticketId: working, reason: 'part', note: 'Ordered.', returnAt: START_TIME },
    'job.resume': { ticketId: held },
    'job.planReturnVisit': { ticketId: held, returnAt: START_TIME },
    'machine.save': machine,
    'machine.setRetired': { id: spareMachine.id, isRetired: true },
    'machine.move': { id: spareMachine.id, newId: randomUUID(), hospitalId: otherHospital.id },
    'machine.delete': { id: spareMachine.id },
    'member.update': { ...otherNurse, hospitalId: hospital.id },
    'member.setActive': { id: otherNurse.id, active: false },
    'member.setAwayUntil': { awayUntil: '2027-04-01' },
    'model.save': model,
    'model.delete': { id: spareModel.id },
    'notification.markRead': { notificationIds: [notification.id] },
    'organization.update': { name: 'Renamed', timeZone: 'UTC', trafficFactor: 1 },
    'report.submit': createReportPayload(working),
    'report.addAddendum': { reportId: report.id, text: 'Two sensors, not one.' },
    'ticket.create': { ...FAULT, ticketId: randomUUID(), machineId: machine.id },
    'ticket.createUnlisted': { ...FAULT, ticketId: randomUUID(), machineId: randomUUID(), machineName: 'Blue pump' },
    'ticket.add': { ...FAULT, ticketId: open },
    'ticket.cancel': { ticketId: open },
    'ticket.comment': { ticketId: working, text: 'Bay 2' },
    'ticket.confirm': { ticketId: resolved },
    'ticket.reportStillBroken': { ticketId: resolved, followUpTicketId: randomUUID() },
    'ticket.assign': { ticketId: open, technicianId, version: 1 },
    'ticket.handOver': { ticketId: working, technicianId },
    'ticket.changePriority': { ticketId: open, priority: 'low' },
    'ticket.markReviewed': { ticketId: open, reason: 'harm' },
    'visit.assign': { visitId, technicianId },
    'visit.reschedule': { visitId, plannedStart: START_TIME },
    'visit.acknowledgeMiss': { visitId },
    'visit.requestReschedule': { visitId, proposedStart: START_TIME + 1, reason: 'Training' },
    'visit.answerRescheduleRequest': { visitId, proposedStart: START_TIME, isApproved: true },
    'visit.recordMachine': { visitId, machineId: machine.id, reportId: randomUUID(), outcome: 'passed' },
    'visit.finish': { visitId, signatoryName: 'Nia Nurse' },
  };
};

/** Creates a test company with work in every state, and `validPayloads`: one that applies to it per command type. */
export const createBusyCompany = async () => {
  const company = await createTestCompany();
  const work = await addWork(company);
  company.advanceClock(10 * DAY_MS);
  await company.runJob('markMissedVisits');
  return { ...company, ...work, validPayloads: createValidPayloads(company, work) };
};

/** Runs `action`, undoes its writes, and resolves to its result and the keys of the rows it wrote, receipts aside. */
export const runAndRollBack = async (
  {
    services: {
      database: { collections },
    },
  },
  action,
) => {
  const savedCollections = new Map([...collections].map(([name, rowsById]) => [name, new Map(rowsById)]));
  const result = await action();

  const writtenKeys = [...collections]
    .filter(([name]) => name !== 'receipts')
    .flatMap(([name, rowsById]) =>
      [...rowsById].filter(([id, row]) => savedCollections.get(name)?.get(id) !== row).map(([id]) => `${name}/${id}`),
    );
  collections.clear();
  savedCollections.forEach((rowsById, name) => collections.set(name, rowsById));
  return { result, writtenKeys };
};
