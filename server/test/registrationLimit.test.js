import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_REGISTRATIONS_PER_SUBSCRIPTION as LIMIT } from '../src/registrations/limitRegistrations.js';
import { setUpTestServer } from './support/setUpTestServer.js';

const server = setUpTestServer();

const registerWithSharedProof = () =>
  server.registerHost({ proofOfPurchase: { store: 'play_store', purchaseToken: 'shared' } });

async function registerUpToLimit() {
  const hosts = [];
  while (hosts.length < LIMIT) {
    hosts.push(await registerWithSharedProof());
    server.advanceClock(1);
  }
  return hosts;
}

test('a subscription at the limit keeps every registration, whatever others register', async () => {
  const [host] = await registerUpToLimit();

  await host.putRegistration().expect(200);
  await server.registerHost();

  assert.equal(await server.countRows('registration'), LIMIT + 1);
});

test('one more drops the least recently saved registration, with a last push', async () => {
  const [firstHost, secondHost] = await registerUpToLimit();
  await firstHost.putRegistration().expect(200);

  await registerWithSharedProof();
  await server.pushWorker.deliverDuePushes();

  assert.equal(await server.countRows('marketplace_key'), LIMIT);
  assert.deepEqual(
    server.pushes.map(({ pushToken, message }) => [pushToken, message.data.kind]),
    [[secondHost.pushToken, 'registration_limit_exceeded']],
  );
});

test('concurrent registrations do not exceed the limit', async () => {
  await Promise.all(Array.from({ length: 2 * LIMIT }, registerWithSharedProof));

  assert.equal(await server.countRows('registration'), LIMIT);
});
