import { Mutex } from 'async-mutex';
import { createBackoff, getRefreshOptions } from '@/runtime/app/createBackoff';
import { createQueryClient, observeQuery } from '@/runtime/app/queryCache';
import { applyRegistrationEvent } from './registrationState';

/**
 * Creates the queue of registrations to delete from the server. It belongs to the runtime, because
 * a deletion is retried after its session has ended.
 * @param {Pick<import('@/runtime/app/loadRuntime').Runtime, 'services' | 'stores'>} runtime
 */
export function createDeregistrations({ services, stores }) {
  const mutex = new Mutex();
  const getPendingTokens = () => stores.deregistrations.getState().pendingTokens;

  function cancel(installationToken) {
    const pendingTokens = getPendingTokens().filter((token) => token !== installationToken);
    stores.deregistrations.setState({ pendingTokens });
  }

  async function sendPending() {
    for (const token of getPendingTokens()) {
      await services.notificationServer.deleteRegistration(token);
      cancel(token);
    }
    return null;
  }

  return {
    /** Held during each PUT and DELETE, so that the server receives them in order. */
    mutex,
    cancel,
    /** Queues the deletion of a submitted registration. The saved settings stay. */
    enqueue() {
      const token = stores.alerts.getState().submittedInstallationToken;
      if (token === null) return;
      const pendingTokens = [...new Set([...getPendingTokens(), token])];
      stores.deregistrations.setState({ pendingTokens });
      applyRegistrationEvent(stores, 'suspend');
    },
    /** Sends the queued deletions until each succeeds. Returns the functions that stop it. */
    startSending() {
      const backoff = createBackoff(services.clock);
      const { refetch, stop } = observeQuery(createQueryClient(), {
        queryKey: ['deregistrations'],
        queryFn: () => backoff.recordOutcome(mutex.runExclusive(sendPending)),
        ...getRefreshOptions(backoff, false),
      });
      const unsubscribe = stores.deregistrations.subscribe(({ pendingTokens }, previous) => {
        if (pendingTokens.length > previous.pendingTokens.length) refetch();
      });
      return [stop, unsubscribe];
    },
  };
}
