export * from './computeReport.js';
export * from './firstTimeFix.js';
export * from './jobTable.js';
export * from './loadReportRows.js';
export * from './presets.js';
export * from './reportJob.js';
export * from './request.js';
export * from './zonedDateTime.js';
