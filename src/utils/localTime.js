import { lightFormat } from 'date-fns/lightFormat';

/** Returns the `YYYY-MM-DD` date of an instant on this device. */
export const getLocalDate = (timestamp) => lightFormat(timestamp, 'yyyy-MM-dd');

/** Splits an instant into the `{ date, time }` that `DateTimeField` edits. */
export const toDateAndTime = (timestamp) => ({ date: getLocalDate(timestamp), time: lightFormat(timestamp, 'HH:mm') });

/** Returns the instant of a date and time on this device, or NaN if either is missing. */
export const toTimestamp = ({ date, time = '00:00' }) => new Date(`${date}T${time}`).getTime();
