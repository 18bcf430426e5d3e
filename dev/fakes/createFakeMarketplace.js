/** @import { FakeResponse } from './marketplace/responses.js' */
import { MACHINE_LIST_INTERVAL_MS } from '@rackyield/core';
import { createCallGate } from './createCallGate.js';
import { BUILT_IN_ACCOUNTS } from './marketplace/accounts.js';
import { createAccountStore } from './marketplace/createAccountStore.js';
import { createMachineLister } from './marketplace/createMachineLister.js';
import { ENDPOINTS } from './marketplace/endpoints.js';
import {
  buildErrorResponse,
  buildPermissionResponse,
  buildRateLimitResponse,
  buildResponse,
  FAILURE_RESPONSES,
} from './marketplace/responses.js';

export { buildMachineRow, generateMachineRows } from './marketplace/machineRows.js';

/** @typedef {{ method: string, url: string, headers: Record<string, string> }} FakeRequest */

export const ENDPOINT_NAMES = ENDPOINTS.map((endpoint) => endpoint.name);
const MAX_LOG_LENGTH = 5000;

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

  function selectResponse(request) {
    const { endpoint, apiKey, path, route, search, query } = request;
    if (!endpoint) return buildErrorResponse(404, 'Not found', 'not_found');
    if (route !== endpoint.path) return buildResponse(301, '', { location: `${path}/${search}` });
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
    const rows = controls.getMachineRows(apiKey);
    return endpoint.respond({
      account,
      query,
      currentTime: clock.now(),
      maxEarningsDayCount,
      listRows: () => listMachineRows(rows, request),
      findRow: () => rows.find(({ id }) => String(id) === request.machineId),
    });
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

function expandEndpointName(endpointName) {
  if (endpointName === 'all') return ENDPOINT_NAMES;
  if (ENDPOINT_NAMES.includes(endpointName)) return [endpointName];
  const names = ENDPOINT_NAMES.join(', ');
  throw new RangeError(`endpointName must be all or one of ${names}, received ${endpointName}`);
}

function parseRequest({ method, url, headers = {} }) {
  const { pathname: path, search, searchParams } = new URL(url, 'http://marketplace.invalid');
  const [machineId] = path.match(/(?<=\/machines\/)\d+/) ?? [];
  const route = machineId ? path.replace(machineId, ':id') : path;
  const isPathMatch = (endpoint) => [route, `${route}/`].includes(endpoint.path);
  return {
    endpoint: method.toUpperCase() === 'GET' ? ENDPOINTS.find(isPathMatch) : undefined,
    apiKey: (headers.authorization ?? headers.Authorization)?.match(/^Bearer (.+)$/)?.[1] ?? null,
    path,
    route,
    machineId,
    search,
    query: Object.fromEntries(searchParams),
  };
}
