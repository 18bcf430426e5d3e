import { MINUTE_MS, SECOND_MS } from '@rackyield/core';
import { getRegistrationState } from '@/runtime/alerts/registrationState';
import { getProblemsQueryOptions } from '@/runtime/attention/problemsQuery';
import { EARNINGS_QUERY_KEY } from '@/runtime/earnings/earningsQueries';
import { refreshRecentEarnings } from '@/runtime/earnings/earningsRefresh';
import { FLEET_QUERY_KEY, refreshFleet } from '@/runtime/fleet/fleetQuery';
import { refreshEntitlement } from '@/runtime/premium/planSync';
import { restoreSession } from '@/runtime/auth/authentication';
import { getWidgetSnapshot } from '@/runtime/widgets/widgetSync';

// Android ends a widget task after 30 s, which includes starting JavaScript and the final writes.
export const REQUEST_DEADLINE_MS = 20 * SECOND_MS;
// Android starts one task per widget on the home screen; they share one response.
export const MIN_FLEET_AGE_MS = MINUTE_MS;

/**
 * Refreshes the entitlement, the fleet with its uptime sample, the problems, the earnings and the
 * widgets without a user interface, and retries the pending deletions. A failed request changes
 * nothing.
 * @param {import('./loadRuntime').Runtime} runtime
 * @returns {Promise<void>} Resolves once every write is stored.
 */
export async function refreshInBackground(runtime) {
  const { services, stores, records, deregistrations } = runtime;
  if (stores.auth.getState().isKeychainLocked) await restoreSession(runtime);
  const { session, isKeychainLocked } = stores.auth.getState();
  await waitUntilDeadline(
    Promise.allSettled([
      deregistrations.sendPending(),
      session && refreshOutdatedFleet(session).then(() => resumeSuspendedAlerts(session)),
      session && refreshServerProblems(session),
      session && refreshPlanAndEarnings(session),
    ]),
  );
  if (isKeychainLocked) return;
  // A response delivered after the process resumes would get the time of the resume. A query that
  // the running app observes is active and continues.
  await Promise.all(
    [FLEET_QUERY_KEY, EARNINGS_QUERY_KEY].map((queryKey) =>
      session?.queryClient.cancelQueries({ queryKey, type: 'inactive' }),
    ),
  );
  // An unchanged snapshot is published too: its age and the date affect how it is drawn, and
  // the update at sign-out can have failed.
  await Promise.all([
    services.widgets.publish(getWidgetSnapshot(runtime)),
    records.waitForWrites(),
  ]);
}

async function waitUntilDeadline(requests) {
  let timer;
  const deadline = new Promise((resolve) => (timer = setTimeout(resolve, REQUEST_DEADLINE_MS)));
  await Promise.race([requests, deadline]).finally(() => clearTimeout(timer));
}

async function refreshOutdatedFleet(session) {
  const { fetchedAt } = session.stores.fleet.getState();
  const ageMs = Math.abs(session.services.clock.now() - new Date(fetchedAt ?? 0));
  if (ageMs >= MIN_FLEET_AGE_MS && session.backoffs.machines.allowsRequest()) {
    await refreshFleet(session);
  }
}

// The machine list can have restored an earlier account's alert settings.
async function resumeSuspendedAlerts({ stores, registration }) {
  if (getRegistrationState(stores.alerts.getState()) === 'suspended')
    await registration.reconcile();
}

async function refreshServerProblems(session) {
  if (!session.stores.alerts.getState().isRegistered) return;
  await session.queryClient.prefetchQuery(getProblemsQueryOptions(session));
}

async function refreshPlanAndEarnings(session) {
  await refreshEntitlement(session);
  if (session.stores.credential.getState().hasBillingScope !== false) {
    await refreshRecentEarnings(session);
  }
}
