import { normalizeText } from '../common/text.js';
import { mayContainSerial } from './gs1.js';
import { findMachineByLabelCode, LABEL_LINK_PREFIX } from './labelLink.js';
import { parseUdi } from './udi.js';

/**
 * `machine` is set only when a code identifies exactly one. Otherwise the user chooses among `candidates`, which is
 * empty for an unknown code.
 * @typedef {{ machine: object|null, candidates: object[] }} CodeMatch
 */

const createAmbiguousMatch = (candidates) => ({ machine: null, candidates });

const createMatch = (machines) =>
  machines.length === 1 ? { machine: machines[0], candidates: [] } : createAmbiguousMatch(machines);

// A barcode often omits the punctuation that is printed under it.
const normalizeCode = (code) => normalizeText(code ?? '').replace(/[\s\u001d()*-]/g, '');

const getIdentifiers = (machine) => {
  const udi = parseUdi(machine.udi ?? '');
  return {
    machine,
    deviceId: udi?.deviceId ?? null,
    serials: [machine.serial, udi?.serial].map(normalizeCode).filter(Boolean),
    unitUdi: udi?.serial ? normalizeCode(machine.udi) : null,
  };
};

const selectMachines = (entries, predicate) => entries.filter(predicate).map((entry) => entry.machine);

// One machine's stored UDI gives the device id of its whole model. A model with no stored UDI may have any device
// id that no other model has.
const classifyModels = (entries, deviceId) => {
  const selectModelIds = (predicate) => new Set(selectMachines(entries, predicate).map((machine) => machine.modelId));
  const identifiedModelIds = selectModelIds((entry) => entry.deviceId !== null);
  const matchingModelIds = selectModelIds((entry) => entry.deviceId !== null && entry.deviceId === deviceId);

  const isCompatible = (modelId) => {
    if (deviceId === null) return true;
    return matchingModelIds.size > 0 ? matchingModelIds.has(modelId) : !identifiedModelIds.has(modelId);
  };
  return { matchingModelIds, isCompatible };
};

const matchUdi = (machines, udi, normalizedCode) => {
  const entries = machines.map(getIdentifiers);
  const sameUdi = selectMachines(entries, ({ unitUdi }) => unitUdi === normalizedCode);
  if (sameUdi.length > 0) return createMatch(sameUdi);

  const { matchingModelIds, isCompatible } = classifyModels(entries, udi.deviceId);
  const compatibleEntries = entries.filter(({ machine }) => isCompatible(machine.modelId));

  const serial = normalizeCode(udi.serial);
  const sameSerial = selectMachines(compatibleEntries, ({ serials }) => serials.includes(serial));
  if (sameSerial.length > 0) return createMatch(sameSerial);

  const possibleSerial = selectMachines(compatibleEntries, ({ serials }) =>
    serials.some((storedSerial) => mayContainSerial(normalizedCode, storedSerial)),
  );
  if (possibleSerial.length > 0) return createAmbiguousMatch(possibleSerial);

  const sameModel = machines.filter((machine) => matchingModelIds.has(machine.modelId));
  return createAmbiguousMatch(udi.serial ? sameModel.filter((machine) => !machine.serial) : sameModel);
};

/**
 * Matches a scanned `code` against `machines`: a label link, a serial, an asset tag, or a GS1 or HIBCC UDI.
 * @returns {CodeMatch}
 */
export const matchCode = (machines, code) => {
  if (code.startsWith(LABEL_LINK_PREFIX)) {
    return { machine: findMachineByLabelCode(machines, code.slice(LABEL_LINK_PREFIX.length)), candidates: [] };
  }
  const normalizedCode = normalizeCode(code);
  if (normalizedCode === '') return createMatch([]);

  const activeMachines = machines.filter((machine) => !machine.isArchived);
  const sameSerialOrTag = activeMachines.filter(({ serial, assetTag }) =>
    [serial, assetTag].map(normalizeCode).includes(normalizedCode),
  );
  if (sameSerialOrTag.length > 0) return createMatch(sameSerialOrTag);

  const udi = parseUdi(code);
  if (udi) return matchUdi(activeMachines, udi, normalizedCode);
  // A UDI in another format may name a model or a unit.
  return createAmbiguousMatch(activeMachines.filter((machine) => normalizeCode(machine.udi) === normalizedCode));
};
