import { DEFAULT_ALERT_SETTINGS } from '@rackyield/core';
import { NotificationServerError } from '@/services/NotificationServerError';
import { createFakeBilling, FAKE_PROOF } from './createFakeBilling.js';
import { buildMachineRow, createFakeMarketplace } from './createFakeMarketplace.js';
import { createFakeNotificationServer } from './createFakeNotificationServer.js';
import { createFakePushGateway, FAKE_PUSH_TOKEN } from './createFakePushGateway.js';

const TOKEN = 'ab'.repeat(32);
const REQUEST = {
  apiKey: 'key',
  pushToken: FAKE_PUSH_TOKEN,
  platform: 'ios',
  alertSettings: DEFAULT_ALERT_SETTINGS,
  proofOfPurchase: FAKE_PROOF,
};

async function createRegisteredServer() {
  const pushGateway = createFakePushGateway();
  const clock = { now: () => new Date('2027-03-17T12:00:00Z') };
  const marketplace = createFakeMarketplace({ clock });
  const machines = [buildMachineRow({ id: 1 }), buildMachineRow({ id: 2 })];
  marketplace.addAccount({ apiKey: REQUEST.apiKey, machines });
  const billing = createFakeBilling({ clock });
  billing.grantPremium();
  const server = createFakeNotificationServer({ clock, pushGateway, marketplace, billing });
  await server.putRegistration(TOKEN, REQUEST);
  return server;
}

test('an unreachable server rejects and keeps the registration', async () => {
  const server = await createRegisteredServer();
  server.setUnreachable();
  await expect(server.deleteRegistration(TOKEN)).rejects.toBeInstanceOf(NotificationServerError);
  expect(server.getStoredRegistration()).toEqual(REQUEST);
});

test('a new event does not shift the next page', async () => {
  const server = await createRegisteredServer();
  const event = { kind: 'stopped', machineId: '1', occurredAt: '2027-03-16T00:00:00.000Z' };
  server.addEvents([event, event, event]);
  const firstPage = await server.getEvents(TOKEN, { limit: 2 });
  server.addEvents([event]);
  const secondPage = await server.getEvents(TOKEN, { limit: 2, cursor: firstPage.nextCursor });
  expect(firstPage.events.map(({ id }) => id)).toEqual(['3', '2']);
  expect(secondPage).toMatchObject({ events: [{ id: '1' }], nextCursor: null });
});

test('uptime covers only the requested month and machine', async () => {
  const server = await createRegisteredServer();
  const days = ['2027-02-28', '2027-03-01'].map((date) => ({
    date,
    onlineSamples: 1,
    totalSamples: 2,
  }));
  server.setUptime('1', days);
  server.setUptime('2', days);
  const { machines } = await server.getUptime(TOKEN, { month: '2027-03', machineId: '2' });
  expect(machines).toMatchObject([{ machineId: '2', days: [{ date: '2027-03-01' }] }]);
});
