import assert from 'node:assert/strict';
import { test } from 'node:test';
import { comparePushes } from './comparePushes.js';
import { changeMachine, createFleet } from './fleets.js';

const RENTAL = { rentedSlots: [true, true] };
const RENTAL_END = { rentedSlots: [true, false] };
const OFFLINE = { isOffline: true };
const ONLINE = { isOffline: false };
const MUTE = { machineId: '1000', until: new Date(15_000).toISOString() };

const createPush = (title, collapseId = title) => ({ title, collapseId, body: '' });
const RENTAL_PUSH = createPush('rig-1000-1 rented');
const OFFLINE_PUSH = createPush('rig-1000-2 went offline');
const ONLINE_PUSH = createPush('rig-1000-3 is back online');

// Each change gives the next revision of the first machines, and a report 10 s after the last.
function listMismatches(changes, deliveries, mutes) {
  const reports = [{ fleet: createFleet(1), requestedAtMs: 0, isInDoubt: false }];
  for (const { isInDoubt = false, machineCount = 1, ...change } of changes) {
    const { fleet, requestedAtMs } = reports.at(-1);
    const nextFleet = fleet.map((machine, index) =>
      index < machineCount ? changeMachine(machine, change) : machine,
    );
    reports.push({ fleet: nextFleet, requestedAtMs: requestedAtMs + 10_000, isInDoubt });
  }
  return Object.entries(comparePushes(reports, deliveries, mutes))
    .filter(([name, items]) => name !== 'expected' && items.length > 0)
    .map(([name]) => name);
}

const IN_DOUBT_RENTAL = { ...RENTAL, isInDoubt: true };
const OUTAGE = [OFFLINE, OFFLINE, ONLINE];
const OUTAGE_OF_BOTH = OUTAGE.map((change) => ({ ...change, machineCount: 2 }));

for (const [description, changes, deliveries, expectedNames, mutes] of [
  ['an undelivered rental is lost', [RENTAL, RENTAL_END], [], ['lost']],
  ['a push that no report explains is false', [{}], [RENTAL_PUSH], ['false']],
  ['a push of an unknown kind is false', [], [createPush('Alerts have stopped')], ['false']],
  ['a repeat with the same collapse id is allowed', [RENTAL], [RENTAL_PUSH, RENTAL_PUSH], []],
  [
    'a repeat with another collapse id is a duplicate',
    [RENTAL],
    [RENTAL_PUSH, { ...RENTAL_PUSH, collapseId: 'other' }],
    ['duplicate'],
  ],
  [
    'a change that only an in-doubt report shows is optional',
    [IN_DOUBT_RENTAL, RENTAL_END],
    [],
    [],
  ],
  ['an in-doubt change that a later report shows is required', [IN_DOUBT_RENTAL, {}], [], ['lost']],
  ['an outage pushed on its first report is false', [{}, OFFLINE], [OFFLINE_PUSH], ['false']],
  ['an outage and its recovery pass', OUTAGE, [OFFLINE_PUSH, ONLINE_PUSH], []],
  ['a recovery supersedes its outage', OUTAGE, [ONLINE_PUSH], []],
  [
    'a recovery that a push only counts supersedes its outage',
    OUTAGE_OF_BOTH,
    [createPush('2 machines are back online')],
    [],
  ],
  ['an outage that is never pushed is lost', OUTAGE, [], ['lost']],
  [
    'an outage without its recovery is a wrong last state',
    OUTAGE,
    [OFFLINE_PUSH],
    ['wrongLastState'],
  ],
  [
    'an outage after its recovery is out of order',
    OUTAGE,
    [ONLINE_PUSH, OFFLINE_PUSH],
    ['outOfOrder', 'wrongLastState'],
  ],
  [
    'an unknown status that never ends is a wrong last state',
    [],
    [createPush('Machine status is unknown')],
    ['wrongLastState'],
  ],
  ['a push during a mute is false', [RENTAL, RENTAL_END], [RENTAL_PUSH], ['false'], [MUTE]],
  ['a rental during a mute is not required later', [RENTAL, {}, {}], [], [], [MUTE]],
  [
    'a condition that outlasts its mute is required',
    [{ hasError: true }, {}],
    [],
    ['lost'],
    [MUTE],
  ],
]) {
  test(description, () => {
    assert.deepEqual(listMismatches(changes, deliveries, mutes), expectedNames);
  });
}
