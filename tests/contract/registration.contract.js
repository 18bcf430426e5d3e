import assert from 'node:assert/strict';
import { TEST_KEYS } from '../../dev/fakes/testKeys.js';
import {
  ALERT_SETTINGS,
  API_KEY,
  createToken,
  describeBothServers,
  MACHINE_ID,
  MONTH,
} from './describeBothServers.js';

const INVALID_REQUEST = { code: 'invalid_request', status: 400 };

describeBothServers({
  async 'a registration is read back with its settings and status'({
    client,
    token,
    putRegistration,
  }) {
    const alertSettings = {
      ...ALERT_SETTINGS,
      reminderMinutes: 15,
      rentalEnded: true,
      timeZone: 'GMT+05:30',
      nicknames: { [MACHINE_ID]: 'Garage' },
      sites: [{ id: 'oslo', name: 'Oslo', machineIds: [MACHINE_ID] }],
    };

    await putRegistration({ alertSettings });

    assert.deepEqual(await client.getRegistration(token), {
      alertSettings,
      serverTime: '2027-03-10T12:00:00.000Z',
      lastSuccessfulPollAt: '2027-03-10T12:00:00.000Z',
      pollingError: null,
      deliveryError: null,
    });
  },

  async 'another installation is not registered'({ client, putRegistration }) {
    await putRegistration();

    assert.equal(await client.getRegistration(createToken()), null);
    for (const [methodName, argument] of [
      ['getEvents', {}],
      ['getProblems'],
      ['getUptime', { month: MONTH }],
      ['sendTestAlert'],
      ['checkSubscription'],
      ['acknowledgeIncidents', { machineIds: [MACHINE_ID] }],
    ]) {
      await assert.rejects(client[methodName](createToken(), argument), { code: 'not_registered' });
    }
  },

  async 'a malformed installation token is refused'({ client }) {
    await assert.rejects(client.getRegistration('token'), { code: 'unauthenticated', status: 401 });
  },

  async 'invalid settings are refused'({ putRegistration }) {
    for (const changes of [
      { tempThresholdC: 96 },
      { offline: undefined },
      { unknownSetting: true },
      { reminderMinutes: 10 },
      { reminderMinutes: null },
      { timeZone: 'Mars/Olympus' },
      { nicknames: { [MACHINE_ID]: 'x'.repeat(41) } },
      { nicknames: { [MACHINE_ID]: 'a\0b' } },
      { nicknames: { rig: 'Garage' } },
      { mutes: [{ machineId: MACHINE_ID, until: 'tomorrow' }] },
      { sites: [{ id: 'oslo', name: 'Oslo', machineIds: [], currency: 'NOK' }] },
    ]) {
      const alertSettings = { ...ALERT_SETTINGS, ...changes };
      await assert.rejects(
        putRegistration({ alertSettings }),
        INVALID_REQUEST,
        JSON.stringify(changes),
      );
    }
  },

  async 'an invalid query is refused'({ client, token, putRegistration }) {
    await putRegistration();

    await assert.rejects(client.getEvents(token, { limit: 201 }), INVALID_REQUEST);
    await assert.rejects(client.getUptime(token, { month: '2027-13' }), INVALID_REQUEST);
    await assert.rejects(client.getHistory(token, {}), INVALID_REQUEST);
  },

  async 'a key that cannot list machines is refused with the reason'({
    marketplace,
    putRegistration,
  }) {
    marketplace.revokeKey(API_KEY);
    marketplace.setPermissions(TEST_KEYS.fleet, ['billing_read']);
    marketplace.addAccount({ apiKey: 'two-factor', requiresTwoFactor: true });

    for (const [apiKey, code] of [
      [API_KEY, 'key_rejected'],
      ['unknown', 'key_rejected'],
      [TEST_KEYS.fleet, 'key_missing_permission'],
      ['two-factor', 'key_two_factor_required'],
    ]) {
      await assert.rejects(putRegistration({ apiKey }), { code, status: 422 });
    }
  },

  async 'a lapsed subscription is refused'({ billing, putRegistration }) {
    billing.lapse();

    await assert.rejects(putRegistration(), { code: 'subscription_inactive', status: 403 });
  },

  async 'while the store is down, only an existing registration can be saved'({
    billing,
    putRegistration,
  }) {
    await putRegistration();
    billing.setStoreAvailable(false);

    await putRegistration();

    await assert.rejects(putRegistration({}, createToken()), { code: 'store_unavailable' });
  },

  async 'a downgrade that the store contradicts keeps the registration'({
    client,
    token,
    putRegistration,
  }) {
    await putRegistration();

    assert.deepEqual(await client.checkSubscription(token), { isEntitled: true });
    assert.notEqual(await client.getRegistration(token), null);
  },

  async 'a downgrade that the store cannot confirm keeps the registration'(context) {
    const { client, token, billing, putRegistration } = context;
    await putRegistration();
    billing.setStoreAvailable(false);

    await assert.rejects(client.checkSubscription(token), { code: 'store_unavailable' });
    assert.notEqual(await client.getRegistration(token), null);
  },
});
