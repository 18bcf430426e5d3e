/**
 * @import { Session } from '@/stores/storeDefinitions'
 * @import { Runtime } from '@/runtime/app/loadRuntime'
 */
import { isKeyRejection } from '@/domain/app/marketplaceFailure';
import { resetStores } from '@/stores/loadStores';
import { RETAINED_STORE_NAME } from '@/stores/storeDefinitions';
import { FLEET_QUERY_KEY } from '@/runtime/fleet/fleetQuery';
import { clearQueries, restoreQueries } from '@/runtime/app/queryCache';

const CREDENTIAL_RECORD = 'credential';

function setSession(runtime, credentials, authState) {
  runtime.sessionController?.abort();
  runtime.sessionController = new AbortController();
  runtime.stores.auth.setState({
    session: credentials && { ...credentials, signal: runtime.sessionController.signal },
    isKeychainLocked: false,
    wasKeyRejected: false,
    ...authState,
  });
}

// The iOS keychain outlives an uninstall and the app's storage does not, so a key without a
// credential record belongs to an earlier installation.
async function hasCredentialRecord({ records }) {
  return (await records.listNames(CREDENTIAL_RECORD)).length > 0;
}

/**
 * Opens the stored session, if there is one. A locked keychain sets `isKeychainLocked` and changes
 * nothing else, so the call can be repeated.
 * @param {Runtime} runtime
 * @returns {Promise<void>}
 */
export async function restoreSession(runtime) {
  const { services, stores } = runtime;
  if (!(await hasCredentialRecord(runtime))) return;
  let apiKey;
  try {
    apiKey = await services.keychain.readKey();
  } catch {
    stores.auth.setState({ isKeychainLocked: true });
    return;
  }
  if (stores.auth.getState().session) return;
  if (apiKey !== null && !stores.credential.getState().installationToken) {
    stores.credential.setState({ installationToken: services.createInstallationToken() });
  }
  const { installationToken } = stores.credential.getState();
  setSession(runtime, apiKey === null ? null : { apiKey, installationToken });
}

/**
 * Restores the session and its cached responses at launch.
 * @param {Runtime} runtime
 * @returns {Promise<void>}
 */
export async function restoreLaunchState(runtime) {
  await Promise.all([restoreSession(runtime), restoreQueries(runtime)]);
  // However recent the cached machine list is, a launch refreshes it.
  await runtime.queryClient.invalidateQueries({ queryKey: FLEET_QUERY_KEY });
}

/**
 * Deletes a key that an earlier installation left in the keychain. Call it only in the foreground,
 * where storage is certain to be readable.
 * @param {Runtime} runtime
 * @returns {Promise<void>}
 */
export async function discardOrphanedKey(runtime) {
  if (await hasCredentialRecord(runtime)) return;
  if (runtime.stores.auth.getState().session === null) await runtime.services.keychain.deleteKey();
}

/**
 * Validates `apiKey` with one machine list request, then stores it. Signs in, or replaces the key
 * of the current session. Nothing changes if it rejects.
 * @param {Runtime} runtime
 * @param {string} apiKey
 * @param {AbortSignal} [signal] Abandons the attempt while the request is in flight.
 * @returns {Promise<void>}
 * @throws {Error} A `MarketplaceError`, or an error from the keychain or storage.
 */
export async function connectKey(runtime, apiKey, signal) {
  const { services, stores, records, queryClient } = runtime;
  const previousSession = stores.auth.getState().session;
  const response = await services.marketplace.fetchMachines({ apiKey, signal });
  if (signal?.aborted || stores.auth.getState().session !== previousSession) return;

  const credential = {
    installationToken: previousSession?.installationToken ?? services.createInstallationToken(),
    validatedAt: response.fetchedAt,
    hasBillingScope: null,
  };
  if (!previousSession && !(await records.write(CREDENTIAL_RECORD, credential))) {
    throw new Error('The credential record could not be written');
  }
  await services.keychain.saveKey(apiKey);
  stores.credential.setState(credential);
  clearQueries(runtime);
  queryClient.setQueryData(FLEET_QUERY_KEY, response);
  setSession(runtime, { apiKey, installationToken: credential.installationToken });
  queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
}

/**
 * Deletes the key and everything stored on the phone. Nothing changes if the keychain rejects.
 * @param {Runtime} runtime
 * @returns {Promise<void>}
 */
export async function signOut(runtime) {
  await runtime.services.keychain.deleteKey();
  setSession(runtime, null);
  clearQueries(runtime);
  resetStores(runtime.stores);
  await Promise.allSettled([
    runtime.records.remove((name) => name !== RETAINED_STORE_NAME),
    runtime.services.documents.deleteAll(),
  ]);
}

/**
 * Deletes the key and the cached responses, and returns to Login. The order, uptime and the user's
 * own inputs stay, because they cannot be fetched again.
 * @param {Runtime} runtime
 * @param {{ wasKeyRejected: boolean }} [authState]
 */
export function discardKey(runtime, authState) {
  setSession(runtime, null, authState);
  clearQueries(runtime);
  resetStores(runtime.stores, [CREDENTIAL_RECORD]);
  // If this fails the key is orphaned, and the next launch discards it.
  runtime.services.keychain.deleteKey().catch(() => {});
}

/**
 * Ends the session when the machine list rejects the key.
 * @param {Runtime} runtime
 */
export function startKeyRejectionHandling(runtime) {
  runtime.stores.fleet.subscribe(({ error }, previous) => {
    const isNewRejection = error && error !== previous.error && isKeyRejection(error);
    if (isNewRejection) discardKey(runtime, { wasKeyRejected: true });
  });
}

/**
 * Runs `start` for the current session and each later one, a replaced key included.
 * @param {Runtime} runtime
 * @param {(runtime: Runtime, session: Session) => () => void} start Returns its stop function.
 * @returns {() => void} Stops the current run and starts no more.
 */
export function runWhileSignedIn(runtime, start) {
  let stop = null;
  function restart(session) {
    stop?.();
    stop = session && start(runtime, session);
  }
  restart(runtime.stores.auth.getState().session);
  const unsubscribe = runtime.stores.auth.subscribe(({ session }, previous) => {
    if (session !== previous.session) restart(session);
  });
  return () => {
    unsubscribe();
    restart(null);
  };
}
