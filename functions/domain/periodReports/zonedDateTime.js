import { getZonedDate } from '../common/time.js';

const timeFormatsByTimeZone = new Map();

/** Returns an instant as `YYYY-MM-DD HH:mm` in `timeZone`. It only formats, so it also works on Hermes. */
export const getZonedDateTime = (timestamp, timeZone) => {
  if (!timeFormatsByTimeZone.has(timeZone)) {
    timeFormatsByTimeZone.set(
      timeZone,
      new Intl.DateTimeFormat('en-GB', { timeZone, hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }),
    );
  }
  return `${getZonedDate(timestamp, timeZone)} ${timeFormatsByTimeZone.get(timeZone).format(timestamp)}`;
};
