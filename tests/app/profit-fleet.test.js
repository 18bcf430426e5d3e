import { DAY_MS, HOUR_MS } from '@rackyield/core';
import { screen } from '@testing-library/react-native';
import {
  addCosts,
  buildProfitRow,
  earnDailyAverage,
  fillCostForm,
  saveCosts,
} from '../support/app/costs';
import { API_KEY, launchApp, launchSignedIn, press } from '../support/app/driver';
import { advanceRequests, openDashboard } from '../support/app/earnings';

const MACHINES = [buildProfitRow(1, 'rig-a'), buildProfitRow(2, 'rig-b', { earn_day: 4 })];

const getProfitCard = () => screen.getByTestId('fleet-profit');
const listRankedNames = () => screen.getAllByText(/^\d+\. /).map((text) => text.props.children);

async function launchOnEarnings(options) {
  const services = await launchSignedIn({
    currentTime: '2026-11-11T12:00:00Z',
    isPremium: true,
    machines: MACHINES,
    earnings: earnDailyAverage(),
    ...options,
  });
  await openDashboard();
  return services;
}

async function addCostsToAll(overrides) {
  await press('Add costs');
  await fillCostForm(overrides);
  await press(/Also use for/, 'checkbox');
  await saveCosts();
}

test('says how many machines the net covers', async () => {
  await launchOnEarnings();
  await addCosts();

  expect(getProfitCard()).toHaveTextContent(/\$123\.60 from 1 machine.*1 machine without costs/);
});

test('gives no estimate while no machine has occupancy samples', async () => {
  await launchOnEarnings({ machines: [buildProfitRow(1, 'rig-a', { gpu_occupancy: null })] });
  await addCosts();

  expect(getProfitCard()).toHaveTextContent(/The estimate appears once/);
});

test('shows the fleet net and lists the least profitable machine first', async () => {
  await launchOnEarnings();
  await addCostsToAll();

  expect(getProfitCard()).toHaveTextContent(
    /\$104\.80 from 2 machines.*profitablerig-b.*-\$18\.80/,
  );
});

test('old earnings are charged the costs of their own time, and show their age', async () => {
  const services = await launchOnEarnings();
  await addCostsToAll();
  services.fakeMarketplace.setFailure('earnings', 'rateLimited');
  jest.setSystemTime(Date.now() + 20 * HOUR_MS);

  await launchApp(services);
  await openDashboard();

  expect(getProfitCard()).toHaveTextContent(
    /\$104\.80 from 2 machines.*Nov 1 to Nov 11 UTC, updated 20 h ago/,
  );
});

test('a machine that earned before its first sample is charged for those days', async () => {
  const earnings = earnDailyAverage({ since: '2027-01-02' });
  const services = await launchOnEarnings({ currentTime: '2027-01-01T01:00:00Z', earnings });
  services.fakeMarketplace.addMachine(API_KEY, buildProfitRow(3, 'rig-c'));
  jest.setSystemTime(Date.now() + 10 * DAY_MS);
  await launchApp(services);
  await openDashboard();

  await addCostsToAll({ 'Fixed cost (optional)': '' });

  // January 2 at 00:00 to January 11 at 01:00, at $3.60 a day.
  expect(getProfitCard()).toHaveTextContent(/rig-c\$[\d.]+ earned · \$32\.55 costs/);
});

describe('the ranking', () => {
  async function openRanking(options) {
    await launchOnEarnings(options);
    await addCostsToAll();
    await press('Rank all');
  }

  test('keeps the ranks when it is reversed', async () => {
    await openRanking();
    expect(listRankedNames()).toEqual(['1. rig-a', '2. rig-b']);

    await press('Reverse');

    expect(listRankedNames()).toEqual(['2. rig-b', '1. rig-a']);
  });

  test('covers the last seven complete days on request', async () => {
    await openRanking();

    await press('Last 7 days', 'radio');
    await advanceRequests(2);

    expect(screen.getByTestId('ranking-totals')).toHaveTextContent(
      /\$77\.28 from.*Nov 4 to Nov 10/,
    );
  });

  test("opens a machine's Money section", async () => {
    await openRanking();

    await press(/2\. rig-b/);

    expect(screen.getByTestId('machine-profit')).toBeOnTheScreen();
  });

  test('ranks 600 machines and mounts only the first rows', async () => {
    const machines = Array.from({ length: 600 }, (_, index) =>
      buildProfitRow(index + 1, `rig-${index + 1}`, { earn_day: (index + 1) / 20 }),
    );
    await openRanking({ machines, earnings: earnDailyAverage({ since: '2026-11-01' }) });

    expect(listRankedNames()[0]).toBe('1. rig-600');
    expect(listRankedNames().length).toBeLessThan(100);
  });
});
