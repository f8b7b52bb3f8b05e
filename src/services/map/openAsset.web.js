import { Asset } from 'expo-asset';
import { UnreachableError } from '../../utils/errors';

const throwUnreachable = (error) => {
  throw new UnreachableError(error);
};

// The whole file is fetched, so that the map keeps working when the connection drops.
export const openAsset = async (assetModule) => {
  const { uri } = Asset.fromModule(assetModule);
  const response = await fetch(uri).catch(throwUnreachable);
  if (!response.ok) throw new Error(`Asset request failed: uri=${uri} status=${response.status}`);
  const blob = await response.blob().catch(throwUnreachable);

  return {
    readText: () => blob.text(),
    readBytes: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  };
};
