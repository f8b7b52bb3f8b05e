import { TZDate } from '@date-fns/tz';

/** Returns the instant at which it is `hour` o'clock on a `YYYY-MM-DD` date in `timeZone`. */
export const getZonedTime = (date, timeZone, hour = 0) => {
  const [year, month, day] = date.split('-').map(Number);
  return new TZDate(year, month - 1, day, hour, timeZone).getTime();
};
