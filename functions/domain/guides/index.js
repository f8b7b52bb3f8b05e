export * from './answers.js';

export const guideCommands = [];
