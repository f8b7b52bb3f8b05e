import { evaluateCommand } from './evaluation.js';

const previewCommand = (command, actor, getRow) => {
  try {
    const evaluation = evaluateCommand(command, actor, command.at);
    let step = evaluation.next();
    while (!step.done) step = evaluation.next(step.value.map(getRow));
    return step.value.changes ?? [];
  } catch {
    // A saved row can be older than this code. The server decides the command, and logs it if it throws there too.
    return [];
  }
};

/**
 * Previews `commands`, in order, over the rows that `getSavedRow(collection, id)` returns. A command that is
 * refused or throws, or whose rows are not on the device, is skipped.
 * @param {object[]} commands One that the server has already applied has `isAcknowledged`.
 * @returns {Object<string, Map<string, object>>} The changed rows by collection and id. Each has `isPending` while a
 *   command that changes it is unacknowledged, and `isLocalOnly` if it is an insert whose server row has not arrived.
 */
export const replayCommands = (commands, actor, getSavedRow) => {
  const preview = {};
  const getRow = ({ collection, id }) => preview[collection]?.get(id) ?? getSavedRow(collection, id);

  for (const command of commands) {
    for (const { collection, row, isInsert } of previewCommand(command, actor, getRow)) {
      preview[collection] ??= new Map();
      const isPending = !command.isAcknowledged || Boolean(row.isPending);
      preview[collection].set(row.id, { ...row, isPending, isLocalOnly: isInsert || Boolean(row.isLocalOnly) });
    }
  }
  return preview;
};
