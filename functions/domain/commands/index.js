export * from './definition.js';
export * from './evaluation.js';
export * from './registry.js';
export * from './replay.js';
