import { formatAge, formatLocalDateTime } from './formatTime';

const CURRENT_TIME = new Date(2026, 10, 18, 0, 5);

test.each([
  [-60, 'just now'],
  [59, '59 s ago'],
  [60, '1 min ago'],
  [3600, '1 h ago'],
  [172_800, '2 d ago'],
])('an age of %i seconds is "%s"', (ageSeconds, expectedText) => {
  expect(formatAge(new Date(CURRENT_TIME - ageSeconds * 1000), CURRENT_TIME)).toBe(expectedText);
});

test('a time before local midnight includes its date', () => {
  expect(formatLocalDateTime(new Date(2026, 10, 17, 23, 58), CURRENT_TIME)).toBe('Nov 17, 23:58');
});
