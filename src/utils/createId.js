import { v4 } from 'uuid';
import { getRandomBytes } from './getRandomBytes';

/** Returns a random UUID. */
export const createId = () => v4({ random: getRandomBytes(16) });
