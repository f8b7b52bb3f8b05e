const KM_PER_MILE = 1.609344;

const numberFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });

/** True where road signs are in miles. */
export const USES_MILES = /-(US|GB)\b/.test(numberFormat.resolvedOptions().locale);

/** Formats a distance in the locale's road unit: "3.4 mi", "27 km". */
export const formatDistance = (distanceKm) => {
  const distance = USES_MILES ? distanceKm / KM_PER_MILE : distanceKm;
  return `${numberFormat.format(distance < 10 ? distance : Math.round(distance))} ${USES_MILES ? 'mi' : 'km'}`;
};
