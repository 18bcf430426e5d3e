/**
 * @import { Machine } from '../machine.js'
 * @import { ContractList } from './parseContracts.js'
 * @import { EarningsReport } from './parseEarnings.js'
 * @import { PayoutPage } from './parseInvoices.js'
 * @import { GpuMarketHistory } from './parseMarketHistory.js'
 * @import { GpuMarket } from './parseMarketMetrics.js'
 * @import { RenterReport } from './parseRenterReports.js'
 */
import { DAY_MS, SECOND_MS } from '../time.js';
import { classifyMarketplaceError, MarketplaceError } from './errors.js';
import { parseContracts } from './parseContracts.js';
import { parseEarnings } from './parseEarnings.js';
import { parseInvoices } from './parseInvoices.js';
import { parseMachineList } from './parseMachineList.js';
import { parseMarketHistory } from './parseMarketHistory.js';
import { parseMarketMetrics } from './parseMarketMetrics.js';
import { parseRenterReports } from './parseRenterReports.js';
import { parseRetryAfter } from './rateLimit.js';

export const MARKETPLACE_ORIGIN = 'https://console.vast.ai';
const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;
const MIN_FAILURE_STATUS = 300;
const MAX_RESPONSE_BYTES = 32 * 1024 * 1024;
const REDIRECT_STATUSES = [301, 302, 307, 308];
// The largest page that the provider's CLI requests.
const INVOICE_PAGE_SIZE = 100;
// axios's code depends on its adapter.
const TIMEOUT_CODES = ['ETIMEDOUT', 'ECONNABORTED'];

/**
 * @typedef {object} KeyedRequest
 * @property {string} apiKey
 * @property {AbortSignal} [signal]
 */

/**
 * Each method makes one request and rejects with a `MarketplaceError`. `startDay` and `endDay` are
 * inclusive UTC day numbers.
 * @typedef {object} MarketplaceClient
 * @property {(request: KeyedRequest) => Promise<{ machines: Machine[], fetchedAt: string }>} fetchMachines
 * @property {(request: KeyedRequest & { startDay: number, endDay: number }) => Promise<EarningsReport>} fetchEarnings
 * @property {(request: KeyedRequest & { startDay: number, endDay: number, pageToken?: string | null }) => Promise<PayoutPage>} fetchPayouts
 *   One page of the payouts that were invoiced in the range.
 * @property {(request: KeyedRequest) => Promise<GpuMarket[]>} fetchMarketMetrics
 * @property {(request: KeyedRequest & { gpuNames: string[], startMs: number, endMs: number, stepMs: number }) => Promise<GpuMarketHistory[]>} fetchMarketHistory
 * @property {(request: KeyedRequest & { machineId: string }) => Promise<ContractList>} fetchContracts
 * @property {(request: KeyedRequest & { machineId: string }) => Promise<RenterReport[]>} fetchRenterReports
 */

/**
 * Creates the marketplace client.
 * @param {object} dependencies
 * @param {import('axios').AxiosInstance} dependencies.httpClient Its `baseURL` is the origin.
 * @param {{ now: () => Date }} [dependencies.clock]
 * @returns {MarketplaceClient}
 */
export function createMarketplaceClient({ httpClient, clock = { now: () => new Date() } }) {
  // A path ends in a slash, because without it the marketplace answers with a redirect.
  async function fetchResource(path, { apiKey, signal }, parseBody) {
    let response;
    try {
      response = await httpClient.get(path, {
        headers: { Authorization: `Bearer ${apiKey}` },
        signal,
        timeout: REQUEST_TIMEOUT_MS,
        maxContentLength: MAX_RESPONSE_BYTES,
        maxRedirects: 0,
      });
    } catch (error) {
      throw createRequestError(error, clock.now());
    }
    try {
      return parseBody(response.data);
    } catch (error) {
      const { status } = response;
      throw new MarketplaceError({ kind: 'provider_error', status, reason: error.message });
    }
  }

  return {
    fetchMachines: (request) =>
      fetchResource('/api/v0/machines/?owner=me&include_offline=1', request, (body) => {
        const fetchedAt = clock.now();
        return { machines: parseMachineList(body, fetchedAt), fetchedAt: fetchedAt.toISOString() };
      }),
    fetchEarnings: ({ startDay, endDay, ...request }) =>
      fetchResource(
        `/api/v0/users/me/machine-earnings/?owner=me&sday=${startDay}&eday=${endDay}`,
        request,
        parseEarnings,
      ),
    fetchPayouts: (request) => fetchResource(buildInvoicesPath(request), request, parseInvoices),
    fetchMarketMetrics: (request) =>
      fetchResource(
        '/api/v0/metrics/gpu/current/?verified=yes&hosting_type=all&num_gpus=all',
        request,
        parseMarketMetrics,
      ),
    fetchMarketHistory: (request) =>
      fetchResource(buildMarketHistoryPath(request), request, parseMarketHistory),
    fetchContracts(request) {
      // The provider's CLI omits the slash here and follows redirects, so either form may be right.
      const path = `/api/v0/machines/${request.machineId}/contracts`;
      return fetchResource(path, request, parseContracts).catch((error) => {
        if (!REDIRECT_STATUSES.includes(error.status)) throw error;
        return fetchResource(`${path}/`, request, parseContracts);
      });
    },
    fetchRenterReports: (request) =>
      fetchResource(`/api/v0/machines/${request.machineId}/reports/`, request, parseRenterReports),
  };
}

function buildMarketHistoryPath({ gpuNames, startMs, endMs, stepMs }) {
  const [start, end, step] = [startMs, endMs, stepMs].map((ms) => Math.floor(ms / SECOND_MS));
  const names = gpuNames.map(encodeURIComponent).join(',');
  return `/api/v0/metrics/gpu/history/?gpu_name=${names}&verified=yes&hosting_type=all&num_gpus=all&start=${start}&end=${end}&step=${step}`;
}

function buildInvoicesPath({ startDay, endDay, pageToken }) {
  const getUnixSeconds = (dayNumber) => (dayNumber * DAY_MS) / SECOND_MS;
  const when = { gte: getUnixSeconds(startDay), lte: getUnixSeconds(endDay + 1) - 1 };
  const filters = encodeURIComponent(JSON.stringify({ when }));
  const page = pageToken ? `&after_token=${encodeURIComponent(pageToken)}` : '';
  return `/api/v1/invoices/?select_filters=${filters}&limit=${INVOICE_PAGE_SIZE}${page}`;
}

function createRequestError({ response, code }, currentTime) {
  // axios rejects a 2xx response only if its body did not arrive, which is a network failure.
  const status = response?.status >= MIN_FAILURE_STATUS ? response.status : null;
  return new MarketplaceError({
    kind: classifyMarketplaceError({ status, body: response?.data }),
    status,
    retryAfterMs: parseRetryAfter(response?.headers, currentTime),
    isTimeout: TIMEOUT_CODES.includes(code),
  });
}
