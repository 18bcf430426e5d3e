import { getCosts } from '@/domain/profit/costs';
import { useStoreValue } from '@/hooks/app/useRuntime';
import { useSites } from '@/hooks/sites/useSites';

/**
 * Returns the inputs of a machine's estimate, or null if the user has not entered them.
 * @param {string} machineId
 * @returns {import('@/domain/profit/costs').Costs | null}
 */
export function useCosts(machineId) {
  const costsState = useStoreValue('costs', (state) => state);
  return getCosts(costsState, useSites(), machineId);
}

/**
 * Reports whether any machine of the fleet has the inputs of an estimate.
 * @param {{ id: string }[]} machines
 * @returns {boolean}
 */
export function useHasCosts(machines) {
  const costsState = useStoreValue('costs', (state) => state);
  const sites = useSites();
  return machines.some(({ id }) => getCosts(costsState, sites, id) !== null);
}
