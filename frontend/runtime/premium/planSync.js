/**
 * @import { Entitlement } from '@/services/interfaces'
 * @import { Runtime } from '@/runtime/app/loadRuntime'
 */
import { MINUTE_MS } from '@rackyield/core';
import { focusManager, onlineManager, replaceEqualDeep } from '@tanstack/react-query';

// Polling the clock, unlike one long timeout, survives device sleep and repeats a failed read.
const EXPIRY_CHECK_INTERVAL_MS = MINUTE_MS;

// Store calls can finish in any order. A result is saved only if no later one has been.
let lastSequenceNumber = 0;
const savedSequenceNumbersBySession = new WeakMap();

/** Returns a function that saves an entitlement as of now, unless it is superseded by then. */
function createEntitlementWriter({ stores }, session) {
  lastSequenceNumber += 1;
  const sequenceNumber = lastSequenceNumber;
  return (/** @type {Entitlement} */ entitlement) => {
    if (!session || session.signal.aborted) return;
    if (sequenceNumber < (savedSequenceNumbersBySession.get(session) ?? 0)) return;
    savedSequenceNumbersBySession.set(session, sequenceNumber);
    const previous = stores.plan.getState().entitlement;
    if (replaceEqualDeep(previous, entitlement) !== previous) stores.plan.setState({ entitlement });
  };
}

/**
 * Reads the entitlement from the store. A failed query means unknown, so the last one stays. Does
 * nothing without a session.
 * @param {Runtime} runtime
 * @returns {Promise<void>}
 */
export async function refreshEntitlement(runtime) {
  const { session } = runtime.stores.auth.getState();
  if (!session) return;
  const saveEntitlement = createEntitlementWriter(runtime, session);
  const entitlement = await runtime.services.billing.getEntitlement().catch(() => null);
  if (entitlement) saveEntitlement(entitlement);
}

/**
 * Runs the store's purchase flow. A purchase supersedes every read in flight.
 * @param {Runtime} runtime
 * @returns {Promise<'purchased' | 'cancelled' | 'pending'>} Rejects if the purchase fails.
 */
export async function purchasePremium(runtime) {
  const { session } = runtime.stores.auth.getState();
  const { outcome, entitlement } = await runtime.services.billing.subscribe();
  if (entitlement) createEntitlementWriter(runtime, session)(entitlement);
  return outcome;
}

/**
 * Asks the store for an earlier purchase. A restored purchase supersedes every read in flight; an
 * empty result counts as a read, so it cannot undo a purchase made in the meantime.
 * @param {Runtime} runtime
 * @returns {Promise<'restored' | 'nothingToRestore'>} Rejects if the store does not answer, or if
 *   the user cancels Apple's sign-in prompt.
 */
export async function restorePurchases(runtime) {
  const { session } = runtime.stores.auth.getState();
  const saveAsRead = createEntitlementWriter(runtime, session);
  const entitlement = await runtime.services.billing.restore();
  const saveEntitlement = entitlement.premium
    ? createEntitlementWriter(runtime, session)
    : saveAsRead;
  saveEntitlement(entitlement);
  return entitlement.premium ? 'restored' : 'nothingToRestore';
}

/**
 * Reads the entitlement now, at each resume and reconnect, when the store reports a change, and
 * while the entitlement is unknown or its `expiresAt` is in the past.
 * @param {Runtime} runtime
 * @returns {() => void} Stops reading.
 */
export function startPlanSync(runtime) {
  const { services, stores } = runtime;
  const refreshPlan = () => refreshEntitlement(runtime);

  function refreshIfOutdated() {
    const { entitlement } = stores.plan.getState();
    const expiresAt = entitlement?.expiresAt;
    const isExpired = expiresAt && new Date(expiresAt) <= services.clock.now();
    if ((entitlement === null || isExpired) && focusManager.isFocused()) refreshPlan();
  }

  refreshPlan();
  const expiryTimer = setInterval(refreshIfOutdated, EXPIRY_CHECK_INTERVAL_MS);
  const stopFunctions = [
    () => clearInterval(expiryTimer),
    focusManager.subscribe((isFocused) => isFocused && refreshPlan()),
    onlineManager.subscribe((isOnline) => isOnline && refreshPlan()),
    services.billing.onChange(refreshPlan),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
