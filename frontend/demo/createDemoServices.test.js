import {
  createMachineHistory,
  findMachineProblems,
  getDayNumber,
  HOUR_MS,
  PROBLEM_KINDS,
} from '@rackyield/core';
import { createDemoServices } from './createDemoServices';
import { LIVE_CYCLE_MS } from './demoFleet';

const START_TIME = new Date('2027-03-17T13:57:00Z');

// The device services that are absent here are those that Demo Mode must not use.
function createDemo({ permission = 'granted', startTime = START_TIME } = {}) {
  jest.useFakeTimers({ now: startTime });
  const show = jest.fn();
  const demo = createDemoServices({
    clock: { now: () => new Date() },
    pushGateway: { getPermission: async () => permission },
    localNotifier: { show },
  });
  const { marketplace, notificationServer: server, createInstallationToken } = demo.services;
  return {
    ...demo,
    marketplace,
    server,
    token: createInstallationToken(),
    fetchMachines: async () => (await marketplace.fetchMachines({ apiKey: 'any' })).machines,
    getShownTitles: () => show.mock.calls.map(([message]) => message.title),
  };
}

const sumValues = (values) => values.reduce((sum, value) => sum + Number(value), 0);

afterEach(() => jest.useRealTimers());

test.each(['2027-03-17T13:57:00Z', '2027-04-01T00:02:00Z', '2028-02-29T23:59:00Z'])(
  'a demo that starts at %s has one problem of each kind, on six machines',
  async (startTime) => {
    const { fetchMachines, marketplace, server, token } = createDemo({
      startTime: new Date(startTime),
    });
    const markets = await marketplace.fetchMarketMetrics({});
    const serverProblems = (await server.getProblems(token)).problems;

    const problems = (await fetchMachines()).flatMap((machine) => {
      const history = createMachineHistory(
        serverProblems.filter(({ machineId }) => machineId === machine.id),
      );
      const market = markets.find(({ gpuName }) => gpuName === machine.gpuName);
      return findMachineProblems({
        machine,
        currentTime: new Date(),
        tempThresholdC: 80,
        history,
        market,
      });
    });

    expect(problems.map(({ kind }) => kind).sort()).toEqual([...PROBLEM_KINDS].sort());
    expect(new Set(problems.map(({ machineId }) => machineId)).size).toBe(6);
  },
);

test.each([
  ['flapping', { kind: 'flapping', machineName: 'studio-02' }],
  ['an ended rental', { kind: 'rental_ended', machineName: 'atlas-02' }],
  [
    "a site's outage",
    { kind: 'offline', details: expect.objectContaining({ siteName: 'Berlin' }) },
  ],
])('the activity has %s', async (_, expectedFields) => {
  const { server, token } = createDemo();

  const { events } = await server.getEvents(token, { limit: 100 });

  expect(events).toContainEqual(expect.objectContaining(expectedFields));
});

test('the hottest reading of a machine is that of its hottest GPU', async () => {
  for (const { gpus, maxTempC } of await createDemo().fetchMachines()) {
    expect(gpus.map(({ tempC }) => tempC)).not.toContain(null);
    expect(maxTempC).toBe(Math.max(...gpus.map(({ tempC }) => tempC)));
  }
});

test('one cycle notifies of its rentals, its stop and the recovery, and of nothing from the history', async () => {
  const { start, getShownTitles } = createDemo();
  start();
  await jest.advanceTimersByTimeAsync(LIVE_CYCLE_MS);
  expect(getShownTitles()).toEqual([
    'atlas-02 rented',
    'atlas-03 rented',
    'garage-01 is back online',
    'studio-01 stopped',
    'colo-h100 rented',
    'studio-01 rented',
  ]);
});

test('without permission an event is recorded but not shown', async () => {
  const { start, getShownTitles, server, token } = createDemo({ permission: 'undetermined' });
  start();
  await jest.advanceTimersByTimeAsync(10_000);
  const { events } = await server.getEvents(token, { limit: 1 });
  expect(events).toMatchObject([{ kind: 'rented', occurredAt: '2027-03-17T13:57:10.000Z' }]);
  expect(getShownTitles()).toEqual([]);
});

test('stop leaves no timer', () => {
  const { start, stop } = createDemo();
  start();
  stop();
  expect(jest.getTimerCount()).toBe(0);
});

test("a year of earnings is within 3% of each machine's daily average", async () => {
  const { marketplace, fetchMachines } = createDemo();
  const endDay = getDayNumber(START_TIME) - 1;
  const { byMachine } = await marketplace.fetchEarnings({ startDay: endDay - 364, endDay });
  for (const machine of await fetchMachines()) {
    const { machineId, ...amounts } = byMachine.find((row) => row.machineId === machine.id);
    const ratio = sumValues(Object.values(amounts)) / 365 / Number(machine.avgEarnPerDay);
    expect(Math.abs(ratio - 1)).toBeLessThan(0.03);
  }
});

test('the market figures cover every GPU model of the fleet', async () => {
  const { marketplace, fetchMachines } = createDemo();
  const marketNames = (await marketplace.fetchMarketMetrics({})).map(({ gpuName }) => gpuName);
  const fleetNames = (await fetchMachines()).map(({ gpuName }) => gpuName);
  expect(marketNames).toEqual(expect.arrayContaining(fleetNames));
});

test("uptime has downtime on exactly the days of the month's outages", async () => {
  const { server, token } = createDemo();
  const { events } = await server.getEvents(token, { limit: 1000 });
  const { machines } = await server.getUptime(token, { month: '2027-03' });

  const outageDays = events
    .filter(({ kind, occurredAt }) => kind === 'offline' && occurredAt >= '2027-03')
    .map(({ machineId, occurredAt }) => `${machineId} ${occurredAt.slice(0, 10)}`);
  const downtimeDays = machines.flatMap(({ machineId, days }) =>
    days
      .filter((day) => day.onlineSamples < day.totalSamples)
      .map(({ date }) => `${machineId} ${date}`),
  );

  expect(outageDays.length).toBeGreaterThan(1);
  expect(downtimeDays.sort()).toEqual(outageDays.sort());
});

test('after the recovery the machine earns again and its downtime stops growing', async () => {
  const { marketplace, server, token, fetchMachines } = createDemo();
  const machineId = (await fetchMachines()).find(({ status }) => status === 'offline').id;
  const today = getDayNumber(START_TIME);
  async function readFigures() {
    const { byMachine } = await marketplace.fetchEarnings({ startDay: today, endDay: today });
    const { machines } = await server.getUptime(token, { month: '2027-03', machineId });
    const { totalSamples, onlineSamples } = machines[0].days.at(-1);
    const { gpu } = byMachine.find((row) => row.machineId === machineId);
    return { gpuEarnings: Number(gpu), offlineSampleCount: totalSamples - onlineSamples };
  }
  const figuresInOutage = await readFigures();

  jest.advanceTimersByTime(HOUR_MS);

  const figures = await readFigures();
  expect(figures.gpuEarnings).toBeGreaterThan(figuresInOutage.gpuEarnings);
  expect(figures.offlineSampleCount).toBe(figuresInOutage.offlineSampleCount);
});

test.each([
  ['2026-09', 14],
  ['2027-04', 0],
])('uptime for %s covers %i machines', async (month, machineCount) => {
  const { server, token } = createDemo();
  expect((await server.getUptime(token, { month })).machines).toHaveLength(machineCount);
});
