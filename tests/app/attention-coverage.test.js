import { MINUTE_MS } from '@rackyield/core';
import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  API_KEY,
  buildMachineRow,
  launchApp,
  launchSignedIn,
  press,
  pullToRefresh,
} from '../support/app/driver';
import { dropMachine } from '../support/app/fleet';
import {
  getProblemTitles,
  launchRegistered,
  openAttention,
  runServerPoll,
} from '../support/app/monitoring';

const ALL_CLEAR = 'Nothing needs attention';
const MACHINES = [1, 2].map((id) => buildMachineRow({ id, slots: 'DD', num_reports: null }));

async function launchOnAttention(machines = MACHINES) {
  const services = await launchRegistered({ machines });
  await openAttention();
  return services;
}

describe('the all-clear', () => {
  test('is given when everything was checked', async () => {
    await launchOnAttention();

    expect(screen.getByText(ALL_CLEAR)).toBeOnTheScreen();
  });

  test('is not given on the free plan while a locked machine is offline', async () => {
    await launchSignedIn({ machines: [MACHINES[0], { ...MACHINES[1], timeout: 900 }] });

    await openAttention();

    expect(screen.queryByText(ALL_CLEAR)).toBeNull();
    expect(screen.getByText('The free plan checks your live machine')).toBeOnTheScreen();
  });

  test('is withdrawn when the fleet does not refresh', async () => {
    const { fakeMarketplace } = await launchOnAttention();
    fakeMarketplace.setFailure('machines', 'connectionDropped');

    await pullToRefresh();

    expect(screen.getByText('No problem found so far')).toBeOnTheScreen();
  });
});

test('the loss of an outage does not shrink as the marketplace’s average decays', async () => {
  const { fakeMarketplace } = await launchOnAttention();
  fakeMarketplace.updateMachine(API_KEY, 1, { timeout: 86_400, earn_day: 16 });

  await pullToRefresh();

  expect(screen.getByText(/^About \$24 a day lost/)).toBeOnTheScreen();
});

describe('a machine that the marketplace drops', () => {
  test('stays offline, with its loss, if it was offline', async () => {
    const services = await launchOnAttention([{ ...MACHINES[0], timeout: 900 }, MACHINES[1]]);

    await dropMachine(services, 1);

    expect(getProblemTitles()).toEqual(['rig-1 is offline']);
    expect(screen.getByText(/^About \$24 a day lost/)).toBeOnTheScreen();
  });

  test('is missing until the user removes it', async () => {
    await dropMachine(await launchOnAttention(), 1);
    expect(getProblemTitles()).toEqual(['rig-1 is missing']);

    await press('Remove rig-1');
    await press('Yes, remove');

    expect(screen.getByText(ALL_CLEAR)).toBeOnTheScreen();
  });
});

describe('a renter report', () => {
  async function reportFirstMachine(services) {
    await pullToRefresh();
    services.fakeMarketplace.startProblem(API_KEY, 1, 'reported');
    await runServerPoll(services);
  }

  async function launchWithReadReport() {
    const services = await launchOnAttention();
    await reportFirstMachine(services);
    await press('Mark as read');
    return services;
  }

  test('stays read after a restart', async () => {
    await launchApp(await launchWithReadReport());

    await openAttention();

    expect(screen.getByText(ALL_CLEAR)).toBeOnTheScreen();
  });

  test('is listed after an earlier one was read', async () => {
    await reportFirstMachine(await launchWithReadReport());

    expect(getProblemTitles()).toEqual(['rig-1 has a new renter report']);
  });
});

test('market prices that fail to load are reported, and requested again within a minute', async () => {
  const services = await launchOnAttention();
  services.fakeMarketplace.setFailure('metrics', 'rateLimited', { requestCount: 1 });
  await launchApp(services);
  await openAttention();
  expect(screen.getByText('Prices were not checked')).toBeOnTheScreen();

  await advanceTime(MINUTE_MS);

  expect(screen.getByText(ALL_CLEAR)).toBeOnTheScreen();
});

test('a mistyped price is found without alerts', async () => {
  await launchSignedIn({ isPremium: true, machines: [buildMachineRow({ listed_gpu_cost: 0.04 })] });

  await openAttention();

  expect(getProblemTitles()).toEqual(['rig-1001 is priced far too low']);
});
