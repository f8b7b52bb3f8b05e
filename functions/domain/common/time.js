export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const dateFormatsByTimeZone = new Map();

/** Returns the `YYYY-MM-DD` date of an instant in a time zone. It only formats, so it also works on Hermes. */
export const getZonedDate = (timestamp, timeZone) => {
  if (!dateFormatsByTimeZone.has(timeZone)) {
    dateFormatsByTimeZone.set(
      timeZone,
      new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' }),
    );
  }
  const [month, day, year] = dateFormatsByTimeZone.get(timeZone).format(timestamp).split('/');
  return `${year}-${month}-${day}`;
};

/** Returns the `YYYY-MM-DD` date that is `dayCount` days after `date`. */
export const shiftDate = (date, dayCount) => new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
