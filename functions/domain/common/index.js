export * from './crash.js';
export * from './fields.js';
export * from './text.js';
export * from './time.js';
