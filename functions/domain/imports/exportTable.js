import { mapInBatches } from './batches.js';
import { getImportFieldLabel, IMPORT_FIELDS } from './importFields.js';
import { createKey } from './keys.js';

const EXPORTED_FIELDS = {
  hospitals: ['name', 'address', 'regionName', 'lat', 'lng', 'contactName', 'contactPhone', 'id'],
  machines: IMPORT_FIELDS.machines.map(({ name }) => name),
};

/** Returns a function that adds the fields of its hospital and model to a machine. */
const createMachineJoiner = ({ hospitals, machineModels }) => {
  const hospitalsById = new Map(hospitals.map((hospital) => [hospital.id, hospital]));
  const modelsById = new Map(machineModels.map((model) => [model.id, model]));
  return (machine) => {
    const { name: hospital, address: hospitalAddress } = hospitalsById.get(machine.hospitalId) ?? {};
    // A machine that staff reported as unlisted has no model yet, only the name that they gave it.
    const { manufacturer, modelName = machine.name, kind } = modelsById.get(machine.modelId) ?? {};
    return { ...machine, hospital, hospitalAddress, manufacturer, modelName, kind };
  };
};

/** A task that returns a header and one sorted row of cells per hospital or machine. An import reads it back unchanged. */
export function* createExportTable(kind, storedRows) {
  const fieldNames = EXPORTED_FIELDS[kind];
  const getFields = kind === 'machines' ? createMachineJoiner(storedRows) : (hospital) => hospital;
  const createSortableRow = (storedRow) => {
    const fields = getFields(storedRow);
    const cells = fieldNames.map((name) => fields[name]);
    return { cells, sortKey: createKey(...cells) };
  };

  const activeRows = storedRows[kind].filter((row) => !row.isArchived);
  const rows = yield* mapInBatches(activeRows, createSortableRow, [0, 1]);
  rows.sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
  yield 1;
  return [fieldNames.map((name) => getImportFieldLabel(kind, name)), ...rows.map(({ cells }) => cells)];
}
