export * from './queries.js';
export * from './regions.js';
export * from './roles.js';
export * from './signIn.js';
export * from './standingQueries.js';
