// scripts/buildMap.mjs generates assets/map.
import { MAP_PAGE, TILE_PACKS } from '../../../assets/map';
import { openAsset } from './openAsset';

// Keeps String.fromCharCode below the engine's limit on argument count.
const ENCODE_CHUNK_BYTES = 8192;

const readersByAsset = new Map();

const getReader = (assetModule) => {
  if (!readersByAsset.has(assetModule)) {
    const reader = openAsset(assetModule);
    readersByAsset.set(assetModule, reader);
    reader.catch(() => readersByAsset.delete(assetModule));
  }
  return readersByAsset.get(assetModule);
};

const encodeBase64 = (bytes) => {
  let binary = '';
  for (let offset = 0; offset < bytes.length; offset += ENCODE_CHUNK_BYTES) {
    binary += String.fromCharCode(...bytes.subarray(offset, offset + ENCODE_CHUNK_BYTES));
  }
  return btoa(binary);
};

export const HAS_STREET_PACK = 'streets' in TILE_PACKS;

/** Resolves to the HTML of the map page. */
export const readMapPage = async () => (await getReader(MAP_PAGE)).readText();

/** Resolves to a byte range of a tile pack, as base64. */
export const readTilePack = async ({ packName, offset, length }) => {
  const reader = await getReader(TILE_PACKS[packName]);
  return encodeBase64(await reader.readBytes(offset, length));
};

/** Opens the assets ahead of the first map, by which time a browser may be offline. A failed one is reopened on use. */
export const preloadMapAssets = (member) => {
  if (member.role === 'technician') [MAP_PAGE, ...Object.values(TILE_PACKS)].forEach(getReader);
};
