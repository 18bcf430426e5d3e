import { MACHINE_LIST_INTERVAL_MS } from '@rackyield/core';
import { screen } from '@testing-library/react-native';
import { launchWithSavedAlerts, toggleSwitch } from './alerts';
import {
  advanceTime,
  API_KEY,
  buildMachineRow,
  openMachine,
  openTab,
  press,
  pullToRefresh,
  submitKey,
} from './driver';
import { getEventTitles } from './monitoring';

/** A second key of the account of `API_KEY`. */
export const SECOND_KEY = 'test-second-key';
export const OTHER_ACCOUNT_KEY = 'test-other-account';

/**
 * Saves the offline alert. The server then has one event and 50 minutes of downtime for rig-a.
 * Returns the services and the registration's `installationToken`.
 */
export async function launchWithHistory() {
  const services = await launchWithSavedAlerts();
  const { fakeMarketplace, notificationServer, clock } = services;
  fakeMarketplace.addKey(API_KEY, SECOND_KEY);
  const machines = [buildMachineRow({ id: 9, hostname: 'other-rig' })];
  fakeMarketplace.addAccount({ apiKey: OTHER_ACCOUNT_KEY, machines });
  const occurredAt = clock.now().toISOString();
  notificationServer.addEvents([
    { machineId: '1', machineName: 'rig-a', kind: 'stopped', occurredAt, details: {} },
  ]);
  notificationServer.setUptime(1, [{ date: '2026-11-17', onlineSamples: 278, totalSamples: 288 }]);
  return { ...services, installationToken: notificationServer.getRegisteredTokens()[0] };
}

/** Pulls to refresh, and waits for the request that confirms a rejected key. */
export async function refreshWithConfirmation() {
  await pullToRefresh();
  await advanceTime(MACHINE_LIST_INTERVAL_MS);
}

/** Revokes `API_KEY` and refreshes the fleet, which ends on Login. */
export async function rejectKey({ fakeMarketplace }) {
  fakeMarketplace.revokeKey(API_KEY);
  await openTab('Fleet');
  await refreshWithConfirmation();
}

/** Replaces the key through Settings. */
export async function replaceKey(apiKey) {
  await openTab('Settings');
  await press(/Replace key/);
  await submitKey(apiKey, 'Use this key');
}

async function openAlertsSegment(name) {
  await openTab('Alerts');
  if (screen.queryByRole('radio', { name })) await press(name, 'radio');
}

/** Turns the offline alert on and saves it. */
export async function saveOfflineAlert() {
  await openAlertsSegment('Settings');
  await toggleSwitch('Goes offline');
  await press('Save');
}

/** Chooses and confirms Stop checking. */
export async function stopChecking() {
  await openAlertsSegment('Settings');
  await press('Stop checking my machines');
  await press('Stop checking');
}

/** Opens Activity and returns the titles of its events. */
export async function listActivity() {
  await openAlertsSegment('Activity');
  return getEventTitles();
}

/** Opens the screen with the uptime of rig-a. */
export async function openFirstMachine() {
  await openTab('Fleet');
  await openMachine('rig-a');
}
