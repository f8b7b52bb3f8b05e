export * from './labelLink.js';
export * from './matchCode.js';
export * from './udi.js';
