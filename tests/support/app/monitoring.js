import { SECOND_MS } from '@rackyield/core';
import { screen } from '@testing-library/react-native';
import { launchOnAlertsTab, toggleSwitch } from './alerts';
import { advanceTime, API_KEY, applyChange, openLink, press } from './driver';

/** Signs in with Premium and saves the health alert, which ends on the Alerts tab's settings. */
export async function launchRegistered(options) {
  const services = await launchOnAlertsTab(options);
  await toggleSwitch('Has a health problem');
  await press('Save');
  return services;
}

/** Makes the notification server poll the fake marketplace once. */
export function runServerPoll({ notificationServer, fakeMarketplace }) {
  return applyChange(() =>
    notificationServer.reportMachineRows(fakeMarketplace.getMachineRows(API_KEY)),
  );
}

/** Takes machines offline, and lets the server confirm that with two polls. */
export async function startOutage(services, machineIds) {
  machineIds.forEach((machineId) => services.fakeMarketplace.setOffline(API_KEY, machineId));
  await runServerPoll(services);
  await advanceTime(30 * SECOND_MS);
  await runServerPoll(services);
}

/** Opens Needs attention from any screen. */
export function openAttention() {
  return openLink('rackyield://attention');
}

/** Returns the titles of the mounted problem cards and rows, in order. */
export function getProblemTitles() {
  return screen.queryAllByTestId('problem-title').map((title) => title.props.children);
}

/** Returns the titles of the mounted event rows, in order. */
export function getEventTitles() {
  return screen
    .queryAllByTestId('event-row')
    .map((row) => (row.props.accessibilityLabel ?? row.props['aria-label']).split('. ')[0]);
}
