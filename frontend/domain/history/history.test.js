import { DAY_MS, HOUR_MS } from '@rackyield/core';
import { listOutages, listPriceChanges } from './historyChanges';
import { getAxisLabels, summarizeSeries } from './historySeries';
import { getRentedShareByPrice } from './rentedShareByPrice';

const ONLINE = {
  totalSamples: 12,
  onlineSamples: 12,
  rentedGpuCount: 4,
  gpuCount: 4,
  pricePerHour: 0.38,
};
const OFFLINE = { ...ONLINE, onlineSamples: 0, rentedGpuCount: null, gpuCount: null };
const GAP = {};

function buildHistory(points, stepMs = HOUR_MS) {
  const series = Object.keys(ONLINE).map((name) => [
    name,
    points.map((point) => point[name] ?? null),
  ]);
  const axis = { startsAt: '2027-01-10T00:00:00.000Z', stepMs, pointCount: points.length };
  return { ...axis, series: Object.fromEntries(series) };
}

const repeatPoint = (count, overrides) => Array(count).fill({ ...ONLINE, ...overrides });

describe('listOutages', () => {
  test('an outage lasts as long as its offline samples', () => {
    const points = [
      ONLINE,
      { ...ONLINE, onlineSamples: 6 },
      OFFLINE,
      { ...ONLINE, rentedGpuCount: 1 },
    ];

    expect(listOutages(buildHistory(points))).toEqual([
      {
        kind: 'outage',
        startIndex: 1,
        endIndex: 3,
        title: 'Offline for about 1 h 30 min',
        detail: '4 GPUs were rented, 1 afterwards',
      },
    ]);
  });

  test('a gap is no outage', () => {
    expect(listOutages(buildHistory([ONLINE, GAP, ONLINE]))).toEqual([]);
  });

  test('a gap separates two outages', () => {
    expect(listOutages(buildHistory([OFFLINE, GAP, OFFLINE]))).toHaveLength(2);
  });

  test.each([
    ['the start of the axis', [OFFLINE, OFFLINE, ONLINE]],
    ['the end of the axis', [ONLINE, OFFLINE, OFFLINE]],
    ['a gap', [ONLINE, OFFLINE, OFFLINE, GAP, ONLINE]],
  ])('the duration is a lower bound when the outage reaches %s', (boundary, points) => {
    expect(listOutages(buildHistory(points))[0].title).toBe('Offline for at least 2 h');
  });

  test.each([
    [HOUR_MS, 3, 'In total, over 3 hours'],
    [DAY_MS, 2, 'In total, over 2 days'],
  ])('downtime in consecutive intervals of %i ms is a total', (stepMs, count, expectedDetail) => {
    const points = [ONLINE, ...repeatPoint(count, { onlineSamples: 11 }), ONLINE];

    expect(listOutages(buildHistory(points, stepMs))[0].detail).toBe(expectedDetail);
  });

  test('a rental that ended earlier in the hour is not stated as lost', () => {
    const points = [ONLINE, { ...ONLINE, onlineSamples: 10, rentedGpuCount: 0.4 }, OFFLINE, ONLINE];

    expect(listOutages(buildHistory(points))[0].detail).toBeNull();
  });

  test('a daily mean is not stated as the rentals before an outage', () => {
    expect(listOutages(buildHistory([ONLINE, OFFLINE], DAY_MS))[0].detail).toBeNull();
  });
});

describe('listPriceChanges', () => {
  test('a change across a gap is listed where the new price is first known', () => {
    const history = buildHistory([ONLINE, GAP, { ...ONLINE, pricePerHour: 0.385 }]);

    expect(listPriceChanges(history)).toMatchObject([{ startIndex: 2, detail: '$0.38 to $0.385' }]);
  });

  test('the same price after a gap is no change', () => {
    expect(listPriceChanges(buildHistory([ONLINE, GAP, ONLINE]))).toEqual([]);
  });
});

describe('getRentedShareByPrice', () => {
  test('gives the share rented and the price times that share', () => {
    const points = [...repeatPoint(24), ...repeatPoint(24, { rentedGpuCount: 2 })];

    expect(getRentedShareByPrice(buildHistory(points))).toEqual([
      { price: 0.38, dayCount: 2, rentedShare: 0.75, earningsPerGpuHour: '0.285' },
    ]);
  });

  test('omits a price that was held for 47 hours', () => {
    expect(getRentedShareByPrice(buildHistory(repeatPoint(47)))).toEqual([]);
  });

  test('an outage does not lower the share', () => {
    const points = [...repeatPoint(48), ...repeatPoint(48, OFFLINE)];

    expect(getRentedShareByPrice(buildHistory(points))[0].rentedShare).toBe(1);
  });
});

test('the axis of an old response does not end at "Now"', () => {
  const history = buildHistory(repeatPoint(2), DAY_MS);

  expect(getAxisLabels(history, new Date('2027-01-12T00:00:00Z')).endLabel).toBe('Jan 11, 2027');
});

test('a summary gives the range and the latest known value', () => {
  expect(summarizeSeries([3, 1, 2, null], String)).toBe('from 1 to 3, latest 2');
});
