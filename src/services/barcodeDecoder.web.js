// expo-camera uses the global BarcodeDetector that this import defines. Without it, it would download a chunk of
// code at the first scan, and the WebAssembly binary from a CDN.
import { prepareZXingModule } from 'barcode-detector/polyfill';
import { Asset } from 'expo-asset';
import wasmAsset from 'zxing-wasm/reader/zxing_reader.wasm';

/** Downloads the decoder from the app's own files and instantiates it. */
export const loadBarcodeDecoder = async () => {
  const { uri } = Asset.fromModule(wasmAsset);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`Barcode decoder download failed: uri=${uri} status=${response.status}`);
  await prepareZXingModule({ overrides: { wasmBinary: await response.arrayBuffer() }, fireImmediately: true });
};
