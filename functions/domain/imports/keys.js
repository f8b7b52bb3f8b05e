// The ids of imported rows derive from these keys, so their format must never change.
import { normalizeText } from '../common/text.js';
import { cleanText } from './cells.js';

/** Joins `parts` into a key that ignores case, accents and spacing. A null or undefined part is empty. */
export const createKey = (...parts) => JSON.stringify(parts.map((part) => normalizeText(cleanText(`${part ?? ''}`))));

export const getModelKey = ({ manufacturer, modelName }) => createKey(manufacturer, modelName);

export const getNameKey = ({ name }) => createKey(name);

export const getAddressKey = ({ name, address }) => address && createKey(name, address.replace(/[.,]/g, ' '));

export const getPositionKey = ({ name, lat = null, lng }) => lat !== null && createKey(name, lat, lng);

/** Returns a hospital's identity: its name with its address, or else its position, or else its region. */
export const getHospitalKey = (hospital) =>
  getAddressKey(hospital) || getPositionKey(hospital) || createKey(hospital.name, '', hospital.regionName);

const isStreetOf = (street, address) => createKey(address.split(',')[0]) === createKey(street);

/** True when either address is empty, or is the first line of the other. */
export const areAddressesCompatible = (first, second) =>
  !first || !second || isStreetOf(first, second) || isStreetOf(second, first);
