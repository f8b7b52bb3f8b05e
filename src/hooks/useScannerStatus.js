import { useQuery } from '@tanstack/react-query';
import { useCameraPermissions } from 'expo-camera';
import { DECODER_QUERY } from '../services/scannerService';
import { useSession } from './useSession';

/**
 * Requests the camera permission on mount.
 * @returns {'starting'|'ready'|'denied'|'unavailable'}
 */
export const useScannerStatus = () => {
  const [permission] = useCameraPermissions({ request: true });
  const decoder = useQuery(DECODER_QUERY, useSession().sync.queryClient);

  if (!permission) return 'starting';
  if (!permission.granted) return 'denied';
  if (decoder.isSuccess) return 'ready';
  return decoder.failureCount > 0 ? 'unavailable' : 'starting';
};
