import { UserError } from './errors';

// A page cannot open the browser's settings.
export const openLocationSettings = async () => {
  throw new UserError('Allow location for this site in your browser’s settings, then try again.');
};
