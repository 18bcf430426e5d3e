import { createMarketplaceClient, SECOND_MS } from '@rackyield/core';
import axios from 'axios';

// Longer than the longest interval that the marketplace requires between two requests, 3 s.
const REQUEST_INTERVAL_MS = 3.5 * SECOND_MS;

/**
 * The outcome of one call of the marketplace client: `result`, `error`, or neither if not sent.
 * @typedef {object} Sample
 * @property {object} [result] What the parser returned.
 * @property {object} [body] What the parser received.
 * @property {number} [requestCount] More than 1 after a redirect.
 * @property {import('@rackyield/core').MarketplaceError} [error]
 */

/**
 * @typedef {object} SamplerOptions
 * @property {string} apiKey
 * @property {string} baseUrl
 * @property {{ now: () => Date }} clock
 * @property {(delayMs: number) => Promise<unknown>} waitForDelay
 */

/**
 * Creates a wrapper of the product's marketplace client that spaces requests and keeps their
 * bodies. After a 429 it sends nothing more. Calls must not overlap.
 * @param {SamplerOptions} options
 */
export function createSampler({ apiKey, baseUrl, clock, waitForDelay }) {
  const httpClient = axios.create({ baseURL: baseUrl, proxy: false });
  let hasSentRequest = false;
  let isRateLimited = false;

  /**
   * @param {keyof import('@rackyield/core').MarketplaceClient} methodName
   * @param {object} [parameters]
   * @param {(path: string) => string} [rewritePath]
   * @returns {Promise<Sample>}
   */
  async function fetchSample(methodName, parameters, rewritePath = (path) => path) {
    if (isRateLimited) return {};
    const sample = { requestCount: 0 };

    async function get(path, config) {
      if (hasSentRequest) await waitForDelay(REQUEST_INTERVAL_MS);
      hasSentRequest = true;
      sample.requestCount += 1;
      const response = await httpClient.get(rewritePath(path), config);
      sample.body = response.data;
      return response;
    }

    const client = createMarketplaceClient({ httpClient: { get }, clock });
    try {
      sample.result = await client[methodName]({ apiKey, ...parameters });
      return sample;
    } catch (error) {
      isRateLimited = error.status === 429;
      return { error };
    }
  }

  return { fetchSample };
}
