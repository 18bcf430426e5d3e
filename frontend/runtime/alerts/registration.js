/**
 * @import { AlertSettings } from '@rackyield/core'
 * @import { components } from '@/services/api'
 * @import { Runtime } from '@/runtime/app/loadRuntime'
 */
import { DEFAULT_ALERT_SETTINGS } from '@rackyield/core';
import { listActiveMutes } from '@/domain/alerts/mutes';
import { NotificationServerError } from '@/services/NotificationServerError';
import { selectIsPremium } from '@/stores/storeDefinitions';
import { dequeueDeregistration, queueDeregistration } from './deregistration';
import { enqueueRegistrationRequest } from './registrationQueue';

/** Holds a `RegistrationStatus`, in memory only: one from an earlier launch is stale. */
export const REGISTRATION_STATUS_QUERY_KEY = ['registrationStatus'];
export const PUSH_TOKEN_QUERY_KEY = ['pushToken'];

/**
 * Returns the values that a registration depends on, except the alert settings. They are kept in
 * storage, so the API key is identified only by the time of its validation.
 * @param {Runtime} runtime
 * @returns {Promise<{ device: object, keyValidatedAt: string, proofOfPurchase: object, timeZone: string }>}
 * @throws {NotificationServerError} `push_token_unavailable`.
 */
export async function readRegistrationInputs({ services, stores, queryClient }) {
  const device = await queryClient
    .fetchQuery({
      queryKey: PUSH_TOKEN_QUERY_KEY,
      queryFn: () => services.pushGateway.getToken(),
      staleTime: Infinity,
    })
    // The registered token stays in use until the push service answers again.
    .catch(() => stores.alerts.getState().registeredInputs?.device);
  if (!device) throw new NotificationServerError({ code: 'push_token_unavailable' });
  return {
    device,
    keyValidatedAt: stores.credential.getState().validatedAt,
    proofOfPurchase: stores.plan.getState().entitlement?.proof,
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}

/**
 * Records the server's answer as the current status, with the time of the last poll converted to
 * the phone's clock, which can differ from the server's.
 * @param {Runtime} runtime
 * @param {components['schemas']['Registration']} registration
 */
export function recordRegistrationStatus({ services, queryClient }, registration) {
  const { serverTime, lastSuccessfulPollAt, pollingError, deliveryError } = registration;
  const currentTime = services.clock.now();
  const pollAgeMs = Date.parse(serverTime) - Date.parse(lastSuccessfulPollAt);
  queryClient.setQueryData(REGISTRATION_STATUS_QUERY_KEY, {
    checkedAt: currentTime.toISOString(),
    lastSuccessfulPollAt: new Date(currentTime.getTime() - pollAgeMs).toISOString(),
    pollingError,
    deliveryError,
    failure: null,
  });
}

// Sign-out deletes only a registration that storage knows of, so the key is not sent without one.
async function recordSubmission({ stores, records }, installationToken) {
  const alerts = stores.alerts.getState();
  if (alerts.submittedInstallationToken === installationToken) return;
  const nextAlerts = { ...alerts, submittedInstallationToken: installationToken };
  if (!(await records.write('alerts', nextAlerts))) {
    throw new NotificationServerError({ code: 'storage_unavailable' });
  }
}

/**
 * Registers the settings that `updateSettings` returns, and saves them once the server accepts.
 * @param {Runtime} runtime
 * @param {(savedSettings: AlertSettings) => AlertSettings} [updateSettings] Called when earlier
 *   requests have finished, so concurrent changes do not overwrite each other. Without it, the
 *   saved settings are registered again, if there are any.
 * @returns {Promise<void>}
 * @throws {NotificationServerError}
 */
export function saveRegistration(runtime, updateSettings) {
  const { services, stores } = runtime;
  const { apiKey, installationToken, signal } = stores.auth.getState().session;

  function requireSession() {
    if (signal.aborted) throw new NotificationServerError({ code: 'session_ended' });
  }

  return enqueueRegistrationRequest(runtime, installationToken, async () => {
    const inputs = await readRegistrationInputs(runtime);
    requireSession();
    if (!selectIsPremium(stores.plan.getState())) {
      throw new NotificationServerError({ code: 'subscription_inactive' });
    }
    const { savedSettings } = stores.alerts.getState();
    const settings = updateSettings?.(savedSettings ?? DEFAULT_ALERT_SETTINGS) ?? savedSettings;
    if (settings === null) return;

    await recordSubmission(runtime, installationToken);
    requireSession();
    stores.alerts.setState({ submittedInstallationToken: installationToken });
    dequeueDeregistration(runtime, installationToken);
    const mutes = listActiveMutes(settings, services.clock.now());
    const registration = await services.notificationServer.putRegistration(installationToken, {
      ...inputs.device,
      apiKey,
      proofOfPurchase: inputs.proofOfPurchase,
      alertSettings: { ...settings, mutes, timeZone: inputs.timeZone },
    });
    requireSession();
    // The token is cleared if a deletion was queued during the request.
    if (stores.alerts.getState().submittedInstallationToken === null) return;
    recordRegistrationStatus(runtime, registration);
    stores.alerts.setState({
      savedSettings: registration.alertSettings,
      isRegistered: true,
      registeredInputs: inputs,
    });
  });
}

/**
 * Deletes the registration and the saved settings at the user's request.
 * @param {Runtime} runtime
 */
export function stopMonitoring(runtime) {
  runtime.stores.alerts.setState({ savedSettings: null });
  queueDeregistration(runtime);
}
