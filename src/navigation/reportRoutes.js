export const REPORT_TABS = [];
