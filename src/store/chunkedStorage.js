import { createId } from '../utils/createId';

// Android cannot read back a row over about 2 MB, and one UTF-16 code unit takes up to 3 bytes in UTF-8.
const CHUNK_LENGTH = 500_000;

const splitIntoChunks = (text) => {
  const chunks = [];
  for (let start = 0; start < text.length; start += chunks.at(-1).length) {
    const wouldSplitSurrogatePair = text.codePointAt(start + CHUNK_LENGTH - 1) > 0xffff;
    chunks.push(text.slice(start, start + CHUNK_LENGTH + (wouldSplitSurrogatePair ? 1 : 0)));
  }
  return chunks;
};

/**
 * Stores each value as chunks plus a manifest that lists them. The manifest is written last, so an interrupted
 * write leaves the previous value readable.
 */
export const createChunkedStorage = (storage) => {
  const removeChunks = async (key, keptKeys) => {
    const staleKeys = (await storage.getAllKeys()).filter(
      (name) => name.startsWith(`${key}:`) && !keptKeys.includes(name),
    );
    await Promise.all(staleKeys.map((name) => storage.removeItem(name)));
  };

  return {
    getItem: async (key) => {
      const manifest = await storage.getItem(key);
      if (manifest === null) return null;
      const chunks = await Promise.all(JSON.parse(manifest).map((chunkKey) => storage.getItem(chunkKey)));
      return chunks.includes(null) ? null : chunks.join('');
    },
    setItem: async (key, value) => {
      const generation = createId();
      const chunks = splitIntoChunks(value);
      const chunkKeys = chunks.map((_, index) => `${key}:${generation}:${index}`);
      try {
        for (const [index, chunk] of chunks.entries()) await storage.setItem(chunkKeys[index], chunk);
        await storage.setItem(key, JSON.stringify(chunkKeys));
      } catch (error) {
        // On a nearly full disk, the chunks that did fit would take the space that is left.
        await Promise.all(chunkKeys.map((chunkKey) => storage.removeItem(chunkKey)));
        throw error;
      }
      await removeChunks(key, chunkKeys);
    },
    removeItem: async (key) => {
      await storage.removeItem(key);
      await removeChunks(key, []);
    },
  };
};
