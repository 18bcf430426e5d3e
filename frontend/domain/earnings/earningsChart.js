import Decimal from 'decimal.js';

// Each factor halves to a value with at most one more digit, for the middle gridline.
const AXIS_FACTORS = [1, 2, 3, 4, 5, 6, 8, 10];

/**
 * Returns the smallest round amount, at least 1, that is not below any day's total.
 * @param {{ total: string }[]} days
 * @returns {number}
 */
export function getAxisMaximum(days) {
  const peak = Decimal.max(1, ...days.map((day) => day.total));
  const magnitude = 10 ** (peak.floor().toFixed().length - 1);
  return AXIS_FACTORS.map((factor) => factor * magnitude).find((value) => peak.lte(value));
}

/**
 * Returns the index of the highest total, the latest on a tie, or null if no total is positive.
 * @param {{ total: string }[]} days
 * @returns {number | null}
 */
export function findBestDayIndex(days) {
  const peak = Decimal.max(...days.map((day) => day.total));
  return peak.gt(0) ? days.findLastIndex((day) => peak.equals(day.total)) : null;
}
