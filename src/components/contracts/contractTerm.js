import { shiftDate } from '@mendward/domain';

/** Returns the `startDate` and inclusive `endDate` of a one-year contract. */
export const getOneYearTerm = (startDate) => {
  const anniversary = new Date(startDate);
  anniversary.setUTCFullYear(anniversary.getUTCFullYear() + 1);
  return { startDate, endDate: shiftDate(anniversary.toISOString(), -1) };
};
