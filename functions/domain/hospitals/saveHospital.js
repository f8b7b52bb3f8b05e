import { z } from 'zod';
import { getRegionKey } from '../access/regions.js';
import { MANAGER_ROLES } from '../access/roles.js';
import { NOT_FOUND, readOptional, upsertRow } from '../commands/definition.js';
import { createOptionalTextSchema, createRequiredTextSchema, idSchema, phoneSchema } from '../common/fields.js';
import { parsePosition } from './position.js';

export const hospitalFieldsSchema = z.object({
  name: createRequiredTextSchema('Enter the hospital’s name.'),
  address: createOptionalTextSchema(400),
  lat: z.number().min(-90).max(90).nullable().default(null),
  lng: z.number().min(-180).max(180).nullable().default(null),
  regionName: createOptionalTextSchema(),
  contactName: createOptionalTextSchema(),
  contactPhone: phoneSchema,
});

const positionTextSchema = z
  .string()
  .refine(
    (text) => text.trim() === '' || parsePosition(text),
    'Enter latitude then longitude, such as 37.77409, -122.45375.',
  );

/** The hospital form, which takes the position as one text. Its output is the payload of `saveHospital`. */
export const hospitalFormSchema = hospitalFieldsSchema
  .extend({ id: idSchema, position: positionTextSchema })
  .transform(({ position, ...fields }) => ({ ...fields, lat: null, lng: null, ...parsePosition(position) }));

export const saveHospital = {
  type: 'hospital.save',
  label: 'Save hospital',
  roles: MANAGER_ROLES,
  schema: hospitalFieldsSchema
    .extend({ id: idSchema })
    .refine(({ lat, lng }) => (lat === null) === (lng === null), 'Give both latitude and longitude, or neither.'),
  reads: { hospital: readOptional('hospitals', ({ payload }) => payload.id) },
  getUserText: (payload) => payload.name,
  decide: ({ hospital, payload, now }) => {
    if (hospital?.isArchived) return NOT_FOUND;
    const fields = { ...payload, region: getRegionKey(payload.regionName) };
    return [upsertRow('hospitals', hospital, fields, { isArchived: false, createdAt: now })];
  },
};
