import { SECOND_MS } from '@rackyield/core';
import { hashKey } from '@tanstack/react-query';
import { getRefreshOptions } from '@/runtime/app/createBackoff';
import { observeQuery } from '@/runtime/app/queryCache';
import { PROBLEMS_QUERY_KEY } from '@/runtime/attention/problemsQuery';
import { refreshFleet } from '@/runtime/fleet/fleetQuery';

// Two intervals and two timeouts of the status request must fit in the minute before Fleet warns.
const SYNC_INTERVAL_MS = 20 * SECOND_MS;

/**
 * Reconciles the registration on an interval and whenever one of its inputs changes, and refreshes
 * the data that a foreground push makes stale.
 * @param {import('@/runtime/auth/createSession').Session} session
 * @returns {(() => void)[]} The functions that stop it.
 */
export function startRegistrationSync(session) {
  const { services, stores, queryClient, backoffs, registration } = session;

  // The second of two unanswered requests confirms an outage, so the backoff starts after it.
  function getIntervalMs() {
    const { failure, checkedAt } = registration.statusStore.getState() ?? {};
    const isUnconfirmed =
      failure?.isServerAtFault && !failure.status && failure.since === checkedAt;
    return isUnconfirmed
      ? SYNC_INTERVAL_MS
      : (backoffs.registration.getRetryDelayMs() ?? SYNC_INTERVAL_MS);
  }

  const { refetch, stop } = observeQuery(queryClient, {
    queryKey: ['registrationSync'],
    queryFn: () => backoffs.registration.recordOutcome(registration.reconcile()).then(() => null),
    ...getRefreshOptions(backoffs.registration, SYNC_INTERVAL_MS),
    refetchInterval: getIntervalMs,
  });
  return [
    stop,
    stores.plan.subscribe(({ entitlement }, previous) => {
      if (hashKey([entitlement?.proof]) !== hashKey([previous.entitlement?.proof])) refetch();
    }),
    stores.nicknames.subscribe(() => refetch()),
    stores.sites.subscribe(() => refetch()),
    stores.earlierAccounts.subscribe(() => refetch()),
    services.pushGateway.onTokenChange(() => {
      registration.invalidatePushToken();
      refetch();
    }),
    services.pushGateway.onMessage(() => {
      if (backoffs.machines.allowsRequest()) refreshFleet(session);
      queryClient.invalidateQueries({ queryKey: ['events'] });
      queryClient.invalidateQueries({ queryKey: PROBLEMS_QUERY_KEY });
      refetch();
    }),
  ];
}
