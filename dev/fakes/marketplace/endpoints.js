import { getDayNumber, MACHINE_LIST_INTERVAL_MS, SECOND_MS } from '@rackyield/core';
import { buildEarningsBody } from '../../../frontend/demo/sampleData/earnings.js';
import { buildMarketHistoryBody } from '../../../frontend/demo/sampleData/marketHistory.js';
import { SAMPLE_MARKET_METRICS_BODY } from '../../../frontend/demo/sampleData/marketMetrics.js';
import {
  addLastRentalEnd,
  buildContractRows,
  buildReportRows,
} from '../../../frontend/demo/sampleData/rentals.js';
import { buildInvoicesResponse } from './invoices.js';
import { buildErrorResponse, buildResponse } from './responses.js';

const PERSONAL_FIELDS = {
  username: 'test-host',
  email: 'test-host@example.invalid',
  fullname: 'Test Host',
  address1: '1 Example Street',
  address2: null,
  city: 'Example City',
  zip: '00000',
  country: 'US',
  taxinfo: 'TAX-0000',
};

/** The marketplace's routes. `respond` answers a request that passed the key checks. */
export const ENDPOINTS = [
  {
    name: 'machines',
    path: '/api/v0/machines/',
    permission: 'machine_read',
    minIntervalMs: MACHINE_LIST_INTERVAL_MS,
    respond: ({ listRows, currentTime }) =>
      buildResponse(200, { machines: listRows().map((row) => addLastRentalEnd(row, currentTime)) }),
  },
  {
    name: 'contracts',
    path: '/api/v0/machines/:id/contracts',
    permission: 'machine_read',
    minIntervalMs: 2 * SECOND_MS,
    respond: createMachineResponder((row, currentTime) => ({
      contracts: buildContractRows(row, currentTime),
      truncated: false,
      omitted_count: 0,
    })),
  },
  {
    name: 'renterReports',
    path: '/api/v0/machines/:id/reports/',
    permission: 'machine_read',
    minIntervalMs: 1.2 * SECOND_MS,
    respond: createMachineResponder((row, currentTime) =>
      buildReportRows(row, currentTime.getTime()),
    ),
  },
  {
    name: 'earnings',
    path: '/api/v0/users/me/machine-earnings/',
    permission: 'billing_read',
    minIntervalMs: 2 * SECOND_MS,
    respond: buildEarningsResponse,
  },
  {
    name: 'invoices',
    path: '/api/v1/invoices/',
    permission: 'billing_read',
    minIntervalMs: 3 * SECOND_MS,
    respond: ({ account, query, currentTime }) =>
      buildInvoicesResponse(account, query, currentTime),
  },
  {
    name: 'marketHistory',
    path: '/api/v0/metrics/gpu/history/',
    permission: 'machine_read',
    minIntervalMs: 3 * SECOND_MS,
    respond: buildMarketHistoryResponse,
  },
  {
    name: 'metrics',
    path: '/api/v0/metrics/gpu/current/',
    permission: 'machine_read',
    minIntervalMs: 3 * SECOND_MS,
    respond: () => buildResponse(200, SAMPLE_MARKET_METRICS_BODY),
  },
];

function createMachineResponder(buildBody) {
  return ({ findRow, currentTime }) => {
    const row = findRow();
    if (!row) return buildErrorResponse(404, 'Machine not found', 'not_found');
    return buildResponse(200, buildBody(row, currentTime));
  };
}

function buildEarningsResponse({ account, query, currentTime, maxEarningsDayCount }) {
  const startDay = Number(query.sday ?? getDayNumber(currentTime));
  const endDay = Number(query.eday ?? getDayNumber(currentTime));
  const dayCount = endDay - startDay + 1;
  if (!Number.isInteger(dayCount) || dayCount < 1 || dayCount > maxEarningsDayCount) {
    return buildErrorResponse(400, `Invalid range ${query.sday}..${query.eday}`, 'invalid_args');
  }
  const getRows = account.getEarningsRows;
  const body = buildEarningsBody({ getRows, startDay, endDay, currentTime });
  if (account.balance !== undefined) {
    Object.assign(body.current, { balance: account.balance, total: account.balance });
  }
  // As on the real marketplace, `machid` does not filter `per_day`.
  if (query.machid) {
    body.per_machine = body.per_machine.filter((row) => `${row.machine_id}` === query.machid);
  }
  return buildResponse(200, { ...body, ...PERSONAL_FIELDS });
}

function buildMarketHistoryResponse({ query }) {
  const [start, end, step] = [query.start, query.end, query.step].map(Number);
  const gpuNames = query.gpu_name.split(',');
  return buildResponse(200, buildMarketHistoryBody({ gpuNames, start, end, step }));
}
