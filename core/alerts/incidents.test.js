import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '../time.js';
import {
  createMute,
  evaluateReports,
  getTimestamp,
  listAlertKinds,
  OFFLINE,
  ONLINE,
  repeatReport,
} from './testSupport.js';

const ERROR = { errorText: 'Xid 79' };
const CONDITIONS = [
  ['offline', OFFLINE, 'offline'],
  ['temperature', { maxTempC: 90 }, 'tempEnabled'],
  ['error', ERROR, 'health'],
];

for (const [kind, report, toggle] of CONDITIONS) {
  describe(kind, () => {
    const startInMute = [ONLINE, { ...report, atMs: 58 * MINUTE_MS }, report];

    test('is pushed once, when the mute in which it started ends', () => {
      const reports = [...startInMute, ...repeatReport(report, 5 * MINUTE_MS)];

      const { messages } = evaluateReports(reports, createMute(HOUR_MS));

      assert.deepEqual(
        messages.map(({ data, atMs }) => [data.kind, atMs]),
        [[kind, HOUR_MS]],
      );
    });

    test('is not replayed if it ended during the mute', () => {
      assert.deepEqual(
        listAlertKinds([...startInMute, ONLINE, { atMs: HOUR_MS }], createMute(HOUR_MS)),
        [],
      );
    });

    test('is pushed again, once, if it outlasts a mute that began after its push', () => {
      const muted = { ...report, settings: createMute(HOUR_MS) };
      const reports = [ONLINE, report, report, muted, { ...report, atMs: HOUR_MS }, report];

      assert.deepEqual(listAlertKinds(reports), [kind, kind]);
    });

    test('is pushed when its toggle is turned on', () => {
      const reports = [ONLINE, report, report, { ...report, settings: { [toggle]: true } }];

      assert.deepEqual(listAlertKinds(reports, { [toggle]: false }), [kind]);
    });
  });
}

test('a renter report that was pushed is not repeated when a mute ends', () => {
  const reports = [{ reportCount: 0 }, { reportCount: 1 }, { settings: createMute(null) }, ONLINE];

  assert.deepEqual(listAlertKinds(reports), ['reported']);
});

test('a recovery during a mute is pushed afterwards with its own time, if the outage was pushed', () => {
  const reports = [
    ONLINE,
    OFFLINE,
    OFFLINE,
    { atMs: HOUR_MS, settings: createMute(null) },
    ONLINE,
    ONLINE,
  ];

  const { alerts } = evaluateReports(reports);

  assert.deepEqual(
    alerts.slice(1).map(({ kind, occurredAt }) => [kind, occurredAt]),
    [['online', getTimestamp(HOUR_MS)]],
  );
});

test('a pending recovery is not pushed while the machine is reported offline again', () => {
  const reports = [ONLINE, OFFLINE, OFFLINE, { settings: createMute(null) }, OFFLINE, OFFLINE];

  assert.deepEqual(listAlertKinds(reports), ['offline', 'offline']);
});

describe('flapping', () => {
  const OUTAGE = [OFFLINE, OFFLINE, ONLINE, ONLINE];
  const repeatCycle = (cycle, count) => [ONLINE, ...Array(count).fill(cycle).flat()];
  const THREE_OUTAGES = ['offline', 'online', 'offline', 'online', 'offline', 'online'];

  test('offline and online every minute for 8 hours sends 7 pushes', () => {
    assert.deepEqual(listAlertKinds(repeatCycle(OUTAGE, 240)), [...THREE_OUTAGES, 'flapping']);
  });

  test('a fourth start more than an hour after the first is not flapping', () => {
    const cycle = [OFFLINE, OFFLINE, ...repeatReport(ONLINE, 19 * MINUTE_MS)];

    assert.deepEqual(listAlertKinds(repeatCycle(cycle, 4)), [
      ...THREE_OUTAGES,
      'offline',
      'online',
    ]);
  });

  for (const [kind, report, delayMinutes] of [
    ['online', ONLINE, 9],
    ['offline', OFFLINE, 10],
  ]) {
    test(`${kind} is pushed once it has been steady for 10 minutes`, () => {
      const flapping = repeatCycle(OUTAGE, 5);
      const justBefore = [...flapping, ...repeatReport(report, delayMinutes * MINUTE_MS)];

      assert.equal(listAlertKinds(justBefore).at(-1), 'flapping');
      assert.deepEqual(listAlertKinds([...justBefore, report, report]).slice(6), [
        'flapping',
        kind,
      ]);
    });
  }

  test('a health condition that settles as ended sends cleared', () => {
    const reports = [...repeatCycle([ERROR, ONLINE], 5), ...repeatReport(ONLINE, HOUR_MS)];

    assert.deepEqual(listAlertKinds(reports), ['error', 'error', 'error', 'flapping', 'cleared']);
  });

  test('other kinds still alert', () => {
    assert.equal(listAlertKinds([...repeatCycle(OUTAGE, 5), ERROR]).at(-1), 'error');
  });

  test("uses its condition's toggle", () => {
    assert.deepEqual(listAlertKinds(repeatCycle([ERROR, ONLINE], 5), { health: false }), []);
  });

  test('sends nothing during maintenance', () => {
    const maintenanceWindows = [{ startsAt: getTimestamp(0), endsAt: getTimestamp(HOUR_MS) }];
    const reports = repeatCycle(OUTAGE, 5).map((report) => ({ ...report, maintenanceWindows }));

    assert.deepEqual(listAlertKinds(reports), []);
  });

  test('marks the events from the fourth start on', () => {
    const { events } = evaluateReports(repeatCycle(OUTAGE, 4));

    assert.deepEqual(
      events
        .slice(5)
        .map(({ kind, details }) => [kind, details.isFlapping ?? details.conditionKind]),
      [
        ['online', undefined],
        ['offline', true],
        ['flapping', 'offline'],
        ['online', true],
      ],
    );
  });
});
