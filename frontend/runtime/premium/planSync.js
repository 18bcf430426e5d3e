/** @import { Session } from '@/runtime/auth/createSession' */
import { MINUTE_MS } from '@rackyield/core';
import { focusManager, replaceEqualDeep } from '@tanstack/react-query';
import { hasCancelledPlanEnded } from '@/domain/premium/planStatus';
import { observeQuery } from '@/runtime/app/queryCache';

const ENTITLEMENT_QUERY_KEY = ['entitlement'];

function saveEntitlement({ stores, signal }, entitlement) {
  const previous = stores.plan.getState().entitlement;
  const isChanged = replaceEqualDeep(previous, entitlement) !== previous;
  if (!isChanged || signal.aborted) return;
  stores.plan.setState({ entitlement, ...(entitlement.premium && { purchasePendingSince: null }) });
}

function getEntitlementQueryOptions(session) {
  const { services, stores } = session;

  function deriveEndedEntitlement(error) {
    const { entitlement } = stores.plan.getState();
    if (!hasCancelledPlanEnded(entitlement, services.clock.now())) throw error;
    return { ...entitlement, premium: false };
  }

  async function queryFn({ signal }) {
    const entitlement = await services.billing.getEntitlement().catch(deriveEndedEntitlement);
    if (!signal.aborted) saveEntitlement(session, entitlement);
    return entitlement;
  }
  return { queryKey: ENTITLEMENT_QUERY_KEY, queryFn };
}

// Store calls can finish in any order, so a newer result cancels the read in flight.
function cancelRead({ queryClient }) {
  queryClient.cancelQueries({ queryKey: ENTITLEMENT_QUERY_KEY });
}

/**
 * Reads the entitlement from the store. A failed read means unknown, so the last one stays.
 * @param {Session} session
 */
export function refreshEntitlement(session) {
  cancelRead(session);
  return session.queryClient.prefetchQuery(getEntitlementQueryOptions(session));
}

/**
 * Runs the store's purchase flow.
 * @param {Session} session
 * @returns {Promise<'purchased' | 'cancelled' | 'pending'>} Rejects if the purchase fails.
 */
export async function purchasePremium(session) {
  const { outcome, entitlement } = await session.services.billing.subscribe();
  if (entitlement) {
    cancelRead(session);
    saveEntitlement(session, entitlement);
  } else if (outcome === 'pending' && !session.signal.aborted) {
    session.stores.plan.setState({
      purchasePendingSince: session.services.clock.now().toISOString(),
    });
    await refreshEntitlement(session);
  }
  return outcome;
}

/**
 * Asks the store for an earlier purchase. An empty result can predate a purchase made in the
 * meantime, so it only causes a new read.
 * @param {Session} session
 * @returns {Promise<'restored' | 'nothingToRestore'>} Rejects if the store does not answer, or if
 *   the user cancels Apple's sign-in prompt.
 */
export async function restorePurchases(session) {
  const entitlement = await session.services.billing.restore();
  cancelRead(session);
  if (entitlement.premium) saveEntitlement(session, entitlement);
  else await refreshEntitlement(session);
  return entitlement.premium ? 'restored' : 'nothingToRestore';
}

/**
 * Reads the entitlement now, at each resume and reconnect, when the store reports a change, and
 * each minute while the entitlement is unknown or its `expiresAt` is in the past.
 * @param {Session} session
 * @returns {(() => void)[]} The functions that stop it.
 */
export function startPlanSync(session) {
  const { services, stores, queryClient } = session;

  function refreshIfOutdated() {
    const { entitlement } = stores.plan.getState();
    const isExpired = Date.parse(entitlement?.expiresAt) <= services.clock.now();
    if ((entitlement === null || isExpired) && focusManager.isFocused())
      refreshEntitlement(session);
  }

  // Comparing with the clock, unlike one long `refetchInterval`, survives device sleep.
  const expiryTimer = setInterval(refreshIfOutdated, MINUTE_MS);
  const options = { ...getEntitlementQueryOptions(session), refetchOnReconnect: true };
  return [
    () => clearInterval(expiryTimer),
    observeQuery(queryClient, options).stop,
    services.billing.onChange(() => refreshEntitlement(session)),
  ];
}
