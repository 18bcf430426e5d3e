import { describe, test } from 'node:test';
import { randomBytes } from 'node:crypto';
import { DEFAULT_ALERT_SETTINGS, getUtcDate, SECOND_MS, UPTIME_SLOT_MS } from '@rackyield/core';
import axios from 'axios';
import { startDevBackend } from '../../dev/backend/startDevBackend.js';
import { FAKE_PROOF } from '../../dev/fakes/createFakeBilling.js';
import { buildMachineRow } from '../../dev/fakes/createFakeMarketplace.js';
import { FAKE_PUSH_TOKEN } from '../../dev/fakes/createFakePushGateway.js';
import { createNotificationServerClient } from '../../frontend/services/createNotificationServerClient.js';
import { createTemporaryDatabase } from '../../server/src/index.js';
import { waitUntil } from '../../server/test/support/waitUntil.js';

export const API_KEY = 'contract-key';
export const MACHINE_ID = '101';
export const MONTH = '2027-03';
export const ALERT_SETTINGS = {
  ...DEFAULT_ALERT_SETTINGS,
  rented: true,
  offline: true,
  tempEnabled: true,
};

const POLL_INTERVAL_MS = 30 * SECOND_MS;

/** Returns an installation token that no registration has. */
export const createToken = () => randomBytes(32).toString('hex');

/**
 * Runs each test against the real server and against the in-memory one, through the app's client.
 * @param {Record<string, (context: Awaited<ReturnType<typeof startServer>>) => Promise<void>>} tests
 */
export function describeBothServers(tests) {
  for (const hasRealServer of [true, false]) {
    describe(hasRealServer ? 'the real server' : 'the in-memory server', { concurrency: 4 }, () => {
      for (const [title, runTest] of Object.entries(tests)) {
        test(title, async (testContext) => runTest(await startServer(testContext, hasRealServer)));
      }
    });
  }
}

async function startServer(testContext, hasRealServer) {
  let currentMs = Date.parse(`${MONTH}-10T12:00:00Z`);
  const clock = { now: () => new Date(currentMs) };
  const database = hasRealServer ? await createTemporaryDatabase() : null;
  const backend = await startDevBackend({ databaseUrl: database?.databaseUrl, clock });
  testContext.after(() => backend.stop().finally(() => database?.drop()));
  if (backend.serverErrorMessage) throw new Error(backend.serverErrorMessage);

  const { marketplace, billing, pushGateway, notificationServer: memoryServer } = backend;
  const httpClient = axios.create({ baseURL: `${backend.url}/server` });
  const client = createNotificationServerClient({ httpClient });
  const token = createToken();
  marketplace.setRateLimitEnabled(false);
  marketplace.addAccount({
    apiKey: API_KEY,
    machines: [buildMachineRow({ id: Number(MACHINE_ID), hostname: 'rig' })],
  });
  billing.grantPremium();

  let lastSlotStartMs = null;
  // The in-memory server neither polls nor samples by itself.
  function pollMemoryServer() {
    const rows = marketplace.getMachineRows(memoryServer.getStoredRegistration().apiKey);
    memoryServer.reportMachineRows(rows);
    const day = { date: getUtcDate(clock.now()), onlineSamples: 1, totalSamples: 1 };
    for (const { id } of rows) memoryServer.setUptime(id, [day]);
    const slotStartMs = currentMs - (currentMs % UPTIME_SLOT_MS);
    if (slotStartMs !== lastSlotStartMs)
      memoryServer.addHistory(rows, slotStartMs, slotStartMs + 1);
    lastSlotStartMs = slotStartMs;
  }

  return {
    client,
    token,
    marketplace,
    billing,
    putRegistration: (changes, installationToken = token) =>
      client.putRegistration(installationToken, {
        apiKey: API_KEY,
        pushToken: FAKE_PUSH_TOKEN,
        platform: 'ios',
        alertSettings: ALERT_SETTINGS,
        proofOfPurchase: FAKE_PROOF,
        ...changes,
      }),

    async runPoll(elapsedMs = POLL_INTERVAL_MS) {
      currentMs += elapsedMs;
      if (memoryServer) pollMemoryServer();
      await waitUntil(async () => {
        const { lastSuccessfulPollAt, serverTime } = await client.getRegistration(token);
        return lastSuccessfulPollAt === serverTime;
      });
    },

    // Pushes arrive in order, so none is still queued once a new test alert has arrived.
    async listPushes() {
      await client.sendTestAlert(token);
      await waitUntil(() => pushGateway.getMessages().at(-1)?.data.kind === 'test');
      return pushGateway.getMessages().slice(0, -1);
    },
  };
}
