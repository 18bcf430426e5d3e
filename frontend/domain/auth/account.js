/**
 * Reports whether a new key belongs to the account of the previous one. A read-only key cannot name
 * its account, so the evidence is a machine that both keys list.
 * @param {string[]} previousMachineIds
 * @param {import('@rackyield/core').Machine[]} machines The new key's machines.
 * @returns {boolean}
 */
export function isSameAccount(previousMachineIds, machines) {
  const previousIds = new Set(previousMachineIds);
  return machines.some(({ id }) => previousIds.has(id));
}
