import assert from 'node:assert/strict';
import { TEST_KEYS } from '../../dev/fakes/testKeys.js';
import {
  API_KEY,
  createToken,
  describeBothServers,
  MACHINE_ID,
  MONTH,
} from './describeBothServers.js';

const KEPT_HISTORY = { eventCount: 1, hasUptime: true, sampleCount: 1 };
const NO_HISTORY = { eventCount: 0, hasUptime: false, sampleCount: null };

async function registerWithHistory({ marketplace, putRegistration, runPoll }) {
  await putRegistration();
  marketplace.rentGpu(API_KEY, MACHINE_ID);
  await runPoll();
}

async function readHistory({ client, token }) {
  const { events } = await client.getEvents(token, { machineId: MACHINE_ID });
  const { machines } = await client.getUptime(token, { month: MONTH, machineId: MACHINE_ID });
  const { series } = await client.getHistory(token, { range: '24h', machineId: MACHINE_ID });
  return {
    eventCount: events.length,
    hasUptime: machines.length > 0,
    sampleCount: series.totalSamples.at(-1),
  };
}

describeBothServers({
  async 'a new key of the account shows the history of a deleted one'(context) {
    const { client, token, marketplace, putRegistration } = context;
    await registerWithHistory(context);
    await client.deleteRegistration(token, { keepHistory: true });
    marketplace.addKey(API_KEY, 'second-key');

    await putRegistration({ apiKey: 'second-key' });

    assert.deepEqual(await readHistory(context), KEPT_HISTORY);
  },

  async "another account's key hides the history without erasing it"(context) {
    await registerWithHistory(context);

    await context.putRegistration({ apiKey: TEST_KEYS.fleet });
    assert.deepEqual(await readHistory(context), NO_HISTORY);

    await context.putRegistration();
    assert.deepEqual(await readHistory(context), KEPT_HISTORY);
  },

  async 'a lapse ends the registration and leaves only the uptime readable'(context) {
    const { client, token, billing } = context;
    await registerWithHistory(context);
    billing.lapse();

    assert.deepEqual(await client.checkSubscription(token), { isEntitled: false });

    assert.equal(await client.getRegistration(token), null);
    assert.equal((await client.getUptime(token, { month: MONTH })).machines.length, 1);
    await assert.rejects(client.getHistory(token, { range: '24h' }), { code: 'not_registered' });
  },

  async 'a renewal after a lapse shows the history again'(context) {
    const { client, token, billing, putRegistration } = context;
    await registerWithHistory(context);
    billing.lapse();
    await client.checkSubscription(token);
    billing.grantPremium();

    await putRegistration();

    assert.deepEqual(await readHistory(context), KEPT_HISTORY);
  },

  async 'a new installation on the same phone takes over the history'(context) {
    const token = createToken();
    await registerWithHistory(context);

    await context.putRegistration({}, token);

    assert.equal(await context.client.getRegistration(context.token), null);
    assert.deepEqual(await readHistory({ ...context, token }), KEPT_HISTORY);
  },

  async 'a deletion erases the history, also one that was kept'(context) {
    const { client, token, putRegistration } = context;
    await registerWithHistory(context);
    await client.deleteRegistration(token, { keepHistory: true });

    await client.deleteRegistration(token);

    await putRegistration();
    assert.deepEqual(await readHistory(context), NO_HISTORY);
  },
});
