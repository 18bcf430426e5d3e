import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readId, readMoney, readText, readTimestamp } from './fields.js';

for (const [readField, value, expected] of [
  [readMoney, 0.1 + 0.2, '0.3'],
  [readMoney, 3e-40, '0'],
  [readMoney, -3e-40, '0'],
  [readMoney, 2e-7, '0.000000200'],
  [readMoney, -4.5, '-4.5'],
  [readMoney, 1e12, null],
  [readMoney, '0.3', null],
  [readId, 0, '0'],
  [readId, '512', '512'],
  [readId, -1, null],
  [readId, 1.5, null],
  [readId, '__proto__', null],
  [readText, ' Zürich 🚀 ', 'Zürich 🚀'],
  [readText, 'a\u0000b\ud800c', 'a b c'],
  [readText, ' \n', null],
  [readTimestamp, 1_800_000_000.5, '2027-01-15T08:00:00.500Z'],
  [readTimestamp, 0, null],
  [readTimestamp, 1_800_000_000_000, null],
]) {
  test(`${readField.name} reads ${JSON.stringify(value)} as ${JSON.stringify(expected)}`, () => {
    assert.equal(readField(value), expected);
  });
}

test('text is cut at 500 characters without leaving half of a surrogate pair', () => {
  assert.equal(readText(`${'a'.repeat(499)}🚀b`), 'a'.repeat(499));
});

test('money is never in exponent notation', () => {
  fc.assert(
    fc.property(fc.double(), (value) => assert.match(readMoney(value) ?? '0', /^-?\d+(\.\d+)?$/)),
    { seed: 1, numRuns: 1000 },
  );
});
