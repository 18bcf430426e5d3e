import { screen } from '@testing-library/react-native';
import {
  getServerSettings,
  getSwitch,
  launchOnAlertsTab,
  launchWithSavedAlerts,
  muteFirstMachine,
  toggleSwitch,
} from '../support/app/alerts';
import { applyChange, launchApp, launchSignedIn, openTab, press } from '../support/app/driver';

const getSegment = (name) => screen.getByRole('radio', { name });

test('the free plan sees the way to Premium instead of the switches', async () => {
  await launchSignedIn();

  await openTab('Alerts');

  expect(screen.getByRole('button', { name: 'Unlock with Premium' })).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
});

test('Stop checking stays available after a lapse', async () => {
  const { billing } = await launchWithSavedAlerts();

  await applyChange(billing.lapse);

  expect(screen.getByRole('button', { name: 'Stop checking my machines' })).toBeOnTheScreen();
});

test('the screen opens on Activity once alerts are set up', async () => {
  const services = await launchWithSavedAlerts();
  expect(getSegment('Settings')).toBeChecked();

  await launchApp(services);
  await openTab('Alerts');

  expect(getSegment('Activity')).toBeChecked();
});

describe('saving', () => {
  test.each([
    ['Is rented', 'rented'],
    ['Stops', 'stopped'],
    ['Goes offline', 'offline'],
    ['A rental ends', 'rentalEnded'],
    ['Has a health problem', 'health'],
    ['Sits idle', 'idle'],
  ])('the switch "%s" registers only %s', async (title, name) => {
    const services = await launchOnAlertsTab();

    await toggleSwitch(title);
    await press('Save');

    const enabledEntries = Object.entries(getServerSettings(services)).filter(
      ([, value]) => value === true,
    );
    expect(enabledEntries).toEqual([[name, true]]);
  });

  test('shows that alerts are active and when the machines were checked', async () => {
    await launchWithSavedAlerts();

    expect(screen.getByText('Active')).toBeOnTheScreen();
    expect(screen.getByText('Machines checked just now')).toBeOnTheScreen();
    expect(screen.queryByText('Unsaved changes')).toBeNull();
  });

  test('registers the quiet hours', async () => {
    const services = await launchWithSavedAlerts();

    await toggleSwitch('Quiet hours');
    await press('Start 30 minutes later');
    await press('End 30 minutes earlier');
    await press('Save');

    const expectedHours = { enabled: true, start: '22:30', end: '06:30' };
    expect(getServerSettings(services).quietHours).toEqual(expectedHours);
  });

  test('is disabled until the first alert is on', async () => {
    await launchOnAlertsTab();

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('with every alert off keeps the registration and says so', async () => {
    const services = await launchWithSavedAlerts();

    await toggleSwitch('Goes offline');
    await press('Save');

    expect(getServerSettings(services).offline).toBe(false);
    expect(screen.getByText(/still checks your machines/)).toBeOnTheScreen();
  });

  test('stopping the checks while an alert is on deletes the registration', async () => {
    const services = await launchWithSavedAlerts();

    await press('Stop checking my machines');
    await press('Stop checking');

    expect(getServerSettings(services)).toBeUndefined();
    expect(screen.getByText('Turn on an alert to get started')).toBeOnTheScreen();
  });
});

describe('a failed save', () => {
  async function failFirstSave(injectFailure) {
    const services = await launchOnAlertsTab();
    injectFailure(services);
    await toggleSwitch('Is rented');
    await press('Save');
    return services;
  }
  const disconnectServer = ({ notificationServer }) => notificationServer.setUnreachable();

  test('names the cause and keeps the switches unsaved', async () => {
    await failFirstSave(disconnectServer);

    expect(screen.getByText(/alert server could not be reached/)).toBeOnTheScreen();
    await press('Close');
    expect(getSwitch('Is rented')).toBeChecked();
    expect(screen.getByText('Unsaved changes')).toBeOnTheScreen();
  });

  test('can be repeated', async () => {
    const services = await failFirstSave(disconnectServer);
    services.notificationServer.clearFailures();

    await press('Try again');

    expect(getServerSettings(services).rented).toBe(true);
    expect(screen.queryByText('Alerts were not saved')).toBeNull();
  });

  test('without a push token sends nothing', async () => {
    const services = await failFirstSave(({ pushGateway }) => pushGateway.setTokenAvailable(false));

    expect(screen.getByText(/could not connect to its notification service/)).toBeOnTheScreen();
    expect(services.notificationServer.getCalls()).toEqual([]);
  });
});

describe('unsaved edits', () => {
  test('survive a visit to Activity, where they are marked', async () => {
    await launchWithSavedAlerts();
    await toggleSwitch('Stops');

    await press('Activity', 'radio');
    await press('Settings (unsaved)', 'radio');

    expect(getSwitch('Stops')).toBeChecked();
  });

  test('can be undone', async () => {
    await launchWithSavedAlerts();
    await toggleSwitch('Goes offline');

    await press('Undo');

    expect(getSwitch('Goes offline')).toBeChecked();
  });

  test('made during a save stay unsaved', async () => {
    const services = await launchOnAlertsTab();
    const releasePut = services.notificationServer.holdCalls('putRegistration');
    await toggleSwitch('Stops');
    await press('Save');

    await toggleSwitch('Stops');
    await applyChange(releasePut);

    expect(getSwitch('Stops')).not.toBeChecked();
    expect(screen.getByText('Unsaved changes')).toBeOnTheScreen();
  });

  test('are neither saved nor discarded by a mute', async () => {
    const services = await launchWithSavedAlerts();
    await toggleSwitch('Stops');

    await muteFirstMachine('For 1 hour');
    await press('Back');

    expect(getServerSettings(services).stopped).toBe(false);
    expect(getSwitch('Stops')).toBeChecked();
  });

  test('do not undo a mute when they are saved', async () => {
    const services = await launchWithSavedAlerts();
    await toggleSwitch('Stops');
    await muteFirstMachine('Until I turn it back on');
    await press('Back');

    await press('Save');

    const mutes = [{ machineId: '1', until: null }];
    expect(getServerSettings(services)).toMatchObject({ stopped: true, mutes });
  });
});
