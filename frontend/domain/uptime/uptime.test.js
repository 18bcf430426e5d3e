import { parseMachineList } from '@rackyield/core';
import fc from 'fast-check';
import { addSamples, getMachineDays, mergeDayRecord, summarizeUptime } from './uptime';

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

test('the server replaces only the days for which it has samples', () => {
  const phoneDay = addSamples(null, OFFLINE, 7);

  const summary = summarizeDays([phoneDay, phoneDay], [{ 1: [10, 10, 0, 0, 0] }, null]);

  expect(summary).toMatchObject({ onlineSamples: 10, totalSamples: 11 });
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
