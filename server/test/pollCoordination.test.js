import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@rackyield/core';
import { claimDueKeys, LEASE_DURATION_MS } from '../src/polling/claimDueKeys.js';
import { buildMachineRow } from './support/machineRows.js';
import { ALERT_SETTINGS, POLL_INTERVAL_MS, setUpTestServer } from './support/setUpTestServer.js';
import { createListResponse } from './support/startMarketplaceServer.js';
import { createDeferred, waitUntil } from './support/waitUntil.js';

const server = setUpTestServer();

const RENTED = { gpu_occupancy: 'D D D x ' };

// Starts a poll whose response is a new rental, and returns the function that completes it.
async function startHeldPoll(host) {
  const response = createDeferred();
  host.setResponse(response.promise);
  const cyclePromise = server.runPollCycle();
  await waitUntil(() => server.marketplace.countRequests(host.apiKey) === 2);
  host.setMachine(RENTED);
  return () => {
    response.resolve(createListResponse([buildMachineRow(RENTED)]));
    return cyclePromise;
  };
}

// Claims the due keys and never saves them, as a killed process does.
async function abandonClaim() {
  server.advanceClock(POLL_INTERVAL_MS);
  const options = { currentTime: server.clock.now(), limit: 10, pollIntervalMs: POLL_INTERVAL_MS };
  await claimDueKeys(server.services.pool, options);
}

async function addConstraint(table, condition) {
  const dropConstraint = () =>
    server.queryRows(`ALTER TABLE ${table} DROP CONSTRAINT IF EXISTS fault`);
  await server.queryRows(`ALTER TABLE ${table} ADD CONSTRAINT fault CHECK (${condition})`);
  server.addCleanup(dropConstraint);
  return dropConstraint;
}

async function readNextPollTime() {
  const [row] = await server.queryRows('SELECT next_poll_at FROM marketplace_key');
  return row.next_poll_at.toISOString().slice(11, 19);
}

test('a key is not polled before its interval has passed', async () => {
  const host = await server.registerHost();

  await server.runPollCycle(POLL_INTERVAL_MS - 1);

  assert.equal(server.marketplace.countRequests(host.apiKey), 1);
});

test('a late poll does not shift the schedule', async () => {
  await server.registerHost();

  await server.runPollCycle(POLL_INTERVAL_MS + 4000);

  assert.equal(await readNextPollTime(), '12:01:00');
});

test('a poll just before a scheduled time skips that time', async () => {
  await server.registerHost();

  await server.runPollCycle(10 * MINUTE_MS - 1000);

  assert.equal(await readNextPollTime(), '12:10:30');
});

test('a poll without changes does not rewrite the alert state', async () => {
  await server.registerHost();
  const readRowVersion = () => server.queryRows('SELECT xmin::text FROM registration');
  const rowVersion = await readRowVersion();

  await server.runPollCycles(2 * MINUTE_MS);

  assert.deepEqual(await readRowVersion(), rowVersion);
});

test('a restart repeats no alert and reports a change that happened meanwhile', async () => {
  const host = await server.registerHost();
  host.setMachine(RENTED);
  await server.runPollCycle();
  host.setMachine({ ...RENTED, verification: 'deverified' });

  const restartedProcess = await server.createProcess();
  await restartedProcess.runPollCycle(5 * MINUTE_MS);

  assert.deepEqual(server.listPushKinds(), ['rented', 'deverified']);
});

test('two workers poll each key once and send each alert once', async () => {
  const hosts = await Promise.all(Array.from({ length: 20 }, () => server.registerHost()));
  for (const host of hosts) host.setMachine(RENTED);
  const otherProcess = await server.createProcess();
  server.advanceClock(POLL_INTERVAL_MS);

  await Promise.all([server.runPollCycle(0), otherProcess.runPollCycle(0)]);

  const listTokens = (items) => items.map(({ pushToken }) => pushToken).sort();
  assert.deepEqual(listTokens(server.pushes), listTokens(hosts));
  assert.equal(server.marketplace.requests.length, 2 * hosts.length);
});

test("a killed worker's key is not polled just before its lease ends", async () => {
  const host = await server.registerHost();
  await abandonClaim();

  await server.runPollCycle(LEASE_DURATION_MS - 1);

  assert.equal(server.marketplace.countRequests(host.apiKey), 1);
});

test("a killed worker's key is polled when its lease ends", async () => {
  const host = await server.registerHost();
  await abandonClaim();

  await server.runPollCycle(LEASE_DURATION_MS);

  assert.equal(server.marketplace.countRequests(host.apiKey), 2);
});

test('a stalled worker that lost its lease sends nothing', async () => {
  const host = await server.registerHost();
  const completeStalledPoll = await startHeldPoll(host);
  const otherProcess = await server.createProcess();
  await otherProcess.runPollCycle(LEASE_DURATION_MS);

  await completeStalledPoll();

  assert.deepEqual(server.listPushKinds(), ['rented']);
});

test('a mute that is saved during a poll applies to that poll', async () => {
  const host = await server.registerHost();
  const completePoll = await startHeldPoll(host);
  const mutes = [{ machineId: '101', until: null }];
  await host.putRegistration({ alertSettings: { ...ALERT_SETTINGS, mutes } }).expect(200);

  await completePoll();

  assert.deepEqual(server.pushes, []);
});

test('saving settings during a poll loses no alert', async () => {
  const host = await server.registerHost();
  const completePoll = await startHeldPoll(host);
  await host.putRegistration().expect(200);

  await completePoll();
  await server.runPollCycle();

  assert.deepEqual(server.listPushKinds(), ['rented']);
});

test('a registration that is deleted during a poll gets no push and leaves no row', async () => {
  const host = await server.registerHost();
  const completePoll = await startHeldPoll(host);
  await host.sendRequest('delete', '/registration').expect(204);

  await completePoll();

  assert.deepEqual(server.pushes, []);
  assert.equal(await server.countRows('machine_event'), 0);
});

test('the state does not advance if its push cannot be enqueued', async () => {
  const host = await server.registerHost();
  host.setMachine(RENTED);
  const dropConstraint = await addConstraint('pending_push', 'false');
  await server.runPollCycle();
  await dropConstraint();

  await server.runPollCycle();

  assert.deepEqual(server.listPushKinds(), ['rented']);
});

test('a key whose data PostgreSQL refuses fails alone, and reports the failure', async () => {
  const [refusedHost, host] = [await server.registerHost(), await server.registerHost()];
  refusedHost.setMachine({ ...RENTED, hostname: 'refused' });
  host.setMachine(RENTED);
  await addConstraint('machine_event', "machine_name <> 'refused'");

  await server.runPollCycle();

  assert.deepEqual(
    server.pushes.map(({ pushToken }) => pushToken),
    [host.pushToken],
  );
  assert.equal((await refusedHost.readJson('/registration')).pollingError, 'provider_error');
});
