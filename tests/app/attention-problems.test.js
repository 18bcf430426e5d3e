import { HOUR_MS, MINUTE_MS } from '@rackyield/core';
import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import {
  advanceTime,
  API_KEY,
  applyChange,
  buildMachineRow,
  buildMachineRows,
  getMachineNames,
  launchApp,
  launchSignedIn,
  openMachine,
  openTab,
  press,
  pullToRefresh,
  setAirplaneMode,
} from '../support/app/driver';
import {
  getProblemTitles,
  launchRegistered,
  openAttention,
  runServerPoll,
} from '../support/app/monitoring';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

const MACHINES = [
  buildMachineRow({ id: 1, hostname: 'hot', gpu_max_cur_temp: 83 }),
  buildMachineRow({ id: 2, hostname: 'healthy' }),
  buildMachineRow({
    id: 3,
    hostname: 'faulty',
    earn_day: 30,
    verification: 'deverified',
    avail_disk_space: 5,
  }),
];

const launchPremium = (machines = MACHINES) => launchSignedIn({ isPremium: true, machines });

async function launchWithIdleMachine() {
  const machines = [buildMachineRow({ hostname: 'rig-a', slots: 'xx' })];
  const services = await launchRegistered({ machines });
  await runServerPoll(services);
  jest.setSystemTime(Date.now() + 6 * HOUR_MS);
  await runServerPoll(services);
  await openAttention();
  return services;
}

test('a fully rented machine that becomes deverified is listed and sends exactly one push', async () => {
  const machines = [buildMachineRow({ id: 1, hostname: 'rig-a', slots: 'DDDD' })];
  const services = await launchRegistered({ machines });
  await runServerPoll(services);
  await openTab('Fleet');

  services.fakeMarketplace.startProblem(API_KEY, 1, 'deverified');
  await runServerPoll(services);
  await advanceTime(MINUTE_MS);
  await runServerPoll(services);
  await press(/1 machine needs attention/);

  expect(getProblemTitles()).toEqual(['rig-a is deverified']);
  expect(services.pushGateway.getMessages()).toMatchObject([{ title: 'rig-a was deverified' }]);
});

describe('Fleet', () => {
  test('counts a machine with several problems once', async () => {
    await launchPremium();

    expect(screen.getByText('2 machines need attention')).toBeOnTheScreen();
    expect(screen.getByText('About $18 a day unsold')).toBeOnTheScreen();
  });

  test('has no banner without a problem', async () => {
    await launchPremium(buildMachineRows('rig-a'));

    expect(screen.queryByText(/attention/)).toBeNull();
  });

  test('filters to the machines that have a problem', async () => {
    await launchPremium();
    await press('Search');

    await press('Attention 2', 'radio');

    expect(getMachineNames()).toEqual(['hot', 'faulty']);
  });
});

describe('Needs attention', () => {
  test('lists what loses money first, labelled as an estimate', async () => {
    await launchPremium();

    await press(/2 machines need attention/);

    expect(screen.getByText(/^About \$18 a day unsold \(estimate\)/)).toBeOnTheScreen();
    expect(getProblemTitles()).toEqual([
      'faulty is deverified',
      'hot is hot',
      'faulty is low on disk space',
    ]);
  });

  test('covers only the live machine on the free plan', async () => {
    await launchSignedIn({ machines: MACHINES });

    await openAttention();

    expect(getProblemTitles()).toEqual(['hot is hot']);
    expect(screen.getByText('The free plan checks your live machine')).toBeOnTheScreen();
  });

  test('sends no request to the server without a registration, and says what is missing', async () => {
    const { notificationServer } = await launchPremium();
    await openAttention();

    await pullToRefresh();

    expect(notificationServer.getCalls()).toEqual([]);
    expect(screen.getByText('Turn on alerts to find more')).toBeOnTheScreen();
  });

  test('removes a locked machine’s problems when Premium lapses', async () => {
    const { billing } = await launchPremium();
    await openAttention();

    await applyChange(billing.lapse);

    expect(getProblemTitles()).toEqual(['hot is hot']);
  });

  test('opens the machine', async () => {
    await launchPremium(MACHINES.slice(0, 2));
    await openAttention();

    await press('Open hot');

    expect(screen.getByRole('heading', { name: 'hot' })).toBeOnTheScreen();
  });

  test('opens the machine of a row', async () => {
    await launchPremium();
    await openAttention();

    await press(/hot is hot/);

    expect(screen.getByRole('heading', { name: 'hot' })).toBeOnTheScreen();
  });

  test('links to the page on which the host acts', async () => {
    await launchPremium();
    await openAttention();

    await press('Open Vast.ai');

    expect(Linking.openURL).toHaveBeenCalledWith('https://cloud.vast.ai/host/machines/');
  });

  test('offers to mute the machine', async () => {
    await launchRegistered({ machines: MACHINES.slice(0, 2) });
    await openAttention();

    await press('Mute');

    expect(screen.getByText('Mute hot')).toBeOnTheScreen();
  });

  test('mounts only part of 600 problems', async () => {
    const machines = Array.from({ length: 600 }, (_, index) =>
      buildMachineRow({ id: index + 1, timeout: 60 }),
    );
    await launchPremium(machines);

    await openAttention();

    expect(getProblemTitles()).toHaveLength(8);
    expect(screen.getByText('Show more (592 left)')).toBeOnTheScreen();
  });

  test('shows the server’s idle problem with its duration', async () => {
    await launchWithIdleMachine();

    expect(getProblemTitles()).toEqual(['rig-a is idle']);
    expect(screen.getByText('For 6 h at $0.38')).toBeOnTheScreen();
  });

  test('keeps the idle problem after an offline launch, marked as out of date', async () => {
    const services = await launchWithIdleMachine();
    await setAirplaneMode(services, true);
    await advanceTime(MINUTE_MS);

    await launchApp(services);
    await openAttention();

    expect(getProblemTitles()).toEqual(['rig-a is idle']);
    expect(screen.getByText('Some checks are out of date')).toBeOnTheScreen();
  });

  test('drops the idle problem when the registration ends', async () => {
    const { billing } = await launchWithIdleMachine();

    await applyChange(billing.lapse);

    expect(getProblemTitles()).toEqual([]);
  });
});

describe('Machine Detail', () => {
  test('shows only the machine’s own problems', async () => {
    await launchPremium();

    await openMachine('faulty');

    expect(getProblemTitles()).toEqual(['faulty is deverified', 'faulty is low on disk space']);
  });

  test('shows the listing end and scheduled maintenance', async () => {
    const getUnixSeconds = (day) => new Date(2026, 11, day, 9).getTime() / 1000;
    const maintenance = [{ start_time: getUnixSeconds(2), duration_hours: 3 }];
    await launchPremium([
      buildMachineRow({ id: 1, end_date: getUnixSeconds(24), machine_maintenance: maintenance }),
    ]);

    await openMachine('rig-1');

    expect(screen.getByText('Ends Dec 24, 2026 at 09:00')).toBeOnTheScreen();
    expect(screen.getByText('Dec 2, 09:00 for 3 h')).toBeOnTheScreen();
  });
});
