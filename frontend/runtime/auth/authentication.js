/** @import { Runtime } from '@/runtime/app/loadRuntime' */
import { retryAfterRateLimit } from '@rackyield/core';
import { isKeyRejection } from '@/domain/app/marketplaceFailure';
import { isSameAccount } from '@/domain/auth/account';
import { createQueryClient, deleteCachedQueries } from '@/runtime/app/queryCache';
import { FLEET_QUERY_KEY } from '@/runtime/fleet/fleetQuery';
import { resetStores } from '@/stores/loadStores';
import { PERSISTENT_STATES, RETAINED_STORE_NAME } from '@/stores/storeDefinitions';
import { createSession } from './createSession';
import { archiveAccount, listAccountMachineIds } from './earlierAccounts';

function setSession({ stores }, session) {
  stores.auth.setState({ session, isKeychainLocked: false });
}

function disposeSession({ stores, records }) {
  stores.auth.getState().session?.dispose();
  deleteCachedQueries(records);
}

// The iOS keychain outlives an uninstall and the app's storage does not, so a key without a
// credential record belongs to an earlier installation.
async function isKeyExpected({ records, stores }) {
  const hasRecord = (await records.listNames('credential')).length > 0;
  return hasRecord && stores.credential.getState().endReason === null;
}

async function readStoredKey(runtime) {
  if (!(await isKeyExpected(runtime))) return { apiKey: null };
  return runtime.services.keychain.readKey().then(
    (apiKey) => ({ apiKey }),
    () => ({ isKeychainLocked: true }),
  );
}

/**
 * Opens the stored session with its cached responses, if there is one. A locked keychain sets
 * `isKeychainLocked` and changes nothing else, so the call can be repeated.
 * @param {Runtime} runtime
 */
export async function restoreSession(runtime) {
  const { services, stores, queryPersister, deregistrations } = runtime;
  const queryClient = createQueryClient();
  const [{ apiKey, isKeychainLocked }] = await Promise.all([
    readStoredKey(runtime),
    queryPersister.restoreQueries(queryClient),
  ]);
  if (stores.auth.getState().session) return;
  if (isKeychainLocked) return stores.auth.setState({ isKeychainLocked });
  if (apiKey === null) {
    deregistrations.suspend();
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
 * Deletes a key that an earlier installation or a failed deletion left in the keychain. Call it only
 * in the foreground, where storage is certain to be readable.
 * @param {Runtime} runtime
 */
export async function discardOrphanedKey(runtime) {
  if (await isKeyExpected(runtime)) return;
  if (runtime.stores.auth.getState().session === null) await runtime.services.keychain.deleteKey();
}

// The server keeps history under the installation token, so a later key reuses it. A token that a
// backup restored without its key is replaced, because the original phone may still use it.
function buildCredential({ services, stores }, validatedAt) {
  const { installationToken, endReason } = stores.credential.getState();
  const isTokenOwned = endReason !== null || stores.auth.getState().session !== null;
  return {
    ...PERSISTENT_STATES.credential,
    installationToken: (isTokenOwned && installationToken) || services.createInstallationToken(),
    validatedAt,
  };
}

// The record is stored first, because a key without one is discarded.
async function saveFirstKey({ services, stores }, apiKey, credential) {
  const previousCredential = stores.credential.getState();
  try {
    const isStored = await stores.credential.setState(credential);
    if (!isStored) throw new Error('The credential record could not be written');
    await services.keychain.saveKey(apiKey);
  } catch (error) {
    stores.credential.setState(previousCredential);
    throw error;
  }
}

/**
 * Validates `apiKey` with one machine list request, then stores it and opens its session. A key that
 * lists none of the known machines archives their account. Nothing changes if it rejects.
 * @param {Runtime} runtime
 * @param {string} apiKey
 * @param {AbortSignal} [signal] Abandons the attempt while the request is in flight.
 * @returns {Promise<import('./createSession').Session | null>} Null if the attempt was abandoned.
 * @throws {Error} A `MarketplaceError`, or an error from the keychain or storage.
 */
export async function connectKey(runtime, apiKey, signal) {
  const { services, stores } = runtime;
  const previousSession = stores.auth.getState().session;
  const fetchMachines = () => services.marketplace.fetchMachines({ apiKey, signal });
  const response = await retryAfterRateLimit(fetchMachines, { signal });
  if (signal?.aborted || stores.auth.getState().session !== previousSession) return null;

  const isAccountKept =
    apiKey === previousSession?.apiKey ||
    isSameAccount(listAccountMachineIds(runtime), response.machines);
  const credential = buildCredential(runtime, response.fetchedAt);
  await (previousSession
    ? services.keychain.saveKey(apiKey)
    : saveFirstKey(runtime, apiKey, credential));
  disposeSession(runtime);
  if (!isAccountKept) archiveAccount(runtime);
  stores.credential.setState(credential);
  const session = createSession(runtime, apiKey, createQueryClient());
  session.queryClient.setQueryData(FLEET_QUERY_KEY, response);
  setSession(runtime, session);
  return session;
}

/**
 * Deletes the key and everything stored on the phone, and queues the same deletion on the server.
 * Nothing changes if the keychain rejects.
 * @param {Runtime} runtime
 */
export async function signOut(runtime) {
  await runtime.services.keychain.deleteKey();
  disposeSession(runtime);
  runtime.deregistrations.erase();
  setSession(runtime, null);
  resetStores(runtime.stores);
  await Promise.allSettled([
    runtime.records.remove((name) => name !== RETAINED_STORE_NAME),
    runtime.services.documents.deleteAll(),
  ]);
}

/**
 * Deletes the key and the cached responses, and returns to Login. History and the user's own data stay.
 * @param {Runtime} runtime
 * @param {'rejected' | 'unreadable'} endReason
 */
export function discardKey(runtime, endReason) {
  runtime.stores.credential.setState({ endReason });
  disposeSession(runtime);
  runtime.deregistrations.suspend();
  setSession(runtime, null);
  // If this fails the key is orphaned, and the next resume discards it.
  runtime.services.keychain.deleteKey().catch(() => {});
}

/**
 * Discards the key once the machine list has rejected it and the fleet query's confirming request.
 * @param {import('./createSession').Session} session
 * @returns {() => void} Unsubscribes.
 */
export function startKeyRejectionHandling(session) {
  return session.stores.fleet.subscribe(({ error }, previous) => {
    if (!error || error === previous.error || !isKeyRejection(error)) return;
    const { fetchFailureCount } = session.queryClient.getQueryState(FLEET_QUERY_KEY);
    if (fetchFailureCount > 1) discardKey(session, 'rejected');
  });
}
