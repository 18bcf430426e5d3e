import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, afterEach, before, beforeEach } from 'node:test';
import { DAY_MS } from '@rackyield/core';
import supertest from 'supertest';
import { createApp } from '../../src/api/createApp.js';
import { createServices } from '../../src/createServices.js';
import { runMigrations } from '../../src/database/runMigrations.js';
import { createConfig, createLogger, createTemporaryDatabase } from '../../src/index.js';
import { createPoller } from '../../src/polling/createPoller.js';
import { createPushWorker } from '../../src/push/createPushWorker.js';
import { buildMachineRow } from './machineRows.js';
import { startMarketplaceServer } from './startMarketplaceServer.js';

export const START_TIME = new Date('2027-03-10T12:00:00.000Z');
export const POLL_INTERVAL_MS = 30_000;
export const ALERT_SETTINGS = {
  rented: true,
  stopped: true,
  offline: true,
  tempEnabled: true,
  tempThresholdC: 80,
  health: true,
  idle: true,
};

export const createRandomHex = () => randomBytes(32).toString('hex');
export const createEncryptionSecret = () => randomBytes(32).toString('base64');

/**
 * Gives each test of the calling file a server on an empty PostgreSQL database, with a frozen
 * clock, a loopback marketplace, and push senders and stores that accept everything. No background
 * loop runs: a test calls `runPollCycle`. The returned object is filled in before each test.
 */
export function setUpTestServer() {
  const server = {};
  let database;

  before(async () => {
    database = await createTemporaryDatabase();
    await runMigrations({ ...database, logger: createLogger({ level: 'silent' }) });
  });
  beforeEach(async () => {
    Object.assign(server, await createTestServer(database.databaseUrl));
    await server.services.pool.query(`
      DELETE FROM registration; DELETE FROM marketplace_key; DELETE FROM marketplace_fault;
      DELETE FROM uptime_day;
      DELETE FROM ended_registration; DELETE FROM machine_event; DELETE FROM pending_push;
      DELETE FROM pgboss.job`);
  });
  afterEach(() => server.close());
  after(() => database.drop());
  return server;
}

async function createTestServer(databaseUrl) {
  let currentMs = START_TIME.getTime();
  const clock = { now: () => new Date(currentMs) };
  const advanceClock = (durationMs) => void (currentMs += durationMs);
  const marketplace = await startMarketplaceServer(clock);
  const pushes = [];
  const logLines = [];
  const cleanups = [marketplace.close];

  const sender = { send: async (push) => pushes.push(push) && { outcome: 'sent' } };
  const confirmSubscription = async (proof) => ({
    status: 'entitled',
    reference: proof,
    subscriptionId: JSON.stringify(proof),
    entitledUntil: new Date(currentMs + 30 * DAY_MS),
  });
  const verifier = { verifyProof: confirmSubscription, checkSubscription: confirmSubscription };
  const dependencies = {
    config: createConfig({
      databaseUrl,
      encryptionSecrets: [createEncryptionSecret()],
      migrateOnStart: false,
      validateResponses: true,
      requestsPerMinute: 100_000,
      registrationsPerMinute: 100_000,
    }),
    logger: createLogger({ level: 'debug', destination: { write: (line) => logLines.push(line) } }),
    clock,
    marketplace: marketplace.client,
    pushSenders: { ios: sender, android: sender },
    subscriptionVerifiers: { app_store: verifier, play_store: verifier },
  };

  /** Creates what one more process has, on the same database. */
  async function createProcess(configOverrides = {}) {
    const config = { ...dependencies.config, ...configOverrides };
    const services = await createServices({ ...dependencies, config });
    cleanups.push(services.close);
    const poller = createPoller(services);
    const pushWorker = createPushWorker(services);
    const app = createApp(services);
    return {
      services,
      poller,
      pushWorker,
      /** Starts a supertest request, with the installation token if one is given. */
      sendRequest(method, path, token) {
        const request = supertest(app)[method](path);
        return token ? request.auth(token, { type: 'bearer' }) : request;
      },
      /** Advances the clock, polls the keys that are due and delivers the pushes. */
      async runPollCycle(elapsedMs = POLL_INTERVAL_MS) {
        advanceClock(elapsedMs);
        await poller.pollDueKeys();
        await pushWorker.deliverDuePushes();
      },
    };
  }

  const mainProcess = await createProcess();
  const queryRows = async (...query) => (await mainProcess.services.pool.query(...query)).rows;

  /** Creates an installation and its account at the marketplace, without registering it. */
  function createHost({ machines = [buildMachineRow()], alertSettings, ...overrides } = {}) {
    const token = createRandomHex();
    const body = {
      apiKey: createRandomHex(),
      pushToken: createRandomHex(),
      platform: 'ios',
      alertSettings: { ...ALERT_SETTINGS, ...alertSettings },
      proofOfPurchase: { store: 'play_store', purchaseToken: createRandomHex() },
      ...overrides,
    };
    marketplace.setMachines(body.apiKey, machines);
    const sendRequest = (method, path) => mainProcess.sendRequest(method, path, token);
    return {
      ...body,
      token,
      body,
      sendRequest,
      putRegistration: (changes) =>
        sendRequest('put', '/registration').send({ ...body, ...changes }),
      readJson: async (path) => (await sendRequest('get', path).expect(200)).body,
      setMachines: (rows) => marketplace.setMachines(body.apiKey, rows),
      setMachine: (fields) => marketplace.setMachines(body.apiKey, [buildMachineRow(fields)]),
      setResponse: (response) => marketplace.setResponse(body.apiKey, response),
    };
  }

  return {
    ...mainProcess,
    dependencies,
    clock,
    marketplace,
    pushes,
    advanceClock,
    createProcess,
    createHost,
    queryRows,
    readLog: () => logLines.join(''),
    listPushKinds: () => pushes.map(({ message }) => message.data.kind),
    countRows: async (table) => (await queryRows(`SELECT count(*)::int FROM ${table}`))[0].count,
    addCleanup: (cleanup) => void cleanups.push(cleanup),
    async registerHost(options) {
      const host = createHost(options);
      const response = await host.putRegistration();
      assert.equal(response.status, 200, response.text);
      return host;
    },
    /** Runs one poll cycle per interval for `durationMs`. */
    async runPollCycles(durationMs, intervalMs = POLL_INTERVAL_MS) {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += intervalMs) {
        await mainProcess.runPollCycle(intervalMs);
      }
    },
    async close() {
      for (const cleanup of cleanups.reverse()) await cleanup();
    },
  };
}
