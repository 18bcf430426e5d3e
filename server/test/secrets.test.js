import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@rackyield/core';
import { BAD_GATEWAY_RESPONSE, INVALID_KEY_RESPONSE } from './support/machineRows.js';
import { createEncryptionSecret, setUpTestServer } from './support/setUpTestServer.js';

const server = setUpTestServer();

// A parser's message quotes only about ten characters of its input, so a prefix counts as a leak.
function assertNoSecret(text, { apiKey, pushToken, token, proofOfPurchase }) {
  for (const secret of [apiKey, pushToken, token, proofOfPurchase.purchaseToken]) {
    const prefix = secret.slice(0, 9);
    for (const encoding of ['utf8', 'hex', 'base64']) {
      assert.ok(
        !text.includes(Buffer.from(prefix).toString(encoding)),
        `found ${prefix} as ${encoding}`,
      );
    }
  }
}

function assertCleanLog(host, expectedMessage) {
  assert.ok(server.readLog().includes(expectedMessage), `log lacks "${expectedMessage}"`);
  assertNoSecret(server.readLog(), host);
}

async function dumpDatabase() {
  const tables = await server.queryRows(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname IN ('public', 'pgboss')`,
  );
  const dumps = tables.map(({ name }) => server.queryRows(`SELECT row::text FROM ${name} AS row`));
  return JSON.stringify(await Promise.all(dumps));
}

const createLeakingError = (value) =>
  Object.assign(new Error(JSON.stringify(value)), { config: value });

test('a database dump with a queued alert has no plaintext secret', async () => {
  const host = await server.registerHost();
  host.setMachine({ gpu_occupancy: 'D D D x ' });
  server.advanceClock(MINUTE_MS);
  await server.poller.pollDueKeys();

  const dump = await dumpDatabase();

  assert.match(dump, /rig-101 rented/);
  assertNoSecret(dump, host);
});

test("a database dump with a dropped key's last push has no plaintext secret", async () => {
  const host = await server.registerHost();
  host.setResponse(INVALID_KEY_RESPONSE);
  await server.runPollCycle();
  server.advanceClock(10 * MINUTE_MS);
  await server.poller.pollDueKeys();

  const dump = await dumpDatabase();

  assert.match(dump, /key_rejected/);
  assertNoSecret(dump, host);
});

test('malformed JSON leaks nothing to the log or the response', async () => {
  const host = server.createHost();
  const text = JSON.stringify(host.body).replace(`"${host.apiKey}"`, `x${host.apiKey}`);

  const response = await host.sendRequest('put', '/registration').type('json').send(text);

  assertNoSecret(response.text, host);
  assertCleanLog(host, 'invalid_request');
});

test('a key in the path or the query is not logged', async () => {
  const host = await server.registerHost();

  await host.sendRequest('get', `/${host.apiKey}`);
  await host.sendRequest('get', `/events?cursor=${host.apiKey}`);

  assertCleanLog(host, 'invalid_request');
});

for (const [name, createResponse] of [
  ['a 502', () => BAD_GATEWAY_RESPONSE],
  ['a dropped connection', () => 'disconnect'],
  ['an error that quotes the key', (apiKey) => ({ status: 400, body: { msg: apiKey } })],
  ['a 200 that is the key', (apiKey) => ({ status: 200, body: apiKey })],
]) {
  test(`${name} from the marketplace leaks nothing to the log`, async () => {
    const host = await server.registerHost();
    host.setResponse(createResponse(host.apiKey));

    await server.runPollCycle();
    await host.putRegistration();

    assertCleanLog(host, 'Poll failed');
  });
}

test('an unexpected error that holds the request leaks nothing', async () => {
  const host = server.createHost();
  server.dependencies.marketplace.fetchMachines = () =>
    Promise.reject(createLeakingError(host.body));

  const response = await host.putRegistration();

  assert.deepEqual([response.status, response.body.code], [500, 'internal_error']);
  assertNoSecret(response.text, host);
  assertCleanLog(host, 'Request failed');
});

test('a sender that throws with the push token leaks nothing to the log or the queue', async () => {
  const host = await server.registerHost();
  server.dependencies.pushSenders.ios = {
    send: (push) => Promise.reject(createLeakingError(push)),
  };
  await host.sendRequest('post', '/test-alert').expect(202);

  await server.pushWorker.deliverDuePushes();

  assertCleanLog(host, 'Push attempt failed');
  assertNoSecret(await dumpDatabase(), host);
});

test('a key that cannot be decrypted is kept and reported as a failed poll', async () => {
  const host = await server.registerHost();
  const otherProcess = await server.createProcess({
    encryptionSecrets: [createEncryptionSecret()],
  });

  await otherProcess.runPollCycle();

  assert.equal((await host.readJson('/registration')).pollingError, 'provider_error');
  assertCleanLog(host, 'UNKNOWN_ENCRYPTION_SECRET');
});
