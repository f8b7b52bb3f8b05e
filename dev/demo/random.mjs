import { createHash } from 'node:crypto';

/** Returns a random source whose sequence depends only on `seed`. */
export const createRandom = (seed) => {
  let drawCount = 0;
  const getFraction = () => {
    drawCount += 1;
    return createHash('sha256').update(`${seed}:${drawCount}`).digest().readUInt32BE() / 2 ** 32;
  };
  const getInteger = (min, max) => min + Math.floor(getFraction() * (max - min + 1));

  return {
    getInteger,
    hasChance: (probability) => getFraction() < probability,
    pickOne: (items) => items[getInteger(0, items.length - 1)],
  };
};
