import { MINUTE_MS } from '@rackyield/core';
import { press } from '../support/app/driver';
import { getEventTitles, launchRegistered } from '../support/app/monitoring';

function buildEvent(kind, ageMinutes, details = {}) {
  const occurredAt = new Date(Date.now() - ageMinutes * MINUTE_MS).toISOString();
  return { kind, machineId: '1', machineName: 'rig-a', occurredAt, details };
}

async function launchAfterFlapping(changeCount) {
  const { notificationServer } = await launchRegistered();
  const changes = Array.from({ length: changeCount }, (_, index) =>
    index % 2 === 0
      ? buildEvent('online', index, { isFlapping: true, outageDurationMs: MINUTE_MS })
      : buildEvent('offline', index, { isFlapping: true }),
  );
  notificationServer.addEvents([
    ...changes,
    buildEvent('flapping', changeCount, { conditionKind: 'offline' }),
    buildEvent('stopped', changeCount + 1),
  ]);
  await press('Activity', 'radio');
}

test('one press reaches the event before a run that fills several pages', async () => {
  await launchAfterFlapping(240);
  expect(getEventTitles()).toEqual(['rig-a is unstable']);

  await press('Show older activity');

  expect(getEventTitles()).toEqual(['rig-a is unstable', 'rig-a stopped']);
});
