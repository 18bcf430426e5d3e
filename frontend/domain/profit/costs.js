/** @import { Machine } from '@rackyield/core' */

/**
 * What the user entered for one machine, as decimal strings.
 * @typedef {object} MachineCosts
 * @property {string} idleWatts
 * @property {string} fullLoadWatts
 * @property {string | null} fixedMonthlyCost USD.
 */

/**
 * @typedef {MachineCosts & { electricityPrice: string }} Costs `electricityPrice` is USD per kWh.
 * @typedef {{ electricityPrice: string | null, byMachineId: Record<string, MachineCosts> }} CostsState
 */

const MACHINE_COST_FIELDS = ['idleWatts', 'fullLoadWatts', 'fixedMonthlyCost'];
const HARDWARE_FIELDS = ['gpuName', 'gpuCount', 'cpuModel'];

/**
 * Returns the inputs of a machine's estimate, or null if the user has not entered them.
 * @param {CostsState} costsState
 * @param {string} machineId
 * @returns {Costs | null}
 */
export function getCosts({ electricityPrice, byMachineId }, machineId) {
  const machineCosts = byMachineId[machineId];
  return machineCosts && electricityPrice !== null ? { ...machineCosts, electricityPrice } : null;
}

/**
 * Returns the state with `costs` assigned to each machine. The electricity price applies to the
 * whole fleet.
 * @param {CostsState} costsState
 * @param {string[]} machineIds
 * @param {Costs} costs
 * @returns {CostsState}
 */
export function assignCosts({ byMachineId }, machineIds, { electricityPrice, ...machineCosts }) {
  const assignments = Object.fromEntries(machineIds.map((id) => [id, machineCosts]));
  return { electricityPrice, byMachineId: { ...byMachineId, ...assignments } };
}

/**
 * Returns the state without one machine's costs.
 * @param {CostsState} costsState
 * @param {string} machineId
 * @returns {CostsState}
 */
export function removeCosts(costsState, machineId) {
  const byMachineId = { ...costsState.byMachineId };
  delete byMachineId[machineId];
  return { ...costsState, byMachineId };
}

/**
 * Lists the other machines with the same GPU model, GPU count and CPU model. A machine whose GPUs
 * are unknown matches none.
 * @template {Machine} FleetItem
 * @param {Machine} machine
 * @param {FleetItem[]} fleet
 * @returns {FleetItem[]}
 */
export function findIdenticalMachines(machine, fleet) {
  if (machine.gpuName === null || machine.gpuCount === null) return [];
  return fleet.filter(
    (other) =>
      other.id !== machine.id && HARDWARE_FIELDS.every((field) => other[field] === machine[field]),
  );
}

/**
 * Counts the machines whose saved costs would change if `costs` were assigned to them.
 * @param {CostsState} costsState
 * @param {string[]} machineIds
 * @param {MachineCosts | null} costs Null while the form is invalid; any saved costs then count.
 * @returns {number}
 */
export function countOverwrittenMachines({ byMachineId }, machineIds, costs) {
  return machineIds
    .map((id) => byMachineId[id])
    .filter(
      (saved) => saved && MACHINE_COST_FIELDS.some((field) => saved[field] !== costs?.[field]),
    ).length;
}
