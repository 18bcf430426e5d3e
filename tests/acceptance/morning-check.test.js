import { HOUR_MS, MINUTE_MS } from '@rackyield/core';
import { screen } from '@testing-library/react-native';
import { launchWithSavedAlerts } from '../support/app/alerts';
import {
  advanceTime,
  API_KEY,
  applyChange,
  buildMachineRow,
  launchApp,
  launchSignedIn,
  openTab,
  press,
  pullToRefresh,
  setAppState,
  TEST_KEYS,
} from '../support/app/driver';
import { advanceRequests, buildEarningsRow } from '../support/app/earnings';
import { chooseView } from '../support/app/fleet';
import { getEventTitles, runServerPoll } from '../support/app/monitoring';
import { addSuggestedSites } from '../support/app/sites';

const EVENING = new Date(2026, 10, 17, 23, 10);
const NIGHT_MS = 8 * HOUR_MS;
const POLL_INTERVAL_MS = 5 * MINUTE_MS;
const ACCOUNT = {
  machines: [
    buildMachineRow({ id: 1, hostname: 'rig-a', slots: 'DDDD', earn_day: 98.4 }),
    buildMachineRow({ id: 2, hostname: 'rig-b', slots: 'DDDx', earn_day: 24.16 }),
  ],
  earnings: [
    buildEarningsRow(1, '2026-11-16', { gpu_earn: 90 }),
    buildEarningsRow(1, '2026-11-17', { gpu_earn: 100, sto_earn: 2.1 }),
    buildEarningsRow(2, '2026-11-17', { gpu_earn: 25 }),
    buildEarningsRow(2, '2026-11-18', { gpu_earn: 7 }),
  ],
};

const expectSummary = (text) =>
  expect(screen.getByTestId('fleet-summary')).toHaveTextContent(text, { exact: false });

async function launchPremium(options) {
  const services = await launchSignedIn({ isPremium: true, ...ACCOUNT, ...options });
  await advanceRequests(1);
  return services;
}

describe('the amount', () => {
  test('is what the fleet earned yesterday', async () => {
    await launchPremium();

    expectSummary('Yesterday (UTC)$127.10');
  });

  test('moves to the next day at UTC midnight', async () => {
    await launchPremium({ currentTime: '2026-11-17T23:58:00Z' });
    expectSummary('Yesterday (UTC)$90.00');

    await advanceTime(5 * MINUTE_MS);
    await advanceRequests(1);

    expectSummary('Yesterday (UTC)$127.10');
  });

  test.each([
    ['once it is final', '2026-11-18T12:00:00Z', 1],
    ['again three hours after midnight', '2026-11-18T02:30:00Z', 2],
  ])('is requested %s', async (_situation, currentTime, expectedCount) => {
    const services = await launchPremium({ currentTime });
    await advanceTime(11 * MINUTE_MS);
    jest.setSystemTime(Date.now() + HOUR_MS);

    await launchApp(services);

    expect(services.fakeMarketplace.getRequests('earnings')).toHaveLength(expectedCount);
  });

  test('is the daily average for a key that cannot read earnings', async () => {
    const { fakeMarketplace } = await launchPremium({ apiKey: TEST_KEYS.noBilling });
    fakeMarketplace
      .getMachineRows(TEST_KEYS.noBilling)
      .forEach(({ id }) => fakeMarketplace.setOnline(TEST_KEYS.noBilling, id));

    await pullToRefresh();

    expectSummary('Average per day$');
  });

  test.each(['Cards', 'Compact'])('is the loss during an outage, in the %s view', async (view) => {
    const { fakeMarketplace } = await launchPremium();
    await chooseView(view);
    fakeMarketplace.setOffline(API_KEY, 1, 840);

    await pullToRefresh();

    expectSummary('GPUs rented3 of 8Losing about$98/day3 rented · 1 free · 4 offline');
  });
});

describe('after a night away', () => {
  let services;
  beforeEach(async () => {
    services = await launchWithSavedAlerts({ ...ACCOUNT, currentTime: EVENING.toISOString() });
    await runServerPoll(services);
    await openTab('Fleet');
    await setAppState('background');
  });

  // Runs no timer, since a phone suspends the app.
  function runServerPolls(durationMs) {
    const { notificationServer, fakeMarketplace } = services;
    return applyChange(() => {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += POLL_INTERVAL_MS) {
        jest.setSystemTime(Date.now() + POLL_INTERVAL_MS);
        notificationServer.reportMachineRows(fakeMarketplace.getMachineRows(API_KEY));
      }
    });
  }

  async function resumeApp() {
    await setAppState('active');
    await advanceRequests(1);
  }

  test('one line says what happened', async () => {
    services.fakeMarketplace.rentGpu(API_KEY, 2);
    services.fakeMarketplace.freeGpu(API_KEY, 1);
    await runServerPolls(NIGHT_MS);

    await resumeApp();

    expectSummary('Since Nov 17, 23:10 1 rental, 1 ended, no outage');
  });

  test('the line opens Activity', async () => {
    services.fakeMarketplace.rentGpu(API_KEY, 2);
    await runServerPolls(NIGHT_MS);
    await resumeApp();

    await press(/^Since/);

    expect(getEventTitles()).toEqual([expect.stringMatching(/^rig-b .*rented/)]);
  });

  test('an outage that has ended is reported, also after a restart', async () => {
    services.fakeMarketplace.setOffline(API_KEY, 1);
    await runServerPolls(HOUR_MS);
    services.fakeMarketplace.setOnline(API_KEY, 1);
    await runServerPolls(NIGHT_MS);

    await launchApp(services);

    expectSummary('Since Nov 17, 23:10 1 machine had an outage');
  });

  test('a short switch to another app keeps the line', async () => {
    await runServerPolls(NIGHT_MS);
    await resumeApp();
    await setAppState('background');
    await runServerPolls(10 * MINUTE_MS);

    await resumeApp();

    expectSummary('Since Nov 17, 23:10 no outage');
  });

  test('there is no all-clear if the server stopped checking', async () => {
    await runServerPolls(2 * HOUR_MS);
    jest.setSystemTime(Date.now() + NIGHT_MS);

    await resumeApp();

    expectSummary('Since Nov 17, 23:10 not checked after 01:10');
  });

  test('there is no all-clear before the server answers', async () => {
    await runServerPolls(NIGHT_MS);
    services.notificationServer.holdCalls();

    await resumeApp();

    expectSummary('Since Nov 17, 23:10 checking…');
  });

  test('there is no all-clear from the last visit’s response within a refresh interval', async () => {
    await resumeApp();
    await openTab('Settings');
    await press('30 min', 'radio');
    await openTab('Fleet');
    await setAppState('background');
    await runServerPolls(20 * MINUTE_MS);
    services.notificationServer.holdCalls();

    await resumeApp();

    expectSummary('checking…');
  });

  test('there is no all-clear if the server is unreachable', async () => {
    await runServerPolls(NIGHT_MS);
    services.notificationServer.setUnreachable();

    await resumeApp();

    expectSummary('Since Nov 17, 23:10 activity could not be loaded');
  });
});

test('without alerts, the night was not checked', async () => {
  const services = await launchPremium({ currentTime: EVENING.toISOString() });
  jest.setSystemTime(Date.now() + NIGHT_MS);

  await launchApp(services);

  expectSummary('Since Nov 17, 23:10 not checked, alerts are off');
});

test('a power cut shows under its site’s name', async () => {
  const { fakeMarketplace } = await launchPremium({ apiKey: TEST_KEYS.sites });
  await addSuggestedSites();
  await chooseView('Compact', 'Group by site');
  fakeMarketplace
    .getMachineRows(TEST_KEYS.sites)
    .filter(({ hostname }) => hostname.startsWith('ber'))
    .forEach(({ id }) => fakeMarketplace.setOffline(TEST_KEYS.sites, id, 840));

  await pullToRefresh();

  expect(screen.getByRole('heading', { name: 'Berlin' })).toBeOnTheScreen();
  expect(screen.getByText('14 of 14 offline')).toBeOnTheScreen();
  expectSummary('80 offline');
});
