import { parseMachineList } from '@rackyield/core';
import {
  buildFleet,
  formatOccupancy,
  getSlotStates,
  reuseUnchangedMachines,
  summarizeFleet,
} from './fleet';

const parseRows = (rows, fetchedAt = '2026-11-18T14:00:00Z') =>
  parseMachineList({ machines: rows }, new Date(fetchedAt));
const buildPremiumFleet = (rows, fetchedAt) =>
  buildFleet({
    machines: parseRows(rows, fetchedAt),
    machineIds: [],
    nicknames: {},
    isPremium: true,
  });

test('a locked machine keeps only its identity', () => {
  const machines = parseRows([{ id: 1 }, { id: 2, hostname: 'b', num_gpus: 1, earn_day: 5 }]);

  const fleet = buildFleet({ machines, machineIds: [], nicknames: {}, isPremium: false });

  expect(fleet[1]).toEqual({
    id: '2',
    name: 'b',
    hostname: 'b',
    absentSince: null,
    gpuName: null,
    gpuCount: 1,
    isLocked: true,
  });
});

test('a stored nickname that draws nothing gives way to the hostname', () => {
  const machines = parseRows([{ id: 1, hostname: 'rig-a' }]);

  const fleet = buildFleet({
    machines,
    machineIds: [],
    nicknames: { 1: '\u200b' },
    isPremium: true,
  });

  expect(fleet[0].name).toBe('rig-a');
});

test('an offline machine’s last occupancy does not count as rented', () => {
  const machines = parseRows([
    { id: 1, gpu_occupancy: 'D x ', timeout: 0 },
    { id: 2, gpu_occupancy: 'D D ', timeout: 60 },
  ]);

  expect(summarizeFleet(machines).gpuCounts).toEqual({
    rented: 1,
    free: 1,
    offline: 2,
    unknown: 0,
  });
});

test('the daily total equals the sum of the rounded cards', () => {
  const machines = parseRows([1, 2, 3].map((id) => ({ id, earn_day: 1.004 })));

  expect(summarizeFleet(machines).avgEarnPerDay).toBe('3.00');
});

test('the daily total is missing when no machine reports an average', () => {
  expect(summarizeFleet(parseRows([{ id: 1 }])).avgEarnPerDay).toBeNull();
});

test.each([
  [{ num_gpus: 4, gpu_occupancy: 'D x x x ' }, '1/4 rented'],
  [{ num_gpus: 4, gpu_occupancy: null }, '—/4 rented'],
  [{}, '—'],
])('the occupancy of %j is "%s"', (fields, expectedText) => {
  expect(formatOccupancy(getSlotStates(parseRows([{ id: 1, ...fields }])[0]))).toBe(expectedText);
});

test('an offline machine whose last contact is unchanged is reused', () => {
  const previous = buildPremiumFleet([{ id: 1, timeout: 600 }], '2026-11-18T14:00:00Z');
  const next = buildPremiumFleet([{ id: 1, timeout: 899 }], '2026-11-18T14:05:00Z');

  expect(reuseUnchangedMachines(previous, next)).toBe(previous);
});

test('a machine that goes offline gets its new last contact', () => {
  const previous = buildPremiumFleet([{ id: 1, timeout: 0 }], '2026-11-18T14:00:00Z');
  const next = buildPremiumFleet([{ id: 1, timeout: 30 }], '2026-11-18T14:01:00Z');

  expect(reuseUnchangedMachines(previous, next)).toEqual(next);
});
