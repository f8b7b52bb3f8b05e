import { getImportFieldLabel, IMPORT_FIELDS } from './importFields.js';
import { createKey } from './matching.js';

const EXPORTED_FIELDS = {
  hospitals: ['name', 'address', 'regionName', 'lat', 'lng', 'contactName', 'contactPhone', 'id'],
  machines: IMPORT_FIELDS.machines.map(({ name }) => name),
};

const joinMachineRows = ({ hospitals, machineModels, machines }) => {
  const hospitalsById = new Map(hospitals.map((hospital) => [hospital.id, hospital]));
  const modelsById = new Map(machineModels.map((model) => [model.id, model]));
  return machines.map((machine) => {
    const { name: hospital, address: hospitalAddress } = hospitalsById.get(machine.hospitalId) ?? {};
    // A machine that staff reported as unlisted has no model yet, only the name that they gave it.
    const { manufacturer, modelName = machine.name, kind } = modelsById.get(machine.modelId) ?? {};
    return { ...machine, hospital, hospitalAddress, manufacturer, modelName, kind };
  });
};

/** Returns a header and one sorted row of cells per hospital or machine, which an import reads back unchanged. */
export const createExportTable = (kind, storedRows) => {
  const fieldNames = EXPORTED_FIELDS[kind];
  const rows = (kind === 'machines' ? joinMachineRows(storedRows) : storedRows.hospitals)
    .filter((row) => !row.isArchived)
    .map((row) => fieldNames.map((name) => row[name]))
    .map((cells) => ({ cells, sortKey: createKey(...cells) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
  return [fieldNames.map((name) => getImportFieldLabel(kind, name)), ...rows.map(({ cells }) => cells)];
};
