export const etaCommands = [];
