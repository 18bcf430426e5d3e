/** @import { Services } from '@/services/interfaces' */
import { createDeregistrations } from '@/runtime/alerts/createDeregistrations';
import { restoreSession } from '@/runtime/auth/authentication';
import { startWidgetSync } from '@/runtime/widgets/widgetSync';
import { createRecordStorage } from '@/services/createRecordStorage';
import { createMemoryStores, loadPersistentStores } from '@/stores/loadStores';
import { createQueryPersister } from './queryCache';

/**
 * The state that outlives an API key, independent of React. The `auth` store holds the session.
 * @typedef {object} Runtime
 * @property {Services} services
 * @property {import('@/stores/loadStores').Stores} stores
 * @property {import('@/services/createRecordStorage').RecordStorage} records
 * @property {ReturnType<typeof createQueryPersister>} queryPersister
 * @property {ReturnType<typeof createDeregistrations>} deregistrations
 * @property {number} [refreshIntervalMs] Overrides the user's refresh interval.
 * @property {number} [requestSpacingMs] Overrides the minimum time between queued requests.
 */

/**
 * Creates a runtime from storage. It makes no network request.
 * @param {Services} services
 * @param {Pick<Runtime, 'refreshIntervalMs' | 'requestSpacingMs'>} [options]
 * @returns {Promise<Runtime>} Rejects if storage is unavailable.
 */
export async function loadRuntime(services, options) {
  const memoryStores = createMemoryStores();
  const records = createRecordStorage(services.storage, () =>
    memoryStores.device.setState({ hasFailedWrite: true }),
  );
  const stores = { ...memoryStores, ...(await loadPersistentStores(records)) };
  const queryPersister = createQueryPersister(records);
  const deregistrations = createDeregistrations({ services, stores });
  const runtime = { ...options, services, records, stores, queryPersister, deregistrations };
  await restoreSession(runtime);
  startWidgetSync(runtime);
  return runtime;
}

/**
 * Creates the function that returns the one runtime of a process. The app and its background tasks
 * share it, so neither can overwrite the other's data. A call after a failure loads again.
 * @param {Services} services
 * @returns {() => Promise<Runtime>}
 */
export function createRuntimeLoader(services) {
  let runtime = null;
  return () =>
    (runtime ??= loadRuntime(services).catch((error) => {
      runtime = null;
      throw error;
    }));
}
