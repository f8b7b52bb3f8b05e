// Writes version 3 of the PMTiles format. The pmtiles package only reads it.
import { gzipSync } from 'node:zlib';
import { Compression, TileType, zxyToTileId } from 'pmtiles';

const HEADER_BYTES = 127;
const MAX_ROOT_DIRECTORY_BYTES = 16_384 - HEADER_BYTES;
const WORLD_BOUNDS = [-180, -85, 180, 85];

const encodeVarint = (value) =>
  value < 128 ? [value] : [(value % 128) + 128, ...encodeVarint(Math.floor(value / 128))];

const encodeDirectory = (entries) => {
  const idDeltas = entries.map(({ tileId }, index) => tileId - (entries[index - 1]?.tileId ?? 0));
  const runLengths = entries.map(() => 1);
  const lengths = entries.map(({ data }) => data.length);
  // An offset is stored plus 1, and 0 means "directly after the previous entry".
  const offsets = entries.map((entry, index) => (index === 0 ? 1 : 0));
  return gzipSync(
    Buffer.from([entries.length, ...idDeltas, ...runLengths, ...lengths, ...offsets].flatMap(encodeVarint)),
  );
};

const encodeHeader = (sections, tileCount, maxZoom) => {
  const header = Buffer.alloc(HEADER_BYTES);
  header.write('PMTiles\x03');
  let position = 8;
  let sectionOffset = HEADER_BYTES;
  for (const section of sections) {
    position = header.writeBigUInt64LE(BigInt(sectionOffset), position);
    position = header.writeBigUInt64LE(BigInt(section.length), position);
    sectionOffset += section.length;
  }
  const counts = { addressedTiles: tileCount, tileEntries: tileCount, tileContents: tileCount };
  for (const count of Object.values(counts)) position = header.writeBigUInt64LE(BigInt(count), position);

  const byteFields = {
    isClustered: 1,
    internalCompression: Compression.Gzip,
    tileCompression: Compression.Gzip,
    tileType: TileType.Mvt,
    minZoom: 0,
    maxZoom,
  };
  for (const value of Object.values(byteFields)) position = header.writeUInt8(value, position);
  for (const degrees of WORLD_BOUNDS) position = header.writeInt32LE(degrees * 1e7, position);
  return header;
};

/** Returns a worldwide archive of `tiles`, each `{ z, x, y, data }` with `data` an uncompressed vector tile. */
export const encodePmtiles = (tiles, metadata) => {
  const entries = tiles
    .map(({ z, x, y, data }) => ({ tileId: zxyToTileId(z, x, y), data: gzipSync(data) }))
    .sort((first, second) => first.tileId - second.tileId);
  const rootDirectory = encodeDirectory(entries);
  if (rootDirectory.length > MAX_ROOT_DIRECTORY_BYTES)
    throw new Error(`Root directory too large: bytes=${rootDirectory.length} limit=${MAX_ROOT_DIRECTORY_BYTES}`);

  const leafDirectories = Buffer.alloc(0);
  const tileData = Buffer.concat(entries.map(({ data }) => data));
  const sections = [rootDirectory, gzipSync(JSON.stringify(metadata)), leafDirectories, tileData];
  return Buffer.concat([encodeHeader(sections, entries.length, Math.max(...tiles.map(({ z }) => z))), ...sections]);
};
