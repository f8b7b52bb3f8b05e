import { normalizeText } from '../common/text.js';

/** Stands for "no region", which matches every region. Security rules cannot prove an `in` query that has null. */
export const ANY_REGION = '*';

/** Returns the form of a region name that is compared, so "North Bay" and "north bay " are one region. */
export const getRegionKey = (regionName) => normalizeText(regionName) || ANY_REGION;

/** Returns the region keys of a technician who covers `regionNames`. */
export const getRegionKeys = (regionNames) =>
  regionNames.length === 0 ? [ANY_REGION] : [...new Set(regionNames.map(getRegionKey))];

/** True when tickets whose region key is `region` are offered to `technician`. */
export const coversRegion = (technician, region) =>
  region === ANY_REGION || technician.regions.includes(ANY_REGION) || technician.regions.includes(region);
