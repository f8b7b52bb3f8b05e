import { shiftDate } from '../common/time.js';
import { countPeriodDays } from './request.js';

const BUCKET_UNITS = [
  { unit: 'day', maxDayCount: 35, startsBucket: () => true },
  { unit: 'week', maxDayCount: 190, startsBucket: (date, dayIndex) => dayIndex % 7 === 0 },
  { unit: 'month', maxDayCount: Infinity, startsBucket: (date, dayIndex) => dayIndex === 0 || date.endsWith('-01') },
];

/** Counts the `jobs` opened and resolved in each day, week or month of the period, depending on its length. */
export const computeTrend = (jobs, period) => {
  const dayCount = countPeriodDays(period);
  const { unit, startsBucket } = BUCKET_UNITS.find(({ maxDayCount }) => dayCount <= maxDayCount);
  const buckets = [];
  const bucketsByDate = new Map();

  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    const date = shiftDate(period.fromDate, dayIndex);
    if (startsBucket(date, dayIndex)) buckets.push({ date, openedCount: 0, resolvedCount: 0 });
    bucketsByDate.set(date, buckets.at(-1));
  }

  const incrementBucket = (localTime, countName) => {
    const bucket = bucketsByDate.get(localTime?.slice(0, 10));
    if (bucket) bucket[countName] += 1;
  };
  for (const job of jobs) {
    incrementBucket(job.createdLocalTime, 'openedCount');
    incrementBucket(job.resolvedLocalTime, 'resolvedCount');
  }
  return { unit, buckets };
};
