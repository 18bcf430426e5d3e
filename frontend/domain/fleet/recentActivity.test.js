import { describeRecentActivity } from './recentActivity';

const getTime = (day, hour, minute = 0) => new Date(2026, 10, day, hour, minute).toISOString();
const CURRENT_TIME = new Date(getTime(18, 7));
const COVERAGE = {
  checkedSince: getTime(1, 0),
  checkedAt: getTime(18, 7),
  fetchedAtMs: CURRENT_TIME.getTime(),
};
const buildEvent = (kind, occurredAt = getTime(18, 3)) => ({ kind, machineId: '1', occurredAt });

function describeNight(inputs) {
  return describeRecentActivity({
    events: [],
    hasOlderEvents: false,
    hasAbsentMachine: false,
    since: getTime(17, 23, 10),
    coverage: COVERAGE,
    currentTime: CURRENT_TIME,
    ...inputs,
  }).text;
}

test.each([
  [[], 'no outage'],
  [['rented', 'rented', 'rented', 'stopped'], '3 rentals, 1 ended, no outage'],
  [['rental_ended', 'stopped'], '2 rentals ended, no outage'],
  [['online', 'offline', 'rented'], '1 machine had an outage, 1 rental'],
  [['online'], '1 machine had an outage'],
  [['temperature', 'reported'], '2 problems, no outage'],
])('the events %j read "%s"', (kinds, expectedText) => {
  expect(describeNight({ events: kinds.map((kind) => buildEvent(kind)) })).toBe(expectedText);
});

test('an event before the last visit does not count', () => {
  const events = [buildEvent('offline', getTime(17, 23, 9))];

  expect(describeNight({ events, hasOlderEvents: true })).toBe('no outage');
});

test.each([
  [{ checkedSince: getTime(18, 3, 12) }, 'fully checked only from 03:12'],
  [{ checkedAt: getTime(18, 6, 49) }, 'not checked after 06:49'],
  [{ checkedSince: undefined }, 'not fully checked'],
])('the coverage %j reads "%s"', (fields, expectedText) => {
  expect(describeNight({ coverage: { ...COVERAGE, ...fields } })).toBe(expectedText);
});

test('a page that ends within the period gives no all-clear', () => {
  const events = [buildEvent('rented')];

  expect(describeNight({ events, hasOlderEvents: true })).toBe('1 rental, and more');
});

test('an absent machine prevents the all-clear', () => {
  expect(describeNight({ hasAbsentMachine: true })).toBe('no new activity');
});
