import { parseMachineList } from '@rackyield/core';
import fc from 'fast-check';
import { listAbsentMachines, markMachineRemoved, updateKnownMachines } from './knownMachines';

const NO_MACHINES = { byMachineId: {} };
const ONLINE_ROW = { id: 1, hostname: 'rig-a', num_gpus: 2, earn_day: 20, timeout: 0 };
const OFFLINE_ROW = { ...ONLINE_ROW, timeout: 3600 };
const OUTAGE = {
  machineId: '1',
  machineName: 'rig-a',
  kind: 'offline',
  since: '2026-11-02T03:00:00.000Z',
  absentSince: '2026-11-05T03:00:00.000Z',
};

function applyList(knownMachines, rows, date, outages = []) {
  const fetchedAt = new Date(date);
  const machines = parseMachineList({ machines: rows }, fetchedAt);
  const response = { machines, fetchedAt: fetchedAt.toISOString() };
  return updateKnownMachines(knownMachines, response, outages);
}

const dropMachine = (row, outages) =>
  applyList(applyList(NO_MACHINES, [row], '2026-11-01T12:00Z'), [], '2026-11-06T12:00Z', outages);

test('a machine that is dropped during an outage stays offline, with its average', () => {
  expect(listAbsentMachines(dropMachine(OFFLINE_ROW))).toMatchObject([
    {
      name: 'rig-a',
      status: 'offline',
      lastSeenAt: '2026-11-01T11:00:00.000Z',
      absentSince: '2026-11-06T12:00:00.000Z',
      avgEarnPerDay: '20',
      gpus: [{ rented: null }, { rented: null }],
    },
  ]);
});

test('a machine that is dropped while online has no status and no average', () => {
  expect(listAbsentMachines(dropMachine(ONLINE_ROW))).toMatchObject([
    { status: null, avgEarnPerDay: null },
  ]);
});

test('the server’s outage shows that a dropped machine went offline first', () => {
  expect(listAbsentMachines(dropMachine(ONLINE_ROW, [OUTAGE]))).toMatchObject([
    { status: 'offline', lastSeenAt: OUTAGE.since, absentSince: OUTAGE.absentSince, gpuCount: 2 },
  ]);
});

test('a machine that the server saw recover before it was dropped is no longer offline', () => {
  const knownMachines = dropMachine(OFFLINE_ROW, [{ ...OUTAGE, kind: 'missing' }]);

  expect(listAbsentMachines(knownMachines)).toMatchObject([{ status: null, avgEarnPerDay: null }]);
});

test.each([
  ['2026-12-06T11:59Z', 1],
  ['2026-12-06T12:00Z', 0],
])('at %s, %i machines are left of one dropped at noon on November 6', (date, expectedCount) => {
  expect(listAbsentMachines(applyList(dropMachine(OFFLINE_ROW), [], date))).toHaveLength(
    expectedCount,
  );
});

test('the server’s outage does not add a removed machine again', () => {
  const knownMachines = markMachineRemoved(dropMachine(OFFLINE_ROW), '1');

  expect(listAbsentMachines(applyList(knownMachines, [], '2026-11-07', [OUTAGE]))).toEqual([]);
});

test('a removed machine that returns and is dropped again is absent again', () => {
  const removed = markMachineRemoved(dropMachine(OFFLINE_ROW), '1');
  const returned = applyList(removed, [ONLINE_ROW], '2026-11-07');

  expect(listAbsentMachines(applyList(returned, [], '2026-11-08'))).toHaveLength(1);
});

test('the absent machines are those that an earlier list had and the last one lacks', () => {
  const idLists = fc.array(fc.subarray([1, 2, 3, 4]), { minLength: 1 });
  const property = fc.property(idLists, (lists) => {
    const knownMachines = lists.reduce(
      (previous, ids) =>
        applyList(
          previous,
          ids.map((id) => ({ id })),
          '2026-11-06',
        ),
      NO_MACHINES,
    );
    const expectedIds = lists.flat().filter((id) => !lists.at(-1).includes(id));
    const absentIds = listAbsentMachines(knownMachines).map(({ id }) => Number(id));
    expect(new Set(absentIds)).toEqual(new Set(expectedIds));
  });
  fc.assert(property, { seed: 1 });
});
