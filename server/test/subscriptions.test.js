import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@rackyield/core';
import { checkDueSubscriptions } from '../src/subscriptions/checkDueSubscriptions.js';
import { createAppStoreVerifier } from '../src/subscriptions/stores/createAppStoreVerifier.js';
import { createPlayStoreVerifier } from '../src/subscriptions/stores/createPlayStoreVerifier.js';
import { APP_STORE_STATUS, startAppStoreServer } from './providers/startAppStoreServer.js';
import { startPlayStoreServer } from './providers/startPlayStoreServer.js';
import { setUpTestServer } from './support/setUpTestServer.js';
import { createDeferred, waitUntil } from './support/waitUntil.js';

const server = setUpTestServer();

const SUBSCRIPTION_ID = '2000000001';
const OUTAGE_RESPONSE = { status: 503, body: 'Unavailable' };
const getTimeIn = (offsetMs) => new Date(server.clock.now().getTime() + offsetMs);

// Each state is the store's description of a subscription whose current period ends at `end`.
const STORES = [
  {
    name: 'app_store',
    startStore: startAppStoreServer,
    createVerifier: createAppStoreVerifier,
    forgedProof: {
      store: 'app_store',
      signedTransaction: 'e30.e30.c2ln',
      environment: 'Production',
    },
    states: {
      active: (end) => ({ expiresAt: end }),
      cancelled: (end) => ({ expiresAt: end, willRenew: false }),
      grace: (end) => ({
        expiresAt: getTimeIn(0),
        status: APP_STORE_STATUS.gracePeriod,
        gracePeriodExpiresAt: end,
      }),
      refunded: (end) => ({ expiresAt: end, status: APP_STORE_STATUS.revoked }),
      expired: (end) => ({ expiresAt: end, status: APP_STORE_STATUS.expired }),
    },
  },
  {
    name: 'play_store',
    startStore: startPlayStoreServer,
    createVerifier: createPlayStoreVerifier,
    forgedProof: { store: 'play_store', purchaseToken: 'guessed' },
    states: {
      active: (end) => ({ expiresAt: end }),
      cancelled: (end) => ({ expiresAt: end, state: 'CANCELED' }),
      grace: (end) => ({ expiresAt: end, state: 'IN_GRACE_PERIOD' }),
      refunded: () => ({ expiresAt: getTimeIn(0), state: 'EXPIRED' }),
      expired: (end) => ({ expiresAt: end, state: 'EXPIRED' }),
    },
  },
];

async function checkAfter(elapsedMs) {
  server.advanceClock(elapsedMs);
  await checkDueSubscriptions(server.services);
  await server.pushWorker.deliverDuePushes();
}

async function assertRegistered() {
  assert.equal(await server.countRows('registration'), 1);
  assert.deepEqual(server.pushes, []);
}

async function assertDropped(expectedKind) {
  assert.equal(await server.countRows('marketplace_key'), 0);
  assert.deepEqual(server.listPushKinds(), [expectedKind]);
}

for (const { name, startStore, createVerifier, forgedProof, states } of STORES) {
  async function startSubscription(remainingMs) {
    const store = await startStore({ clock: server.clock });
    server.addCleanup(store.close);
    server.dependencies.subscriptionVerifiers[name] = createVerifier(store.verifierOptions);
    const setState = (state, offsetMs) =>
      store.setSubscription(SUBSCRIPTION_ID, states[state](getTimeIn(offsetMs)));
    const host = server.createHost({ proofOfPurchase: await setState('active', remainingMs) });
    return { store, setState, host };
  }

  async function registerSubscription(remainingMs) {
    const subscription = await startSubscription(remainingMs);
    await subscription.host.putRegistration().expect(200);
    return subscription;
  }

  describe(name, () => {
    test('a forged proof is refused before the marketplace is asked', async () => {
      const { host } = await startSubscription(DAY_MS);

      const { status, body } = await host.putRegistration({ proofOfPurchase: forgedProof });

      assert.deepEqual([status, body.code], [403, 'proof_invalid']);
      assert.deepEqual(server.marketplace.requests, []);
    });

    test('the proof of an ended subscription is refused', async () => {
      const { host, setState } = await startSubscription(DAY_MS);
      await setState('expired', 0);

      const { status, body } = await host.putRegistration();

      assert.deepEqual([status, body.code], [403, 'subscription_inactive']);
    });

    test('a first registration is refused during a store outage', async () => {
      const { host, store } = await startSubscription(DAY_MS);
      store.setOutage(OUTAGE_RESPONSE);

      const { status, body } = await host.putRegistration();

      assert.deepEqual([status, body.code], [503, 'store_unavailable']);
    });

    for (const state of ['active', 'grace', 'cancelled']) {
      test(`alerts continue past the known expiry while the store says ${state}`, async () => {
        const { setState } = await registerSubscription(HOUR_MS);
        await setState(state, 10 * DAY_MS);

        await checkAfter(HOUR_MS);

        await assertRegistered();
      });
    }

    test('the store is not asked before the expiry', async () => {
      const { store } = await registerSubscription(HOUR_MS);

      await checkAfter(HOUR_MS - 1);

      assert.equal(store.requests.length, 1);
    });

    test('a lapse drops the registration at the expiry, with a last push', async () => {
      const { setState } = await registerSubscription(HOUR_MS);
      await setState('expired', HOUR_MS);

      await checkAfter(HOUR_MS);

      await assertDropped('subscription_lapsed');
    });

    test('a refund drops the registration at the daily check', async () => {
      const { setState } = await registerSubscription(30 * DAY_MS);
      await setState('refunded', 30 * DAY_MS);

      await checkAfter(DAY_MS);

      await assertDropped('subscription_lapsed');
    });

    async function checkWithWrongProductId() {
      const { store } = await registerSubscription(30 * DAY_MS);
      server.dependencies.subscriptionVerifiers[name] = createVerifier({
        ...store.verifierOptions,
        productId: 'wrong',
      });
      await checkAfter(DAY_MS);
    }

    test('a wrong productId keeps the registration', async () => {
      await checkWithWrongProductId();

      await assertRegistered();
    });

    test('72 hours of a wrong productId drop the registration as unverified', async () => {
      await checkWithWrongProductId();

      await checkAfter(72 * HOUR_MS);

      await assertDropped('subscription_unverified');
    });

    async function startOutage() {
      const subscription = await registerSubscription(HOUR_MS);
      subscription.store.setOutage(OUTAGE_RESPONSE);
      await checkAfter(HOUR_MS);
      return subscription;
    }

    test('alerts continue for just under 72 hours of a store outage', async () => {
      await startOutage();

      await checkAfter(72 * HOUR_MS - 1);

      await assertRegistered();
    });

    test('72 hours of a store outage drop the registration, also if settings were saved', async () => {
      const { host } = await startOutage();
      await host.putRegistration().expect(200);

      await checkAfter(72 * HOUR_MS);

      await assertDropped('subscription_unverified');
    });

    test('an answer from the store restarts the 72 hours', async () => {
      const { store, setState } = await startOutage();
      await setState('active', 30 * DAY_MS);
      store.setOutage(null);
      await checkAfter(HOUR_MS);
      store.setOutage(OUTAGE_RESPONSE);

      await checkAfter(72 * HOUR_MS);

      await assertRegistered();
    });
  });
}

test("a new purchase that is saved during the old one's check is kept", async () => {
  const host = await server.registerHost();
  const answer = createDeferred();
  let isChecking = false;
  server.dependencies.subscriptionVerifiers.play_store.checkSubscription = () => {
    isChecking = true;
    return answer.promise;
  };
  const checkPromise = checkAfter(DAY_MS);
  await waitUntil(() => isChecking);

  await host.putRegistration().expect(200);
  answer.resolve({ status: 'not_entitled' });
  await checkPromise;

  await assertRegistered();
});

test('one run checks more subscriptions than fit in a batch', async () => {
  await Promise.all(Array.from({ length: 21 }, () => server.registerHost()));
  const { play_store: verifier } = server.dependencies.subscriptionVerifiers;
  verifier.checkSubscription = async () => ({ status: 'not_entitled' });

  await checkAfter(DAY_MS);

  assert.equal(await server.countRows('registration'), 0);
});
