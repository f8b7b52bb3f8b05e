export * from './columns.js';
export * from './exportTable.js';
export * from './importFields.js';
export * from './limits.js';
export * from './plan.js';
export * from './records.js';
export * from './writes.js';
