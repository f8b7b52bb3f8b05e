import { shiftDate } from '../common/time.js';

const getMonthStart = (year, monthIndex) => new Date(Date.UTC(year, monthIndex, 1)).toISOString().slice(0, 10);

/** Returns the usual report periods, each `{ label, fromDate, toDate }`. The first is the default. */
export const getReportPresets = (today) => {
  const year = Number(today.slice(0, 4));
  const monthIndex = Number(today.slice(5, 7)) - 1;
  const getWholeMonths = (firstMonthIndex, monthCount) => ({
    fromDate: getMonthStart(year, firstMonthIndex),
    toDate: shiftDate(getMonthStart(year, firstMonthIndex + monthCount), -1),
  });

  return [
    { label: 'Last month', ...getWholeMonths(monthIndex - 1, 1) },
    { label: 'This month', fromDate: getMonthStart(year, monthIndex), toDate: today },
    { label: 'Last quarter', ...getWholeMonths(monthIndex - (monthIndex % 3) - 3, 3) },
    { label: 'Last 12 months', ...getWholeMonths(monthIndex - 12, 12) },
  ];
};
