// The keys of both tables are the names in "Unconfirmed assumptions" of docs/marketplace.md.
import { countRentedGpus, DAY_MS, HOUR_MS, isOccupancyKnown, SECOND_MS } from '@rackyield/core';

const RENTABLE_DISK_SHARE = 0.9;
const DISK_TOLERANCE_GB = 2;
// Less than the marketplace's fee, and more than a contract's usual storage and traffic charges.
const PRICE_TOLERANCE_RATIO = 0.15;
const MAX_ROUNDING_ERROR_PER_ROW = 0.025;
const HISTORY_START_TOLERANCE_MS = 7 * DAY_MS;
// Without `include_offline`, the list keeps an offline machine for about this long.
const DEFAULT_LISTING_MS = 10 * HOUR_MS;
const AMOUNT_NAMES = ['gpu', 'storage', 'upload', 'download', 'serviceLevel'];

const checkEvery = (items, predicate) => (items?.length > 0 ? items.every(predicate) : null);
const sumValues = (values) => values.reduce((sum, value) => sum + Number(value), 0);
const sumAmounts = (rows) => sumValues(rows.flatMap((row) => AMOUNT_NAMES.map((key) => row[key])));

function checkOfflineFlag({ machines, machinesWithBooleanFlag: { result } }) {
  const longOfflineMachines = result?.machines.filter(
    ({ lastSeenAt }) => Date.parse(result.fetchedAt) - Date.parse(lastSeenAt) > DEFAULT_LISTING_MS,
  );
  const listedIds = new Set(machines.result.machines.map(({ id }) => id));
  return checkEvery(longOfflineMachines, ({ id }) => listedIds.has(id));
}

function checkOccupancyLetters({ machines }) {
  const onlineMachines = machines.result.machines.filter(
    ({ status, gpuCount }) => status !== 'offline' && gpuCount > 0,
  );
  return checkEvery(onlineMachines, isOccupancyKnown);
}

function checkRentableDisk({ machines }) {
  const rows = machines.body.machines.filter((row) => row?.max_disk_space && row.disk_space);
  return checkEvery(rows, (row) => {
    const expectedGb = RENTABLE_DISK_SHARE * row.max_disk_space - (row.alloc_disk_space ?? 0);
    return Math.abs(row.disk_space - expectedGb) <= DISK_TOLERANCE_GB;
  });
}

function checkListingRenewal({ machines: { body, result } }) {
  const rows = body.machines.filter((row) => row?.listed && row.duration && row.end_date);
  return checkEvery(rows, (row) => row.end_date * SECOND_MS > Date.parse(result.fetchedAt));
}

function checkLastRentalEnd({ contracts: { result, machine } }) {
  const endTimes = result?.contracts.map(({ endsAt }) => Date.parse(endsAt)).filter(Boolean) ?? [];
  if (endTimes.length === 0 || result.isIncomplete) return null;
  return Math.abs(Math.max(...endTimes) - Date.parse(machine.lastRentalEndsAt)) <= SECOND_MS;
}

function checkContractsPath({ contracts: { result, requestCount } }) {
  return result ? requestCount === 1 : null;
}

function checkContractGpus({ contracts: { result, body, machine } }) {
  if (!result || result.isIncomplete || body.aggregation_degraded) return null;
  if (countRentedGpus(machine) === 0) return null;
  const runningContracts = result.contracts.filter(({ isStorageOnly }) => !isStorageOnly);
  return machine.gpus.every(({ index, rentalType }) => {
    const contracts = runningContracts.filter(({ gpuIndexes }) => gpuIndexes.includes(index));
    if (rentalType === null) return contracts.length === 0;
    return contracts.some((contract) => contract.rentalType === rentalType);
  });
}

// `earn_day` is what a contract was billed yesterday, so it must have run for that whole day.
function checkContractPrice({ machines, contracts: { result, body } }) {
  if (!result) return null;
  const latestStartMs = Date.parse(machines.result.fetchedAt) - 2 * DAY_MS;
  const rows = body.contracts.filter(
    (row) => row?.num_gpus > 0 && row.earn_day > 0 && row.start_date * SECOND_MS < latestStartMs,
  );
  if (rows.length === 0) return null;
  // One match suffices, because a renter may have stopped any of the others for part of the day.
  return rows.some((row) => {
    const expectedAmount = (row.gpu_price_dph * row.num_gpus * DAY_MS) / HOUR_MS;
    return Math.abs(row.earn_day / expectedAmount - 1) <= PRICE_TOLERANCE_RATIO;
  });
}

function checkReportCount({ reports: { result, machine } }) {
  if (!result || (result.length === 0 && !machine.reportCount)) return null;
  return result.length > 0 && result.length <= machine.reportCount;
}

// A date-time without an offset does not show its time zone.
function checkReportTime({ reports: { result, body } }) {
  const hasTimeZone = (value) => typeof value === 'number' || /(Z|[+-]\d\d:\d\d)$/.test(value);
  if (!result || !body.every((row) => hasTimeZone(row?.created_at))) return null;
  return checkEvery(result, ({ createdAt }) => createdAt !== null);
}

function checkEarningsTotals({ earnings: { result } }) {
  if (!result) return null;
  const [machineTotal, dayTotal] = [result.byMachine, result.byDay].map(sumAmounts);
  if (machineTotal === 0 && dayTotal === 0) return null;
  const rowCount = result.byMachine.length + result.byDay.length;
  return Math.abs(machineTotal - dayTotal) <= rowCount * MAX_ROUNDING_ERROR_PER_ROW;
}

// A response that is silently limited to a shorter range has less income than was paid out.
function checkEarningsRange({ earnings, allTimeEarnings, payouts }) {
  if (!earnings.result) return null;
  if (!allTimeEarnings.result) return allTimeEarnings.error?.status === 400 ? false : null;
  const { byMachine } = allTimeEarnings.result;
  const minimumTotal = Math.max(
    sumAmounts(earnings.result.byMachine),
    sumValues(payouts.result?.payouts.map(({ amount }) => amount) ?? []),
  );
  if (minimumTotal === 0) return null;
  return sumAmounts(byMachine) + byMachine.length * MAX_ROUNDING_ERROR_PER_ROW >= minimumTotal;
}

function checkPayoutRows({ payouts: { result, body } }) {
  const hasMistypedPayout = body?.results.some(
    (row) => /^(wise|paypal)_manual$/.test(row.metadata?.service) && !/^payout$/i.test(row.type),
  );
  if (hasMistypedPayout) return false;
  return checkEvery(result?.payouts, ({ amount, method }) => amount > 0 && method !== null);
}

function checkPayoutFilter({ invoiceDayPayouts: { result, payout } }) {
  return result?.payouts.some(({ invoicedAt }) => invoicedAt === payout.invoicedAt) ?? null;
}

function checkMarketNames({ machines, marketMetrics, marketHistory }) {
  const fleetNames = new Set(machines.result.machines.map(({ gpuName }) => gpuName));
  if (!marketMetrics.result || !marketHistory.result) return null;
  // One model suffices, because a rare one may have no verified offer.
  return [marketMetrics, marketHistory].every(({ result }) =>
    result.some(({ gpuName }) => fleetNames.has(gpuName)),
  );
}

function checkMarketHistoryRange({ marketHistory: { result, startMs } }) {
  if (!result?.length) return null;
  const reachesStart = (points) => points[0]?.[0] <= startMs + HISTORY_START_TOLERANCE_MS;
  return result.some(({ medianPrices, gpuCounts }) =>
    [medianPrices, gpuCounts].every(reachesStart),
  );
}

/**
 * Each check returns whether the samples agree with its assumption, or null if they cannot show it.
 * @type {Record<string, (samples: import('./collectSamples.js').Samples) => boolean | null>}
 */
export const ASSUMPTION_CHECKS = Object.freeze({
  'offline-flag': checkOfflineFlag,
  'occupancy-letters': checkOccupancyLetters,
  'rentable-disk': checkRentableDisk,
  'listing-renewal': checkListingRenewal,
  'last-rental-end': checkLastRentalEnd,
  'contracts-path': checkContractsPath,
  'contract-gpus': checkContractGpus,
  'contract-price': checkContractPrice,
  'report-count': checkReportCount,
  'report-time': checkReportTime,
  'earnings-totals': checkEarningsTotals,
  'earnings-range': checkEarningsRange,
  'payout-rows': checkPayoutRows,
  'payout-filter': checkPayoutFilter,
  'market-names': checkMarketNames,
  'market-history-range': checkMarketHistoryRange,
});

/** What to do for each assumption that no single run of read-only requests can decide. */
export const MANUAL_CHECKS = Object.freeze({
  'offline-threshold': "Disconnect an idle machine, and compare the app with Vast.ai's console",
  'own-jobs': 'Run a default job, and see whether the app shows its GPUs as rented',
  'earnings-finality': "Note yesterday's earnings in the app, and compare them a week later",
  'market-prices': 'Ask Vast.ai which offers the prices cover, and whether they include its fee',
  'rate-limit-scope': 'Ask Vast.ai for its limit per IP address',
  'expired-key': 'Connect the app with an expired key',
});
