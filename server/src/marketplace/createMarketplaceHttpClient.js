import { gunzipSync } from 'node:zlib';
import { SECOND_MS } from '@rackyield/core';
import { EnvHttpProxyAgent } from 'undici';
import { createBodyReader } from './createBodyReader.js';

const MAX_BUFFERED_BYTES = 96 * 1024 * 1024;
const MIN_FAILURE_STATUS = 300;
const DEFAULT_HEADERS = {
  Accept: 'application/json',
  'Accept-Encoding': 'gzip',
  'User-Agent': 'Rackyield',
};

/**
 * Creates the server's `httpClient` for `createMarketplaceClient`. Its `get` resolves and rejects as
 * axios's does, honours `HTTPS_PROXY` and `NO_PROXY`, and follows no redirect. Unlike axios, it
 * bounds the bytes of all responses in flight.
 * @param {string} baseUrl
 */
export function createMarketplaceHttpClient(baseUrl) {
  const { origin, pathname } = new URL(baseUrl);
  const basePath = pathname.replace(/\/$/, '');
  // A TLS handshake costs several times the CPU of a poll, so connections are kept alive, and idle
  // ones close before the marketplace is likely to close them.
  const agent = new EnvHttpProxyAgent({ keepAliveTimeout: 45 * SECOND_MS });
  const { readBody } = createBodyReader(MAX_BUFFERED_BYTES);

  return {
    async get(path, { headers, signal, timeout, maxContentLength }) {
      const response = await agent.request({
        origin,
        method: 'GET',
        path: basePath + path,
        headers: { ...DEFAULT_HEADERS, ...headers },
        signal,
        headersTimeout: timeout,
        bodyTimeout: timeout,
      });
      const body = await readBody(response.body, maxContentLength);
      const result = {
        status: response.statusCode,
        headers: response.headers,
        data: decodeBody(body, response.headers['content-encoding'], maxContentLength),
      };
      if (result.status < MIN_FAILURE_STATUS) return result;
      throw Object.assign(new Error(`Response status=${result.status}`), { response: result });
    },
  };
}

// Synchronous, so that only one body at a time is in memory at its uncompressed size.
function decodeBody(body, encoding, maxOutputLength) {
  const isCompressed = encoding === 'gzip' && body.length > 0;
  const text = (isCompressed ? gunzipSync(body, { maxOutputLength }) : body).toString();
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}
