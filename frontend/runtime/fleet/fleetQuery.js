/** @import { Runtime } from '@/runtime/app/loadRuntime' */
import { MINUTE_MS, SECOND_MS } from '@rackyield/core';
import { hashKey, QueryObserver } from '@tanstack/react-query';
import { getRefreshOptions } from '@/runtime/app/createBackoff';

export const FLEET_QUERY_KEY = ['machines'];
export const FLEET_QUERY_HASH = hashKey(FLEET_QUERY_KEY);
// Long enough for the response that validated a key to serve as the first refresh.
const FRESH_DURATION_MS = 5 * SECOND_MS;

/**
 * Defines the machine list query, whose data is `{ machines, fetchedAt }`.
 * @param {Runtime} runtime
 */
export function defineFleetQuery({ queryClient, services, stores, backoffs }) {
  queryClient.setQueryDefaults(FLEET_QUERY_KEY, {
    meta: { persist: true },
    // The fleet store shares objects by machine id, which is stable when the list's order is not.
    structuralSharing: false,
    queryFn: ({ signal }) => {
      const { apiKey } = stores.auth.getState().session;
      return backoffs.machines.track(
        services.marketplace.fetchMachines({ apiKey, signal }),
        signal,
      );
    },
  });
}

/**
 * Requests the machine list now, or joins the request in flight. A failure goes to the fleet store.
 * @param {Runtime} runtime
 * @returns {Promise<void>}
 */
export function refreshFleet({ queryClient }) {
  return queryClient.prefetchQuery({ queryKey: FLEET_QUERY_KEY });
}

/**
 * Refreshes the machine list at the chosen interval, on resume and on reconnect.
 * @param {Runtime} runtime
 * @returns {() => void} Stops the schedule.
 */
export function startFleetRefresh({ queryClient, stores, backoffs, refreshIntervalMs }) {
  function getOptions() {
    const chosenIntervalMs = stores.preferences.getState().refreshMinutes * MINUTE_MS;
    return {
      queryKey: FLEET_QUERY_KEY,
      staleTime: FRESH_DURATION_MS,
      ...getRefreshOptions(backoffs.machines, refreshIntervalMs ?? chosenIntervalMs),
    };
  }
  const observer = new QueryObserver(queryClient, getOptions());
  const stopObserving = observer.subscribe(() => {});
  const stopFollowingPreferences = stores.preferences.subscribe(() =>
    observer.setOptions(getOptions()),
  );
  return () => {
    stopFollowingPreferences();
    stopObserving();
  };
}
