/** @import { Amounts, ExactAmounts } from './earnings' */
import Decimal from 'decimal.js';
import { COMPONENTS, sumExactly } from './earnings';

const formatCents = (cents) => (cents / 100).toFixed(2);

// The largest remainder method. `carries` adds to each value's priority, and a value that is already
// a whole number of cents never changes.
function distributeCents(exactCents, totalCents, carries = []) {
  const cents = exactCents.map((value) => value.floor().toNumber());
  const missingCount = totalCents - cents.reduce((sum, value) => sum + value, 0);
  exactCents
    .map((value, index) => ({ index, remainder: value.minus(cents[index]).toNumber() }))
    .filter(({ remainder }) => remainder > 0)
    .map(({ index, remainder }) => ({ index, priority: remainder + (carries[index] ?? 0) }))
    .sort((first, second) => second.priority - first.priority)
    .slice(0, missingCount)
    .forEach(({ index }) => (cents[index] += 1));
  return cents;
}

/**
 * Rounds a table to cents so that every row and column adds up to the exact sum, rounded once. Each
 * amount and each column's sum is less than a cent from its exact value.
 * @template {ExactAmounts} Row
 * @param {Row[]} rows
 * @returns {(Row & Amounts)[]}
 */
export function allocateCents(rows) {
  const columns = COMPONENTS.map(({ name }) => rows.map((row) => Decimal.mul(row[name], 100)));
  const columnSums = columns.map(sumExactly);
  const columnTotals = distributeCents(columnSums, sumExactly(columnSums).round().toNumber());
  // What earlier columns rounded away from each row, so that its errors cancel.
  let carries = rows.map(() => 0);
  const [gpu, storage, bandwidth] = columns.map((column, columnIndex) => {
    const cents = distributeCents(column, columnTotals[columnIndex], carries);
    carries = carries.map((carry, index) => carry + column[index].toNumber() - cents[index]);
    return cents;
  });
  return rows.map((row, index) => ({
    ...row,
    gpu: formatCents(gpu[index]),
    storage: formatCents(storage[index]),
    bandwidth: formatCents(bandwidth[index]),
    total: formatCents(gpu[index] + storage[index] + bandwidth[index]),
  }));
}
