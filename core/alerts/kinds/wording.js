/**
 * Formats a count with its noun: `1 GPU`, `2 more GPUs`.
 * @param {number} count
 * @param {string} singularNoun
 * @returns {string}
 */
export function formatNounCount(count, singularNoun) {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}
