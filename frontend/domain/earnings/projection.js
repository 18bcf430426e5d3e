/** @import { Report } from './report' */
import Decimal from 'decimal.js';
import { listMonthDates } from '@/domain/app/calendar';
import {
  countDays,
  getCompleteDaysRange,
  getMonthOfDay,
  getTrailingRange,
} from '@/domain/app/dayRange';
import { sumMoney } from './earnings';
import { sumDays } from './report';

const EARLY_ESTIMATE_DAY_COUNT = 3;
export const PACE_DAY_COUNT = 7;

const countMonthDays = ({ startDay }) => listMonthDates(getMonthOfDay(startDay)).length;

/**
 * Projects the month as month to date ÷ elapsed days × days in the month, as of the report's day.
 * @param {Report} month The month to date.
 * @returns {{ amount: string, elapsedDayCount: number, dayCount: number, isEarlyEstimate: boolean }}
 */
export function projectMonth(month) {
  const elapsedDayCount = countDays(month);
  const dayCount = countMonthDays(month);
  return {
    amount: sumMoney([Decimal.mul(month.totals.total, dayCount).dividedBy(elapsedDayCount)]),
    elapsedDayCount,
    dayCount,
    isEarlyEstimate: elapsedDayCount <= EARLY_ESTIMATE_DAY_COUNT,
  };
}

/**
 * Projects the month as its complete days plus the average of the last seven complete days for each
 * other day. Unlike `projectMonth`, it does not count a day that has just begun as a whole one.
 * @param {{ month: Report, recent: Report }} reports
 * @returns {string | null} Null unless `recent` has the seven days before the last day of `month`.
 */
export function projectMonthAtPace({ month, recent }) {
  const paceTotal = sumDays(recent, getCompleteDaysRange(month.endDay, PACE_DAY_COUNT));
  const todayTotal = sumDays(month, getTrailingRange(month.endDay, 1));
  if (recent.endDay < month.endDay || paceTotal === null || todayTotal === null) return null;
  const dailyPace = Decimal.div(paceTotal, PACE_DAY_COUNT);
  const restOfToday = Decimal.max(dailyPace.minus(todayTotal), 0);
  const laterDays = dailyPace.times(countMonthDays(month) - countDays(month));
  return sumMoney([month.totals.total, restOfToday, laterDays]);
}
