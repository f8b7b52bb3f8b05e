import { z } from 'zod';
import { insertRow, NOT_FOUND, putRow, readOptional, refuse } from '../commands/definition.js';
import { createOptionalTextSchema, idSchema, MAX_NOTE_LENGTH } from '../common/fields.js';
import { buildReport, MAINTENANCE_OUTCOME_LABELS, readingsSchema, signOffSchema } from '../jobs/reportFields.js';
import { checkMachineInService, faultSchema } from '../tickets/createTicket.js';
import { openTicket } from '../tickets/openTicket.js';
import { updateVisit, VISIT_READ } from './visit.js';

const OUTCOMES_BY_PRECEDENCE = ['fault_found', 'passed', 'not_available'];

// A technician who worked offline may since have lost the visit. Their records are still kept.
const canRecordOn = (visit, actor) => visit.contractId !== null && visit.assignedTechnicianIds.includes(actor.id);

// A late sync shows that a visit marked as missed, or dropped by a replan, did take place.
const markAttended = (visit, fields) =>
  updateVisit(visit, {
    isAttended: true,
    isArchived: false,
    status: visit.status === 'missed' ? 'planned' : visit.status,
    ...fields,
  });

// Technicians have no machine rows, so the preview leaves the ticket out and the server adds it.
const openFaultTicket = (context) => {
  const {
    visit: { hospitalId, hospital, region },
    machine,
    payload,
  } = context;
  if (payload.outcome !== 'fault_found' || !machine || checkMachineInService(machine)) return [];
  const { reportId: id, note: description, priority, isMachineUsable } = payload;
  return openTicket(machine, { id, description, priority, isMachineUsable, hospitalId, hospital, region }, context);
};

export const recordMaintenance = {
  type: 'visit.recordMachine',
  label: 'Maintenance record',
  roles: ['technician'],
  schema: z
    .object({
      visitId: idSchema,
      machineId: idSchema,
      reportId: z.uuid(),
      outcome: z.enum(Object.keys(MAINTENANCE_OUTCOME_LABELS), 'Choose the result.'),
      note: createOptionalTextSchema(MAX_NOTE_LENGTH),
      readings: readingsSchema,
      priority: faultSchema.shape.priority.default('normal'),
      isMachineUsable: faultSchema.shape.isMachineUsable,
    })
    .refine(({ outcome, note }) => outcome !== 'fault_found' || faultSchema.shape.description.safeParse(note).success, {
      path: ['note'],
      error: 'Describe the fault in at least 20 characters.',
    }),
  reads: { visit: VISIT_READ, machine: readOptional('machines', ({ payload }) => payload.machineId) },
  getUserText: (payload) => payload.note,
  decide: (context) => {
    const {
      visit,
      actor,
      at,
      payload: { machineId, reportId, outcome, note, readings },
    } = context;
    // The machine may have left the visit, or a colleague may have recorded it, while this waited in an outbox.
    const isAtHospital =
      visit.machines.some(({ id }) => id === machineId) || context.machine?.hospitalId === visit.hospitalId;
    if (!canRecordOn(visit, actor) || !isAtHospital) return NOT_FOUND;

    const prevailingOutcome = OUTCOMES_BY_PRECEDENCE.find((other) =>
      [outcome, visit.outcomes[machineId]].includes(other),
    );
    const visitChange = putRow(
      'visits',
      markAttended(visit, { outcomes: { ...visit.outcomes, [machineId]: prevailingOutcome } }),
    );
    if (outcome === 'not_available') return [visitChange];

    const report = buildReport(actor, {
      id: reportId,
      visitId: visit.id,
      hospitalId: visit.hospitalId,
      machineId,
      outcome,
      readings,
      workDone: note || 'Planned maintenance.',
      submittedAt: Math.max(at, visit.createdAt),
    });
    return [visitChange, insertRow('reports', report), ...openFaultTicket(context)];
  },
};

export const finishVisit = {
  type: 'visit.finish',
  label: 'Finish visit',
  roles: ['technician'],
  schema: signOffSchema.extend({ visitId: idSchema }),
  reads: { visit: VISIT_READ },
  getUserText: (payload) => payload.signatoryName,
  decide: ({ visit, actor, at, payload: { signatoryName, signature } }) => {
    if (!canRecordOn(visit, actor)) return NOT_FOUND;
    if (visit.status === 'done') return refuse('visit_done', 'This visit has already been signed.');
    return [
      putRow(
        'visits',
        markAttended(visit, {
          status: 'done',
          signatoryName,
          signature,
          finishedAt: Math.max(at, visit.createdAt),
          rescheduleRequest: null,
        }),
      ),
    ];
  },
};
