/** @import { FakeResponse } from './marketplace/responses.js' */
import { getDayNumber, MACHINE_LIST_INTERVAL_MS, SECOND_MS } from '@rackyield/core';
import { buildEarningsBody } from '../../frontend/demo/sampleData/earnings.js';
import { buildMarketHistoryBody } from '../../frontend/demo/sampleData/marketHistory.js';
import { SAMPLE_MARKET_METRICS_BODY } from '../../frontend/demo/sampleData/marketMetrics.js';
import { createCallGate } from './createCallGate.js';
import { BUILT_IN_ACCOUNTS } from './marketplace/accounts.js';
import { createAccountStore } from './marketplace/createAccountStore.js';
import { createMachineLister } from './marketplace/createMachineLister.js';
import { buildInvoicesResponse } from './marketplace/invoices.js';
import {
  buildErrorResponse,
  buildPermissionResponse,
  buildRateLimitResponse,
  buildResponse,
  FAILURE_RESPONSES,
} from './marketplace/responses.js';

export { buildMachineRow, generateMachineRows } from './marketplace/machineRows.js';

/** @typedef {{ method: string, url: string, headers: Record<string, string> }} FakeRequest */

const ENDPOINTS = [
  {
    name: 'machines',
    path: '/api/v0/machines/',
    permission: 'machine_read',
    minIntervalMs: MACHINE_LIST_INTERVAL_MS,
  },
  {
    name: 'earnings',
    path: '/api/v0/users/me/machine-earnings/',
    permission: 'billing_read',
    minIntervalMs: 2 * SECOND_MS,
  },
  {
    name: 'invoices',
    path: '/api/v1/invoices/',
    permission: 'billing_read',
    minIntervalMs: 3 * SECOND_MS,
  },
  {
    name: 'marketHistory',
    path: '/api/v0/metrics/gpu/history/',
    permission: 'machine_read',
    minIntervalMs: 3 * SECOND_MS,
  },
  {
    name: 'metrics',
    path: '/api/v0/metrics/gpu/current/',
    permission: 'machine_read',
    minIntervalMs: 3 * SECOND_MS,
  },
];
export const ENDPOINT_NAMES = ENDPOINTS.map((endpoint) => endpoint.name);
const MAX_LOG_LENGTH = 5000;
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

/**
 * Creates a marketplace with the accounts of `TEST_KEYS`. It has the account controls of
 * `createAccountStore` too. An endpoint name is one of `ENDPOINT_NAMES`, or `all`.
 * @param {{ clock: { now: () => Date } }} dependencies
 */
export function createFakeMarketplace({ clock }) {
  const { findAccount, controls } = createAccountStore({ clock });
  const { listMachineRows, setListFault, getListFault } = createMachineLister({ clock });
  const gate = createCallGate();
  const failures = new Map();
  const lastRequestTimes = new Map();
  const requestLog = [];
  let isRateLimitEnabled = true;
  let lastListTime = -Infinity;
  let maxEarningsDayCount = Infinity;
  BUILT_IN_ACCOUNTS.forEach(controls.addAccount);

  // Returns the time until the account may use the endpoint again, or 0 after counting the request.
  function applyRateLimit(endpoint, accountId) {
    const limitKey = `${endpoint.name} ${accountId}`;
    const elapsedMs = Math.abs(clock.now() - (lastRequestTimes.get(limitKey) ?? -Infinity));
    const remainingMs = endpoint.minIntervalMs - elapsedMs;
    if (isRateLimitEnabled && remainingMs > 0) return remainingMs;
    lastRequestTimes.set(limitKey, clock.now());
    if (endpoint.name === 'machines') lastListTime = clock.now();
    return 0;
  }

  function buildEarningsResponse(account, query) {
    const currentTime = clock.now();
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

  function selectResponse(request) {
    const { endpoint, apiKey, path, search, query } = request;
    if (!endpoint) return buildErrorResponse(404, 'Not found', 'not_found');
    if (path !== endpoint.path) return buildResponse(301, '', { location: endpoint.path + search });
    const failure = failures.get(endpoint.name);
    if (failure) {
      failure.remainingCount -= 1;
      if (failure.remainingCount === 0) failures.delete(endpoint.name);
      return FAILURE_RESPONSES[failure.name];
    }
    if (!apiKey) return FAILURE_RESPONSES.loginRequired;
    const account = findAccount(apiKey);
    if (!account) return FAILURE_RESPONSES.unknownKey;
    const remainingMs = applyRateLimit(endpoint, account.id);
    if (remainingMs > 0) return buildRateLimitResponse(remainingMs);
    if (account.isRevoked) return FAILURE_RESPONSES.deletedKey;
    if (account.requiresTwoFactor) return FAILURE_RESPONSES.twoFactorRequired;
    if (!account.permissions.includes(endpoint.permission)) {
      return buildPermissionResponse(`${endpoint.permission} permission group`);
    }
    if (endpoint.name === 'earnings') return buildEarningsResponse(account, query);
    if (endpoint.name === 'invoices') return buildInvoicesResponse(account, query, clock.now());
    if (endpoint.name === 'marketHistory') return buildMarketHistoryResponse(query);
    if (endpoint.name === 'metrics') return buildResponse(200, SAMPLE_MARKET_METRICS_BODY);
    const rows = controls.getMachineRows(apiKey);
    return buildResponse(200, { machines: listMachineRows(rows, request) });
  }

  /**
   * @param {FakeRequest} rawRequest
   * @returns {FakeResponse | null} Null stands for a dropped connection.
   */
  function handleRequest(rawRequest) {
    const request = parseRequest(rawRequest);
    const response = selectResponse(request);
    requestLog.push({
      endpoint: request.endpoint?.name ?? null,
      apiKey: request.apiKey,
      query: request.query,
      status: response?.status ?? null,
      receivedAt: clock.now(),
    });
    if (requestLog.length > MAX_LOG_LENGTH) requestLog.shift();
    return response;
  }

  return {
    ...controls,
    handleRequest,
    // Like `handleRequest`, but delivers the response only once no `holdResponses` applies.
    async sendRequest(rawRequest) {
      const response = handleRequest(rawRequest);
      await gate.waitForRelease(parseRequest(rawRequest).endpoint?.name);
      return response;
    },
    holdResponses: (endpointName = 'all') => gate.hold(endpointName),
    releaseResponses: gate.releaseAll,
    // `failureName` is a key of `FAILURE_RESPONSES`.
    setFailure(endpointName, failureName, { requestCount = Infinity } = {}) {
      if (!(failureName in FAILURE_RESPONSES)) {
        const names = Object.keys(FAILURE_RESPONSES).join(', ');
        throw new RangeError(`failureName must be one of ${names}, received ${failureName}`);
      }
      for (const name of expandEndpointName(endpointName)) {
        failures.set(name, { name: failureName, remainingCount: requestCount });
      }
    },
    clearFailure: (endpointName = 'all') =>
      expandEndpointName(endpointName).forEach((name) => failures.delete(name)),
    setListFault,
    getState: () => ({
      listFault: getListFault(),
      failures: Object.fromEntries([...failures].map(([endpoint, { name }]) => [endpoint, name])),
      isHoldingResponses: gate.isHolding(),
      maxEarningsDayCount,
    }),
    setRateLimitEnabled(isEnabled) {
      isRateLimitEnabled = isEnabled;
    },
    // The time until no account's machine list is rate limited.
    getListDelayMs: () =>
      Math.max(0, MACHINE_LIST_INTERVAL_MS - Math.abs(clock.now() - lastListTime)),
    // A longer earnings range answers 400. Null removes the limit.
    setMaxEarningsDayCount(dayCount) {
      maxEarningsDayCount = dayCount ?? Infinity;
    },
    getRequests: (endpointName = 'all') =>
      requestLog.filter(({ endpoint }) => endpointName === 'all' || endpoint === endpointName),
    clearRequests: () => void requestLog.splice(0),
  };
}

function buildMarketHistoryResponse(query) {
  const [start, end, step] = [query.start, query.end, query.step].map(Number);
  const gpuNames = query.gpu_name.split(',');
  return buildResponse(200, buildMarketHistoryBody({ gpuNames, start, end, step }));
}

function expandEndpointName(endpointName) {
  if (endpointName === 'all') return ENDPOINT_NAMES;
  if (ENDPOINT_NAMES.includes(endpointName)) return [endpointName];
  const names = ENDPOINT_NAMES.join(', ');
  throw new RangeError(`endpointName must be all or one of ${names}, received ${endpointName}`);
}

function parseRequest({ method, url, headers = {} }) {
  const { pathname: path, search, searchParams } = new URL(url, 'http://marketplace.invalid');
  const isPathMatch = (endpoint) => [path, `${path}/`].includes(endpoint.path);
  return {
    endpoint: method.toUpperCase() === 'GET' ? ENDPOINTS.find(isPathMatch) : undefined,
    apiKey: (headers.authorization ?? headers.Authorization)?.match(/^Bearer (.+)$/)?.[1] ?? null,
    path,
    search,
    query: Object.fromEntries(searchParams),
  };
}
