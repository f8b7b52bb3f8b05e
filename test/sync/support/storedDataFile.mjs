import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';
import { createDisk } from './simulatedStorage.mjs';

const FIXTURE_DIRECTORY = 'test/sync/storedData';

/**
 * What one version stored, on the server and on some phones, at the time `savedAt`.
 * @typedef {object} StoredData
 * @property {number} savedAt
 * @property {Map<string, Map<string, object>>} collections Firestore's documents, by collection and id.
 * @property {{ member: object, disk: object, drafts: object }[]} phones `drafts` is what was saved to `disk`.
 */

const mapValues = (entries, mapValue) => [...entries].map(([key, value]) => [key, mapValue(value)]);

export const listFixtureNames = () => readdirSync(FIXTURE_DIRECTORY).map((fileName) => fileName.replace('.json', ''));

/** Writes `StoredData` as a fixture, and resolves to the file's path. */
export const writeFixture = async (name, { savedAt, collections, phones }) => {
  const fixture = {
    savedAt,
    firestore: Object.fromEntries(mapValues(collections, (rowsById) => [...rowsById.values()])),
    phones: phones.map(({ disk, ...phone }) => ({
      ...phone,
      storage: Object.fromEntries(disk.values),
      filePaths: [...disk.filePaths],
    })),
  };
  const filePath = `${FIXTURE_DIRECTORY}/${name}.json`;
  writeFileSync(
    filePath,
    await format(JSON.stringify(fixture), { ...(await resolveConfig(filePath)), parser: 'json' }),
  );
  return filePath;
};

/** @returns {StoredData} */
export const readFixture = (name) => {
  const text = readFileSync(`${FIXTURE_DIRECTORY}/${name}.json`, 'utf8');
  const { savedAt, firestore, phones } = JSON.parse(text, (key, value) =>
    key === 'expiresAt' ? new Date(value) : value,
  );
  return {
    savedAt,
    collections: new Map(mapValues(Object.entries(firestore), (rows) => new Map(rows.map((row) => [row.id, row])))),
    phones: phones.map(({ storage, filePaths, ...phone }) => ({
      ...phone,
      disk: { ...createDisk(), values: new Map(Object.entries(storage)), filePaths: new Set(filePaths) },
    })),
  };
};
