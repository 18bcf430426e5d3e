/** @import { Session } from '@/runtime/auth/createSession' */
import {
  MACHINE_LIST_INTERVAL_MS,
  MarketplaceError,
  MINUTE_MS,
  retryAfterRateLimit,
  SECOND_MS,
} from '@rackyield/core';
import { focusManager, hashKey } from '@tanstack/react-query';
import { isKeyRejection } from '@/domain/app/marketplaceFailure';
import { EmptyListError } from '@/domain/fleet/EmptyListError';
import { getRefreshOptions } from '@/runtime/app/createBackoff';
import { observeQuery, onQuerySuccess } from '@/runtime/app/queryCache';

export const FLEET_QUERY_KEY = ['machines'];
export const FLEET_QUERY_HASH = hashKey(FLEET_QUERY_KEY);
// Long enough for the response that validated a key to serve as the first refresh.
const FRESH_DURATION_MS = 5 * SECOND_MS;

/**
 * Defines the machine list query, whose data is `{ machines, fetchedAt }`.
 * @param {Session} session
 */
export function defineFleetQuery({
  queryClient,
  services,
  stores,
  backoffs,
  server,
  apiKey,
  assertActive,
}) {
  // A marketplace fault can empty the list, so the first empty one fails and is requested again.
  function rejectFirstEmptyList(response) {
    const hadMachines = queryClient.getQueryData(FLEET_QUERY_KEY)?.machines.length > 0;
    const isConfirmed = stores.fleet.getState().error instanceof EmptyListError;
    if (response.machines.length === 0 && hadMachines && !isConfirmed) throw new EmptyListError();
    return response;
  }

  // A rejected key ends the session and its alerts. The server sees every host's key, so it can
  // tell that the marketplace is rejecting them all, which is an outage like any other.
  async function reclassifyRejection(error) {
    if (!isKeyRejection(error) || !stores.alerts.getState().isRegistered) throw error;
    const registration = await server.getRegistration().catch(() => null);
    if (!registration?.isMarketplaceRejectingKeys) throw error;
    throw new MarketplaceError({ kind: 'transient', status: error.status });
  }

  // Only the open app observes the query, so a background task never confirms a rejection.
  function shouldConfirmRejection(failureCount, error) {
    const isObserved = queryClient.getQueryCache().get(FLEET_QUERY_HASH).isActive();
    return failureCount === 0 && isKeyRejection(error) && isObserved && focusManager.isFocused();
  }

  queryClient.setQueryDefaults(FLEET_QUERY_KEY, {
    retry: shouldConfirmRejection,
    retryDelay: MACHINE_LIST_INTERVAL_MS,
    meta: { persist: true },
    // The fleet store shares objects by machine id, which is stable when the list's order is not.
    structuralSharing: false,
    queryFn: ({ signal }) => {
      assertActive();
      const fetchMachines = () => services.marketplace.fetchMachines({ apiKey, signal });
      // The refresh after a push collides with the server's poll of the same account.
      const request = retryAfterRateLimit(fetchMachines, { signal, requiresRetryAfter: true });
      return backoffs.machines.recordOutcome(
        request.then(rejectFirstEmptyList, reclassifyRejection),
        signal,
      );
    },
  });
}

/**
 * Calls `listener` with each machine list that arrives.
 * @param {Session['queryClient']} queryClient
 * @param {(response: { machines: import('@rackyield/core').Machine[], fetchedAt: string }) => void} listener
 * @returns {() => void} Unsubscribes.
 */
export function onFleetResponse(queryClient, listener) {
  return onQuerySuccess(queryClient, ({ queryHash, state }) => {
    if (queryHash === FLEET_QUERY_HASH) listener(state.data);
  });
}

/**
 * Requests the machine list now, or joins the request in flight. A failure goes to the fleet store.
 * Nothing is sent before the marketplace's `Retry-After` has passed.
 * @param {Session} session
 * @returns {Promise<void>}
 */
export async function refreshFleet({ queryClient, backoffs }) {
  if (backoffs.machines.isRetryAfterPending()) return;
  await queryClient.prefetchQuery({ queryKey: FLEET_QUERY_KEY });
}

/**
 * Refreshes the machine list, subject to its backoff, and reports whether the marketplace answered.
 * @param {Session} session
 * @returns {Promise<boolean>}
 */
export async function isMarketplaceReachable(session) {
  const { stores, backoffs } = session;
  if (!stores.device.getState().isConnected) return false;
  if (backoffs.machines.allowsRequest()) await refreshFleet(session);
  return stores.fleet.getState().error?.status !== null;
}

/**
 * Refreshes the machine list at the chosen interval, on resume and on reconnect.
 * @param {Session} session
 * @returns {(() => void)[]} The functions that stop it.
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
  const { observer, stop } = observeQuery(queryClient, getOptions());
  return [stop, stores.preferences.subscribe(() => observer.setOptions(getOptions()))];
}
