import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { createMarketplaceClient } from '@rackyield/core';
import { createMarketplaceHttpClient } from '../../src/marketplace/createMarketplaceHttpClient.js';

const LIST_TEXT = '{"machines":[{"id":7,"hostname":"zürich"}]}';

async function startListener(context, server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  context.after(() => server.close().closeAllConnections());
  return `127.0.0.1:${server.address().port}`;
}

function fetchMachinesFrom(baseUrl, signal) {
  const httpClient = createMarketplaceHttpClient(baseUrl);
  return createMarketplaceClient({ httpClient }).fetchMachines({ apiKey: 'key', signal });
}

async function fetchMachines(context, handleRequest, signal) {
  const address = await startListener(context, createServer(handleRequest));
  return fetchMachinesFrom(`http://${address}/base/`, signal);
}

// Sets `HTTPS_PROXY` to a proxy that ends each CONNECT request with `responseText`.
async function startProxy(context, responseText) {
  const targets = [];
  const proxy = createServer().on('connect', (request, socket) => {
    targets.push(request.url);
    socket.end(responseText);
  });
  const originalEnvironment = process.env;
  process.env = { HTTPS_PROXY: `http://${await startListener(context, proxy)}` };
  context.after(() => void (process.env = originalEnvironment));
  return targets;
}

const createGzipHandler = (status, text) => (request, response) =>
  response.writeHead(status, { 'Content-Encoding': 'gzip' }).end(gzipSync(text));

test("a request asks for gzip, below the base URL's path", async (context) => {
  let request;

  await fetchMachines(context, (incoming, response) => {
    request = incoming;
    response.end(LIST_TEXT);
  });

  assert.match(request.url, /^\/base\/api\/v0\/machines\/\?/);
  assert.equal(request.headers['accept-encoding'], 'gzip');
});

test('a compressed list is read', async (context) => {
  const { machines } = await fetchMachines(context, createGzipHandler(200, LIST_TEXT));

  assert.equal(machines[0].name, 'zürich');
});

test('a compressed error is classified by its message', async (context) => {
  const request = fetchMachines(context, createGzipHandler(404, '{"msg":"Invalid user key"}'));

  await assert.rejects(request, { kind: 'invalid_key', status: 404 });
});

test('a body that decompresses to over 32 MiB fails', async (context) => {
  const handler = createGzipHandler(200, LIST_TEXT.padEnd(32 * 1024 * 1024 + 1));

  await assert.rejects(fetchMachines(context, handler), { kind: 'transient' });
});

test('a connection dropped during the body is transient', async (context) => {
  const request = fetchMachines(context, (incoming, response) =>
    response.write('{"machines":[', () => response.destroy()),
  );

  await assert.rejects(request, { kind: 'transient', status: null });
});

test('an abort ends a stalled body', async (context) => {
  const controller = new AbortController();
  const stallBody = (incoming, response) => response.write('{', () => controller.abort());

  await assert.rejects(fetchMachines(context, stallBody, controller.signal), { kind: 'transient' });
});

for (const [description, responseText] of [
  ['refuses the tunnel', 'HTTP/1.1 403 Forbidden\r\n\r\n'],
  ['closes the connection', ''],
]) {
  test(`a request goes to HTTPS_PROXY once, and is transient if it ${description}`, async (context) => {
    const targets = await startProxy(context, responseText);
    const address = await startListener(context, createServer());

    await assert.rejects(fetchMachinesFrom(`https://${address}`), { kind: 'transient' });

    assert.deepEqual(targets, [address]);
  });
}
