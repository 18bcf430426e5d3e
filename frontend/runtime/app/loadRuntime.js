/** @import { Services } from '@/services/interfaces' */
import { createRecordStorage } from '@/services/createRecordStorage';
import { createMemoryStores, loadPersistentStores } from '@/stores/loadStores';
import { createBackoff } from './createBackoff';
import { startDeregistrationQueue } from '@/runtime/alerts/deregistration';
import { defineFleetQuery } from '@/runtime/fleet/fleetQuery';
import { createQueryClient, startQueryPersistence } from './queryCache';
import { restoreLaunchState, startKeyRejectionHandling } from '@/runtime/auth/session';
import { startFleetStore } from '@/runtime/fleet/startFleetStore';
import { startUptimeSampling } from '@/runtime/uptime/uptimeHistory';
import { startWidgetSync } from '@/runtime/widgets/widgetSync';

/**
 * The app's state and the services that feed it, independent of React.
 * @typedef {object} Runtime
 * @property {Services} services
 * @property {import('@/stores/loadStores').Stores} stores
 * @property {import('@/services/createRecordStorage').RecordStorage} records
 * @property {import('@tanstack/react-query').QueryClient} queryClient
 * @property {Record<'machines' | 'earnings' | 'market', import('./createBackoff').Backoff>} backoffs
 * @property {number} [refreshIntervalMs] Overrides the user's refresh interval.
 * @property {number} [earningsSpacingMs] Overrides the minimum time between earnings requests.
 * @property {AbortController} [sessionController] Owned by `session.js`.
 */

// These react to state changes and hold no timer, so they also serve a background task.
const SUBSCRIBERS = [
  startQueryPersistence,
  startFleetStore,
  startKeyRejectionHandling,
  startUptimeSampling,
  startDeregistrationQueue,
  startWidgetSync,
];

const runtimesByServices = new WeakMap();

/**
 * Returns the one runtime of `services`, reading storage on the first call. Background tasks share
 * a JavaScript process with the app; sharing its runtime too means that neither can overwrite the
 * other's data. It makes no network request.
 * @param {Services} services
 * @param {Pick<Runtime, 'refreshIntervalMs' | 'earningsSpacingMs'>} [options]
 * @returns {Promise<Runtime>} Rejects if storage is unavailable; a later call tries again.
 */
export function loadRuntime(services, options) {
  if (!runtimesByServices.has(services)) {
    const runtime = createRuntime(services, options);
    runtimesByServices.set(services, runtime);
    runtime.catch(() => runtimesByServices.delete(services));
  }
  return runtimesByServices.get(services);
}

async function createRuntime(services, options) {
  const memoryStores = createMemoryStores();
  const records = createRecordStorage(services.storage, (isStored) => {
    if (!isStored) memoryStores.device.setState({ hasFailedWrite: true });
  });
  const runtime = {
    ...options,
    services,
    records,
    stores: { ...memoryStores, ...(await loadPersistentStores(records)) },
    queryClient: createQueryClient(),
    backoffs: {
      machines: createBackoff(services.clock),
      earnings: createBackoff(services.clock),
      market: createBackoff(services.clock),
    },
  };
  defineFleetQuery(runtime);
  await restoreLaunchState(runtime);
  SUBSCRIBERS.forEach((startSubscriber) => startSubscriber(runtime));
  return runtime;
}
