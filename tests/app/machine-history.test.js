import { DAY_MS, HOUR_MS } from '@rackyield/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { launchWithSavedAlerts } from '../support/app/alerts';
import {
  advanceTime,
  applyChange,
  buildMachineRow,
  launchApp,
  launchSignedIn,
  openMachine,
  openTab,
  press,
  pullToRefresh,
  readStorage,
} from '../support/app/driver';

const mockChartRenders = { count: 0 };
jest.mock('@/domain/charts/chartScales', () => {
  const actual = jest.requireActual('@/domain/charts/chartScales');
  function createChartScales(input) {
    mockChartRenders.count += 1;
    return actual.createChartScales(input);
  }
  return { ...actual, createChartScales };
});

const CURRENT_TIME = '2026-11-18T14:02:00Z';
const buildRow = (fields) =>
  buildMachineRow({ id: 1, hostname: 'rig-a', slots: 'DDDx', listed_gpu_cost: 0.38, ...fields });

// Each period is its start and end in hours before the current hour, and the row's fields.
async function launchWithHistory(periods, options) {
  const machines = [buildRow()];
  const services = await launchWithSavedAlerts({ machines, currentTime: CURRENT_TIME, ...options });
  const getTime = (ageHours) => Date.parse('2026-11-18T14:00:00Z') - ageHours * HOUR_MS;
  for (const [startAge, endAge, fields] of periods) {
    services.notificationServer.addHistory([buildRow(fields)], getTime(startAge), getTime(endAge));
  }
  await openTab('Fleet');
  return services;
}

const getChart = (title) => screen.getByLabelText(new RegExp(`^${title}, `));
const stepCursorBack = () =>
  applyChange(() =>
    fireEvent(getChart('GPUs rented'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    }),
  );

describe('History', () => {
  test('shows the latest readings', async () => {
    await launchWithHistory([[5, -1]]);

    await openMachine('rig-a', 'History');

    expect(screen.getByText('3 of 4')).toBeOnTheScreen();
    expect(screen.getByText('$0.38 · median $0.37')).toBeOnTheScreen();
  });

  test('the rented mean never exceeds the total in an hour that lost a GPU', async () => {
    await launchWithHistory([
      [0, -0.25, { slots: 'DDDD' }],
      [-0.25, -1, { slots: 'DDD' }],
    ]);

    await openMachine('rig-a', 'History');

    expect(screen.getByText('3.3 of 3.3')).toBeOnTheScreen();
  });

  test('lists an outage and a price change', async () => {
    await launchWithHistory([
      [30, 20, { listed_gpu_cost: 0.44 }],
      [20, 17, { listed_gpu_cost: 0.44, timeout: 900 }],
      [17, -1],
    ]);

    await openMachine('rig-a', 'History');

    expect(screen.getByText('Offline for about 3 h')).toBeOnTheScreen();
    expect(screen.getByText('$0.44 to $0.38')).toBeOnTheScreen();
  });

  test('gives a screen reader a summary of each chart', async () => {
    await launchWithHistory([
      [9, 5, { reliability2: 0.997 }],
      [5, -1, { reliability2: 0.976 }],
    ]);

    await openMachine('rig-a', 'History');

    expect(
      screen.getByLabelText('Reliability, from 97.6% to 99.7%, latest 97.6%'),
    ).toBeOnTheScreen();
  });

  test('one cursor shows a gap as not checked in all four charts', async () => {
    await launchWithHistory([
      [9, 1],
      [0, -1],
    ]);
    await openMachine('rig-a', 'History');

    await stepCursorBack();

    expect(screen.getAllByText('Not checked')).toHaveLength(4);
  });

  test('moving the cursor renders no chart', async () => {
    await launchWithHistory([[9, -1]]);
    await openMachine('rig-a', 'History');
    const countBefore = mockChartRenders.count;

    await stepCursorBack();

    expect(countBefore).toBeGreaterThan(0);
    expect(mockChartRenders.count).toBe(countBefore);
  });

  test('the last response is readable after a restart without the server, with its age', async () => {
    const services = await launchWithHistory([[5, -1]]);
    await openMachine('rig-a', 'History');
    services.notificationServer.setUnreachable();
    jest.setSystemTime(Date.now() + 3 * DAY_MS);

    await launchApp(services);
    await openMachine('rig-a', 'History');

    expect(screen.getByText('Newer history did not load')).toBeOnTheScreen();
    expect(screen.getByText('Updated 3 d ago')).toBeOnTheScreen();
    expect(screen.getByText('3 of 4')).toBeOnTheScreen();
  });

  test('a first request that fails can be retried', async () => {
    const { notificationServer } = await launchWithHistory([[5, -1]]);
    notificationServer.setUnreachable('getHistory');
    await openMachine('rig-a', 'History');
    notificationServer.clearFailures();

    await press('Retry');

    expect(screen.getByText('3 of 4')).toBeOnTheScreen();
  });

  test('pull to refresh requests the history again', async () => {
    const { notificationServer } = await launchWithHistory([]);
    await openMachine('rig-a', 'History');
    notificationServer.addHistory([buildRow()], Date.now() - HOUR_MS, Date.now());

    await pullToRefresh();

    expect(screen.getByText('3 of 4')).toBeOnTheScreen();
  });

  test('the charts do not depend on the market’s figures', async () => {
    const { fakeMarketplace } = await launchWithHistory([[5, -1]]);
    fakeMarketplace.setFailure('marketHistory', 'unauthorized');

    await openMachine('rig-a', 'History');

    expect(screen.getByText('$0.38 · median —')).toBeOnTheScreen();
  });

  test('says that nothing is recorded before the first sample', async () => {
    await launchWithHistory([]);

    await openMachine('rig-a', 'History');

    expect(screen.getByText('Nothing recorded in this period')).toBeOnTheScreen();
  });

  test('leads to the alert settings without a registration', async () => {
    await launchSignedIn({ isPremium: true, machines: [buildRow()] });
    await openMachine('rig-a', 'History');

    await press('Set up alerts');

    expect(screen.getByRole('switch', { name: 'Goes offline' })).toBeOnTheScreen();
  });

  test('is locked on the free plan', async () => {
    await launchSignedIn({ machines: [buildRow()] });

    await openMachine('rig-a', 'History');

    expect(screen.getByRole('button', { name: 'Unlock with Premium' })).toBeOnTheScreen();
  });

  test('stores at most 16 responses', async () => {
    const machines = [1, 2, 3, 4, 5].map((id) => buildRow({ id, hostname: `rig-${id}` }));
    const services = await launchWithHistory([], { machines });
    for (const { hostname } of machines) {
      await openMachine(hostname, 'History');
      for (const range of ['24 h', '30 d', '1 y']) {
        await advanceTime(1);
        await press(range, 'radio');
      }
      await press('Back');
    }

    const keys = Object.keys(await readStorage(services));

    expect(keys.filter((key) => key.includes('cache.["history"'))).toHaveLength(16);
  });
});

test('Money gives the share rented at each price that was held for two days', async () => {
  await launchWithHistory([
    [120, 48, { listed_gpu_cost: 0.44, slots: 'Dxxx' }],
    [48, 0],
  ]);

  await openMachine('rig-a', 'Money');

  expect(screen.getByText('25% rented over 3 days')).toBeOnTheScreen();
  expect(screen.getByText('$0.11')).toBeOnTheScreen();
  expect(screen.getByText('75% rented over 2 days')).toBeOnTheScreen();
});
