import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, getUtcDate, HISTORY_RANGES } from '@rackyield/core';
import fc from 'fast-check';
import { runTransaction } from '../src/database/pool.js';
import { addSamples } from '../src/history/addSamples.js';
import { pruneExpiredData } from '../src/jobs/pruneExpiredData.js';
import { MIN_ROLLUP_FLEET_SIZE, rollUpUptime } from '../src/jobs/rollUpUptime.js';
import { buildMachineRow } from './support/machineRows.js';
import { setUpTestServer, START_TIME } from './support/setUpTestServer.js';
import { waitUntil } from './support/waitUntil.js';

// The clock is at 2027-03-10.
const server = setUpTestServer();

const READ_PATHS = [
  ...HISTORY_RANGES.map((range) => `/history?range=${range}`),
  ...['2027-01', '2027-02', '2027-03'].flatMap((month) => [
    `/uptime?month=${month}`,
    `/uptime?month=${month}&includeSlots=true`,
    `/uptime?month=${month}&machineId=2`,
  ]),
];

function registerFleet(machineCount = MIN_ROLLUP_FLEET_SIZE) {
  const machines = Array.from({ length: machineCount }, (_, index) =>
    buildMachineRow({ id: index + 1 }),
  );
  return server.registerHost({ machines });
}

function addDays(days) {
  const sample = {
    machineId: '1',
    slotIndex: 0,
    isOnline: true,
    rentedSlotCount: 1,
    knownSlotCount: 4,
    gpuName: 'L40S',
  };
  return addSamples(
    server.services.pool,
    days.map((day) => ({ ...sample, ...day })),
  );
}

const addDates = (dates) => addDays(dates.map((date) => ({ date })));
const getDateBefore = (dayCount) => getUtcDate(new Date(START_TIME - dayCount * DAY_MS));
const readResponses = (host) => Promise.all(READ_PATHS.map(host.readJson));

function rollUpOn(date) {
  return rollUpUptime({ ...server.services, clock: { now: () => new Date(date) } });
}

async function listRollupLastDates() {
  const rows = await server.queryRows('SELECT last_date::text FROM uptime_rollup ORDER BY 1');
  return rows.map((row) => row.last_date);
}

async function readDays(host, month) {
  const { machines } = await host.readJson(`/uptime?month=${month}`);
  return machines.flatMap(({ days }) => days);
}

test('rollups on any dates change no response', async () => {
  const day = fc.record({
    slotIndex: fc.nat(287),
    rentedSlotCount: fc.nat(4),
    gpuName: fc.oneof({ arbitrary: fc.constant('L40S'), weight: 8 }, fc.constantFrom('H100', null)),
  });
  // The index is the day's age, and null is a day without a sample.
  const days = fc.array(fc.option(day, { freq: 10 }), { minLength: 50, maxLength: 50 });
  const rollupAges = fc.array(fc.nat(45), { minLength: 1, maxLength: 3 });
  const host = await registerFleet();

  await fc.assert(
    fc.asyncProperty(
      fc.dictionary(fc.constantFrom('1', '2', '3'), days, { minKeys: 2 }),
      rollupAges,
      async (daysById, ages) => {
        await server.queryRows('DELETE FROM uptime_day');
        for (const [machineId, machineDays] of Object.entries(daysById)) {
          await addDays(
            machineDays.flatMap((fields, age) =>
              fields ? [{ ...fields, machineId, date: getDateBefore(age) }] : [],
            ),
          );
        }
        const expectedResponses = await readResponses(host);

        for (const age of ages) await rollUpOn(getDateBefore(age));

        assert.notEqual(await server.countRows('uptime_rollup'), 0);
        assert.deepEqual(await readResponses(host), expectedResponses);
      },
    ),
    { seed: 1, numRuns: 15 },
  );
});

test('each rolled-up day counts towards the GPU model that it had', async () => {
  const host = await registerFleet();
  await addDays([
    { date: '2027-03-05', gpuName: 'L40S', rentedSlotCount: 1 },
    { date: '2027-03-06', gpuName: 'H100', rentedSlotCount: 2 },
    { date: '2027-03-07', gpuName: 'L40S', rentedSlotCount: 3 },
  ]);
  await rollUpOn('2027-03-10');

  const { models } = await host.readJson('/history?range=7d');

  assert.deepEqual(
    models.map(({ gpuName, rentedSlotSum }) => [gpuName, rentedSlotSum]),
    [
      ['H100', [null, null, 2, null, null, null, null]],
      ['L40S', [null, 1, null, 3, null, null, null]],
    ],
  );
});

test('daily runs leave one row per month', async () => {
  await registerFleet();
  await addDates(['2027-02-27', '2027-02-28', '2027-03-01', '2027-03-02']);

  for (const day of ['01', '02', '03', '04']) await rollUpOn(`2027-03-${day}`);

  assert.deepEqual(await listRollupLastDates(), ['2027-02-28', '2027-03-02']);
});

test('a sample for yesterday that is saved after the rollup counts', async () => {
  const host = await registerFleet();
  await addDates(['2027-03-09']);
  await rollUpOn('2027-03-10');

  await addDays([{ date: '2027-03-09', slotIndex: 287 }]);

  assert.equal((await readDays(host, '2027-03'))[0].totalSamples, 2);
});

test('a small fleet gets no rollup', async () => {
  await registerFleet(MIN_ROLLUP_FLEET_SIZE - 1);
  await addDates(['2027-03-01']);

  await rollUpOn('2027-03-10');

  assert.deepEqual(await listRollupLastDates(), []);
});

test('an ended registration reads no rolled-up day after its end', async () => {
  const [endedHost] = [await registerFleet(), await registerFleet()];
  await endedHost.sendRequest('delete', '/registration?keepHistory=true').expect(204);
  await addDates(['2027-03-09', '2027-03-10', '2027-03-11']);
  await rollUpOn('2027-03-20');

  const days = await readDays(endedHost, '2027-03');

  assert.deepEqual(
    days.map(({ date }) => date),
    ['2027-03-09', '2027-03-10'],
  );
});

test('sign-out erases the rollups', async () => {
  const host = await registerFleet();
  await addDates(['2027-03-01']);
  await rollUpOn('2027-03-10');
  assert.deepEqual(await listRollupLastDates(), ['2027-03-01']);

  await host.sendRequest('delete', '/registration').expect(204);

  assert.deepEqual(await listRollupLastDates(), []);
});

test('sign-out completes after a deadlock with the rollup', async () => {
  const host = await registerFleet();
  await addDates(['2027-03-01']);
  await rollUpOn('2027-03-10');
  let responsePromise;

  // Takes the job's locks in the job's order, with the sign-out between them.
  await runTransaction(server.services.pool, async (client) => {
    await client.query('SELECT FROM uptime_rollup FOR UPDATE');
    responsePromise ??= Promise.resolve(host.sendRequest('delete', '/registration'));
    await waitUntil(() =>
      server.countRows(
        "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
      ),
    );
    await client.query('SELECT FROM uptime_day FOR KEY SHARE');
  });

  assert.equal((await responsePromise).status, 204);
  assert.equal(await server.countRows('uptime_day'), 0);
});

test('a rollup expires with its month of uptime', async () => {
  await registerFleet();
  await addDates(['2025-02-28', '2025-03-01']);
  await rollUpOn('2027-03-10');

  await pruneExpiredData(server.services);

  assert.deepEqual(await listRollupLastDates(), ['2025-03-01']);
});
