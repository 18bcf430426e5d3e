import { MINUTE_MS, SECOND_MS } from '@rackyield/core';
import { screen } from '@testing-library/react-native';
import { refreshInBackground } from '@/runtime/app/backgroundRefresh';
import { loadRuntime } from '@/runtime/app/loadRuntime';
import { createNotificationServerClient } from '@/services/createNotificationServerClient';
import { launchWithSavedAlerts } from '../support/app/alerts';
import { advanceTime, applyChange, launchApp, openTab, signOut } from '../support/app/driver';
import {
  launchWithHistory,
  listActivity,
  saveOfflineAlert,
  stopChecking,
} from '../support/app/history';

const PENDING_NOTICE = 'Deletion is pending';
const FLEET_WARNING = 'Alerts are not working';
const MESSAGE = { title: 'rig-a is offline', body: '', data: { kind: 'offline' } };

describe.each([
  ['Sign out', signOut],
  ['Stop checking', stopChecking],
])('%s while the server is unreachable', (_name, requestDeletion) => {
  async function launchWithPendingDeletion() {
    const services = await launchWithSavedAlerts();
    await applyChange(() => services.pushGateway.emitMessage(MESSAGE));
    services.notificationServer.setUnreachable();
    await requestDeletion();
    return services;
  }

  test('says that the deletion is pending and how to revoke the key', async () => {
    await launchWithPendingDeletion();

    expect(screen.getByText(PENDING_NOTICE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Revoke the key at Vast.ai' })).toBeOnTheScreen();
  });

  test('removes the notice once the server confirms', async () => {
    const { notificationServer } = await launchWithPendingDeletion();
    notificationServer.clearFailures();

    await advanceTime(30 * SECOND_MS);

    expect(screen.queryByText(PENDING_NOTICE)).toBeNull();
    expect(notificationServer.getRegisteredTokens()).toEqual([]);
  });

  test('clears delivered notifications and shows no later push', async () => {
    const { pushGateway } = await launchWithPendingDeletion();

    await applyChange(() => pushGateway.emitMessage(MESSAGE));

    expect(pushGateway.getVisibleMessages()).toEqual([]);
  });

  test('is retried by a background task', async () => {
    const services = await launchWithPendingDeletion();
    screen.unmount();
    services.notificationServer.clearFailures();

    await refreshInBackground(await loadRuntime(services));

    expect(services.notificationServer.getRegisteredTokens()).toEqual([]);
  });
});

test('a pending Sign out is still shown after a restart', async () => {
  const services = await launchWithSavedAlerts();
  services.notificationServer.setUnreachable();
  await signOut();

  await launchApp(services);

  expect(screen.getByText(PENDING_NOTICE)).toBeOnTheScreen();
});

test('alerts saved during a pending Stop checking start empty and receive pushes', async () => {
  const { notificationServer, pushGateway } = await launchWithHistory();
  notificationServer.setUnreachable();
  await stopChecking();
  notificationServer.clearFailures();

  await saveOfflineAlert();
  await advanceTime(5 * MINUTE_MS);

  expect(await listActivity()).toEqual([]);
  expect(notificationServer.getRegisteredTokens()).toHaveLength(1);
  expect(pushGateway.getState().isStopped).toBe(false);
});

describe('Fleet', () => {
  async function stopServer() {
    const services = await launchWithSavedAlerts();
    await openTab('Fleet');
    services.notificationServer.setUnreachable();
    return services;
  }

  test.each([
    [39, false],
    [60, true],
    [301, true],
  ])('%i s after the server stops, the warning is %s', async (secondCount, isShown) => {
    await stopServer();

    await advanceTime(secondCount * SECOND_MS);

    expect(screen.queryByText(FLEET_WARNING) !== null).toBe(isShown);
  });

  test('warns within 60 s of a server that accepts requests and never answers', async () => {
    const { notificationServer } = await launchWithSavedAlerts();
    await openTab('Fleet');
    const request = ({ timeout }) =>
      new Promise((_resolve, reject) => setTimeout(reject, timeout, new Error('Timeout')));
    Object.assign(notificationServer, createNotificationServerClient({ httpClient: { request } }));

    await advanceTime(60 * SECOND_MS);

    expect(screen.getByText(FLEET_WARNING)).toBeOnTheScreen();
  });

  test('does not blame the server on a network that reaches nothing', async () => {
    const { fakeMarketplace } = await stopServer();
    fakeMarketplace.setFailure('all', 'connectionDropped');

    await advanceTime(5 * MINUTE_MS);

    expect(screen.queryByText(FLEET_WARNING)).toBeNull();
  });
});
