/** @import { Runtime } from '@/runtime/app/loadRuntime' */
import { retryAfterRateLimit } from '@rackyield/core';
import { isKeyRejection } from '@/domain/app/marketplaceFailure';
import { createQueryClient, deleteCachedQueries } from '@/runtime/app/queryCache';
import { FLEET_QUERY_KEY } from '@/runtime/fleet/fleetQuery';
import { resetStores } from '@/stores/loadStores';
import { ACCOUNT_STORE_NAMES, RETAINED_STORE_NAME } from '@/stores/storeDefinitions';
import { createSession } from './createSession';

const CREDENTIAL_RECORD = 'credential';

function setSession({ stores }, session, wasKeyRejected = false) {
  stores.auth.setState({ session, isKeychainLocked: false, wasKeyRejected });
}

function disposeSession({ stores, records }) {
  stores.auth.getState().session?.dispose();
  deleteCachedQueries(records);
}

// The iOS keychain outlives an uninstall and the app's storage does not, so a key without a
// credential record belongs to an earlier installation.
async function hasCredentialRecord({ records }) {
  return (await records.listNames(CREDENTIAL_RECORD)).length > 0;
}

/**
 * Opens the stored session with its cached responses, if there is one. A locked keychain sets
 * `isKeychainLocked` and changes nothing else, so the call can be repeated.
 * @param {Runtime} runtime
 */
export async function restoreSession(runtime) {
  const { services, stores, queryPersister, deregistrations } = runtime;
  const queryClient = createQueryClient();
  const [apiKey] = await Promise.all([
    (await hasCredentialRecord(runtime)) ? services.keychain.readKey().catch(() => {}) : null,
    queryPersister.restoreQueries(queryClient),
  ]);
  if (stores.auth.getState().session) return;
  if (apiKey === undefined) return stores.auth.setState({ isKeychainLocked: true });
  if (apiKey === null) {
    deregistrations.enqueue();
    return setSession(runtime, null);
  }
  if (!stores.credential.getState().installationToken) {
    const { submittedInstallationToken } = stores.alerts.getState();
    const installationToken = submittedInstallationToken ?? services.createInstallationToken();
    stores.credential.setState({ installationToken });
  }
  // However recent the cached machine list is, a launch refreshes it.
  queryClient.invalidateQueries({ queryKey: FLEET_QUERY_KEY });
  setSession(runtime, createSession(runtime, apiKey, queryClient));
}

/**
 * Replaces the session, if there is one, with one of the same key and no cached responses.
 * @param {Runtime} runtime
 */
export function discardCachedResponses(runtime) {
  const { session } = runtime.stores.auth.getState();
  disposeSession(runtime);
  if (session) setSession(runtime, createSession(runtime, session.apiKey, createQueryClient()));
}

/**
 * Deletes a key that an earlier installation left in the keychain. Call it only in the foreground,
 * where storage is certain to be readable.
 * @param {Runtime} runtime
 */
export async function discardOrphanedKey(runtime) {
  if (await hasCredentialRecord(runtime)) return;
  if (runtime.stores.auth.getState().session === null) await runtime.services.keychain.deleteKey();
}

/**
 * Validates `apiKey` with one machine list request, then stores it and opens its session. Nothing
 * changes if it rejects.
 * @param {Runtime} runtime
 * @param {string} apiKey
 * @param {AbortSignal} [signal] Abandons the attempt while the request is in flight.
 * @returns {Promise<import('./createSession').Session | null>} Null if the attempt was abandoned.
 * @throws {Error} A `MarketplaceError`, or an error from the keychain or storage.
 */
export async function connectKey(runtime, apiKey, signal) {
  const { services, stores, records } = runtime;
  const previousSession = stores.auth.getState().session;
  const fetchMachines = () => services.marketplace.fetchMachines({ apiKey, signal });
  const response = await retryAfterRateLimit(fetchMachines, { signal });
  if (signal?.aborted || stores.auth.getState().session !== previousSession) return null;

  const credential = {
    installationToken: previousSession?.installationToken ?? services.createInstallationToken(),
    validatedAt: response.fetchedAt,
    hasBillingScope: null,
  };
  if (!previousSession && !(await records.write(CREDENTIAL_RECORD, credential))) {
    throw new Error('The credential record could not be written');
  }
  await services.keychain.saveKey(apiKey);
  disposeSession(runtime);
  stores.credential.setState(credential);
  resetStores(stores, ACCOUNT_STORE_NAMES);
  const session = createSession(runtime, apiKey, createQueryClient());
  session.queryClient.setQueryData(FLEET_QUERY_KEY, response);
  setSession(runtime, session);
  return session;
}

function endSession(runtime, wasKeyRejected) {
  disposeSession(runtime);
  runtime.deregistrations.enqueue();
  setSession(runtime, null, wasKeyRejected);
}

/**
 * Deletes the key and everything stored on the phone. Nothing changes if the keychain rejects.
 * @param {Runtime} runtime
 */
export async function signOut(runtime) {
  await runtime.services.keychain.deleteKey();
  endSession(runtime);
  resetStores(runtime.stores);
  await Promise.allSettled([
    runtime.records.remove((name) => name !== RETAINED_STORE_NAME),
    runtime.services.documents.deleteAll(),
  ]);
}

/**
 * Deletes the key and the cached responses, and returns to Login. The user's own data stays.
 * @param {Runtime} runtime
 * @param {boolean} [wasKeyRejected]
 */
export function discardKey(runtime, wasKeyRejected) {
  endSession(runtime, wasKeyRejected);
  resetStores(runtime.stores, [CREDENTIAL_RECORD]);
  // If this fails the key is orphaned, and the next launch discards it.
  runtime.services.keychain.deleteKey().catch(() => {});
}

/**
 * Ends the session when the machine list rejects the key, and the registration when Premium ends.
 * @param {Runtime} runtime
 */
export function startSessionRules(runtime) {
  runtime.stores.fleet.subscribe(({ error }, previous) => {
    if (error && error !== previous.error && isKeyRejection(error)) discardKey(runtime, true);
  });
  runtime.stores.plan.subscribe(({ entitlement }) => {
    if (entitlement?.premium === false) runtime.deregistrations.enqueue();
  });
}
