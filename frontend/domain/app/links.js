export const LINK_PREFIX = 'rackyield://';
export const FLEET_LINK = `${LINK_PREFIX}fleet`;
export const EARNINGS_LINK = `${LINK_PREFIX}earnings`;

/**
 * Returns the link that opens a machine's detail screen.
 * @param {string} machineId
 * @returns {string}
 */
export function getMachineLink(machineId) {
  return `${LINK_PREFIX}machine/${encodeURIComponent(machineId)}`;
}
