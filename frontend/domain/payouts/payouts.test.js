import { getDayOfDate } from '@/domain/app/dayRange';
import { buildRange } from '../../../tests/support/app/reports';
import {
  getExpectedPaymentDay,
  getFirstUnsettledDay,
  mergePayouts,
  selectPeriodPayouts,
} from './payouts';

const buildPayout = (invoicedAt, paidAt = null) => ({
  invoiceId: invoicedAt,
  amount: '10',
  invoicedAt,
  paidAt,
});

test.each([
  ['2027-01-15', '2027-01-22'],
  ['2027-01-21', '2027-01-22'],
])('an invoice of %s is expected on %s', (invoiceDate, expectedDate) => {
  expect(getExpectedPaymentDay(buildPayout(invoiceDate))).toBe(getDayOfDate(expectedDate));
});

test.each([
  ['paid', '2026-06-12', '2026-12-14'],
  ['pending', null, '2026-06-05'],
])('with an old invoice that is %s, a refresh starts on the expected day', (_, paidAt, date) => {
  const cachedList = { payouts: [buildPayout('2026-06-05', paidAt)], fetchedAt: '2027-01-18' };

  expect(getFirstUnsettledDay(cachedList, getDayOfDate('2027-03-01'))).toBe(getDayOfDate(date));
});

test('merging keeps settled payouts, drops a cancelled one and counts a repeated one once', () => {
  const [settled, cancelled, added] = ['2026-06-05', '2027-01-08', '2027-01-15'].map((date) =>
    buildPayout(date),
  );
  const fetched = { payouts: [added, added], startDay: getDayOfDate('2027-01-01') };

  expect(mergePayouts([cancelled, settled], fetched)).toEqual([added, settled]);
});

test('a period has the payouts paid in it and those outstanding at its end', () => {
  const payouts = [
    buildPayout('2027-01-01'),
    buildPayout('2026-12-25', '2027-01-01'),
    buildPayout('2026-11-27', '2026-12-04'),
    buildPayout('2026-11-20', '2026-11-27'),
  ];

  expect(selectPeriodPayouts(payouts, buildRange('2026-12-01', '2026-12-31'))).toEqual({
    paid: [payouts[2]],
    outstanding: [payouts[1]],
  });
});
