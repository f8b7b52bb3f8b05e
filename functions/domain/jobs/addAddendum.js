import { z } from 'zod';
import { NOT_FOUND, putRow, readRequired, refuse } from '../commands/definition.js';
import { createRequiredTextSchema, idSchema, MAX_NOTE_LENGTH } from '../common/fields.js';

const MAX_ADDENDUM_COUNT = 20;

/** A submitted report is final. Its author corrects it with a dated addendum. */
export const addAddendum = {
  type: 'report.addAddendum',
  label: 'Report correction',
  roles: ['technician'],
  schema: z.object({ reportId: idSchema, text: createRequiredTextSchema('Write the correction.', MAX_NOTE_LENGTH) }),
  reads: { report: readRequired('reports', ({ payload }) => payload.reportId) },
  getUserText: (payload) => payload.text,
  decide: ({ report, actor, payload, commandKey, at }) => {
    if (report.technicianId !== actor.id) return NOT_FOUND;
    if (report.addenda.some(({ id }) => id === commandKey)) return [];
    if (report.addenda.length >= MAX_ADDENDUM_COUNT)
      return refuse('too_many_addenda', `A report can have at most ${MAX_ADDENDUM_COUNT} corrections.`);

    const addendum = { id: commandKey, text: payload.text, at: Math.max(at, report.submittedAt) };
    return [putRow('reports', { ...report, addenda: [...report.addenda, addendum] })];
  },
};
