export * from './chunk.js';
export * from './columns.js';
export * from './dateOrder.js';
export * from './exportTable.js';
export * from './importFields.js';
export * from './limits.js';
export * from './plan.js';
export * from './records.js';
