/** @import { Runtime } from '@/runtime/app/loadRuntime' */
import { SECOND_MS } from '@rackyield/core';
import { createRegistration } from '@/runtime/alerts/createRegistration';
import { createBackoff } from '@/runtime/app/createBackoff';
import { createRequestQueue } from '@/runtime/app/createRequestQueue';
import { startQueryPersistence } from '@/runtime/app/queryCache';
import { defineFleetQuery } from '@/runtime/fleet/fleetQuery';
import { startFleetStore } from '@/runtime/fleet/startFleetStore';
import { startUptimeSampling } from '@/runtime/uptime/uptimeHistory';
import { NotificationServerError } from '@/services/NotificationServerError';
import { startAccountRestoration } from './earlierAccounts';

// Half a second more than the marketplace's minimum time between requests to each endpoint.
const SPACING_SECONDS = {
  earnings: 2.5,
  payouts: 3.5,
  marketHistory: 3.5,
  contracts: 2.5,
  renterReports: 1.7,
};
const QUEUE_NAMES = Object.keys(SPACING_SECONDS);
const BACKOFF_NAMES = [...QUEUE_NAMES, 'machines', 'market', 'registration', 'lapseCheck'];
// Each returns its stop function or a list of them. They hold no timer, so they also serve a
// background task. They receive a machine list in this order.
const SUBSCRIBERS = [
  startQueryPersistence,
  startAccountRestoration,
  startFleetStore,
  startUptimeSampling,
];

/**
 * The runtime's members, and everything that ends with an API key.
 * @typedef {Runtime & ReturnType<typeof createSession>} Session
 */

/**
 * Creates the session of one API key.
 * @param {Runtime} runtime
 * @param {string} apiKey
 * @param {import('@tanstack/react-query').QueryClient} queryClient Owned by the session from now on.
 */
export function createSession(runtime, apiKey, queryClient) {
  const { clock } = runtime.services;
  const controller = new AbortController();
  const createQueue = (name) =>
    createRequestQueue(clock, runtime.requestSpacingMs ?? SPACING_SECONDS[name] * SECOND_MS);
  const session = {
    ...runtime,
    id: (runtime.stores.auth.getState().session?.id ?? 0) + 1,
    apiKey,
    installationToken: runtime.stores.credential.getState().installationToken,
    signal: controller.signal,
    queryClient,
    backoffs: Object.fromEntries(BACKOFF_NAMES.map((name) => [name, createBackoff(clock)])),
    requestQueues: Object.fromEntries(QUEUE_NAMES.map((name) => [name, createQueue(name)])),
    assertActive() {
      if (controller.signal.aborted) throw new NotificationServerError({ code: 'session_ended' });
    },
    /** Cancels every request and subscription, so that a late response changes nothing. */
    dispose() {
      controller.abort();
      stopFunctions.forEach((stop) => stop());
      queryClient.clear();
    },
  };
  session.server = bindServer(session);
  session.registration = createRegistration(session);
  defineFleetQuery(session);
  const stopFunctions = SUBSCRIBERS.flatMap((startSubscriber) => startSubscriber(session));
  return session;
}

// Returns the server's methods without their token parameter. They reject once the session ends.
function bindServer({ services: { notificationServer }, installationToken, assertActive }) {
  const bindMethod = (methodName) => async (argument) => {
    assertActive();
    return notificationServer[methodName](installationToken, argument).finally(assertActive);
  };
  return Object.fromEntries(Object.keys(notificationServer).map((key) => [key, bindMethod(key)]));
}
