import { Linking } from 'react-native';

/** Opens the dialler. An extension ("x12", "ext. 12") is dialled after a pause. */
export const callPhone = (phone) => Linking.openURL(`tel:${phone.replace(/e?xt?/i, ',').replace(/[^\d+,]/g, '')}`);
