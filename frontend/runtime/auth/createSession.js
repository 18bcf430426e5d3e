/** @import { Runtime } from '@/runtime/app/loadRuntime' */
import { SECOND_MS } from '@rackyield/core';
import { createRegistration } from '@/runtime/alerts/createRegistration';
import { createBackoff } from '@/runtime/app/createBackoff';
import { createRequestQueue } from '@/runtime/app/createRequestQueue';
import { onQuerySuccess } from '@/runtime/app/queryCache';
import { startReportEviction } from '@/runtime/earnings/startReportEviction';
import { defineFleetQuery } from '@/runtime/fleet/fleetQuery';
import { startFleetStore } from '@/runtime/fleet/startFleetStore';
import { startUptimeSampling } from '@/runtime/uptime/uptimeHistory';
import { NotificationServerError } from '@/services/NotificationServerError';

// The marketplace allows one earnings request every 2 s, and one for invoices every 3 s.
const EARNINGS_SPACING_MS = 2.5 * SECOND_MS;
const PAYOUTS_SPACING_MS = 3.5 * SECOND_MS;
// Each returns its stop function or a list of them. They hold no timer, so they also serve a
// background task.
const SUBSCRIBERS = [
  startQueryPersistence,
  startReportEviction,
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
  const session = {
    ...runtime,
    id: (runtime.stores.auth.getState().session?.id ?? 0) + 1,
    apiKey,
    installationToken: runtime.stores.credential.getState().installationToken,
    signal: controller.signal,
    queryClient,
    backoffs: {
      machines: createBackoff(clock),
      earnings: createBackoff(clock),
      payouts: createBackoff(clock),
      market: createBackoff(clock),
      registration: createBackoff(clock),
      lapseCheck: createBackoff(clock),
    },
    requestQueues: {
      earnings: createRequestQueue(clock, runtime.requestSpacingMs ?? EARNINGS_SPACING_MS),
      payouts: createRequestQueue(clock, runtime.requestSpacingMs ?? PAYOUTS_SPACING_MS),
    },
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

// The key of a persisted query must not vary without bound: its record lasts as long as the session.
function startQueryPersistence({ queryClient, queryPersister }) {
  return onQuerySuccess(queryClient, (query) => {
    if (query.meta?.persist) queryPersister.persistQuery(query);
  });
}
