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
  ['idle', { freeGpuCount: 2 }, 'is idle', 'No GPU was rented for 6 h'],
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
