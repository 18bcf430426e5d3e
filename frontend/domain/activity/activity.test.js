import { formatDayLabel, groupEntriesByDay } from './activity';
import { createEntry } from './entries';

test('events on either side of local midnight belong to different days', () => {
  const entries = [
    new Date(2026, 10, 18, 23, 59),
    new Date(2026, 10, 18, 0, 0),
    new Date(2026, 10, 17, 23, 59),
  ].map((time) => createEntry({ occurredAt: time.toISOString() }));

  expect(groupEntriesByDay(entries, [])).toEqual([
    { key: '2026-11-18', data: [entries[0], entries[1]] },
    { key: '2026-11-17', data: [entries[2]] },
  ]);
});

test.each([
  ['2027-01-01', 'Today'],
  ['2026-12-31', 'Yesterday'],
  ['2026-12-30', 'Dec 30'],
])('at the start of 2027-01-01, %s is labelled %s', (date, expectedLabel) => {
  expect(formatDayLabel(date, new Date(2027, 0, 1))).toBe(expectedLabel);
});
