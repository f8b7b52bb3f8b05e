import { hasServicesEnabledAsync } from 'expo-location';
import { Linking } from 'react-native';
import { UserError } from './errors';

/** Opens the app's permissions. The phone-wide location switch is not on that page, so it gets a message instead. */
export const openLocationSettings = async () => {
  if (!(await hasServicesEnabledAsync()))
    throw new UserError('Location is off for the whole phone. Turn it on in the phone’s settings.');
  await Linking.openSettings();
};
