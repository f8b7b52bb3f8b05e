import { z } from 'zod';
import { NOT_FOUND, readOptional, readRequired, upsertRow } from '../commands/definition.js';
import { idSchema } from '../common/fields.js';
import { diagnosisAnswersSchema } from './answers.js';

/** One run has one `id`: going back from an ending and reaching another replaces the run's log. */
export const logDiagnosis = {
  type: 'diagnosis.log',
  label: 'Troubleshooting result',
  roles: ['staff'],
  schema: z.object({ id: z.uuid(), machineId: idSchema, answers: diagnosisAnswersSchema, resolved: z.boolean() }),
  reads: {
    machine: readRequired('machines', ({ payload }) => payload.machineId),
    log: readOptional('diagnosisLogs', ({ payload }) => payload.id),
  },
  decide: ({ machine, log, actor, payload, at }) => {
    if (machine.hospitalId !== actor.hospitalId) return NOT_FOUND;
    if (log && (log.userId !== actor.id || log.machineId !== machine.id)) return NOT_FOUND;
    return [upsertRow('diagnosisLogs', log, { ...payload, hospitalId: machine.hospitalId, userId: actor.id, at })];
  },
};
