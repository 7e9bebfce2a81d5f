import { createHash } from 'node:crypto';

/** Returns the only source of randomness of a run, so that `seed` reproduces the run. */
export function createRandom(seed) {
  let drawCount = 0;

  function drawBytes(byteCount) {
    drawCount += 1;
    return createHash('sha256').update(`${seed} ${drawCount}`).digest().subarray(0, byteCount);
  }

  const drawFraction = () => drawBytes(4).readUInt32BE() / 2 ** 32;
  const drawInteger = (min, max) => min + Math.floor(drawFraction() * (max - min + 1));
  const pickItem = (items) => items[drawInteger(0, items.length - 1)];

  return {
    drawBytes,
    drawInteger,
    /** Returns undefined for an empty array. */
    pickItem,
    drawBoolean: (probability = 0.5) => drawFraction() < probability,
    /** @param {Record<string, number>} weightsByKey Integer weights. */
    pickKey: (weightsByKey) =>
      pickItem(Object.entries(weightsByKey).flatMap(([key, weight]) => Array(weight).fill(key))),
    /** The delay is log-uniform, so that races within milliseconds are as frequent as long pauses. */
    waitUpTo: (maxDelayMs) =>
      new Promise((resolve) => setTimeout(resolve, Math.ceil(maxDelayMs ** drawFraction()))),
  };
}
