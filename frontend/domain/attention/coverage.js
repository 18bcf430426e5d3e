import { countFreeGpus, HOUR_MS, MINUTE_MS } from '@rackyield/core';
import { getLiveMachines } from '@/domain/fleet/fleet';

/**
 * A reason why the list of problems can be incomplete.
 * @typedef {'fleetOutdated' | 'unknownStatus' | 'freePlan' | 'notRegistered' | 'pending'
 *   | 'serverOutdated' | 'shortHistory' | 'marketFailed'} CoverageGap
 */

const MAX_CHECK_AGE_MS = 10 * MINUTE_MS;
const IDLE_DURATION_MS = 6 * HOUR_MS;

/**
 * Lists what has not been checked. Only without a gap does an empty list mean that all is well.
 * @param {object} inputs
 * @param {import('@/domain/fleet/fleet').FleetMachine[]} inputs.machines
 * @param {boolean} inputs.isFleetOutdated
 * @param {boolean} inputs.isPremium
 * @param {boolean} inputs.isRegistered
 * @param {{ data?: { checkedAt?: string, checkedSince?: string }, dataUpdatedAt: number, isError: boolean, isFetching: boolean }} inputs.serverQuery
 * @param {{ isError: boolean, isPending: boolean }} inputs.marketQuery
 * @param {Date} inputs.currentTime
 * @returns {CoverageGap[]}
 */
export function listCoverageGaps(inputs) {
  const { isFleetOutdated, isPremium, isRegistered, marketQuery } = inputs;
  const machines = getLiveMachines(inputs.machines);
  const getPremiumGaps = () => [
    isRegistered ? findServerGap(inputs, machines) : 'notRegistered',
    marketQuery.isError && 'marketFailed',
    marketQuery.isPending && 'pending',
  ];
  return [
    isFleetOutdated && 'fleetOutdated',
    machines.some(({ status, absentSince }) => status === null && !absentSince) && 'unknownStatus',
    ...(isPremium ? getPremiumGaps() : ['freePlan']),
  ].filter(Boolean);
}

function findServerGap({ serverQuery, currentTime }, machines) {
  const { data, dataUpdatedAt, isError, isFetching } = serverQuery;
  if (isError) return 'serverOutdated';
  if (!data || (isFetching && currentTime - dataUpdatedAt >= MAX_CHECK_AGE_MS)) return 'pending';
  if (dataUpdatedAt - Date.parse(data.checkedAt) >= MAX_CHECK_AGE_MS) return 'serverOutdated';
  const isHistoryShort = currentTime - Date.parse(data.checkedSince) < IDLE_DURATION_MS;
  const hasFreeGpu = machines.some((machine) => countFreeGpus(machine) > 0);
  return isHistoryShort && hasFreeGpu && 'shortHistory';
}
