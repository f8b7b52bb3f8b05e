export const REPEAT_FAULT_WINDOW_DAYS = 30;
export * from './zonedDateTime.js';
