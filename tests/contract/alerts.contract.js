import assert from 'node:assert/strict';
import { MINUTE_MS } from '@rackyield/core';
import { ALERT_SETTINGS, API_KEY, describeBothServers, MACHINE_ID } from './describeBothServers.js';

const listKinds = (messages) => messages.map(({ data }) => data.kind);

async function startOutage({ marketplace, putRegistration, runPoll }, settings) {
  await putRegistration({ alertSettings: { ...ALERT_SETTINGS, ...settings } });
  marketplace.setOffline(API_KEY, MACHINE_ID, 15);
  await runPoll();
  await runPoll();
}

describeBothServers({
  async 'the key check is the baseline of the first poll'({
    marketplace,
    putRegistration,
    runPoll,
    listPushes,
  }) {
    await putRegistration();
    marketplace.rentGpu(API_KEY, MACHINE_ID);

    await runPoll();

    assert.deepEqual(listKinds(await listPushes()), ['rented']);
  },

  async 'a machine that is hot at registration is pushed once'({
    marketplace,
    putRegistration,
    runPoll,
    listPushes,
  }) {
    marketplace.setTemperature(API_KEY, MACHINE_ID, 82);
    await putRegistration();

    await putRegistration();
    await runPoll();

    assert.deepEqual(listKinds(await listPushes()), ['temperature']);
  },

  async 'an outage push is urgent and has the nickname and the machine id'(context) {
    await startOutage(context, { nicknames: { [MACHINE_ID]: 'Garage' } });

    const [{ title, isUrgent, data }] = await context.listPushes();

    assert.deepEqual(
      [title, isUrgent, data.machineIds],
      ['Garage went offline', true, [MACHINE_ID]],
    );
  },

  async 'reminders repeat until the outage is acknowledged'(context) {
    const { client, token, runPoll, listPushes } = context;
    await startOutage(context, { reminderMinutes: 5 });
    await listPushes();
    await runPoll(5 * MINUTE_MS);

    await client.acknowledgeIncidents(token, { machineIds: [MACHINE_ID] });
    await runPoll(5 * MINUTE_MS);

    assert.deepEqual(listKinds(await listPushes()), ['offline', 'test', 'offline']);
  },

  async 'an open outage is listed with its acknowledgement'(context) {
    const { client, token } = context;
    await startOutage(context);

    await client.acknowledgeIncidents(token, { machineIds: [MACHINE_ID, '999'] });

    assert.deepEqual(await client.getProblems(token), {
      checkedAt: '2027-03-10T12:01:00.000Z',
      checkedSince: '2027-03-10T12:00:00.000Z',
      problems: [],
      outages: [
        {
          machineId: MACHINE_ID,
          machineName: 'rig',
          kind: 'offline',
          since: '2027-03-10T11:59:45.000Z',
          absentSince: null,
          acknowledgedAt: '2027-03-10T12:01:00.000Z',
        },
      ],
    });
  },

  async 'events are paged newest first'(context) {
    const { client, token, marketplace, runPoll } = context;
    await startOutage(context);
    marketplace.setOnline(API_KEY, MACHINE_ID);
    await runPoll();

    const first = await client.getEvents(token, { limit: 1 });
    const second = await client.getEvents(token, { limit: 1, cursor: first.nextCursor });

    assert.deepEqual(
      [first.events[0].kind, second.events[0].kind, second.nextCursor],
      ['online', 'offline', null],
    );
  },
});
