import { formatCount, getModelName, IMPORT_FIELDS } from '@mendward/domain';
import { formatCalendarDate, joinDetails } from '../../utils/format';

const NOUNS = { hospitals: 'hospital', machineModels: 'model', machines: 'machine' };
const MAX_LISTED_NAME_COUNT = 5;

/** Formats a number of rows of `collection`: "1 hospital", "3 machines". */
export const formatRowCount = (collection, count) => formatCount(count, NOUNS[collection]);

/** Lists the first few `names`, and counts the rest. */
export const formatNameList = (names) => {
  const omittedCount = names.length - MAX_LISTED_NAME_COUNT;
  return `${names.slice(0, MAX_LISTED_NAME_COUNT).join(', ')}${omittedCount > 0 ? ` and ${omittedCount} more` : ''}.`;
};

const getHospitalCardProps = ({ name, address, regionName, lat, lng, contactName, contactPhone }) => ({
  title: name,
  detail: joinDetails(
    address,
    regionName,
    lat !== undefined && `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
    contactName,
    contactPhone,
  ),
});

const getMachineCardProps = ({ manufacturer, modelName, serial, hospital, location, installedAt, warrantyEnd }) => ({
  title: [manufacturer, modelName].filter(Boolean).join(' '),
  detail: joinDetails(
    serial && `SN ${serial}`,
    hospital,
    location,
    installedAt && `Installed ${formatCalendarDate(installedAt)}`,
    warrantyEnd && `Warranty to ${formatCalendarDate(warrantyEnd)}`,
  ),
});

/** Returns the `title` and `detail` of a plan entry's card. */
export const getEntryCardProps = (kind, { values }) =>
  kind === 'hospitals' ? getHospitalCardProps(values) : getMachineCardProps(values);

/** Returns one "Label: old → new" line for each field that a plan entry changes. */
export const describeChanges = (kind, { values, storedRow, write }) =>
  Object.entries(write.fields).map(([fieldName, newValue]) => {
    if (fieldName === 'modelId') return `Model: ${storedRow.name} → ${getModelName(values)}`;
    const { label, isDate } = IMPORT_FIELDS[kind].find(({ name }) => name === fieldName);
    const formatValue = (value) => (isDate && value ? formatCalendarDate(value) : `${value ?? ''}` || 'empty');
    return `${label}: ${formatValue(storedRow[fieldName])} → ${formatValue(newValue)}`;
  });

/** Returns a line for each collection in `referenceWrites`, such as "2 new models: Aerolume V300, Kardion M12". */
export const describeReferenceWrites = (referenceWrites) =>
  Object.keys(NOUNS).flatMap((collection) => {
    const names = referenceWrites
      .filter((write) => write.collection === collection)
      .map(({ fields }) => fields.name ?? getModelName(fields));
    return names.length > 0 ? `${formatCount(names.length, `new ${NOUNS[collection]}`)}: ${formatNameList(names)}` : [];
  });
