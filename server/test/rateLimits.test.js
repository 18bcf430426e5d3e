import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpTestServer } from './support/setUpTestServer.js';

const server = setUpTestServer();

test('one 429 does not fail a registration', async () => {
  const host = server.createHost();
  server.marketplace.enqueueResponse({ status: 429, headers: { 'Retry-After': '0.01' } });

  const response = await host.putRegistration();

  assert.equal(response.status, 200);
});
