export const etaControllers = {};
