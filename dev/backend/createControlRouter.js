import { fileURLToPath } from 'node:url';
import { DEFAULT_ALERT_SETTINGS, findMachineProblems, parseMachineList } from '@rackyield/core';
import express from 'express';
import { PURCHASE_OUTCOMES } from '../fakes/createFakeBilling.js';
import { ENDPOINT_NAMES } from '../fakes/createFakeMarketplace.js';
import { FAILURE_RESPONSES } from '../fakes/marketplace/responses.js';
import { TEST_KEY_DESCRIPTIONS, TEST_KEYS } from '../fakes/testKeys.js';
import { MACHINE_CASES } from './scenarios/machineCases.js';

const PAGE_DIRECTORY = fileURLToPath(new URL('controlPage', import.meta.url));
const MAX_LISTED_MACHINE_COUNT = 20;
const MAX_LISTED_ENTRY_COUNT = 8;

/**
 * Creates the routes of the control page. `POST /fakes/:fakeName/:methodName` calls a method of a
 * fake with the body, a JSON array, as its arguments; the dev app uses it too.
 * @param {object} dependencies
 * @param {Record<string, object>} dependencies.fakes
 * @param {{ marketplaceUrl?: string, serverErrorMessage?: string }} dependencies.backendStatus
 * @param {{ now: () => Date }} dependencies.clock
 * @returns {import('express').Router}
 */
export function createControlRouter({ fakes, backendStatus, clock }) {
  const { marketplace, billing, pushGateway } = fakes;
  const router = express.Router();
  router.use(express.static(PAGE_DIRECTORY));

  router.get('/options', (request, response) => {
    response.json({
      accounts: Object.entries(TEST_KEYS).map(([name, apiKey]) => ({
        apiKey,
        description: TEST_KEY_DESCRIPTIONS[name],
      })),
      failures: Object.entries(FAILURE_RESPONSES).map(([name, failure]) => ({
        name,
        status: failure?.status ?? null,
      })),
      endpointNames: ENDPOINT_NAMES,
      machineCases: Object.entries(MACHINE_CASES).map(([name, [label]]) => [name, label]),
      purchaseOutcomes: PURCHASE_OUTCOMES,
    });
  });

  router.get('/state', (request, response) => {
    const { apiKey = TEST_KEYS.fleet } = request.query;
    const rows = marketplace.getMachineRows(apiKey);
    const listedRows = rows.slice(0, MAX_LISTED_MACHINE_COUNT);
    response.json({
      ...backendStatus,
      isKeyRevoked: marketplace.isKeyRevoked(apiKey),
      machineCount: rows.length,
      locations: [...new Set(rows.map((row) => row.geolocation).filter(Boolean))],
      machines: describeMachines(listedRows, clock.now()),
      ...marketplace.getState(),
      billing: billing.getState(),
      push: pushGateway.getState(),
      pushMessages: pushGateway.getMessages().slice(-MAX_LISTED_ENTRY_COUNT).reverse(),
    });
  });

  router.post('/fakes/:fakeName/:methodName', express.json(), async (request, response) => {
    const { fakeName, methodName } = request.params;
    if (!Object.hasOwn(fakes, fakeName) || !Object.hasOwn(fakes[fakeName], methodName)) {
      throw new RangeError(`No such control: fakeName=${fakeName} methodName=${methodName}`);
    }
    if (!Array.isArray(request.body)) {
      throw new TypeError(`The body must be a JSON array, received ${typeof request.body}`);
    }
    response.json({ result: await fakes[fakeName][methodName](...request.body) });
  });

  router.use((error, request, response, _next) => {
    response.status(400).json({ message: error.message });
  });
  return router;
}

// Omits `lastSeenAt`, which differs on every request and would make the page render again.
function describeMachines(rows, currentTime) {
  const { tempThresholdC } = DEFAULT_ALERT_SETTINGS;
  return parseMachineList({ machines: rows }, currentTime).map((machine) => {
    const problems = findMachineProblems({ machine, currentTime, tempThresholdC });
    return { ...machine, lastSeenAt: undefined, problemKinds: problems.map(({ kind }) => kind) };
  });
}
