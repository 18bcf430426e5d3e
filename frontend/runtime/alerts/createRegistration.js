/**
 * @import { AlertSettings } from '@rackyield/core'
 * @import { Session } from '@/runtime/auth/createSession'
 */
import { DEFAULT_ALERT_SETTINGS } from '@rackyield/core';
import { hashKey } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { buildFailedStatus, buildRegistrationStatus } from '@/domain/alerts/registrationStatus';
import { applyLabels } from '@/domain/alerts/labels';
import { listActiveMutes } from '@/domain/alerts/mutes';
import { isMarketplaceReachable } from '@/runtime/fleet/fleetQuery';
import { NotificationServerError } from '@/services/NotificationServerError';
import { selectIsPremium } from '@/stores/storeDefinitions';
import { applyRegistrationEvent, getRegistrationState } from './registrationState';

// The hash is independent of property order, which the server's database does not keep.
const isDeepEqual = (first, second) => hashKey([first]) === hashKey([second]);

/**
 * Creates the session's registration with the notification server.
 * @param {Session} session
 */
export function createRegistration(session) {
  const { services, stores, records, server, deregistrations, installationToken } = session;
  const statusStore = createStore(() => undefined);
  const resubmittedPushTokens = new Set();
  let cachedDevice = null;
  let isRecordChecked = false;
  const getState = () => getRegistrationState(stores.alerts.getState());
  const recordStatus = (registration) =>
    statusStore.setState(buildRegistrationStatus(registration, services.clock.now()), true);
  const addLabels = (settings) =>
    applyLabels(settings, {
      nicknames: stores.nicknames.getState().byMachineId,
      sites: stores.sites.getState().items,
    });

  // The inputs are stored, so they identify the API key only by the time of its validation.
  async function readInputs() {
    cachedDevice ??= await services.pushGateway.getToken().catch(() => null);
    session.assertActive();
    // The registered token stays in use until the push service answers again.
    const device = cachedDevice ?? stores.alerts.getState().registeredInputs?.device;
    if (!device) throw new NotificationServerError({ code: 'push_token_unavailable' });
    return {
      device,
      keyValidatedAt: stores.credential.getState().validatedAt,
      proofOfPurchase: stores.plan.getState().entitlement?.proof,
      timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    };
  }

  async function submitSettings(updateSettings, wasSetUp) {
    await deregistrations.sendErasures();
    // An erasure unregisters the phone from the push service.
    if (stores.alerts.getState().submittedInstallationToken === null) cachedDevice = null;
    const inputs = await readInputs();
    if (!selectIsPremium(stores.plan.getState())) {
      throw new NotificationServerError({ code: 'subscription_inactive' });
    }
    const { savedSettings } = stores.alerts.getState();
    // Stop checking cancels the saves that were queued before it.
    if (savedSettings === null && (wasSetUp || !updateSettings)) return;
    const settings = updateSettings?.(savedSettings ?? DEFAULT_ALERT_SETTINGS) ?? savedSettings;

    deregistrations.cancelSuspension(installationToken);
    const submission = { submittedInstallationToken: installationToken };
    // Sign-out deletes only a registration that storage knows of, so the key is not sent without one.
    if ((await applyRegistrationEvent(stores, 'submit', submission)) === false) {
      deregistrations.suspend();
      throw new NotificationServerError({ code: 'storage_unavailable' });
    }
    const mutes = listActiveMutes(settings, services.clock.now());
    const registration = await server.putRegistration({
      ...inputs.device,
      apiKey: session.apiKey,
      proofOfPurchase: inputs.proofOfPurchase,
      alertSettings: { ...addLabels(settings), mutes, timeZone: inputs.timeZone },
    });
    const accepted = { savedSettings: registration.alertSettings, registeredInputs: inputs };
    if (applyRegistrationEvent(stores, 'accept', accepted)) recordStatus(registration);
  }

  function saveSettings(updateSettings) {
    const wasSetUp = stores.alerts.getState().savedSettings !== null;
    return deregistrations.mutex.runExclusive(() => submitSettings(updateSettings, wasSetUp));
  }

  // A corrupt record would otherwise show alerts as off and leave the key on the server at sign-out.
  async function recoverCorruptRecord() {
    const [record] = await records.read(['alerts']);
    if (record !== null || (await records.listNames('alerts')).length === 0) return;
    const registration = await server.getRegistration();
    applyRegistrationEvent(stores, 'recover', {
      savedSettings: registration?.alertSettings ?? null,
      submittedInstallationToken: registration && installationToken,
    });
  }

  // A first save that failed on the phone may still have succeeded on the server.
  function discardUnsavedRegistration() {
    session.assertActive();
    if (stores.alerts.getState().savedSettings === null) deregistrations.suspend();
  }

  async function reconcileSavedSettings() {
    const inputs = await readInputs();
    const alerts = stores.alerts.getState();
    const isCurrent =
      getState() === 'registered' &&
      isDeepEqual(inputs, alerts.registeredInputs) &&
      isDeepEqual(addLabels(alerts.savedSettings), alerts.savedSettings);
    if (!isCurrent) return saveSettings();

    const registration = await server.getRegistration();
    // A save or a deletion during the request makes its response obsolete.
    if (stores.alerts.getState() !== alerts) return;
    if (registration === null) applyRegistrationEvent(stores, 'invalidate');
    // The settings differ when the server accepted a PUT whose response was lost.
    if (!isDeepEqual(registration?.alertSettings, alerts.savedSettings)) return saveSettings();
    if (registration.deliveryError !== 'invalid_token') return recordStatus(registration);

    // A PUT clears the delivery error, so repeating it for one token would hide the problem.
    cachedDevice = null;
    const { pushToken } = (await readInputs()).device;
    if (resubmittedPushTokens.has(pushToken)) return recordStatus(registration);
    await saveSettings();
    resubmittedPushTokens.add(pushToken);
  }

  // Without a response, only an answer from the marketplace shows that the phone is online.
  async function recordFailure(error) {
    const { code, status } = error;
    const hasNoResponse = code === 'unreachable' && !status;
    const isServerAtFault =
      status >= 500 || (hasNoResponse && (await isMarketplaceReachable(session)));
    const failure = { code, status, isServerAtFault };
    statusStore.setState(
      buildFailedStatus(statusStore.getState(), failure, services.clock.now()),
      true,
    );
    throw error;
  }

  return {
    /** Holds the latest `RegistrationStatus`, or undefined before the first request. */
    statusStore,
    /**
     * Registers the settings that `updateSettings` returns, and saves them once the server accepts.
     * It is called after earlier requests have finished, so concurrent changes all apply.
     * @type {(updateSettings?: (savedSettings: AlertSettings) => AlertSettings) => Promise<void>}
     */
    save: saveSettings,
    invalidatePushToken: () => void (cachedDevice = null),
    /** Makes the server's registration equal to the saved settings. Sends nothing without any. */
    async reconcile() {
      if (!isRecordChecked && getState() === 'off') await recoverCorruptRecord();
      isRecordChecked = true;
      if (stores.alerts.getState().savedSettings === null) {
        await deregistrations.mutex.runExclusive(discardUnsavedRegistration);
      } else if (selectIsPremium(stores.plan.getState())) {
        await reconcileSavedSettings().catch(recordFailure);
      }
    },
  };
}
