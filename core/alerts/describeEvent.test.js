import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '../time.js';
import { describeEvent } from './describeEvent.js';
import { getTimestamp } from './testSupport.js';

const createRental = (addedGpuCount, rentedGpuCount, rentalType) => ({
  addedGpuCount,
  rentedGpuCount,
  gpuCount: 4,
  rentalType,
});

const CASES = [
  ['rented', createRental(2, 3, 'on_demand'), 'rented', '2 more GPUs on demand, now 3/4'],
  ['rented', createRental(4, 4, 'reserved'), 'rented', '4 GPUs reserved, now 4/4'],
  ['rented', createRental(1, 1, null), 'rented', '1 GPU, now 1/4'],
  ['stopped', {}, 'stopped', 'Its last rental ended'],
  ['offline', { rentedGpuCount: 3 }, 'went offline', '3 GPUs were rented'],
  ['offline', { rentedGpuCount: 1 }, 'went offline', '1 GPU was rented'],
  ['offline', { rentedGpuCount: 0 }, 'went offline', 'No GPUs were rented'],
  ['offline', {}, 'went offline', 'The marketplace lost contact with it'],
  ['online', { outageDurationMs: 6 * MINUTE_MS }, 'is back online', 'It was offline for 6 min'],
  ['missing', {}, 'is missing', 'It is no longer reported by the marketplace'],
  ['temperature', { tempC: 82.99, tempThresholdC: 80 }, 'reached 83°C', 'Your limit is 80°C'],
  ['error', { errorText: 'Xid 79' }, 'reports an error', 'Xid 79'],
  ['deverified', {}, 'was deverified', 'Most renters will not see it in search'],
  ['gpu_missing', { gpuCount: 7, expectedGpuCount: 8 }, 'lost 1 GPU', 'It now reports 7 of 8'],
  [
    'low_disk',
    { diskFreeGb: 99.9, diskTotalGb: 1000 },
    'is low on disk space',
    '99 GB free of 1000 GB',
  ],
  [
    'listing_ending',
    { listingEndsAt: getTimestamp(7 * DAY_MS - MINUTE_MS) },
    'will be unlisted soon',
    'Listing ends in 7 days',
  ],
  [
    'listing_ending',
    { listingEndsAt: getTimestamp(DAY_MS + 90 * MINUTE_MS) },
    'will be unlisted soon',
    'Listing ends in 1 d 1 h',
  ],
  [
    'low_disk',
    { diskFreeGb: 1200, diskRentableGb: 3, diskTotalGb: 2000 },
    'is low on disk space',
    'Renters can get 3 GB of 2000 GB',
  ],
  ['idle', { freeGpuCount: 2 }, 'is idle', 'At least half free for 6 h'],
  [
    'idle',
    { freeGpuCount: 7, gpuCount: 8, minRentalGpuCount: 8 },
    'has 7 idle GPUs',
    'Its smallest rental is 8 GPUs',
  ],
  [
    'idle',
    { freeGpuCount: 8, gpuCount: 8, diskRentableGb: 3 },
    'is idle',
    'Renters can get 3 GB of disk',
  ],
  [
    'error',
    { errorText: 'Machine does not support VMs' },
    'reports a warning',
    'Machine does not support VMs',
  ],
  [
    'reported',
    { reportCount: 5, addedReportCount: 1 },
    'was reported by a renter',
    '1 new report, 5 in total',
  ],
  [
    'reported',
    { reportCount: 3, addedReportCount: 3 },
    'was reported by renters',
    '3 new reports, 3 in total',
  ],
  [
    'reliability_drop',
    { reliability: 0.88, highReliability: 0.997 },
    'fell to 88.0% reliability',
    'Its high of the last 7 days is 99.7%',
  ],
  [
    'rental_ended',
    { endedGpuCount: 7, rentedGpuCount: 1, gpuCount: 8 },
    'finished a rental',
    '7 GPUs freed, now 1/8',
  ],
  [
    'offline',
    { isReminder: true, outageDurationMs: 15 * MINUTE_MS },
    'is still offline',
    'No contact for 15 min',
  ],
  [
    'flapping',
    { conditionKind: 'offline' },
    'is unstable',
    'It was offline 4 times in an hour. You get one more alert when it settles',
  ],
  ['cleared', { conditionKind: 'temperature' }, 'is stable again', 'It is no longer too hot'],
];

for (const [kind, details, predicate, detail] of CASES) {
  test(`${kind} reads "rig-1 ${predicate}: ${detail}"`, () => {
    const event = {
      kind,
      machineId: '1',
      machineName: 'rig-1',
      occurredAt: getTimestamp(0),
      details,
    };

    assert.deepEqual(describeEvent(event), { title: `rig-1 ${predicate}`, detail });
  });
}

test('an unknown kind is described generically', () => {
  assert.deepEqual(describeEvent({ kind: 'fan_failure', machineName: 'rig-1', details: {} }), {
    title: 'rig-1',
    detail: 'Update Rackyield to see this event',
  });
});
