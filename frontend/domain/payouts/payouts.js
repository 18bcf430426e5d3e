/**
 * @import { Payout } from '@rackyield/core'
 * @import { DayRange } from '@/domain/app/dayRange'
 */
import { groupByKey } from '@/domain/app/collections';
import { containsDay, FIRST_EARNINGS_DATE, getDayOfDate } from '@/domain/app/dayRange';
import { sumMoney } from '@/domain/earnings/earnings';

// A paid invoice of this age is not expected to change, so it is not requested again.
const SETTLED_DAY_COUNT = 35;
const DAYS_PER_WEEK = 7;
// Day 1, 1970-01-02, was a Friday.
const FIRST_FRIDAY = 1;

/**
 * Every payout of the account, latest invoice first.
 * @typedef {{ payouts: Payout[], fetchedAt: string }} PayoutList
 */

/**
 * Sums payouts.
 * @param {Payout[]} payouts
 * @returns {string | null} Null if an amount is unknown.
 */
export function sumPayouts(payouts) {
  const amounts = payouts.map(({ amount }) => amount);
  return amounts.includes(null) ? null : sumMoney(amounts);
}

/**
 * Returns the first day whose invoices can have changed since `cachedList` was fetched.
 * @param {PayoutList | undefined} cachedList
 * @param {number} currentDay
 * @returns {number}
 */
export function getFirstUnsettledDay(cachedList, currentDay) {
  if (!cachedList) return getDayOfDate(FIRST_EARNINGS_DATE);
  const unsettledDays = cachedList.payouts
    .filter(({ paidAt, amount }) => paidAt === null || amount === null)
    .map(({ invoicedAt }) => getDayOfDate(invoicedAt));
  const fetchDay = Math.min(getDayOfDate(cachedList.fetchedAt), currentDay);
  return Math.min(fetchDay - SETTLED_DAY_COUNT, ...unsettledDays);
}

/**
 * Replaces the payouts that were invoiced from `startDay` on. An invoice that two pages repeat,
 * because a new one shifted them, counts once.
 * @param {Payout[]} cachedPayouts
 * @param {{ payouts: Payout[], startDay: number }} fetched
 * @returns {Payout[]} Latest invoice first.
 */
export function mergePayouts(cachedPayouts, { payouts, startDay }) {
  const settledPayouts = cachedPayouts.filter(
    ({ invoicedAt }) => getDayOfDate(invoicedAt) < startDay,
  );
  const entries = [...settledPayouts, ...payouts].map((payout) => [getPayoutKey(payout), payout]);
  return [...new Map(entries).values()].sort(
    (first, second) => Date.parse(second.invoicedAt) - Date.parse(first.invoicedAt),
  );
}

/**
 * Returns a string that identifies `payout`.
 * @param {Payout} payout
 * @returns {string}
 */
export function getPayoutKey({ invoiceId, invoicedAt, amount }) {
  return invoiceId ?? `${invoicedAt} ${amount}`;
}

/**
 * Returns the Friday after the invoice, on which the marketplace usually pays it.
 * @param {Payout} payout
 * @returns {number}
 */
export function getExpectedPaymentDay({ invoicedAt }) {
  const invoiceDay = getDayOfDate(invoicedAt);
  return invoiceDay + DAYS_PER_WEEK - ((invoiceDay - FIRST_FRIDAY) % DAYS_PER_WEEK);
}

/**
 * Lists the payouts that have not been paid.
 * @param {Payout[]} payouts
 * @returns {Payout[]}
 */
export function listPendingPayouts(payouts) {
  return payouts.filter(({ paidAt }) => paidAt === null);
}

/**
 * Sums the payouts that were paid in `year`, whenever they were invoiced.
 * @param {Payout[]} payouts
 * @param {string} year `YYYY`.
 * @returns {string | null}
 */
export function sumPaidInYear(payouts, year) {
  return sumPayouts(payouts.filter(({ paidAt }) => paidAt?.startsWith(year)));
}

/**
 * Groups the paid payouts by the UTC month of payment, latest first.
 * @param {Payout[]} payouts
 * @returns {{ month: string, payouts: Payout[] }[]}
 */
export function groupPaidByMonth(payouts) {
  const paidPayouts = payouts
    .filter(({ paidAt }) => paidAt !== null)
    .sort((first, second) => Date.parse(second.paidAt) - Date.parse(first.paidAt));
  const groups = groupByKey(paidPayouts, ({ paidAt }) => paidAt.slice(0, 7));
  return [...groups].map(([month, monthPayouts]) => ({ month, payouts: monthPayouts }));
}

/**
 * Reports whether `payoutList` can give the payouts of `range`: it was fetched after the range
 * ended, or today if it has not.
 * @param {PayoutList} payoutList
 * @param {DayRange} range
 * @param {number} currentDay
 * @returns {boolean}
 */
export function hasPayoutsOfRange({ fetchedAt }, { endDay }, currentDay) {
  return getDayOfDate(fetchedAt) >= Math.min(endDay + 1, currentDay);
}

/**
 * Selects the payouts of a period, earliest first: those paid in it, and those that were invoiced
 * by its end and not yet paid then.
 * @param {Payout[]} payouts Latest invoice first.
 * @param {DayRange} range
 * @returns {{ paid: Payout[], outstanding: Payout[] }}
 */
export function selectPeriodPayouts(payouts, range) {
  const getPaymentDay = ({ paidAt }) => (paidAt ? getDayOfDate(paidAt) : Infinity);
  const isOutstanding = (payout) =>
    getDayOfDate(payout.invoicedAt) <= range.endDay && getPaymentDay(payout) > range.endDay;
  return {
    paid: payouts.filter((payout) => containsDay(range, getPaymentDay(payout))).reverse(),
    outstanding: payouts.filter(isOutstanding).reverse(),
  };
}
