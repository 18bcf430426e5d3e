import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../time.js';
import { evaluateReports } from './testSupport.js';

const createReports = (...readings) => readings.map((maxTempC) => ({ maxTempC }));

// The threshold is 80 °C. The last value lists the readings that send an alert.
const CASES = [
  ['79 °C sends nothing', createReports(79), []],
  ['80 °C sends an alert, even in the first report', createReports(80), [80]],
  ['a higher reading within 30 minutes sends nothing', createReports(82, 83), [82]],
  ['a drop to 4 °C below the threshold does not re-arm', createReports(82, 76, 83), [82]],
  ['a drop to 5 °C below the threshold re-arms', createReports(82, 75, 83), [82, 83]],
  ['a missing reading sends nothing', createReports(null), []],
  ['a missing reading does not re-arm', createReports(82, null, 83), [82]],
  [
    'just under 30 minutes does not re-arm',
    [{ maxTempC: 82 }, { maxTempC: 83, atMs: 30 * MINUTE_MS - 1 }],
    [82],
  ],
  [
    '30 minutes re-arms, and the second alert disarms again',
    [{ maxTempC: 82 }, { maxTempC: 83, atMs: 30 * MINUTE_MS }, { maxTempC: 84 }],
    [82, 83],
  ],
  [
    'the quiet period starts only with a push',
    [{ maxTempC: 81, settings: { tempEnabled: false } }, { maxTempC: 99 }, { maxTempC: 98 }],
    [99],
  ],
  [
    'a reading below the threshold is not pushed when the toggle is turned on',
    [{ maxTempC: 81, settings: { tempEnabled: false } }, { maxTempC: 78 }],
    [],
  ],
  [
    'raising the threshold by enough re-arms for the new one',
    [
      { maxTempC: 82 },
      ...[82, 90].map((maxTempC) => ({ maxTempC, settings: { tempThresholdC: 90 } })),
    ],
    [82, 90],
  ],
];

for (const [name, reports, expectedReadings] of CASES) {
  test(name, () => {
    const readings = evaluateReports(reports).alerts.map(({ details }) => details.tempC);

    assert.deepEqual(readings, expectedReadings);
  });
}
