import { screen, within } from '@testing-library/react-native';
import { launchOnAlertsTab, toggleSwitch } from './alerts';
import { API_KEY, applyChange, press } from './driver';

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

/** Returns the titles of the mounted problem cards, in order. */
export function getProblemTitles() {
  return screen
    .queryAllByTestId('problem-card')
    .map((card) => within(card).getByRole('heading').props.children);
}

/** Returns the titles of the mounted event rows, in order. */
export function getEventTitles() {
  return screen
    .queryAllByTestId('event-row')
    .map((row) => (row.props.accessibilityLabel ?? row.props['aria-label']).split('. ')[0]);
}
