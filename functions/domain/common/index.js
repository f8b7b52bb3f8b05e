export * from './crash.js';
export * from './fields.js';
export * from './groups.js';
export * from './text.js';
export * from './time.js';
