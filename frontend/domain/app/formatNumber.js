import Decimal from 'decimal.js';

/** Stands for a value that the marketplace omits. */
export const MISSING_VALUE = '—';

function groupThousands(digits) {
  return digits.replace(/^\d+/, (integerPart) => integerPart.replace(/\B(?=(\d{3})+$)/g, ','));
}

/**
 * Returns "$1,234.50" or "-$0.25", rounding half away from zero.
 * @param {Decimal.Value | null | undefined} amount
 * @param {number} [decimalCount]
 * @returns {string}
 */
export function formatMoney(amount, decimalCount = 2) {
  if (amount === null || amount === undefined) return MISSING_VALUE;
  const rounded = new Decimal(amount).toFixed(decimalCount);
  return `${Number(rounded) < 0 ? '-' : ''}$${groupThousands(rounded.replace('-', ''))}`;
}

/**
 * Returns a price per GPU-hour as "$0.38", or as "$0.385" when it has a third decimal.
 * @param {Decimal.Value | null | undefined} price
 * @returns {string}
 */
export function formatPrice(price) {
  return formatMoney(price, 3).replace(/0$/, '');
}

/**
 * Returns a non-negative quantity rounded to an integer, such as "2,914" or "2,914 GB".
 * @param {number | null} quantity
 * @param {string} [unit]
 * @returns {string}
 */
export function formatQuantity(quantity, unit) {
  if (quantity === null) return MISSING_VALUE;
  const digits = groupThousands(String(Math.round(quantity)));
  return unit ? `${digits} ${unit}` : digits;
}

/**
 * Returns "1 machine" or "3 machines".
 * @param {number} count
 * @param {string} singularNoun
 * @returns {string}
 */
export function formatCount(count, singularNoun) {
  return formatQuantity(count, count === 1 ? singularNoun : `${singularNoun}s`);
}

/**
 * Returns "83°C".
 * @param {number | null} tempC
 * @returns {string}
 */
export function formatTemperature(tempC) {
  return tempC === null ? MISSING_VALUE : `${Math.round(tempC)}°C`;
}

/**
 * Returns a ratio from 0 to 1 as "99.7%".
 * @param {Decimal.Value | null} ratio
 * @returns {string}
 */
export function formatPercent(ratio) {
  return ratio === null ? MISSING_VALUE : `${new Decimal(ratio).times(100).toFixed(1)}%`;
}

/**
 * Returns a ratio from 0 to 1 as "84%".
 * @param {number | null} ratio
 * @returns {string}
 */
export function formatWholePercent(ratio) {
  return ratio === null ? MISSING_VALUE : `${Math.round(ratio * 100)}%`;
}
