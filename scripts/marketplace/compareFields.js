/** @import { Finding } from './compareSamples.js' */
import {
  parseContracts,
  parseInvoices,
  parseMachineList,
  parseMarketMetrics,
  parseRenterReports,
} from '@rackyield/core';

// The parsers turn an invalid value into null or skip its row, so a successful request proves
// little. `properties` maps each response field to the parsed property that it must fill.
const ROW_FORMATS = {
  machines: {
    getRows: (body) => body.machines,
    parseRow: (row) => parseMachineList({ machines: [row] }, new Date())[0],
    properties: {
      id: 'id',
      hostname: 'name',
      timeout: 'lastSeenAt',
      gpu_name: 'gpuName',
      num_gpus: 'gpuCount',
      gpu_max_cur_temp: 'maxTempC',
      total_flops: 'tflops',
      reliability2: 'reliability',
      cpu_name: 'cpuModel',
      cpu_cores: 'cpuCores',
      cpu_ram: 'ramGb',
      disk_name: 'diskModel',
      disk_space: 'diskRentableGb',
      avail_disk_space: 'diskFreeGb',
      max_disk_space: 'diskTotalGb',
      inet_up: 'netUpMbps',
      inet_down: 'netDownMbps',
      listed: 'listed',
      listed_gpu_cost: 'pricePerHour',
      listed_min_gpu_count: 'minRentalGpuCount',
      verification: 'verified',
      earn_hour: 'avgEarnPerHour',
      earn_day: 'avgEarnPerDay',
      end_date: 'listingEndsAt',
      duration: 'listingRenewalSeconds',
      client_end_date: 'lastRentalEndsAt',
      current_rentals_resident: 'residentRentalCount',
      num_reports: 'reportCount',
      geolocation: 'location',
      error_description: 'errorText',
    },
  },
  contracts: {
    getRows: (body) => body.contracts,
    parseRow: (row) => parseContracts({ contracts: [row] }).contracts[0],
    properties: {
      contract_id: 'id',
      rental_type: 'rentalType',
      num_gpus: 'gpuCount',
      gpu_price_dph: 'pricePerHour',
      end_date: 'endsAt',
      disk_size_gb: 'diskGb',
    },
  },
  reports: {
    getRows: (body) => body,
    parseRow: (row) => parseRenterReports([row])[0],
    properties: { problem: 'problem', message: 'message', created_at: 'createdAt' },
  },
  payouts: {
    getRows: (body) => body.results.filter(({ type }) => /^payout$/i.test(type)),
    parseRow: (row) => parseInvoices({ results: [row] }).payouts[0],
    properties: { amount: 'amount', start: 'invoicedAt', end: 'paidAt', metadata: 'invoiceId' },
  },
  marketMetrics: {
    // The parser skips a model without a price by design.
    getRows: (body) => body.gpus.filter((row) => row?.price_p10 !== 0 && row?.price_p10 !== null),
    parseRow: (row) => parseMarketMetrics({ gpus: [row] })[0],
    properties: {
      gpu_name: 'gpuName',
      price_p10: 'priceP10',
      price_median: 'priceMedian',
      price_p90: 'priceP90',
      usage: 'utilizationPercent',
    },
  },
};

/**
 * Finds the fields that every row of a response lacks, or that have a value the parser discards.
 * @param {import('./collectSamples.js').Samples} samples
 * @returns {Finding[]}
 */
export function compareFields(samples) {
  return Object.entries(ROW_FORMATS).map(([sampleName, format]) => {
    const name = `fields ${sampleName}`;
    const { result, body } = samples[sampleName];
    const rows = result ? format.getRows(body) : [];
    if (rows.length === 0) return { outcome: 'no data', name };
    const detail = listFieldDefects(rows, format).join('; ');
    return { outcome: detail ? 'mismatch' : 'match', name, detail };
  });
}

function listFieldDefects(rows, { parseRow, properties }) {
  const parsedRows = rows.map(parseRow);
  return Object.entries(properties).flatMap(([field, property]) => {
    if (rows.every((row) => row?.[field] === undefined)) return `${field} is absent`;
    const discardedRows = rows.filter(
      (row, index) => row?.[field] && (parsedRows[index]?.[property] ?? null) === null,
    );
    if (discardedRows.length === 0) return [];
    const typeName = typeof discardedRows[0][field];
    return `${field} (${typeName}) is discarded in ${discardedRows.length} of ${rows.length} rows`;
  });
}
