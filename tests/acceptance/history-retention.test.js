import { DAY_MS, MINUTE_MS } from '@rackyield/core';
import { screen } from '@testing-library/react-native';
import { refreshInBackground } from '@/runtime/app/backgroundRefresh';
import { loadRuntime } from '@/runtime/app/loadRuntime';
import { getServerSettings, launchOnAlertsTab, toggleSwitch } from '../support/app/alerts';
import {
  advanceTime,
  API_KEY,
  applyChange,
  launchApp,
  launchSignedIn,
  openTab,
  press,
  readStorage,
  setAppState,
  signOut,
  submitKey,
} from '../support/app/driver';
import {
  launchWithHistory,
  listActivity,
  openFirstMachine,
  OTHER_ACCOUNT_KEY,
  refreshWithConfirmation,
  rejectKey,
  replaceKey,
  saveOfflineAlert,
  SECOND_KEY,
  stopChecking,
} from '../support/app/history';

const OUTAGE_TEXT = /^50 min down/;
const listHistoryRecords = async (services) =>
  Object.keys(await readStorage(services)).filter((key) => /uptime|events/i.test(key));

async function expectHistory() {
  expect(await listActivity()).toHaveLength(1);
  await openFirstMachine();
  expect(screen.getByText(OUTAGE_TEXT)).toBeOnTheScreen();
}

async function expectNoServerHistory({ notificationServer }, token) {
  await expect(notificationServer.getUptime(token, { month: '2026-11' })).rejects.toMatchObject({
    code: 'not_registered',
  });
}

describe('a rejected key', () => {
  test('is deleted from the phone and the server at once', async () => {
    const services = await launchWithHistory();

    await rejectKey(services);

    expect(await services.keychain.readKey()).toBeNull();
    expect(services.notificationServer.getStoredRegistration()).toBeNull();
  });

  test('leaves Activity and uptime to the account’s next key', async () => {
    const services = await launchWithHistory();
    await rejectKey(services);

    await submitKey(SECOND_KEY);

    await expectHistory();
  });

  test('leaves Activity for 30 days, across a restart', async () => {
    const services = await launchWithHistory();
    await rejectKey(services);
    jest.setSystemTime(Date.now() + 30 * DAY_MS);
    services.billing.grantPremium();
    await launchApp(services);

    await submitKey(SECOND_KEY);

    expect(await listActivity()).toHaveLength(1);
  });

  test('is still explained after a restart', async () => {
    const services = await launchWithHistory();
    await rejectKey(services);

    await launchApp(services);

    expect(screen.getByText('Key rejected')).toBeOnTheScreen();
  });

  test('lets Login delete what its account left', async () => {
    const services = await launchWithHistory();
    await rejectKey(services);

    await press('Delete the earlier account’s data');
    await press('Delete');

    expect(await readStorage(services)).toEqual({});
    expect(screen.queryByText(/earlier account|Key rejected/)).toBeNull();
    await expectNoServerHistory(services, services.installationToken);
  });
});

describe('one answer', () => {
  test('"Invalid user key" in the open app is confirmed first', async () => {
    const services = await launchSignedIn();
    services.fakeMarketplace.setFailure('machines', 'deletedKey', { requestCount: 1 });

    await refreshWithConfirmation();

    expect(await services.keychain.readKey()).toBe(API_KEY);
    expect(screen.queryByText('Key rejected')).toBeNull();
  });

  test('"Invalid user key" in a background task deletes nothing', async () => {
    const services = await launchWithHistory();
    screen.unmount();
    jest.setSystemTime(Date.now() + 30 * MINUTE_MS);
    services.fakeMarketplace.setFailure('machines', 'deletedKey');

    await refreshInBackground(await loadRuntime(services));

    expect(await services.keychain.readKey()).toBe(API_KEY);
    expect(getServerSettings(services).offline).toBe(true);
  });

  test('an empty purchase list does not end a paying host’s alerts', async () => {
    const services = await launchWithHistory();
    jest.spyOn(services.billing, 'getEntitlement').mockResolvedValueOnce({ premium: false });

    await setAppState('background');
    await setAppState('active');

    expect(services.notificationServer.getCalls('checkSubscription')).toHaveLength(1);
    expect(services.notificationServer.getCalls('deleteRegistration')).toEqual([]);
    await expectHistory();
  });
});

test('a replaced key keeps Activity and uptime', async () => {
  const services = await launchWithHistory();

  await replaceKey(SECOND_KEY);

  expect(services.notificationServer.getStoredRegistration().apiKey).toBe(SECOND_KEY);
  await expectHistory();
});

describe('a lapse', () => {
  test('deletes the key from the server and keeps the uptime that the phone had not read', async () => {
    const services = await launchWithHistory();

    await applyChange(services.billing.lapse);
    services.notificationServer.setUnreachable();
    await openFirstMachine();

    expect(services.notificationServer.getStoredRegistration()).toBeNull();
    expect(screen.getByText(OUTAGE_TEXT)).toBeOnTheScreen();
  });

  test('leaves Activity to a new subscription 30 days later', async () => {
    const services = await launchWithHistory();
    await applyChange(services.billing.lapse);
    jest.setSystemTime(Date.now() + 30 * DAY_MS);

    await applyChange(services.billing.grantPremium);

    expect(await listActivity()).toHaveLength(1);
  });
});

describe.each([
  ['at Login', (services) => rejectKey(services).then(() => submitKey(OTHER_ACCOUNT_KEY))],
  ['in Replace key', () => replaceKey(OTHER_ACCOUNT_KEY)],
])('another account’s key %s', (_name, connectOtherAccount) => {
  test('is not sent to the server, and Fleet says that alerts are off', async () => {
    const services = await launchWithHistory();

    await connectOtherAccount(services);
    await advanceTime(5 * MINUTE_MS);
    await openTab('Fleet');

    expect(JSON.stringify(services.notificationServer.getCalls())).not.toContain(OTHER_ACCOUNT_KEY);
    expect(services.notificationServer.getStoredRegistration()).toBeNull();
    expect(screen.getByText('Alerts are off for this key')).toBeOnTheScreen();
    expect(screen.queryByText(/rig-a/)).toBeNull();
  });

  test('shows none of the history after the usual consent', async () => {
    await connectOtherAccount(await launchWithHistory());

    await saveOfflineAlert();

    expect(await listActivity()).toEqual([]);
  });
});

describe.each([
  ['Sign out', signOut],
  ['Stop checking', stopChecking],
])('%s', (_name, eraseHistory) => {
  test('erases Activity and uptime on the phone and on the server', async () => {
    const services = await launchWithHistory();
    await expectHistory();
    await press('Back');

    await eraseHistory();

    expect(await listHistoryRecords(services)).toEqual([]);
    await expectNoServerHistory(services, services.installationToken);
  });
});

test('uptime that arrives after Stop checking is not stored', async () => {
  const services = await launchWithHistory();
  const { notificationServer, installationToken } = services;
  const uptime = await notificationServer.getUptime(installationToken, { month: '2026-11' });
  let sendResponse;
  const response = new Promise((resolve) => (sendResponse = () => resolve(uptime)));
  jest.spyOn(notificationServer, 'getUptime').mockReturnValue(response);
  await openFirstMachine();
  await press('Back');
  await stopChecking();

  await applyChange(sendResponse);

  expect(await listHistoryRecords(services)).toEqual([]);
});

test('Sign out after a lapse erases the server’s history', async () => {
  const services = await launchWithHistory();
  await applyChange(services.billing.lapse);

  await signOut();

  await expectNoServerHistory(services, services.installationToken);
});

test('an outage that the phone sampled survives turning alerts on', async () => {
  const services = await launchOnAlertsTab();
  services.fakeMarketplace.setOffline(API_KEY, 1);
  await advanceTime(5 * MINUTE_MS);
  // The phone has slots 168 and 169; the server starts after them.
  services.notificationServer.setUptime(1, [
    { date: '2026-11-18', onlineSamples: 8, totalSamples: 8, sampledSlots: [[170, 177]] },
  ]);

  await toggleSwitch('Goes offline');
  await press('Save');
  await openFirstMachine();

  expect(screen.getAllByText('90.0%')).not.toEqual([]);
  expect(screen.queryByText(/No downtime/)).toBeNull();
});
