import * as Location from 'expo-location';
import { UserError } from '../utils/errors';
import { useAction } from './useAction';

const roundToMetre = (degrees) => Number(degrees.toFixed(5));

/** Returns an action that reads the device's position and passes `{ lat, lng }` to `onPosition`. */
export const useCurrentPosition = (onPosition) =>
  useAction(async () => {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) throw new UserError('Location is switched off for Mendward. Paste the position instead.');
    const { coords } = await Location.getCurrentPositionAsync().catch((cause) => {
      throw new UserError('This device cannot find its position. Paste it instead.', { cause });
    });
    onPosition({ lat: roundToMetre(coords.latitude), lng: roundToMetre(coords.longitude) });
  });
