import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDayNumber, getUptimeSlot, getUtcDate, UPTIME_SLOTS_PER_DAY } from './time.js';

test('the day number changes at midnight UTC', () => {
  assert.equal(getDayNumber(new Date('2026-11-17T23:59:59.999Z')), 20774);
  assert.equal(getDayNumber(new Date('2026-11-18T00:00:00.000Z')), 20775);
});

for (const [timeZone, expectedLocalDate] of [
  ['America/Los_Angeles', 17],
  ['Pacific/Tongatapu', 18],
]) {
  test(`the day number and the date are UTC in ${timeZone}`, (context) => {
    const originalTimeZone = process.env.TZ;
    context.after(() => {
      if (originalTimeZone === undefined) delete process.env.TZ;
      else process.env.TZ = originalTimeZone;
    });
    process.env.TZ = timeZone;
    const times = ['2026-11-18T00:30:00Z', '2026-11-18T23:30:00Z'].map((text) => new Date(text));

    assert.equal(times[0].getDate(), expectedLocalDate);
    assert.deepEqual(times.map(getDayNumber), [20775, 20775]);
    assert.deepEqual(times.map(getUtcDate), ['2026-11-18', '2026-11-18']);
  });
}

for (const [time, slotIndex] of [
  ['00:00:00.000', 0],
  ['00:04:59.999', 0],
  ['00:05:00.000', 1],
  ['23:59:59.999', UPTIME_SLOTS_PER_DAY - 1],
]) {
  test(`a sample at ${time} belongs to slot ${slotIndex}`, () => {
    const slot = getUptimeSlot(new Date(`2026-11-18T${time}Z`));

    assert.deepEqual(slot, { date: '2026-11-18', slotIndex });
  });
}
