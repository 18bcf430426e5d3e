import { DAY_MS, HOUR_MS, SECOND_MS } from '@rackyield/core';
import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  addCosts,
  buildProfitRow,
  earnDailyAverage,
  launchOnMachine,
  openMoney,
  saveCosts,
} from '../support/app/costs';
import { advanceTime, launchApp, press, typeText } from '../support/app/driver';
import { advanceRequests } from '../support/app/earnings';

const WARNING_TITLE = 'Your price is below break-even';

const getProfitCard = () => screen.getByTestId('machine-profit');
const getPaybackCard = () => screen.getByTestId('machine-payback');

async function launchWithCosts(rowOverrides, options, texts) {
  const machines = [buildProfitRow(1, 'rig-a', rowOverrides)];
  const services = await launchOnMachine({ machines, ...options });
  await addCosts(texts);
  return services;
}

async function relaunchAfter(services, durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
  await launchApp(services);
  await openMoney('rig-a');
}

describe('profit per day', () => {
  test('is replaced by Add costs without inputs', async () => {
    await launchOnMachine();

    expect(screen.getByRole('button', { name: 'Add costs' })).toBeOnTheScreen();
    expect(screen.queryByTestId('machine-profit')).toBeNull();
  });

  test('shows the net and the break-even price, with their days and age', async () => {
    await launchWithCosts();

    expect(getProfitCard()).toHaveTextContent(/\$12\.64 a day.*Breaks even at \$0\.12/);
    expect(getProfitCard()).toHaveTextContent(/Nov 11 to Nov 17 UTC, updated .*from 1 check today/);
  });

  test("uses the seven days' real earnings and not the lagging average", async () => {
    await launchWithCosts({ earn_day: 27.54 }, { earnings: [] });

    expect(getProfitCard()).toHaveTextContent(/-\$5\.60 a dayEarned\$0\.00/);
  });

  test('uses the average, and says so, when the key cannot read earnings', async () => {
    await launchWithCosts({ earn_day: 27.54 }, { permissions: ['machine_read'] });

    expect(getProfitCard()).toHaveTextContent(/\$21\.94 a day.*Vast\.ai’s running average/);
  });

  test('has no net when the key cannot read earnings and the average is omitted', async () => {
    await launchWithCosts({ earn_day: null }, { permissions: ['machine_read'] });

    expect(getProfitCard()).toHaveTextContent(/—Average—.*reports no average/);
  });

  test("keeps the day's figure with its age through a failure and a restart", async () => {
    const services = await launchWithCosts();
    services.fakeMarketplace.setFailure('earnings', 'rateLimited');

    await relaunchAfter(services, 3 * HOUR_MS);

    expect(getProfitCard()).toHaveTextContent(/\$12\.64 a day.*updated 3 h ago/);
  });

  test("is a dash after midnight while the new days' earnings fail to load", async () => {
    const services = await launchWithCosts();
    services.fakeMarketplace.setFailure('earnings', 'rateLimited');

    await relaunchAfter(services, DAY_MS);

    expect(getProfitCard()).toHaveTextContent(/—Earned—Electricity-\$3\.60.*Nov 12 to Nov 18/);
  });

  test('Retry replaces the dash', async () => {
    const services = await launchWithCosts();
    services.fakeMarketplace.setFailure('earnings', 'serverError');
    await relaunchAfter(services, DAY_MS);
    services.fakeMarketplace.clearFailure();

    fireEvent.press(within(getProfitCard()).getByRole('button', { name: 'Retry' }));
    await advanceRequests(3);

    expect(getProfitCard()).toHaveTextContent(/\$12\.64 a day/);
  });

  test.each([
    [0.11, true],
    [0.12, false],
  ])('a listed price of %s warns about break-even: %s', async (price, expected) => {
    await launchWithCosts({ listed_gpu_cost: price });

    expect(screen.queryByText(WARNING_TITLE) !== null).toBe(expected);
  });

  test('says that break-even assumes full occupancy for an idle machine', async () => {
    await launchWithCosts({ slots: 'xxxx' });

    expect(getProfitCard()).toHaveTextContent(/per GPU-hour if fully rented/);
  });

  test('gives no estimate while occupancy is unknown', async () => {
    await launchWithCosts({ gpu_occupancy: null });

    expect(screen.getByText(/^Your costs are saved/)).toBeOnTheScreen();
  });

  test.each([
    [7, /from 1 check\./],
    [8, /from 1 check today/],
  ])('%d days after a sample of last month, rests on %s', async (dayCount, expected) => {
    const services = await launchWithCosts({}, { currentTime: '2026-11-28T12:00:00Z' });

    await relaunchAfter(services, dayCount * DAY_MS);

    expect(getProfitCard()).toHaveTextContent(expected);
  });

  test('reports a failed read of the samples, and recovers on Retry', async () => {
    const services = await launchWithCosts({}, { currentTime: '2026-11-03T12:00:00Z' });
    await launchApp(services);
    const readSpy = jest.spyOn(services.storage, 'multiGet').mockRejectedValue(new Error('IOERR'));
    await openMoney('rig-a');
    expect(getProfitCard()).toHaveTextContent(/Saved checks did not load/);
    readSpy.mockRestore();

    fireEvent.press(within(getProfitCard()).getByRole('button', { name: 'Retry' }));
    await advanceTime(SECOND_MS);

    expect(getProfitCard()).toHaveTextContent(/ a day/);
  });
});

describe('payback', () => {
  const PURCHASE_TEXTS = { 'Purchase price (optional)': '$9,000' };
  const OPTIONS = { currentTime: '2026-11-01T12:00:00Z' };

  test("counts from the account's first earnings without a start date", async () => {
    await launchWithCosts({}, OPTIONS, PURCHASE_TEXTS);

    expect(getPaybackCard()).toHaveTextContent(/42%\$3,851 of \$9,000.*December 2027.*Jan 1, 2026/);
  });

  test('counts both earnings and costs from the start date', async () => {
    await launchWithCosts({}, OPTIONS, PURCHASE_TEXTS);

    await press('Edit costs');
    await press('Set start date');
    await typeText('Hosting since', '2026-10-01');
    await saveCosts();

    // 31 days × (18.24 − 3.60) − 60 = 393.84
    expect(getPaybackCard()).toHaveTextContent(/4%\$394 of \$9,000.*Oct 1, 2026/);
  });

  test('is a dash when the earnings fail to load', async () => {
    const services = await launchWithCosts({}, OPTIONS, PURCHASE_TEXTS);
    services.fakeMarketplace.setFailure('earnings', 'rateLimited');

    await relaunchAfter(services, DAY_MS);

    expect(getPaybackCard()).toHaveTextContent(/Payback—.*did not load/);
  });

  test('names the missing permission', async () => {
    await launchWithCosts({}, { permissions: ['machine_read'] }, PURCHASE_TEXTS);

    expect(getPaybackCard()).toHaveTextContent(/Payback—Needs a key with billing read/);
  });

  test('has no figure before the first earnings', async () => {
    const earnings = earnDailyAverage({ since: '2026-11-01' });
    await launchWithCosts({}, { ...OPTIONS, earnings }, PURCHASE_TEXTS);

    expect(getPaybackCard()).toHaveTextContent(/Payback—Appears after the first full day/);
  });
});
