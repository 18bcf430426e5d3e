import { MINUTE_MS } from '@rackyield/core';
import { screen } from '@testing-library/react-native';
import { refreshInBackground } from '@/runtime/app/backgroundRefresh';
import { loadRuntime } from '@/runtime/app/loadRuntime';
import { getServerSettings } from '../support/app/alerts';
import {
  advanceTime,
  getMachineNames,
  launchApp,
  openMachine,
  openTab,
  press,
  pullToRefresh,
  readStorage,
  saveNickname,
  signOut,
  submitKey,
  typeText,
} from '../support/app/driver';
import {
  launchWithHistory,
  listActivity,
  OTHER_ACCOUNT_KEY,
  rejectKey,
  replaceKey,
  SECOND_KEY,
  stopChecking,
} from '../support/app/history';
import { openSites } from '../support/app/sites';

const SITE = {
  id: 'site-1',
  name: 'Oslo loft',
  machineIds: ['1'],
  electricityPrice: null,
  currency: 'USD',
  usdPerUnit: '1',
};
const OWN_RECORDS = {
  sites: { items: [SITE] },
  business: { name: 'Nordic Compute AS', address: '', taxNumber: 'NO123' },
  costs: {
    electricityPrice: '0.15',
    byMachineId: { 1: { idleWatts: '200', fullLoadWatts: '1800', fixedMonthlyCost: null } },
  },
};
const ALERTS_OFF_NOTICE = 'Alerts are off for this key';

async function launchWithOwnData() {
  const services = await launchWithHistory();
  await openTab('Fleet');
  await openMachine('rig-b');
  await saveNickname('Garage');
  await services.storage.multiSet(
    Object.entries(OWN_RECORDS).map(([name, data]) => [
      `rackyield.${name}`,
      JSON.stringify({ version: 1, data }),
    ]),
  );
  await launchApp(services);
  return services;
}

async function readOwnRecords(services) {
  const textsByKey = await readStorage(services);
  const readRecord = (name) => JSON.parse(textsByKey[`rackyield.${name}`] ?? '{}').data;
  return Object.fromEntries(Object.keys(OWN_RECORDS).map((name) => [name, readRecord(name)]));
}

async function expectFirstAccount(services) {
  await openTab('Fleet');
  expect(getMachineNames()).toEqual(['rig-a', 'Garage']);
  expect(screen.queryByText(ALERTS_OFF_NOTICE)).toBeNull();
  expect(await readOwnRecords(services)).toEqual(OWN_RECORDS);
  expect(getServerSettings(services).offline).toBe(true);
  expect(await listActivity()).toHaveLength(1);
}

async function endEmptyList({ fakeMarketplace }) {
  fakeMarketplace.setListFault(null);
  await openTab('Fleet');
  await pullToRefresh();
}

describe('another account’s key', () => {
  test('shows none of the sites', async () => {
    await launchWithOwnData();

    await replaceKey(OTHER_ACCOUNT_KEY);
    await openSites();

    expect(screen.queryByText(SITE.name)).toBeNull();
  });

  test('removes the earlier machines from the widgets', async () => {
    const { widgets } = await launchWithOwnData();

    await replaceKey(OTHER_ACCOUNT_KEY);

    const snapshotJson = JSON.stringify(widgets.getLastSnapshot());
    expect(snapshotJson).toContain('other-rig');
    expect(snapshotJson).not.toMatch(/rig-a|Garage|Oslo/);
  });

  test('gets neither the business details nor the electricity price', async () => {
    const services = await launchWithOwnData();

    await replaceKey(OTHER_ACCOUNT_KEY);

    const { business, costs } = await readOwnRecords(services);
    expect([business, costs.electricityPrice]).toEqual([undefined, null]);
  });

  test('leaves everything to the first account’s next key, across a restart', async () => {
    const services = await launchWithOwnData();
    await replaceKey(OTHER_ACCOUNT_KEY);
    await launchApp(services);

    await replaceKey(SECOND_KEY);

    await expectFirstAccount(services);
  });

  test('deletes the first account’s data too at Sign out', async () => {
    const services = await launchWithOwnData();
    await replaceKey(OTHER_ACCOUNT_KEY);

    await signOut();

    expect(await readStorage(services)).toEqual({});
  });
});

describe.each([
  ['in Replace key', () => replaceKey(SECOND_KEY)],
  ['at Login', (services) => rejectKey(services).then(() => submitKey(SECOND_KEY))],
])('a key rotated %s while the machine list is empty', (_name, rotateKey) => {
  async function launchWithRotatedKey() {
    const services = await launchWithOwnData();
    services.fakeMarketplace.setListFault('emptyLists');
    await rotateKey(services);
    return services;
  }

  test('is not sent to the server yet, and Fleet says so', async () => {
    const services = await launchWithRotatedKey();

    await openTab('Fleet');

    expect(screen.getByText(ALERTS_OFF_NOTICE)).toBeOnTheScreen();
    expect(getServerSettings(services)).toBeUndefined();
  });

  test('gets the data, the alerts and the history once the machines return', async () => {
    const services = await launchWithRotatedKey();

    await endEmptyList(services);

    await expectFirstAccount(services);
  });

  test('resumes alerts in a background task', async () => {
    const services = await launchWithRotatedKey();
    screen.unmount();
    services.fakeMarketplace.setListFault(null);
    jest.setSystemTime(Date.now() + 30 * MINUTE_MS);

    await refreshInBackground(await loadRuntime(services));

    expect(getServerSettings(services).offline).toBe(true);
  });

  test('keeps a site that was added in the meantime', async () => {
    const services = await launchWithRotatedKey();
    await openSites();
    await press('New site');
    await typeText('Name', 'Bergen');
    await press('Save');
    await press('Back');

    await endEmptyList(services);

    const { sites } = await readOwnRecords(services);
    expect(sites.items.map(({ name }) => name)).toEqual([SITE.name, 'Bergen']);
  });

  test('does not resume alerts after Stop checking', async () => {
    const services = await launchWithRotatedKey();
    await stopChecking();

    await endEmptyList(services);
    await advanceTime(MINUTE_MS);

    expect(getServerSettings(services)).toBeUndefined();
  });
});
