export const LINK_PREFIX = 'rackyield://';
export const FLEET_LINK = `${LINK_PREFIX}fleet`;
export const ATTENTION_LINK = `${LINK_PREFIX}attention`;
export const EARNINGS_LINK = `${LINK_PREFIX}earnings`;

/**
 * Returns the link that opens a machine's detail screen.
 * @param {string} machineId
 * @returns {string}
 */
export function getMachineLink(machineId) {
  return `${LINK_PREFIX}machine/${encodeURIComponent(machineId)}`;
}

/** The pages of the marketplace's console on which a host acts. The app itself only reads. */
export const CONSOLE_URLS = {
  keys: 'https://cloud.vast.ai/manage-keys/',
  machines: 'https://cloud.vast.ai/host/machines/',
};
