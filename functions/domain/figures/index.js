export * from './dailyFigures.js';
export * from './dashboard.js';
