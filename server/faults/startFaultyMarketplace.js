/**
 * @import { Random } from './createRandom.js'
 * @import { SimulatedMachine } from './fleets.js'
 */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { MINUTE_MS } from '@rackyield/core';
import { parseKeyIndex } from '../benchmark/fleets.js';
import { BAD_GATEWAY_RESPONSE, INVALID_KEY_RESPONSE } from '../test/support/machineRows.js';
import { createListResponse } from '../test/support/startMarketplaceServer.js';
import { toMachineRow } from './fleets.js';

const MAX_LATENCY_MS = 400;
const FAULT_PROBABILITY = 0.02;
// A third failure in a row would back off for longer than the fleets change.
const MAX_CONSECUTIVE_FAULTS = 2;

function sendResponse(response, { status, headers, body }) {
  response.writeHead(status, headers).end(typeof body === 'object' ? JSON.stringify(body) : body);
}

const FAULTS = Object.entries({
  timeout: () => {},
  'connection reset': (response) => response.socket.resetAndDestroy(),
  'truncated body': (response) => response.write('{"machines":[', () => response.destroy()),
  'HTML 200': (response) => sendResponse(response, { status: 200, body: '<html></html>' }),
  'HTTP 403': (response) => sendResponse(response, { status: 403, body: 'Forbidden' }),
  'HTTP 429': (response) => sendResponse(response, { status: 429, headers: { 'Retry-After': 5 } }),
  'HTTP 502': (response) => sendResponse(response, BAD_GATEWAY_RESPONSE),
  'invalid key': (response) => sendResponse(response, INVALID_KEY_RESPONSE),
});

/**
 * One request for a key's machine list.
 * @typedef {object} Poll
 * @property {number} workerId
 * @property {number} requestedAtMs
 * @property {SimulatedMachine[] | null} fleet The report, or null if a fault replaced it.
 */

/**
 * Starts a marketplace that serves `fleets` and records each request in `pollsByKey`.
 * @param {object} options
 * @param {SimulatedMachine[][]} options.fleets By key index.
 * @param {Random} options.random
 * @param {(name: string) => void} options.recordFault
 */
export async function startFaultyMarketplace({ fleets, random, recordFault }) {
  /** @type {Poll[][]} */
  const pollsByKey = fleets.map(() => []);
  let areFaultsEnabled = false;
  let overrideResponse = null;

  function answerPoll(request, response) {
    const keyIndex = parseKeyIndex(request.headers.authorization);
    const polls = pollsByKey[keyIndex];
    const canFail =
      areFaultsEnabled && polls.slice(-MAX_CONSECUTIVE_FAULTS).some((poll) => poll.fleet);
    const isFailure = canFail && random.drawFraction() < FAULT_PROBABILITY;
    const fleet = isFailure || overrideResponse ? null : fleets[keyIndex];
    polls.push({ workerId: Number(request.url.split('/')[1]), requestedAtMs: Date.now(), fleet });

    if (isFailure) {
      const [name, injectFault] = random.drawItem(FAULTS);
      recordFault(`marketplace ${name}`);
      injectFault(response);
    } else {
      const report = (overrideResponse ?? createListResponse)(fleets[keyIndex].map(toMachineRow));
      setTimeout(() => sendResponse(response, report), random.drawInteger(0, MAX_LATENCY_MS));
    }
  }

  const server = createServer({ keepAliveTimeout: MINUTE_MS }, answerPoll);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    pollsByKey,
    setFaultsEnabled: (isEnabled) => void (areFaultsEnabled = isEnabled),
    /** @param {((rows: object[]) => object) | null} createResponse Answers for every key. */
    setResponseOverride: (createResponse) => void (overrideResponse = createResponse),
  };
}
