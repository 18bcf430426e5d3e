/**
 * @import { GpuMarketHistory } from '@rackyield/core'
 * @import { LiveMachine } from '@/domain/fleet/fleet'
 * @import { components } from '@/services/api'
 */
import { countFreeGpus, countRentedGpus, getIntervalIndex } from '@rackyield/core';
import { extent, sum } from 'd3-array';
import { groupByKey } from '@/domain/app/collections';
import { formatPrice } from '@/domain/app/formatNumber';

/** @typedef {{ gpuName: string, gpuCount: number, machines: LiveMachine[] }} GpuModel */

/**
 * The shares of GPUs rented, 0 to 1, over one period for both.
 * @typedef {object} OccupancyComparison
 * @property {number | null} ownShare
 * @property {number | null} marketShare
 * @property {number | null} dayCount The days that the server sampled; null for the present.
 */

const getShare = (part, whole) => (whole > 0 ? part / whole : null);

/**
 * Groups the machines by GPU model, the model with the most GPUs first.
 * @param {LiveMachine[]} machines
 * @returns {GpuModel[]}
 */
export function listGpuModels(machines) {
  const namedMachines = machines.filter(({ gpuName }) => gpuName);
  return [...groupByKey(namedMachines, ({ gpuName }) => gpuName)]
    .map(([gpuName, modelMachines]) => ({
      gpuName,
      gpuCount: sum(modelMachines, ({ gpuCount }) => gpuCount),
      machines: modelMachines,
    }))
    .sort((first, second) => second.gpuCount - first.gpuCount);
}

/**
 * Returns "$0.38" or "$0.37–0.42" for the machines that are open for rentals, or a dash.
 * @param {LiveMachine[]} machines
 * @returns {string}
 */
export function formatAskingRange(machines) {
  const listedMachines = machines.filter(
    ({ listed, pricePerHour }) => listed !== false && pricePerHour !== null,
  );
  const [lowest, highest] = extent(listedMachines, ({ pricePerHour }) => Number(pricePerHour)).map(
    formatPrice,
  );
  return lowest === highest ? lowest : `${lowest}–${highest.slice(1)}`;
}

function getMarketShare(gpuCounts) {
  const rentedSum = sum(gpuCounts, ([, rentedCount]) => rentedCount);
  return getShare(rentedSum, rentedSum + sum(gpuCounts, ([, , availableCount]) => availableCount));
}

/**
 * Compares a model's occupancy with the market's on the days that the server sampled, or at
 * present when it has none.
 * @param {GpuModel} model
 * @param {{ fleetHistory?: components['schemas']['FleetHistory'], market?: GpuMarketHistory }} sources
 * @returns {OccupancyComparison}
 */
export function compareOccupancy({ gpuName, machines }, { fleetHistory, market }) {
  const marketCounts = market?.gpuCounts ?? [];
  const history = fleetHistory?.models.find((model) => model.gpuName === gpuName);
  if (history) {
    const isSampled = ([timeMs]) =>
      history.knownSlotSum[getIntervalIndex(fleetHistory, timeMs)] > 0;
    return {
      ownShare: getShare(sum(history.rentedSlotSum), sum(history.knownSlotSum)),
      marketShare: getMarketShare(marketCounts.filter(isSampled)),
      dayCount: history.knownSlotSum.filter((slotCount) => slotCount > 0).length,
    };
  }
  const onlineMachines = machines.filter(({ status }) => status !== 'offline');
  const rentedCount = sum(onlineMachines, countRentedGpus);
  return {
    ownShare: getShare(rentedCount, rentedCount + sum(onlineMachines, countFreeGpus)),
    marketShare: getMarketShare(marketCounts.slice(-1)),
    dayCount: null,
  };
}
