export const periodReportControllers = {};
