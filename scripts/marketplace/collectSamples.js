/** @import { Sample, SamplerOptions } from './createSampler.js' */
import { countRentedGpus, DAY_MS, getDayNumber } from '@rackyield/core';
import { createSampler } from './createSampler.js';

const FIRST_EARNINGS_DAY = getDayNumber(new Date('2018-01-01'));
const EARNINGS_DAY_COUNT = 30;
const PAYOUT_DAY_COUNT = 366;
const MARKET_HISTORY_DAY_COUNT = 365;

/**
 * One sample per request. A request that the account gives no input for has an empty sample.
 * @typedef {object} Samples
 * @property {Sample} machines
 * @property {Sample} machinesWithBooleanFlag The list with `include_offline=true`.
 * @property {Sample & { machine?: import('@rackyield/core').Machine }} contracts
 * @property {Sample & { machine?: import('@rackyield/core').Machine }} reports
 * @property {Sample} earnings
 * @property {Sample} allTimeEarnings
 * @property {Sample} payouts
 * @property {Sample & { payout?: import('@rackyield/core').Payout }} invoiceDayPayouts The day on
 *   which `payout` was invoiced.
 * @property {Sample} marketMetrics
 * @property {Sample & { startMs?: number }} marketHistory
 */

/**
 * Sends each of the product's marketplace requests, one at a time.
 * @param {SamplerOptions} options
 * @returns {Promise<Samples | Pick<Samples, 'machines'>>} Only `machines` if that request fails.
 */
export async function collectSamples(options) {
  const { fetchSample } = createSampler(options);
  const machines = await fetchSample('fetchMachines');
  if (machines.error) return { machines };
  const fleet = machines.result.machines;
  const currentTime = options.clock.now();
  return {
    machines,
    machinesWithBooleanFlag: await fetchSample('fetchMachines', {}, (path) =>
      path.replace('include_offline=1', 'include_offline=true'),
    ),
    contracts: await fetchMachineSample(fetchSample, 'fetchContracts', fleet, countRentedGpus),
    reports: await fetchMachineSample(fetchSample, 'fetchRenterReports', fleet, getReportCount),
    ...(await collectBillingSamples(fetchSample, getDayNumber(currentTime))),
    marketMetrics: await fetchSample('fetchMarketMetrics'),
    marketHistory: await fetchMarketHistorySample(fetchSample, fleet, currentTime.getTime()),
  };
}

function getReportCount({ reportCount }) {
  return reportCount ?? 0;
}

// Requests the machine that is expected to return the most rows.
async function fetchMachineSample(fetchSample, methodName, fleet, countRows) {
  const [machine] = fleet.toSorted((first, second) => countRows(second) - countRows(first));
  return machine ? { ...(await fetchSample(methodName, { machineId: machine.id })), machine } : {};
}

async function collectBillingSamples(fetchSample, today) {
  // The range ends yesterday, because today's earnings are still growing.
  const earnings = await fetchSample('fetchEarnings', {
    startDay: today - EARNINGS_DAY_COUNT,
    endDay: today - 1,
  });
  const allTimeEarnings = await fetchSample('fetchEarnings', {
    startDay: FIRST_EARNINGS_DAY,
    endDay: today,
  });
  const payouts = await fetchSample('fetchPayouts', {
    startDay: today - PAYOUT_DAY_COUNT,
    endDay: today,
  });
  const invoiceDayPayouts = await fetchInvoiceDaySample(fetchSample, payouts.result?.payouts ?? []);
  return { earnings, allTimeEarnings, payouts, invoiceDayPayouts };
}

// Only a payout that was paid on a later day shows which of its two dates the filter applies to.
async function fetchInvoiceDaySample(fetchSample, payouts) {
  const payout = payouts.find(
    ({ invoicedAt, paidAt }) => Date.parse(paidAt) - Date.parse(invoicedAt) >= DAY_MS,
  );
  if (!payout) return {};
  const day = getDayNumber(new Date(payout.invoicedAt));
  return { ...(await fetchSample('fetchPayouts', { startDay: day, endDay: day })), payout };
}

async function fetchMarketHistorySample(fetchSample, fleet, endMs) {
  const gpuNames = [...new Set(fleet.map(({ gpuName }) => gpuName).filter(Boolean))];
  if (gpuNames.length === 0) return {};
  const startMs = endMs - MARKET_HISTORY_DAY_COUNT * DAY_MS;
  const parameters = { gpuNames, startMs, endMs, stepMs: DAY_MS };
  return { ...(await fetchSample('fetchMarketHistory', parameters)), startMs };
}
