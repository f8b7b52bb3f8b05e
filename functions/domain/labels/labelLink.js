export const LABEL_LINK_PREFIX = 'mendward://label/';

/** The most labels in one PDF. */
export const MAX_LABEL_COUNT = 500;

/** Returns the deep link that a machine's QR code holds. */
export const getLabelLink = (machine) => LABEL_LINK_PREFIX + machine.labelCode;

/** Returns the machine with `labelCode`, or null. A moved machine's archived row has the same code, and is skipped. */
export const findMachineByLabelCode = (machines, labelCode) =>
  machines.find((machine) => machine.labelCode === labelCode && !machine.isArchived) ?? null;
