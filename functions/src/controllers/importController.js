export const importControllers = {};
