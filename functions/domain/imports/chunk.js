import { z } from 'zod';
import { idSchema } from '../common/fields.js';
import { saveMachine } from '../equipment/saveMachine.js';
import { saveModel } from '../equipment/saveModel.js';
import { saveHospital } from '../hospitals/saveHospital.js';

export const IMPORT_CHUNK_SIZE = 400;

/** The command that validates and saves an imported row, by collection. */
export const IMPORT_COMMANDS = { hospitals: saveHospital, machineModels: saveModel, machines: saveMachine };

const writeSchema = z.object({
  collection: z.enum(Object.keys(IMPORT_COMMANDS)),
  id: idSchema,
  isInsert: z.boolean(),
  fields: z.record(z.string(), z.unknown()),
});

/** The input of the `importRows` function. */
export const importChunkSchema = z.object({
  orgId: idSchema,
  writes: z.array(writeSchema).max(IMPORT_CHUNK_SIZE, `Send at most ${IMPORT_CHUNK_SIZE} rows at once.`),
});
