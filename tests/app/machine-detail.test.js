import { MINUTE_MS } from '@rackyield/core';
import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  API_KEY,
  buildMachineRow,
  launchApp,
  launchSignedIn,
  openLink,
  openMachine,
  openTab,
  press,
  pullToRefresh,
  waitForListRateLimit,
} from '../support/app/driver';

const ROW = buildMachineRow({
  id: 7,
  hostname: 'rig-a',
  slots: 'DRxx',
  gpu_max_cur_temp: 71,
  cpu_name: 'AMD EPYC 7532',
  cpu_cores: 64,
  cpu_ram: 257584,
  disk_name: 'Samsung 990 PRO',
  avail_disk_space: 2914,
  inet_down: 934.2,
  inet_up: 870.6,
  listed_gpu_cost: 0.38,
  earn_hour: 0.79,
  earn_day: 24.16,
  reliability2: 0.9971,
});

async function launchDetail(row = ROW, options = {}) {
  const services = await launchSignedIn({ machines: [row], ...options });
  await openMachine(row.hostname ?? row.id);
  return services;
}

test('the hardware, network, price and averages are shown with their units', async () => {
  await launchDetail();

  const hardware = ['AMD EPYC 7532', '64', '258 GB', 'Samsung 990 PRO', '2,914 GB'];
  const figures = ['934 Mbps', '871 Mbps', '$0.38/h', '$0.79', '$24.16', '99.7%', 'Verified'];
  const missingTexts = [...hardware, ...figures].filter((text) => !screen.queryByText(text));
  expect(missingTexts).toEqual([]);
});

test('a machine with several GPUs shows the hottest reading and says why', async () => {
  await launchDetail();

  expect(screen.getByText('Hottest GPU 71°C')).toBeOnTheScreen();
  expect(screen.getByText(/hottest GPU only/)).toBeOnTheScreen();
});

test.each([1, 16])('the grid has a tile for each of %i GPUs', async (gpuCount) => {
  await launchDetail(buildMachineRow({ id: 7, hostname: 'rig-a', slots: 'D'.repeat(gpuCount) }));

  expect(screen.getAllByText(/^GPU \d+$/)).toHaveLength(gpuCount);
});

test('a row with only an id shows dashes and no zero', async () => {
  await launchDetail({ id: 7 });

  expect(screen.getAllByText('—').length).toBeGreaterThan(10);
  expect(screen.queryByText(/^\$?0/)).toBeNull();
});

test('a link to a machine that the key does not list says so', async () => {
  await launchSignedIn({ machines: [ROW] });
  await waitForListRateLimit();

  await openLink('rackyield://machine/999');

  expect(screen.getByText('Machine not found')).toBeOnTheScreen();
});

describe('uptime', () => {
  test('two online samples and one offline sample give 66.7%', async () => {
    const { fakeMarketplace } = await launchDetail();
    await advanceTime(5 * MINUTE_MS);
    fakeMarketplace.setOffline(API_KEY, 7);

    await advanceTime(5 * MINUTE_MS);

    expect(screen.getByText('66.7%')).toBeOnTheScreen();
    expect(screen.getByText('Offline in 1 of 3 checks')).toBeOnTheScreen();
  });

  test('refreshes in one 5-minute slot count once', async () => {
    await launchDetail();

    await pullToRefresh();

    expect(screen.getByText('No downtime · 1 check')).toBeOnTheScreen();
  });

  test('a failed refresh records no sample', async () => {
    const { fakeMarketplace } = await launchDetail();
    fakeMarketplace.setFailure('machines', 'badGateway');

    await advanceTime(6 * MINUTE_MS);

    expect(screen.getByText('No downtime · 1 check')).toBeOnTheScreen();
  });

  test('the picker shows a past month without samples as such', async () => {
    await launchDetail();

    await press('Previous month');

    expect(screen.getByText('October 2026')).toBeOnTheScreen();
    expect(screen.getByText('No checks in this month')).toBeOnTheScreen();
  });
});

describe('server uptime', () => {
  async function launchRegistered() {
    const services = await launchSignedIn({ isPremium: true, machines: [ROW] });
    services.notificationServer.setUptime(7, [
      { date: '2026-11-18', onlineSamples: 90, totalSamples: 100 },
    ]);
    await openTab('Alerts');
    await press(/Is rented/, 'switch');
    await press('Save');
    await openTab('Fleet');
    return services;
  }

  test('replaces the phone’s samples of the same day', async () => {
    await launchRegistered();

    await openMachine('rig-a');

    expect(screen.getByText('50 min down · 100 checks')).toBeOnTheScreen();
  });

  test('falls back to the phone’s samples when the server is unreachable', async () => {
    const { notificationServer } = await launchRegistered();
    notificationServer.setUnreachable();

    await openMachine('rig-a');

    expect(screen.getByText('No downtime · 1 check')).toBeOnTheScreen();
  });

  test('stays on the phone after a lapse, although it was never opened', async () => {
    const services = await launchRegistered();
    await pullToRefresh();
    services.billing.lapse();
    services.notificationServer.setUnreachable();
    await launchApp(services);

    await openMachine('rig-a');

    expect(screen.getByText('50 min down · 100 checks')).toBeOnTheScreen();
  });
});
