import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { DAY_MS, shiftDate } from '../common/time.js';

const DAYS_PER_MONTH = 30;

// Each round is counted from the start date rather than from the round before, so month ends do not drift.
const getRoundDate = ({ startDate, visitsPerYear }, roundIndex) => {
  const monthOffset = (roundIndex * 12) / visitsPerYear;
  const wholeMonthsLater = addMonths(new Date(`${startDate}T12:00`), Math.floor(monthOffset));
  return shiftDate(lightFormat(wholeMonthsLater, 'yyyy-MM-dd'), Math.round((monthOffset % 1) * DAYS_PER_MONTH));
};

/** Returns the dates of a contract's maintenance rounds, evenly spread from its start date. */
export const getRoundDates = (contract) => {
  const dates = [];
  if (contract.visitsPerYear === 0) return dates;
  for (let date = contract.startDate; date <= contract.endDate; date = getRoundDate(contract, dates.length))
    dates.push(date);
  return dates;
};

/** Returns the one of `roundDates` that is within half an interval of `date`, or undefined. */
export const findNearestRound = ({ visitsPerYear }, roundDates, date) => {
  const halfIntervalMs = (365 * DAY_MS) / visitsPerYear / 2;
  return roundDates.find((roundDate) => Math.abs(Date.parse(roundDate) - Date.parse(date)) < halfIntervalMs);
};
