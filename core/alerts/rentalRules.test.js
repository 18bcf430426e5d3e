import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ABSENT, evaluateReports, getTimestamp, listAlertKinds, OFFLINE } from './testSupport.js';

const createReports = (...occupancies) => occupancies.map((occupancy) => ({ occupancy }));

const CASES = [
  ['the first report of a rented machine sends nothing', ['DDDD'], []],
  ['the first report of a stopped machine sends nothing', ['xxxx'], []],
  ['a rental on a free machine sends rented', ['xxxx', 'Dxxx'], ['rented']],
  ['a rental on a partly rented machine sends rented once', ['DDxx', 'DDDx', 'DDDx'], ['rented']],
  ['one rental ending as another starts sends rented', ['Dxxx', 'xDxx'], ['rented']],
  ['a change of rental type sends nothing', ['Ixxx', 'Dxxx'], []],
  ['the end of one of several rentals sends nothing without `rentalEnded`', ['DDxx', 'Dxxx'], []],
  ['the end of the last rental sends stopped once', ['Dxxx', 'xxxx', 'xxxx'], ['stopped']],
  ['a slot that was never known sends nothing when rented', ['D?xx', 'DDxx'], []],
  ['an unknown report between two rented ones sends nothing', ['DDxx', '????', 'DDxx'], []],
  ['a rental is found across an unknown report', ['Dxxx', '????', 'DDxx'], ['rented']],
  ['a stop is found across an unknown report', ['Dxxx', '????', 'xxxx'], ['stopped']],
  ['a rental is found across a report without slots', ['Dxxx', '', 'DDxx'], ['rented']],
  ['a lost GPU that renumbers a rental is not a new rental', ['xDxx', 'Dxx'], ['gpu_missing']],
  ['a rental is found when a GPU is added at the same time', ['Dxx', 'DDxx'], ['rented']],
];

for (const [name, occupancies, expectedKinds] of CASES) {
  test(name, () => assert.deepEqual(listAlertKinds(createReports(...occupancies)), expectedKinds));
}

test('a rented alert has the machine, the time, the counts and the rental type', () => {
  const { alerts } = evaluateReports(createReports('Dxxx', 'DRRx'));

  assert.deepEqual(alerts, [
    {
      kind: 'rented',
      machineId: '1',
      machineName: 'rig-1',
      occurredAt: getTimestamp(30_000),
      details: { addedGpuCount: 2, rentedGpuCount: 3, gpuCount: 4, rentalType: 'reserved' },
    },
  ]);
});

test('rentals of different types have no rental type', () => {
  const { alerts } = evaluateReports(createReports('xxxx', 'DIxx'));

  assert.equal(alerts[0].details.rentalType, null);
});

test('the occupancy of an offline report is ignored', () => {
  const reports = [{ occupancy: 'DDxx' }, { ...OFFLINE, occupancy: 'xxxx' }, { occupancy: 'DDxx' }];

  assert.deepEqual(listAlertKinds(reports), []);
});

test('a rental that ended during an outage sends stopped on return', () => {
  const reports = [{ occupancy: 'Dxxx' }, OFFLINE, OFFLINE, { occupancy: 'xxxx' }];

  assert.deepEqual(listAlertKinds(reports), ['offline', 'online', 'stopped']);
});

test('a rental that started while the machine was absent sends rented on return', () => {
  const reports = [{ occupancy: 'Dxxx' }, ABSENT, { occupancy: 'DDxx' }];

  assert.deepEqual(listAlertKinds(reports), ['rented']);
});

for (const [name, occupancies, expectedKinds] of [
  ['fewer rented GPUs send rental_ended once', ['DDDD', 'Dxxx', 'Dxxx'], ['rental_ended']],
  ['the last rental sends stopped and not rental_ended', ['DDxx', 'xxxx'], ['stopped']],
  ['a replaced rental does not send rental_ended', ['Dxxx', 'xDxx'], ['rented']],
  ['a lost GPU does not send rental_ended', ['DDDD', 'DDD'], ['gpu_missing']],
  ['an unknown slot does not send rental_ended', ['DDxx', 'D?xx'], []],
]) {
  test(name, () => {
    assert.deepEqual(
      listAlertKinds(createReports(...occupancies), { rentalEnded: true }),
      expectedKinds,
    );
  });
}

test('rental_ended has the freed, rented and total GPU counts', () => {
  const [{ details }] = evaluateReports(createReports('DDDDDDDD', 'Dxxxxxxx')).events;

  assert.deepEqual(details, { endedGpuCount: 7, rentedGpuCount: 1, gpuCount: 8 });
});
