import { Mutex } from 'async-mutex';
import { createBackoff, getRefreshOptions } from '@/runtime/app/createBackoff';
import { createQueryClient, observeQuery } from '@/runtime/app/queryCache';
import { selectPendingDeletionCount } from '@/stores/storeDefinitions';
import { applyRegistrationEvent } from './registrationState';

/**
 * Creates the queue of registrations to delete from the server. It belongs to the runtime, because
 * a deletion is retried after its session has ended.
 * @param {Pick<import('@/runtime/app/loadRuntime').Runtime, 'services' | 'stores'>} runtime
 */
export function createDeregistrations({ services, stores }) {
  const { clock, notificationServer, pushGateway } = services;
  const mutex = new Mutex();
  const getTokens = (listName) => stores.deregistrations.getState()[listName];
  const setTokens = (listName, tokens) => stores.deregistrations.setState({ [listName]: tokens });
  const addToken = (listName, token) =>
    setTokens(listName, [...new Set([...getTokens(listName), token])]);
  const removeToken = (listName, token) =>
    setTokens(
      listName,
      getTokens(listName).filter((other) => other !== token),
    );

  async function sendErasures() {
    for (const token of getTokens('pendingTokens')) {
      // The server keeps pushing until it gets the deletion. A newer registration needs the pushes.
      const isUnregistered = stores.alerts.getState().submittedInstallationToken === null;
      const stopping = isUnregistered && pushGateway.stopPushes().catch(() => {});
      await notificationServer.deleteRegistration(token).finally(() => stopping);
      removeToken('pendingTokens', token);
    }
  }

  function sendPending() {
    return mutex.runExclusive(async () => {
      await sendErasures();
      for (const token of getTokens('suspendedTokens')) {
        await notificationServer.deleteRegistration(token, { keepHistory: true });
        removeToken('suspendedTokens', token);
      }
      return null;
    });
  }

  return {
    /** Held during each request that changes a registration, so they reach the server in order. */
    mutex,
    /** Sends the queued deletions once, and rejects at the first failure. */
    sendPending,
    /** Call it with `mutex` held before a PUT, which would otherwise inherit the erased history. */
    sendErasures,
    cancelSuspension: (token) => void removeToken('suspendedTokens', token),
    /** Queues the deletion of the key. The saved settings and the server's history stay. */
    suspend() {
      const token = stores.alerts.getState().submittedInstallationToken;
      if (token === null) return;
      addToken('suspendedTokens', token);
      applyRegistrationEvent(stores, 'suspend');
    },
    /** Deletes the saved settings, and queues the deletion of the key and the server's history. */
    erase() {
      const { submittedInstallationToken, hasServerHistory } = stores.alerts.getState();
      const { installationToken } = stores.credential.getState();
      const token = submittedInstallationToken ?? (hasServerHistory ? installationToken : null);
      if (token !== null) addToken('pendingTokens', token);
      applyRegistrationEvent(stores, 'erase');
      pushGateway.clearNotifications().catch(() => {});
    },
    /** Sends the queued deletions until each succeeds. Returns the functions that stop it. */
    startSending() {
      const backoff = createBackoff(clock);
      const { refetch, stop } = observeQuery(createQueryClient(), {
        queryKey: ['deregistrations'],
        queryFn: () => backoff.recordOutcome(sendPending()),
        ...getRefreshOptions(backoff, false),
      });
      const unsubscribe = stores.deregistrations.subscribe((state, previous) => {
        if (selectPendingDeletionCount(state) > selectPendingDeletionCount(previous)) refetch();
      });
      return [stop, unsubscribe];
    },
  };
}
