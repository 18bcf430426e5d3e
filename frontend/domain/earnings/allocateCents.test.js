import Decimal from 'decimal.js';
import fc from 'fast-check';
import { allocateCents } from './allocateCents';
import { COMPONENTS, listComponentAmounts, sumColumns, sumExactly, sumMoney } from './earnings';

const amount = fc.oneof(
  fc.constant('0'),
  fc.integer({ min: -1e6, max: 2e9 }).map((micros) => (micros / 1e6).toFixed(6)),
);
const tables = fc.array(fc.record({ gpu: amount, storage: amount, bandwidth: amount }), {
  maxLength: 40,
  size: 'max',
});
const assertForAnyTable = (predicate) => fc.assert(fc.property(tables, predicate), { seed: 15 });
const getErrorCents = (rounded, exact) => Decimal.sub(rounded, exact).abs().times(100).toNumber();

test('the total is the exact sum, rounded once', () => {
  assertForAnyTable((rows) => {
    expect(sumColumns(allocateCents(rows)).total).toBe(sumMoney(listComponentAmounts(rows)));
  });
});

test('every row adds up', () => {
  assertForAnyTable((rows) => {
    for (const row of allocateCents(rows)) {
      expect(row.total).toBe(sumMoney(listComponentAmounts([row])));
    }
  });
});

test('every amount and every column is less than a cent from its exact value', () => {
  assertForAnyTable((rows) => {
    const roundedRows = allocateCents(rows);
    for (const { name } of COMPONENTS) {
      const exactSum = sumExactly(rows.map((row) => row[name]));
      const errors = rows.map((row, index) => getErrorCents(roundedRows[index][name], row[name]));
      const columnError = getErrorCents(sumColumns(roundedRows)[name], exactSum);
      expect(Math.max(columnError, ...errors)).toBeLessThan(1);
    }
  });
});

test('the cents of equal remainders are spread over the rows', () => {
  const row = { gpu: '0.005', storage: '0.005', bandwidth: '0' };

  expect(allocateCents([row, row]).map(({ total }) => total)).toEqual(['0.01', '0.01']);
});
