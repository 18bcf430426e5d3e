import Decimal from 'decimal.js';

/** The parts of a total, in display order. */
export const COMPONENTS = [
  { name: 'gpu', label: 'GPU' },
  { name: 'storage', label: 'Storage' },
  { name: 'bandwidth', label: 'Bandwidth' },
];
/** The columns of a table of `Amounts`. */
export const AMOUNT_COLUMNS = [...COMPONENTS, { name: 'total', label: 'Total' }];

/**
 * Unrounded USD as decimal strings.
 * @typedef {Record<'gpu' | 'storage' | 'bandwidth', string>} ExactAmounts
 */

/**
 * USD with two decimals. `total` is the sum of the other three.
 * @typedef {Record<'gpu' | 'storage' | 'bandwidth' | 'total', string>} Amounts
 */

/**
 * Sums `amounts` without rounding.
 * @param {Decimal.Value[]} amounts
 * @returns {Decimal}
 */
export function sumExactly(amounts) {
  return amounts.slice(1).reduce((sum, amount) => sum.plus(amount), new Decimal(amounts[0] ?? 0));
}

/**
 * Sums `amounts` and rounds the result to cents, half away from zero.
 * @param {Decimal.Value[]} amounts
 * @returns {string}
 */
export function sumMoney(amounts) {
  // Rounding before toFixed turns -0.004 into "0.00" instead of "-0.00".
  return sumExactly(amounts).toDecimalPlaces(2).toFixed(2);
}

/**
 * Sums amounts that are already rounded to cents. Integer cents are exact below 2^53, and cost a
 * fraction of `sumMoney` in a loop over the fleet.
 * @param {(string | number)[]} amounts With at most two decimals.
 * @returns {string}
 */
export function sumRoundedMoney(amounts) {
  const cents = amounts.reduce((total, amount) => total + Math.round(Number(amount) * 100), 0);
  return (cents / 100).toFixed(2);
}

/**
 * Reports whether `amount` is zero.
 * @param {Decimal.Value} amount
 * @returns {boolean}
 */
export function isZeroAmount(amount) {
  return Number(amount) === 0;
}

/**
 * Lists the GPU, storage and bandwidth amounts of every row.
 * @param {ExactAmounts[]} rows
 * @returns {string[]}
 */
export function listComponentAmounts(rows) {
  return rows.flatMap((row) => COMPONENTS.map(({ name }) => row[name]));
}

/**
 * Sums each column of rows that are already rounded.
 * @param {Amounts[]} rows
 * @returns {Amounts}
 */
export function sumColumns(rows) {
  return Object.fromEntries(
    AMOUNT_COLUMNS.map(({ name }) => [name, sumRoundedMoney(rows.map((row) => row[name]))]),
  );
}

/** @type {Amounts} */
export const ZERO_AMOUNTS = sumColumns([]);
