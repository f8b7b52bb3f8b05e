import { hasPosition } from '@mendward/domain';
import { Linking, Platform } from 'react-native';
import { UserError } from './errors';

const DIRECTIONS_URL_PREFIX = Platform.select({
  ios: 'maps://?dirflg=d&daddr=',
  android: 'geo:0,0?q=',
  web: 'https://www.google.com/maps/dir/?api=1&destination=',
});

const getDestination = (hospital) =>
  hasPosition(hospital)
    ? `${hospital.lat},${hospital.lng}`
    : encodeURIComponent([hospital.name, hospital.address].filter(Boolean).join(', '));

/** Opens the device's maps app at the hospital's position, or at its name and address if it has none. */
export const openDirections = (hospital) =>
  Linking.openURL(DIRECTIONS_URL_PREFIX + getDestination(hospital)).catch((error) => {
    throw new UserError('No maps app could be opened. Install one, then try again.', { cause: error });
  });
