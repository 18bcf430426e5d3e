import { SECOND_MS } from '@rackyield/core';
import { screen } from '@testing-library/react-native';
import { getDateOfDay, getDayOfDate, splitByDay } from '@/domain/app/dayRange';
import { advanceTime, buildMachineRows, launchApp, launchSignedIn, openTab, press } from './driver';

const REQUEST_SPACING_MS = 2.5 * SECOND_MS;
/** Jest delays a zero-delay timer by 1 ms if another timer set it, as react-query's updates do. */
export const NOTIFICATION_DELAY_MS = 10;

/** Builds what one machine earned on a UTC date. `amounts` uses the marketplace's field names. */
export function buildEarningsRow(machineId, date, amounts) {
  return { machine_id: machineId, day: getDayOfDate(date), ...amounts };
}

/** On November 18: 30.50 today, 143.75 this month, 163.75 in 30 days and 1,163.75 in total. */
export const EARNINGS_ROWS = [
  buildEarningsRow(1, '2025-03-05', { gpu_earn: 1000 }),
  buildEarningsRow(1, '2026-10-25', { gpu_earn: 20 }),
  buildEarningsRow(1, '2026-11-02', { gpu_earn: 100, sto_earn: 10, bwu_earn: 1, bwd_earn: 2.25 }),
  buildEarningsRow(2, '2026-11-18', { gpu_earn: 28, sto_earn: 2, bwd_earn: 0.5 }),
];

/**
 * Signs in on Premium with the machines rig-a and rig-b, and waits until Fleet's request for
 * the 30 days has left the queue and the request log. Takes the options of `launchSignedIn`.
 */
export async function launchWithEarnings(options) {
  const services = await launchSignedIn({
    isPremium: true,
    machines: buildMachineRows('rig-a', 'rig-b'),
    earnings: EARNINGS_ROWS,
    balance: 55.5,
    ...options,
  });
  await advanceRequests(1);
  services.fakeMarketplace.clearRequests();
  return services;
}

/** Advances the clock until `requestCount` more queued requests have been sent. */
export async function advanceRequests(requestCount) {
  for (let index = 0; index < requestCount; index += 1) {
    await advanceTime(REQUEST_SPACING_MS);
    await advanceTime(NOTIFICATION_DELAY_MS);
  }
}

/** Opens the Earnings tab and lets its requests finish. */
export async function openDashboard() {
  await openTab('Earnings');
  await advanceRequests(7);
}

/** Signs in, loads the dashboard and clears the marketplace's request log. */
export async function openLoadedDashboard(options) {
  const services = await launchWithEarnings(options);
  await openDashboard();
  services.fakeMarketplace.clearRequests();
  return services;
}

/** Opens Statement Export from the dashboard, and lets its payouts load. */
export async function openStatement() {
  await openDashboard();
  await press('Export PDF');
  await advanceRequests(1);
}

/** Selects a period of the dashboard and lets its requests finish. */
export async function selectPeriod(label) {
  await press(label, 'radio');
  await advanceRequests(3);
}

/** Returns the first and last date of each earnings request, as "2026-11-01..2026-11-18". */
export function listRequestedRanges({ fakeMarketplace }) {
  return fakeMarketplace
    .getRequests('earnings')
    .map(({ query }) => [query.sday, query.eday].map(getDateOfDay).join('..'));
}

/** Builds a row for each date from `startDate` through `endDate`. */
export function buildDailyRows(machineId, [startDate, endDate], amounts) {
  const range = { startDay: getDayOfDate(startDate), endDay: getDayOfDate(endDate) };
  return splitByDay(range).map(({ startDay }) => ({
    machine_id: machineId,
    day: startDay,
    ...amounts,
  }));
}

/** Builds the invoice row of a payout. Without `paidDate` it is pending. */
export function buildPayoutRow(amount, invoiceDate, paidDate) {
  const getUnixSeconds = (date) => Date.parse(date) / SECOND_MS;
  return {
    type: 'payout',
    amount,
    start: getUnixSeconds(invoiceDate),
    end: paidDate ? getUnixSeconds(paidDate) : null,
    metadata: { invoice_id: getDayOfDate(invoiceDate), service: 'wise_manual' },
  };
}

/** Starts a new process at `currentTime` and opens the Earnings tab. */
export async function reopenEarnings(services, currentTime) {
  screen.unmount();
  jest.setSystemTime(new Date(currentTime));
  await launchApp(services);
  await openTab('Earnings');
}

/** Returns the element whose `testID` is `earnings-<name>`. */
export function getSection(name) {
  return screen.getByTestId(`earnings-${name}`);
}

/** Asserts that the text of the element `earnings-<name>` contains `expectedText`. */
export function expectSectionText(name, expectedText) {
  expect(getSection(name)).toHaveTextContent(expectedText, { exact: false });
}

/** Returns the amount cells of the total row of a statement's HTML. */
export function getHtmlTotals(html) {
  return html.match(/<tr class="totals">.*?<\/tr>/)[0].match(/-?\$[\d,.]+/g);
}
