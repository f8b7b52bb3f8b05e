import {
  createCoordinateParser,
  parseCodeCell,
  parseDateCell,
  parsePhoneCell,
  parsePositionCell,
  parseTextCell,
} from './cells.js';
import { getFieldHeaderKeys } from './headerAliases.js';

const defineField = (field) => ({ parseCell: parseTextCell, headerKeys: getFieldHeaderKeys(field), ...field });

const ID_FIELD = { name: 'id', label: 'Mendward ID' };

/** The fields that a column can hold, by import kind. A field's `label` is also its header in an export. */
export const IMPORT_FIELDS = {
  hospitals: [
    { name: 'name', label: 'Hospital name', isRequired: true },
    { name: 'address', label: 'Address' },
    { name: 'city', label: 'Town or city' },
    { name: 'state', label: 'State or province' },
    { name: 'postcode', label: 'Postcode' },
    { name: 'regionName', label: 'Region' },
    { name: 'lat', label: 'Latitude', parseCell: createCoordinateParser('lat') },
    { name: 'lng', label: 'Longitude', parseCell: createCoordinateParser('lng') },
    { name: 'position', label: 'Position', parseCell: parsePositionCell },
    { name: 'contactName', label: 'Contact name' },
    { name: 'contactPhone', label: 'Contact phone', parseCell: parsePhoneCell },
    ID_FIELD,
  ].map(defineField),
  machines: [
    { name: 'hospital', label: 'Hospital', isRequired: true },
    { name: 'hospitalAddress', label: 'Hospital address' },
    { name: 'manufacturer', label: 'Manufacturer', isRequired: true },
    { name: 'modelName', label: 'Model', isRequired: true },
    { name: 'kind', label: 'Kind of device' },
    { name: 'serial', label: 'Serial number', parseCell: parseCodeCell },
    { name: 'location', label: 'Ward or room' },
    { name: 'assetTag', label: 'Asset tag', parseCell: parseCodeCell },
    { name: 'udi', label: 'UDI', parseCell: parseCodeCell },
    { name: 'installedAt', label: 'Installed on', parseCell: parseDateCell, isDate: true },
    { name: 'warrantyEnd', label: 'Warranty end', parseCell: parseDateCell, isDate: true },
    ID_FIELD,
  ].map(defineField),
};

/** Returns the label of the field called `fieldName` in an import of `kind`. */
export const getImportFieldLabel = (kind, fieldName) =>
  IMPORT_FIELDS[kind].find((field) => field.name === fieldName).label;
