import { HOUR_MS } from '@rackyield/core';
import { screen } from '@testing-library/react-native';
import {
  getServerSettings,
  getSwitch,
  launchOnAlertsTab,
  launchWithSavedAlerts,
  muteFirstMachine,
} from '../support/app/alerts';
import { advanceTime, applyChange, openTab, press } from '../support/app/driver';

test.each([
  ['For 1 hour', '2026-11-18T15:02:00.000Z'],
  ['For 8 hours', '2026-11-18T22:02:00.000Z'],
])('"%s" at 14:02 registers a mute until %s', async (label, until) => {
  const services = await launchWithSavedAlerts({ currentTime: '2026-11-18T14:02:00Z' });

  await muteFirstMachine(label);

  expect(getServerSettings(services).mutes).toEqual([{ machineId: '1', until }]);
});

test('is undone from the list on the Alerts screen', async () => {
  const services = await launchWithSavedAlerts();
  await muteFirstMachine('For 8 hours');
  await press('Back');

  await press('Unmute');

  expect(getServerSettings(services).mutes).toEqual([]);
  expect(screen.queryByText('Muted machines')).toBeNull();
});

test('ends on screen when the mute expires', async () => {
  await launchWithSavedAlerts();
  await muteFirstMachine('For 1 hour');
  expect(screen.getByText(/^Muted until/)).toBeOnTheScreen();

  await advanceTime(HOUR_MS);

  expect(screen.queryByText(/^Muted until/)).toBeNull();
});

test('reports a failure', async () => {
  const { notificationServer } = await launchWithSavedAlerts();
  notificationServer.setUnreachable();

  await muteFirstMachine('For 1 hour');

  expect(screen.getByText('Not muted')).toBeOnTheScreen();
});

test('reports a failure to unmute', async () => {
  const { notificationServer } = await launchWithSavedAlerts();
  await muteFirstMachine('For 1 hour');
  notificationServer.setUnreachable();

  await press('Unmute');

  expect(screen.getByText('rig-a is still muted')).toBeOnTheScreen();
});

test('leads to the Alerts screen when alerts are not set up', async () => {
  await launchOnAlertsTab();
  await openTab('Fleet');

  await muteFirstMachine('Set up alerts');

  expect(getSwitch('Is rented')).toBeOnTheScreen();
});

describe('Cancel while the server hangs', () => {
  async function cancelPendingMute() {
    const services = await launchWithSavedAlerts();
    const releaseResponses = services.notificationServer.holdCalls('putRegistration');
    await muteFirstMachine('For 1 hour');
    await press('Cancel');
    return { services, releaseResponses };
  }

  test('closes the dialog', async () => {
    await cancelPendingMute();

    expect(screen.queryByText('Mute rig-a')).toBeNull();
  });

  test('leaves the machine unmuted once the server answers', async () => {
    const { services, releaseResponses } = await cancelPendingMute();

    await applyChange(releaseResponses);

    expect(getServerSettings(services).mutes).toEqual([]);
  });
});
