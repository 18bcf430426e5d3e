import { createMarketplaceClient } from '@rackyield/core';
import { createMarketplaceHttpClient } from '../../src/marketplace/createMarketplaceHttpClient.js';
import { readBearerToken, startLoopbackServer } from '../providers/startLoopbackServer.js';
import { INVALID_KEY_RESPONSE } from './machineRows.js';

/**
 * Starts a loopback marketplace and returns it with the production client pointed at it.
 * @param {{ now: () => Date }} clock
 */
export async function startMarketplaceServer(clock) {
  const responses = new Map();
  const server = await startLoopbackServer(
    (request) => responses.get(readBearerToken(request)) ?? INVALID_KEY_RESPONSE,
  );
  return {
    ...server,
    client: createMarketplaceClient({ httpClient: createMarketplaceHttpClient(server.url), clock }),
    /** Sets a key's response. A promise holds each request until it resolves. */
    setResponse: (apiKey, response) => void responses.set(apiKey, response),
    setMachines: (apiKey, machines) => void responses.set(apiKey, createListResponse(machines)),
    countRequests: (apiKey) =>
      server.requests.filter((request) => readBearerToken(request) === apiKey).length,
  };
}

/**
 * Builds a successful machine list response.
 * @param {object[]} machines
 */
export function createListResponse(machines) {
  return { status: 200, body: { machines } };
}
