// A mask is a set of one day's 5-minute slots: bit `n` of a BigInt stands for slot `n`.

/**
 * Returns the mask of the slots from `startIndex` up to, but not including, `endIndex`.
 * @param {number} startIndex
 * @param {number} [endIndex] Defaults to one slot.
 * @returns {bigint}
 */
export function createMask(startIndex, endIndex = startIndex + 1) {
  return (1n << BigInt(endIndex)) - (1n << BigInt(startIndex));
}

/**
 * Counts the slots of a mask.
 * @param {bigint} mask
 * @returns {number}
 */
export function countSlots(mask) {
  return mask.toString(2).replaceAll('0', '').length;
}

/**
 * Returns the stored form of a mask.
 * @param {bigint} mask
 * @returns {string}
 */
export function encodeMask(mask) {
  return mask.toString(16);
}

/**
 * Reads a stored mask. An absent one is empty.
 * @param {string} [text]
 * @returns {bigint}
 */
export function decodeMask(text = '0') {
  return BigInt(`0x${text}`);
}
