import { once } from 'node:events';
import express from 'express';
import { createMarketplaceHandler } from '../../dev/backend/createMarketplaceHandler.js';
import { createFakeMarketplace } from '../../dev/fakes/createFakeMarketplace.js';
import { collectSamples } from './collectSamples.js';

/**
 * Serves the fake marketplace on loopback until the test ends. Its rate limits apply, and a delay
 * advances its clock.
 * @param {import('node:test').TestContext} context
 */
export async function startMarketplace(context) {
  let currentMs = Date.parse('2027-01-11T12:00:00Z');
  const clock = { now: () => new Date(currentMs) };
  const waitForDelay = async (delayMs) => (currentMs += delayMs);
  const marketplace = createFakeMarketplace({ clock });
  const server = express().use(createMarketplaceHandler(marketplace)).listen(0, '127.0.0.1');
  context.after(() => server.close());
  await once(server, 'listening');
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  return {
    marketplace,
    server,
    baseUrl,
    collectAccountSamples: (apiKey) => collectSamples({ apiKey, baseUrl, clock, waitForDelay }),
  };
}
