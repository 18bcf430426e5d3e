/**
 * @import { Machine } from '@rackyield/core'
 * @import { Denomination } from '@/domain/sites/currencies'
 * @import { Site } from '@/domain/sites/sites'
 */
import { convertAmount, convertToUsd, USD } from '@/domain/sites/currencies';
import { findSiteOfMachine } from '@/domain/sites/sites';

/**
 * What the user entered for one machine, as decimal strings. The amounts carry their own currency
 * and rate, so that they keep their value when the machine's site changes.
 * @typedef {object} MachineCosts
 * @property {string} idleWatts
 * @property {string} fullLoadWatts
 * @property {string | null} fixedMonthlyCost
 * @property {string | null} [purchasePrice]
 * @property {string | null} [hostingStartDate] `YYYY-MM-DD`.
 * @property {string} [currency] USD if absent.
 * @property {string} [usdPerUnit]
 */

/** @typedef {{ electricityPrice: string | null, byMachineId: Record<string, MachineCosts> }} CostsState */

/**
 * The inputs of one machine's estimate, with every amount in USD.
 * @typedef {object} Costs
 * @property {string} idleWatts
 * @property {string} fullLoadWatts
 * @property {string} electricityPrice Per kWh.
 * @property {Site | null} priceSite The site whose price applies; null for the default price.
 * @property {string | null} fixedMonthlyCost
 * @property {string | null} purchasePrice
 * @property {string | null} hostingStartDate
 */

export const AMOUNT_FIELDS = ['fixedMonthlyCost', 'purchasePrice'];
const RUNNING_COST_FIELDS = ['idleWatts', 'fullLoadWatts', 'fixedMonthlyCost'];
const HARDWARE_FIELDS = ['gpuName', 'gpuCount', 'cpuModel'];

function mapAmounts(machineCosts, mapAmount) {
  const saved = { ...USD, ...machineCosts };
  return Object.fromEntries(
    AMOUNT_FIELDS.map((field) => [field, saved[field] ? mapAmount(saved[field], saved) : null]),
  );
}

/**
 * Returns the inputs of a machine's estimate, or null if the user has not entered them.
 * @param {CostsState} costsState
 * @param {Site[]} sites
 * @param {string} machineId
 * @returns {Costs | null}
 */
export function getCosts({ electricityPrice: defaultPrice, byMachineId }, sites, machineId) {
  const machineCosts = byMachineId[machineId];
  const site = findSiteOfMachine(sites, machineId);
  const priceSite = site?.electricityPrice ? site : null;
  const electricityPrice = priceSite ? convertToUsd(site.electricityPrice, site) : defaultPrice;
  if (!machineCosts || electricityPrice === null) return null;
  const { idleWatts, fullLoadWatts, hostingStartDate = null } = machineCosts;
  const amounts = mapAmounts(machineCosts, convertToUsd);
  return { idleWatts, fullLoadWatts, electricityPrice, priceSite, hostingStartDate, ...amounts };
}

/**
 * Returns a machine's inputs with their amounts expressed in `denomination`.
 * @param {MachineCosts | undefined} machineCosts
 * @param {Denomination} denomination
 * @returns {Partial<MachineCosts>}
 */
export function convertMachineCosts(machineCosts, { currency, usdPerUnit }) {
  const target = { currency, usdPerUnit };
  const amounts = mapAmounts(machineCosts, (amount, source) =>
    convertAmount(amount, source, target),
  );
  return { ...machineCosts, ...amounts, ...target };
}

/**
 * Returns the state with one machine's inputs replaced, and the default price if `costs` has one.
 * @param {CostsState} costsState
 * @param {string} machineId
 * @param {MachineCosts & { electricityPrice?: string }} costs
 * @returns {CostsState}
 */
export function assignCosts(costsState, machineId, costs) {
  const { electricityPrice = costsState.electricityPrice, ...machineCosts } = costs;
  return {
    electricityPrice,
    byMachineId: { ...costsState.byMachineId, [machineId]: machineCosts },
  };
}

/**
 * Returns the state with the power and fixed cost of `costs` copied to each machine. Each keeps its
 * own purchase price and start date.
 * @param {CostsState} costsState
 * @param {string[]} machineIds
 * @param {MachineCosts & Denomination} costs
 * @returns {CostsState}
 */
export function copyRunningCosts(costsState, machineIds, costs) {
  const { idleWatts, fullLoadWatts, fixedMonthlyCost } = costs;
  const byMachineId = { ...costsState.byMachineId };
  for (const id of machineIds) {
    const savedCosts = convertMachineCosts(byMachineId[id], costs);
    byMachineId[id] = { ...savedCosts, idleWatts, fullLoadWatts, fixedMonthlyCost };
  }
  return { ...costsState, byMachineId };
}

/**
 * Returns the state with a site's rate applied to its machines' amounts in the site's currency.
 * @param {CostsState} costsState
 * @param {Site} site
 * @returns {CostsState}
 */
export function applyExchangeRate(costsState, { machineIds, currency, usdPerUnit }) {
  const byMachineId = { ...costsState.byMachineId };
  machineIds
    .filter((id) => byMachineId[id]?.currency === currency)
    .forEach((id) => (byMachineId[id] = { ...byMachineId[id], usdPerUnit }));
  return { ...costsState, byMachineId };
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
 * Counts the machines whose saved power or fixed cost `copyRunningCosts` would change.
 * @param {CostsState} costsState
 * @param {string[]} machineIds
 * @param {(MachineCosts & Denomination) | null} costs Null while the form is invalid; any saved
 *   costs then count.
 * @returns {number}
 */
export function countOverwrittenMachines({ byMachineId }, machineIds, costs) {
  const savedCosts = machineIds.map((id) => byMachineId[id]).filter(Boolean);
  if (costs === null) return savedCosts.length;
  return savedCosts
    .map((saved) => convertMachineCosts(saved, costs))
    .filter((saved) => RUNNING_COST_FIELDS.some((field) => saved[field] !== costs[field])).length;
}
