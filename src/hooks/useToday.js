import { getZonedDate } from '@mendward/domain';
import { useNow } from './useNow';
import { useOrganization } from './useRows';

/** Returns today's `YYYY-MM-DD` date in the company's time zone, or in the device's until that has loaded. */
export const useToday = () => getZonedDate(useNow(), useOrganization()?.timeZone);
