/** @import { Runtime } from '@/runtime/app/loadRuntime' */
import { SECOND_MS } from '@rackyield/core';
import { hashKey } from '@tanstack/react-query';
import { selectIsPremium } from '@/stores/storeDefinitions';
import { queueDeregistration } from './deregistration';
import { refreshFleet } from '@/runtime/fleet/fleetQuery';
import {
  PUSH_TOKEN_QUERY_KEY,
  readRegistrationInputs,
  recordRegistrationStatus,
  REGISTRATION_STATUS_QUERY_KEY,
  saveRegistration,
} from './registration';
import { enqueueRegistrationRequest } from './registrationQueue';
import { startRetryingTask } from '@/runtime/app/startRetryingTask';

// The server's default poll interval.
const SYNC_INTERVAL_MS = 30 * SECOND_MS;

// The hash is independent of property order, which the server's database does not keep.
const isDeepEqual = (first, second) => hashKey([first]) === hashKey([second]);

function invalidatePushToken({ queryClient }) {
  queryClient.invalidateQueries({ queryKey: PUSH_TOKEN_QUERY_KEY, refetchType: 'none' });
}

function recordFailure({ services, queryClient }, { code, status }) {
  const checkedAt = services.clock.now().toISOString();
  queryClient.setQueryData(REGISTRATION_STATUS_QUERY_KEY, (previous) => ({
    checkedAt,
    failure: { code, status, since: previous?.failure?.since ?? checkedAt },
  }));
}

function refreshServerData(runtime) {
  refreshFleet(runtime);
  runtime.queryClient.invalidateQueries({ queryKey: ['events'] });
  runtime.queryClient.invalidateQueries({ queryKey: ['problems'] });
}

/**
 * Keeps the server's registration equal to the saved settings and current inputs, records its
 * status, and refreshes the data that a foreground push makes stale. It sends no request for a
 * user who has not saved alerts.
 * @param {Runtime} runtime
 * @param {import('@/stores/storeDefinitions').Session} session
 * @returns {() => void} Stops the synchronization.
 */
export function startRegistrationSync(runtime, { installationToken, signal }) {
  const { services, stores, records } = runtime;
  const resubmittedPushTokens = new Set();
  let isRecordChecked = false;
  const isSetUp = () => stores.alerts.getState().savedSettings !== null;

  // A PUT clears the delivery error, so repeating it for a token that is refused again would hide
  // the problem from the user.
  async function resubmitPushToken() {
    invalidatePushToken(runtime);
    const { pushToken } = (await readRegistrationInputs(runtime)).device;
    if (signal.aborted || resubmittedPushTokens.has(pushToken)) return false;
    await saveRegistration(runtime);
    resubmittedPushTokens.add(pushToken);
    return true;
  }

  async function reconcileRegistration() {
    const inputs = await readRegistrationInputs(runtime);
    if (signal.aborted) return;
    const alerts = stores.alerts.getState();
    if (!alerts.isRegistered || !isDeepEqual(inputs, alerts.registeredInputs)) {
      await saveRegistration(runtime);
      return;
    }

    const registration = await services.notificationServer.getRegistration(installationToken);
    // A save or a deletion during the request makes its response obsolete.
    if (signal.aborted || stores.alerts.getState() !== alerts) return;
    if (registration === null) stores.alerts.setState({ isRegistered: false });
    // The settings differ when the server accepted a PUT whose response was lost.
    if (!isDeepEqual(registration?.alertSettings, alerts.savedSettings)) {
      await saveRegistration(runtime);
      return;
    }
    if (registration.deliveryError === 'invalid_token' && (await resubmitPushToken())) return;
    if (!signal.aborted) recordRegistrationStatus(runtime, registration);
  }

  // A first save that failed on the phone may still have succeeded on the server.
  function discardUnsavedRegistration() {
    return enqueueRegistrationRequest(runtime, installationToken, async () => {
      if (!signal.aborted && !isSetUp()) queueDeregistration(runtime);
    });
  }

  // A corrupt record would otherwise show alerts as off and leave the key on the server at sign-out.
  async function recoverCorruptSettings() {
    const [[record], names] = await Promise.all([
      records.read(['alerts']),
      records.listNames('alerts'),
    ]);
    if (record !== null || names.length === 0 || signal.aborted) return;
    const registration = await services.notificationServer.getRegistration(installationToken);
    if (signal.aborted || isSetUp()) return;
    stores.alerts.setState({
      savedSettings: registration?.alertSettings ?? null,
      submittedInstallationToken: registration && installationToken,
    });
  }

  async function runTask() {
    // The store reads its record only at launch, so one completed check is enough.
    if (!isRecordChecked && !isSetUp()) await recoverCorruptSettings();
    isRecordChecked = true;
    if (!isSetUp()) await discardUnsavedRegistration();
    if (signal.aborted || !isSetUp() || !selectIsPremium(stores.plan.getState())) return;
    try {
      await reconcileRegistration();
    } catch (error) {
      if (!signal.aborted) recordFailure(runtime, error);
      throw error;
    }
  }

  const task = startRetryingTask({ clock: services.clock, runTask, intervalMs: SYNC_INTERVAL_MS });
  const stopFunctions = [
    task.stop,
    stores.plan.subscribe(({ entitlement }, previous) => {
      if (!isDeepEqual(entitlement?.proof, previous.entitlement?.proof)) task.requestRun();
    }),
    services.pushGateway.onTokenChange(() => {
      invalidatePushToken(runtime);
      task.requestRun();
    }),
    services.pushGateway.onMessage(() => {
      refreshServerData(runtime);
      task.requestRun();
    }),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
