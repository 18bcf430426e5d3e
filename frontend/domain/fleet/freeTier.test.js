import { getNextLiveChangeTime } from './freeTier';

const CHANGED_AT = '2026-11-18T14:00:00.000Z';

test.each([
  ['without an earlier change', null, '2026-11-18T14:00:00Z'],
  ['after exactly 24 hours', CHANGED_AT, '2026-11-19T14:00:00Z'],
  ['when the earlier change is dated a year ahead', CHANGED_AT, '2025-11-18T14:00:00Z'],
])('a change is possible %s', (_description, changedAt, currentTime) => {
  expect(getNextLiveChangeTime(changedAt, new Date(currentTime))).toBeNull();
});

test.each([
  ['one second before 24 hours', '2026-11-19T13:59:59Z'],
  ['when the clock is set back an hour', '2026-11-18T13:00:00Z'],
])('a change has to wait %s', (_description, currentTime) => {
  const nextChangeTime = getNextLiveChangeTime(CHANGED_AT, new Date(currentTime));

  expect(nextChangeTime).toEqual(new Date('2026-11-19T14:00:00Z'));
});
