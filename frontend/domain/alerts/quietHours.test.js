import fc from 'fast-check';
import { stepQuietHours } from './quietHours';

test.each([
  ['22:00', 1, '22:30'],
  ['22:00', -1, '21:30'],
  ['23:30', 1, '00:00'],
  ['00:00', -1, '23:30'],
  ['06:30', 1, '07:30'],
  ['07:30', -1, '06:30'],
])('with the end at 07:00, the start %s moves by %i to %s', (start, direction, expectedStart) => {
  expect(stepQuietHours({ start, end: '07:00' }, 'start', direction).start).toBe(expectedStart);
});

test('any sequence of steps leaves two different valid times', () => {
  const step = fc.tuple(fc.constantFrom('start', 'end'), fc.constantFrom(1, -1));
  fc.assert(
    fc.property(fc.array(step, { maxLength: 60, size: 'max' }), (steps) => {
      const { start, end } = steps.reduce(
        (quietHours, [boundary, direction]) => stepQuietHours(quietHours, boundary, direction),
        { start: '23:30', end: '00:30' },
      );
      expect(`${start} ${end}`).toMatch(/^(([01]\d|2[0-3]):[03]0 ?){2}$/);
      expect(start).not.toBe(end);
    }),
    { seed: 1 },
  );
});
