import { HOUR_MS } from '@rackyield/core';
import { getRefreshOptions } from '@/runtime/app/createBackoff';
import { observeQuery } from '@/runtime/app/queryCache';
import { refreshEntitlement } from '@/runtime/premium/planSync';
import { importRecentUptime } from '@/runtime/uptime/uptimeImport';
import { applyRegistrationEvent } from './registrationState';

function ignoreMissingRegistration(error) {
  if (error.code !== 'not_registered') throw error;
}

/**
 * Asks the server to verify the subscription whenever the phone's store reports the free plan for a
 * registered host. The phone never ends alerts itself, because its purchase list can be wrong.
 * @param {import('@/runtime/auth/createSession').Session} session
 * @returns {(() => void)[]} The functions that stop it.
 */
export function startLapseCheck(session) {
  const { stores, server, backoffs, deregistrations, queryClient } = session;
  const isLapseReported = () =>
    stores.plan.getState().entitlement?.premium === false &&
    stores.alerts.getState().submittedInstallationToken !== null;

  async function checkLapse() {
    if (!isLapseReported()) return;
    const result = await deregistrations.mutex
      .runExclusive(() => server.checkSubscription())
      .catch(ignoreMissingRegistration);
    if (result?.isEntitled) return refreshEntitlement(session);
    await importRecentUptime(session).catch(ignoreMissingRegistration);
    if (isLapseReported()) applyRegistrationEvent(stores, 'suspend');
  }

  const { refetch, stop } = observeQuery(queryClient, {
    queryKey: ['lapseCheck'],
    queryFn: () => backoffs.lapseCheck.recordOutcome(checkLapse()).then(() => null),
    ...getRefreshOptions(backoffs.lapseCheck, HOUR_MS),
  });
  return [stop, stores.plan.subscribe(() => isLapseReported() && refetch())];
}
