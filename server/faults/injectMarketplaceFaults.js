import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@rackyield/core';
import { runWithClient } from '../src/database/databases.js';
import { BAD_GATEWAY_RESPONSE, INVALID_KEY_RESPONSE } from '../test/support/machineRows.js';
import { createListResponse } from '../test/support/startMarketplaceServer.js';
import { changeMachine } from './fleets.js';

// The longest backoff, so that every key is due after each step.
const CLOCK_STEP_MS = 2 * MINUTE_MS;
const STEP_TIMEOUT_MS = MINUTE_MS;
// Covers a response's latency and the save of its outcome.
const SAVE_DELAY_MS = 2 * SECOND_MS;
// Longer than the senders' timeout. A step ends every lease, so no push may be in flight.
const SENDER_IDLE_DELAY_MS = 5 * SECOND_MS;
const REAL_OUTAGE_COUNT = 5;

const createStaleResponse = (rows) =>
  createListResponse(rows.map((row) => ({ ...row, timeout: 660 })));

// Each lasts long enough to send a push or drop a key if the server took it at face value.
const FAULTS = [
  {
    name: 'every machine offline',
    stepCount: 4,
    createResponse: createStaleResponse,
    hasRealOutages: true,
  },
  { name: 'every list empty', stepCount: 6, createResponse: () => createListResponse([]) },
  { name: 'every key invalid', stepCount: 6, createResponse: () => INVALID_KEY_RESPONSE },
  {
    name: '502, then a stale list',
    stepCount: 5,
    createResponse: () => BAD_GATEWAY_RESPONSE,
    hasStaleList: true,
  },
];

/**
 * Advances the workers' clock, and waits until every key has been polled and every push delivered.
 * The queue's length decides only when to continue, never which pushes are expected.
 */
async function runStep({ cluster, marketplace, workerPool }, durationMs = CLOCK_STEP_MS) {
  const startedAtMs = Date.now();
  async function waitUntil(description, isDone) {
    while (!(await isDone())) {
      if (Date.now() - startedAtMs > STEP_TIMEOUT_MS) {
        throw new Error(`${description} after ${STEP_TIMEOUT_MS} ms`);
      }
      await sleep(100);
    }
  }

  workerPool.advanceClock(durationMs);
  await waitUntil('A key is not polled', () =>
    marketplace.pollsByKey.every((polls) => polls.at(-1).requestedAtMs > startedAtMs),
  );
  await sleep(SAVE_DELAY_MS);
  await runWithClient(cluster.databaseUrl, (client) =>
    waitUntil(
      'A push is not delivered',
      async () => !(await client.query('SELECT FROM pending_push')).rowCount,
    ),
  );
}

async function runSteps(environment, stepCount) {
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) await runStep(environment);
}

function changeFleets({ fleets }, keyCount, change) {
  for (let keyIndex = 0; keyIndex < keyCount; keyIndex += 1) {
    fleets[keyIndex] = fleets[keyIndex].map((machine) => changeMachine(machine, change));
  }
}

/**
 * Runs each fault that affects every key at once. They last many minutes, so the workers' clock
 * advances in steps. Resolves when the server has reported the final state.
 * @param {object} environment The components that `run.js` started.
 * @returns {Promise<void>} Rejects if polling or delivery does not keep up.
 */
export async function injectMarketplaceFaults(environment) {
  const { fleets, marketplace, recordFault } = environment;
  // A hot machine would be pushed again every 30 minutes.
  changeFleets(environment, fleets.length, { tempC: 65 });
  await sleep(SENDER_IDLE_DELAY_MS);
  await runSteps(environment, 3);

  for (const { name, stepCount, createResponse, hasRealOutages, hasStaleList } of FAULTS) {
    recordFault(`marketplace-wide: ${name}`);
    marketplace.setResponseOverride(createResponse);
    await runStep(environment, 0);
    if (hasRealOutages) changeFleets(environment, REAL_OUTAGE_COUNT, { isOffline: true });
    await runSteps(environment, stepCount);
    if (hasStaleList) {
      marketplace.setResponseOverride(createStaleResponse);
      await runStep(environment);
    }
    marketplace.setResponseOverride(null);
    // A false list that is still in flight would otherwise arrive after its hold has ended.
    await sleep(SAVE_DELAY_MS);
    await runSteps(environment, 3);
  }
}
