import { formatMoney, formatPercent, formatQuantity } from './formatNumber';

test.each([
  ['1.005', '$1.01'],
  ['1234567.891', '$1,234,567.89'],
  ['999.995', '$1,000.00'],
  ['-0.25', '-$0.25'],
  ['-0.004', '$0.00'],
  ['0', '$0.00'],
  [null, '—'],
])('the amount %s is shown as %s', (amount, expectedText) => {
  expect(formatMoney(amount)).toBe(expectedText);
});

test('a missing quantity has no unit', () => {
  expect(formatQuantity(null, 'GB')).toBe('—');
});

test('a percentage rounds half up to one decimal', () => {
  expect(formatPercent(0.9965)).toBe('99.7%');
});
