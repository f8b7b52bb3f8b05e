import { DAY_MS, HOUR_MS, MINUTE_MS } from '@mendward/domain';

const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
const dayFormat = new Intl.DateTimeFormat(undefined, { weekday: 'short', day: 'numeric', month: 'short' });
const dateFormat = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short', year: 'numeric' });
// A date with no time is parsed as UTC midnight, so it must be formatted in UTC too.
const calendarDateFormat = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  timeZone: 'UTC',
});

export const formatTime = (timestamp) => timeFormat.format(timestamp);
/** Formats a day with its weekday, or with its year if that is not the current one. */
export const formatDay = (timestamp) =>
  (new Date(timestamp).getFullYear() === new Date().getFullYear() ? dayFormat : dateFormat).format(timestamp);
export const formatDate = (timestamp) => dateFormat.format(timestamp);
export const formatDateTime = (timestamp) => `${formatDay(timestamp)}, ${formatTime(timestamp)}`;

/** Formats a `YYYY-MM-DD` date. */
export const formatCalendarDate = (date) => calendarDateFormat.format(new Date(date));

/** Formats a length of time in its two largest units: "45 min", "3 h 20 min", "2 d 4 h". */
export const formatDuration = (durationMs) => {
  const roundedMs = Math.round(durationMs / MINUTE_MS) * MINUTE_MS;
  const days = Math.floor(roundedMs / DAY_MS);
  const hours = Math.floor((roundedMs % DAY_MS) / HOUR_MS);
  const minutes = (roundedMs % HOUR_MS) / MINUTE_MS;
  if (days > 0) return hours > 0 ? `${days} d ${hours} h` : `${days} d`;
  if (hours > 0) return minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`;
  return `${minutes} min`;
};

/** Formats how long before `now` something happened. */
export const formatAge = (timestamp, now) => {
  const ageMs = now - timestamp;
  if (ageMs < MINUTE_MS) return 'just now';
  return ageMs < DAY_MS ? `${formatDuration(ageMs)} ago` : formatDateTime(timestamp);
};

/** Joins the parts that are not empty into one line of detail. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

/** Formats a position as "lat, lng", or as an empty string if there is none. */
export const formatPosition = ({ lat, lng }) => (lat === null ? '' : `${lat}, ${lng}`);

/** Formats a number of hours, or a dash for null. */
export const formatHours = (hours) => (hours === null ? '–' : `${hours.toFixed(1)} h`);

/** Formats a share, or a dash if `total` is 0. It rounds down, so that only a perfect score reads 100%. */
export const formatPercent = (count, total) => (total === 0 ? '–' : `${Math.floor((1000 * count) / total) / 10}%`);
