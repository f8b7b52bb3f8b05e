import { loadBarcodeDecoder } from './barcodeDecoder';

/** Loads the barcode decoder once per session, and retries until it succeeds. */
export const DECODER_QUERY = {
  queryKey: ['barcodeDecoder'],
  queryFn: async () => {
    await loadBarcodeDecoder();
    return true;
  },
  staleTime: Infinity,
  retry: true,
  meta: { isTransient: true },
};

/** Loads the decoder ahead of the first scan, by which time a browser may be offline. */
export const preloadScanner = (member, { queryClient }) => {
  if (member.role === 'staff') queryClient.prefetchQuery(DECODER_QUERY);
};
