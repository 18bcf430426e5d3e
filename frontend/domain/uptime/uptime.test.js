import { parseMachineList } from '@rackyield/core';
import fc from 'fast-check';
import {
  addSamples,
  groupServerTotalsByDate,
  mergeDayRecord,
  removeSupersededSamples,
} from './dayRecords';
import { getMachineDays, summarizeUptime } from './uptime';

const parseRow = (fields) => parseMachineList({ machines: [{ id: 1, ...fields }] }, new Date());
const ONLINE = parseRow({ timeout: 0, gpu_occupancy: 'D x x x ' });
const OFFLINE = parseRow({ timeout: 60, gpu_occupancy: 'D x x x ' });

function summarizeDays(phoneDays, serverDays = []) {
  const dates = phoneDays.map((_, index) => `2026-11-0${index + 1}`);
  return summarizeUptime(getMachineDays({ dates, phoneDays, serverDays }, '1'));
}

test('the first sample in a slot counts', () => {
  const dayRecord = addSamples(addSamples(null, ONLINE, 7), OFFLINE, 7);

  expect(summarizeDays([dayRecord])).toMatchObject({ onlineSamples: 1, totalSamples: 1 });
});

test('occupancy is sampled only while the machine is online', () => {
  const dayRecord = addSamples(addSamples(null, ONLINE, 7), OFFLINE, 8);

  expect(summarizeDays([dayRecord])).toMatchObject({
    occupancySamples: 1,
    rentedSlotSum: 1,
    knownSlotSum: 4,
  });
});

test('a row without any state gives no sample', () => {
  expect(addSamples(null, parseRow({}), 7)).toBeNull();
});

describe('on a day that both sampled', () => {
  const buildPhoneDay = (samples) =>
    samples.reduce((record, [slot, machines]) => addSamples(record, machines, slot), null);

  function buildOnlineServerDay(sampledSlots) {
    const count = sampledSlots.reduce((sum, [start, end]) => sum + end - start, 0);
    const occupancy = { occupancySamples: 0, rentedSlotSum: 0, knownSlotSum: 0 };
    const day = { date: 'day', onlineSamples: count, totalSamples: count, sampledSlots };
    const machines = [{ machineId: '1', days: [{ ...day, ...occupancy }] }];
    return groupServerTotalsByDate({ machines }).day;
  }

  test.each([
    [287, ['1']],
    [288, []],
  ])('with %i server samples the phone keeps those of machines %j', (sampleCount, machineIds) => {
    const phoneDay = buildPhoneDay([[287, OFFLINE]]);
    const serverDay = buildOnlineServerDay([[0, sampleCount]]);

    const keptDay = removeSupersededSamples(phoneDay, serverDay);

    expect(Object.keys(keptDay)).toEqual(machineIds);
    expect(summarizeDays([keptDay], [serverDay])).toEqual(summarizeDays([phoneDay], [serverDay]));
  });

  test('an outage from before the server started stays', () => {
    const phoneDay = buildPhoneDay([
      [7, OFFLINE],
      [8, ONLINE],
      [20, ONLINE],
    ]);

    const summary = summarizeDays([phoneDay], [buildOnlineServerDay([[20, 30]])]);

    expect(summary).toMatchObject({ onlineSamples: 11, totalSamples: 12, downtimeMs: null });
  });

  test('the server’s sample of a slot replaces the phone’s', () => {
    const phoneDay = buildPhoneDay([[20, OFFLINE]]);

    const summary = summarizeDays([phoneDay], [buildOnlineServerDay([[20, 30]])]);

    expect(summary).toMatchObject({ onlineSamples: 10, totalSamples: 10, downtimeMs: 0 });
  });

  test('an outage that was stored without its slots stays', () => {
    const phoneDay = { 1: [3, 5, 3, 3, 12, 25] };

    const summary = summarizeDays([phoneDay], [{ 1: [10, 10, 0, 0, 0] }]);

    expect(summary).toMatchObject({ onlineSamples: 10, totalSamples: 12 });
  });

  test('an outage that both stored without its slots counts once', () => {
    const phoneDay = { 1: [3, 5, 3, 3, 12, 25] };

    const summary = summarizeDays([phoneDay], [{ 1: [8, 10, 0, 0, 0] }]);

    expect(summary).toMatchObject({ onlineSamples: 8, totalSamples: 10 });
  });

  test('every slot that either sampled counts once, with the server’s result first', () => {
    const slotsArbitrary = fc.uniqueArray(fc.nat(287), { minLength: 1, maxLength: 150 });
    const isOffline = (slot) => slot % 3 === 0;
    const property = fc.property(slotsArbitrary, slotsArbitrary, (phoneSlots, serverSlots) => {
      const phoneDay = buildPhoneDay(
        [...phoneSlots]
          .sort((a, b) => a - b)
          .map((slot) => [slot, isOffline(slot) ? OFFLINE : ONLINE]),
      );
      const serverDay = buildOnlineServerDay(serverSlots.map((slot) => [slot, slot + 1]));
      const uncoveredSlots = phoneSlots.filter((slot) => !serverSlots.includes(slot));
      const totalSamples = serverSlots.length + uncoveredSlots.length;

      expect(summarizeDays([phoneDay], [serverDay])).toMatchObject({
        totalSamples,
        onlineSamples: totalSamples - uncoveredSlots.filter(isOffline).length,
      });
    });
    fc.assert(property, { seed: 1 });
  });
});

test('a month without samples has no ratio', () => {
  expect(summarizeDays([null]).ratio).toBeNull();
});

test('a slot never counts twice, in any order of refreshes', () => {
  const property = fc.property(fc.array(fc.nat(20)), (slotIndexes) => {
    const dayRecord = slotIndexes.reduce((record, slot) => addSamples(record, ONLINE, slot), null);
    expect(summarizeDays([dayRecord]).totalSamples).toBeLessThanOrEqual(new Set(slotIndexes).size);
  });
  fc.assert(property, { seed: 1 });
});

describe('mergeDayRecord', () => {
  const dayRecord = { 1: [5, 6, 5, 10, 20], 2: [6, 6, 6, 0, 24] };

  test('returns the same record when the totals are equal', () => {
    expect(mergeDayRecord(dayRecord, { 1: [5, 6, 5, 10, 20] })).toBe(dayRecord);
  });

  test('overwrites changed totals and keeps the other machines', () => {
    const updates = { 1: [5, 7, 5, 10, 20] };

    expect(mergeDayRecord(dayRecord, updates)).toEqual({ ...updates, 2: dayRecord[2] });
  });

  test('creates an absent record', () => {
    expect(mergeDayRecord(null, dayRecord)).toEqual(dayRecord);
  });
});
