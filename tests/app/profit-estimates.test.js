import { DAY_MS, getDayNumber, MINUTE_MS, SECOND_MS } from '@rackyield/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { addCosts, buildProfitRow, fillCostForm, launchOnMachine } from '../support/app/costs';
import {
  advanceTime,
  API_KEY,
  launchApp,
  launchSignedIn,
  openMachine,
  openTab,
  press,
} from '../support/app/driver';

const WARNING_TITLE = 'Your price is below break-even';

async function launchWithCosts(rowOverrides, options) {
  const machines = [buildProfitRow(1, 'rig-a', rowOverrides)];
  const services = await launchOnMachine({ machines, ...options });
  await addCosts();
  return services;
}

describe('Machine Detail', () => {
  test('shows Add costs and no estimate without inputs', async () => {
    await launchOnMachine();

    expect(screen.getByRole('button', { name: 'Add costs' })).toBeOnTheScreen();
    expect(screen.queryByText('net per day')).toBeNull();
  });

  test('shows the net, the break-even price and the sample count', async () => {
    await launchWithCosts();

    expect(screen.getByText('$12.64')).toBeOnTheScreen();
    expect(screen.getByText('$0.12/GPU-h')).toBeOnTheScreen();
    expect(screen.getByText(/^A rough estimate from 1 check/)).toBeOnTheScreen();
  });

  test('warns when the price is below break-even', async () => {
    await launchWithCosts({ listed_gpu_cost: 0.11 });

    expect(screen.getByText(WARNING_TITLE)).toBeOnTheScreen();
  });

  test('does not warn when the price covers the costs', async () => {
    await launchWithCosts({ listed_gpu_cost: 0.12 });

    expect(screen.queryByText(WARNING_TITLE)).toBeNull();
  });

  test('says that break-even assumes full occupancy for an idle machine', async () => {
    await launchWithCosts({ slots: 'xxxx' });

    expect(screen.getByText(/break-even assumes fully rented/)).toBeOnTheScreen();
  });

  test('gives no estimate while occupancy is unknown', async () => {
    await launchWithCosts({ gpu_occupancy: null });

    expect(screen.getByText(/^Your costs are saved/)).toBeOnTheScreen();
  });

  test('explains a missing net when the average is omitted', async () => {
    await launchWithCosts({ earn_day: null });

    expect(screen.getByText(/reports no average earnings/)).toBeOnTheScreen();
  });

  test.each([
    [6, '2 checks'],
    [7, '1 check'],
  ])('%d days after a sample of last month, rests on %s', async (dayCount, expected) => {
    const services = await launchWithCosts({}, { currentTime: '2026-11-28T12:00:00Z' });
    jest.setSystemTime(Date.now() + dayCount * DAY_MS);
    await launchApp(services);
    await openMachine('rig-a', 'Money');

    expect(screen.getByText(new RegExp(`from ${expected} in the last 7 days`))).toBeOnTheScreen();
  });
});

describe('Earnings', () => {
  async function addCostsFromEarnings(rowOverrides) {
    const currentTime = '2026-11-11T12:00:00Z';
    const day = getDayNumber(new Date(currentTime));
    await launchSignedIn({
      currentTime,
      isPremium: true,
      machines: [buildProfitRow(1, 'rig-a', rowOverrides), buildProfitRow(2, 'rig-b')],
      earnings: [
        { machine_id: 1, day, gpu_earn: 190 },
        { machine_id: 2, day, gpu_earn: 40 },
      ],
    });
    await openTab('Earnings');
    await advanceTime(10 * SECOND_MS);
    await addCosts();
  }

  test('says how many machines the net covers', async () => {
    await addCostsFromEarnings();

    expect(screen.getByText('$131.20')).toBeOnTheScreen();
    expect(screen.getByText('net so far · 1 of 2 machines')).toBeOnTheScreen();
    expect(screen.getByText(/Leaves out 1 machine without costs/)).toBeOnTheScreen();
  });

  test('gives no estimate while no machine has occupancy samples', async () => {
    await addCostsFromEarnings({ gpu_occupancy: null });

    expect(screen.getByText(/^Your costs are saved/)).toBeOnTheScreen();
  });

  test('shows the fleet net and lists the least profitable machine first', async () => {
    await addCostsFromEarnings();
    await press('Add costs for rig-b');
    await fillCostForm();
    await press('Save costs');

    expect(screen.getByText('$112.40')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /earned · / })[0]).toHaveTextContent(
      /^rig-b.*-\$18\.80/,
    );
  });
});

describe('while the saved checks cannot be read', () => {
  const FAILURE_TITLE = 'Saved checks did not load';
  let readSpy;

  beforeEach(async () => {
    const services = await launchWithCosts({}, { currentTime: '2026-11-03T12:00:00Z' });
    await launchApp(services);
    readSpy = jest.spyOn(services.storage, 'multiGet').mockRejectedValue(new Error('SQLITE_IOERR'));
  });

  test.each(['Overview', 'Money'])('Machine Detail reports it in %s', async (sectionName) => {
    await openMachine('rig-a', sectionName);

    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
  });

  test('Earnings reports it', async () => {
    await openTab('Earnings');
    await advanceTime(10 * SECOND_MS);

    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
  });

  test('a retry shows the estimate, whose window spans two months', async () => {
    await openMachine('rig-a', 'Money');
    readSpy.mockRestore();

    fireEvent.press(screen.getAllByRole('button', { name: 'Retry' }).at(-1));
    await advanceTime(SECOND_MS);

    expect(screen.getByText('net per day')).toBeOnTheScreen();
  });
});

describe('market context', () => {
  const MACHINES = [buildProfitRow(1, 'rig-a'), buildProfitRow(2, 'rig-b', { gpu_name: 'L40S' })];

  async function openMachineWithFailure(failureName) {
    const services = await launchSignedIn({ isPremium: true, machines: MACHINES });
    services.fakeMarketplace.setFailure('metrics', failureName, { requestCount: 1 });
    await openMachine('rig-a', 'Money');
    return services;
  }

  test('shows the published figures beside the price of the machine', async () => {
    await launchOnMachine();

    for (const text of ['$0.28', '$0.37', '$0.55', '83% in use', 'Your price $0.38', /its fee/]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('one request serves every machine', async () => {
    const { fakeMarketplace } = await launchOnMachine({ machines: MACHINES });
    await press('Back');
    await advanceTime(14 * MINUTE_MS);
    await openMachine('rig-b', 'Money');

    expect(screen.getByText('L40S market')).toBeOnTheScreen();
    expect(fakeMarketplace.getRequests('metrics')).toHaveLength(1);
  });

  test('is omitted for an unknown model', async () => {
    await launchOnMachine({ machines: [buildProfitRow(1, 'rig-a', { gpu_name: 'GTX 1070' })] });

    expect(screen.queryByText('Median')).toBeNull();
  });

  test('is not requested on the free plan', async () => {
    const { fakeMarketplace } = await launchOnMachine({ isPremium: false });

    expect(fakeMarketplace.getRequests('metrics')).toHaveLength(0);
  });

  test.each(['deletedKey', 'unauthorized', 'htmlPage', 'connectionDropped'])(
    'is omitted after %s, and the user stays signed in',
    async (failureName) => {
      const { keychain } = await openMachineWithFailure(failureName);

      expect(screen.queryByText('Median')).toBeNull();
      expect(screen.getByText('Change price on Vast.ai')).toBeOnTheScreen();
      expect(await keychain.readKey()).toBe(API_KEY);
    },
  );

  test.each([
    [29, 1],
    [30, 2],
  ])('a visit %d s after a rate limit makes %d requests in all', async (seconds, expectedCount) => {
    const { fakeMarketplace } = await openMachineWithFailure('rateLimited');
    await press('Back');
    await advanceTime(seconds * SECOND_MS);
    await openMachine('rig-b', 'Money');

    expect(fakeMarketplace.getRequests('metrics')).toHaveLength(expectedCount);
  });

  test('outdated figures are omitted when their refresh fails', async () => {
    const { fakeMarketplace } = await launchOnMachine();
    fakeMarketplace.setFailure('metrics', 'serverError');
    await advanceTime(15 * MINUTE_MS + SECOND_MS);

    expect(screen.queryByText('Median')).toBeNull();
  });
});
