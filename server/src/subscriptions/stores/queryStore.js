/** @import { SubscriptionResult } from './interfaces.js' */
import axios from 'axios';
import pTimeout from 'p-timeout';

/**
 * Sends an authorized GET request to a store and maps its response. Any exception, including one
 * that `parseResponse` throws for a malformed body, becomes `unavailable`.
 * @param {object} options
 * @param {string} options.url
 * @param {() => Promise<string>} options.getAccessToken
 * @param {(response: import('axios').AxiosResponse) => SubscriptionResult | Promise<SubscriptionResult>} options.parseResponse
 * @param {number} [options.timeoutMs] Applies to the access token and to the request.
 * @returns {Promise<SubscriptionResult>}
 */
export async function queryStore({ url, getAccessToken, parseResponse, timeoutMs = 10_000 }) {
  try {
    const accessToken = await pTimeout(getAccessToken(), { milliseconds: timeoutMs });
    const response = await axios.get(url, {
      headers: { Authorization: `Bearer ${accessToken}` },
      maxRedirects: 0,
      validateStatus: null,
      signal: AbortSignal.timeout(timeoutMs),
    });
    return await parseResponse(response);
  } catch (error) {
    // `error.message` is omitted because it can quote the URL or a credential.
    return { status: 'unavailable', reason: `Store query failed: ${error.code ?? error.name}` };
  }
}
