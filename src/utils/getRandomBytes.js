// Hermes has no global `crypto`.
import { getRandomValues } from 'expo-crypto';

export const getRandomBytes = (byteCount) => getRandomValues(new Uint8Array(byteCount));
