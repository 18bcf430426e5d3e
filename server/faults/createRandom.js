import { createHash } from 'node:crypto';

/** @typedef {ReturnType<typeof createRandom>} Random */

/**
 * Creates a pseudorandom generator. Each `streamName` has its own sequence, so the timing of one
 * consumer does not change the values of another.
 * @param {string} seed
 * @param {string} streamName
 */
export function createRandom(seed, streamName) {
  let drawCount = 0;

  function drawFraction() {
    drawCount += 1;
    const digest = createHash('sha256').update(`${seed}/${streamName}/${drawCount}`).digest();
    return digest.readUInt32BE() / 2 ** 32;
  }

  const drawInteger = (minimum, maximum) =>
    minimum + Math.floor(drawFraction() * (maximum - minimum + 1));
  return {
    drawFraction,
    /** Both bounds are inclusive. */
    drawInteger,
    drawItem: (items) => items[drawInteger(0, items.length - 1)],
  };
}
