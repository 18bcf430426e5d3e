import { MINUTE_MS, SECOND_MS } from '@rackyield/core';
import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { launchOnAlertsTab, launchWithSavedAlerts, toggleSwitch } from '../support/app/alerts';
import {
  advanceTime,
  API_KEY,
  applyChange,
  createTestServices,
  getMachineItem,
  launchApp,
  openTab,
  press,
  setAirplaneMode,
  setAppState,
  waitForListRateLimit,
} from '../support/app/driver';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));

const FLEET_WARNING = 'Alerts are not working';
const PERMISSION_WARNING = 'Notifications are off';

async function resumeApp() {
  await setAppState('background');
  await setAppState('active');
}

async function launchOnFleetWithAlerts() {
  const services = await launchWithSavedAlerts();
  await openTab('Fleet');
  return services;
}

describe('the notification permission', () => {
  test('is requested at the first enable, not when the screen opens', async () => {
    const { pushGateway } = await launchOnAlertsTab();
    expect(pushGateway.getState().promptCount).toBe(0);

    await toggleSwitch('Is rented');

    expect(pushGateway.getState().promptCount).toBe(1);
    expect(screen.queryByText(PERMISSION_WARNING)).toBeNull();
  });

  test('when denied shows a banner that opens the system settings', async () => {
    const { pushGateway } = await launchOnAlertsTab();
    pushGateway.setPermissionAnswer('denied');
    await toggleSwitch('Is rented');

    await press('Open settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test.each(['denied', 'undetermined'])('revoked as %s is reported on resume', async (value) => {
    const { pushGateway } = await launchWithSavedAlerts();
    pushGateway.setPermission(value);

    await resumeApp();

    expect(screen.getByText(PERMISSION_WARNING)).toBeOnTheScreen();
    await openTab('Fleet');
    expect(screen.getByText(FLEET_WARNING)).toBeOnTheScreen();
  });

  test('granted in the system settings removes the banner on resume', async () => {
    const { pushGateway } = await launchOnAlertsTab();
    pushGateway.setPermissionAnswer('denied');
    await toggleSwitch('Is rented');
    pushGateway.setPermission('granted');

    await resumeApp();

    expect(screen.queryByText(PERMISSION_WARNING)).toBeNull();
  });
});

describe('Fleet', () => {
  test('warns of an old last poll and leads to the Alerts screen', async () => {
    await launchOnFleetWithAlerts();
    await advanceTime(10 * MINUTE_MS + SECOND_MS);

    await press(new RegExp(FLEET_WARNING));

    expect(screen.getByText('Not working')).toBeOnTheScreen();
    expect(screen.getByText('Machines checked 10 min ago')).toBeOnTheScreen();
  });

  test('warns of a registration that cannot be restored', async () => {
    const { notificationServer } = await launchOnFleetWithAlerts();
    notificationServer.dropRegistrations();
    notificationServer.setFailure('putRegistration', { code: 'proof_invalid', status: 403 });

    await advanceTime(30 * SECOND_MS);

    expect(screen.getByText(/did not confirm your purchase/)).toBeOnTheScreen();
  });

  test('does not warn because the phone is offline', async () => {
    const services = await launchOnFleetWithAlerts();

    await setAirplaneMode(services, true);
    await advanceTime(20 * MINUTE_MS);

    expect(screen.queryByText(FLEET_WARNING)).toBeNull();
  });

  test('does not warn from a status read before a long time in the background', async () => {
    const { notificationServer } = await launchOnFleetWithAlerts();
    await setAppState('background');
    await advanceTime(20 * MINUTE_MS);
    notificationServer.holdCalls();

    await setAppState('active');

    expect(screen.queryByText(FLEET_WARNING)).toBeNull();
  });

  test('is refreshed by a push that arrives in the foreground', async () => {
    const { fakeMarketplace, pushGateway } = await launchOnFleetWithAlerts();
    fakeMarketplace.setOffline(API_KEY, 1);
    await waitForListRateLimit();

    await applyChange(() => pushGateway.emitMessage({ data: { kind: 'offline' } }));

    expect(getMachineItem('rig-a').props.accessibilityLabel).toMatch(/offline/i);
  });
});

describe('a test alert', () => {
  test('arrives as a push', async () => {
    const { pushGateway } = await launchWithSavedAlerts();

    await press('Send a test alert');

    expect(pushGateway.getMessages()).toMatchObject([{ title: 'Test alert' }]);
    expect(screen.getByText(/should arrive in a few seconds/)).toBeOnTheScreen();
  });

  test('that fails names the cause', async () => {
    const { notificationServer } = await launchWithSavedAlerts();
    notificationServer.setFailure('sendTestAlert', { code: 'rate_limited', status: 429 });

    await press('Send a test alert');

    expect(screen.getByText(/No test alert was sent. Too many requests/)).toBeOnTheScreen();
  });
});

describe('a tap on a notification', () => {
  test('opens its machine', async () => {
    const { pushGateway } = await launchWithSavedAlerts();

    await applyChange(() => pushGateway.emitTap({ kind: 'offline', machineId: '2' }));

    expect(screen.getByRole('heading', { name: 'rig-b' })).toBeOnTheScreen();
  });

  test('opens Fleet when it names no machine, closing the screen above the tabs', async () => {
    const { pushGateway } = await launchWithSavedAlerts();
    await applyChange(() => pushGateway.emitTap({ kind: 'offline', machineId: '2' }));

    await applyChange(() => pushGateway.emitTap({ kind: 'offline' }));

    expect(screen.getByRole('heading', { name: 'Fleet' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Back', { includeHiddenElements: true })).toBeNull();
  });

  test('opens its machine from a cold start', async () => {
    const services = await launchWithSavedAlerts();
    services.pushGateway.setLaunchTap({ kind: 'offline', machineId: '2' });

    await launchApp(services);

    expect(screen.getByRole('heading', { name: 'rig-b' })).toBeOnTheScreen();
  });
});

describe('Demo Mode', () => {
  async function launchDemo(permission = 'undetermined') {
    const services = createTestServices();
    services.pushGateway.setPermission(permission);
    await launchApp(services);
    await press('Try Demo Mode');
    return services;
  }

  test.each(['undetermined', 'denied'])('does not warn on Fleet when %s', async (permission) => {
    await launchDemo(permission);

    expect(screen.getByRole('heading', { name: 'Fleet' })).toBeOnTheScreen();
    expect(screen.queryByText(FLEET_WARNING)).toBeNull();
  });

  test('offers to allow notifications', async () => {
    const { pushGateway } = await launchDemo();
    await openTab('Alerts');
    await press('Settings', 'radio');

    await press('Allow');

    expect(pushGateway.getState().permission).toBe('granted');
  });

  test('shows a test alert as a local notification, without a request', async () => {
    const { localNotifier, notificationServer } = await launchDemo();
    await openTab('Alerts');
    await press('Settings', 'radio');

    await press('Send a test alert');

    expect(localNotifier.getMessages()).toMatchObject([{ title: 'Test alert' }]);
    expect(notificationServer.getCalls()).toEqual([]);
  });

  test('opens the screen of a tapped local notification', async () => {
    const { localNotifier } = await launchDemo();
    await openTab('Settings');

    await applyChange(() => localNotifier.emitTap({ kind: 'rented' }));

    expect(screen.getByRole('heading', { name: 'Fleet' })).toBeOnTheScreen();
  });
});
