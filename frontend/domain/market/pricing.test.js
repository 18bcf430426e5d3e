import { DAY_MS, parseMachineList } from '@rackyield/core';
import { getMedianSeries, getMedianTrend } from './marketHistory';
import { compareOccupancy, formatAskingRange, listGpuModels } from './pricing';

const AXIS = { startsAt: new Date(0).toISOString(), stepMs: DAY_MS, pointCount: 3 };
const MARKET = {
  gpuCounts: [
    [0, 10, 90],
    [DAY_MS, 80, 20],
    [2 * DAY_MS, 60, 40],
  ],
};

function parseRows(...rows) {
  const machines = rows.map((row, index) => ({
    id: index + 1,
    gpu_name: 'L40S',
    timeout: 0,
    ...row,
  }));
  return parseMachineList({ machines }, new Date());
}

test('the asking range omits an unlisted machine', () => {
  const machines = parseRows(
    { listed: true, listed_gpu_cost: 0.42 },
    { listed: true, listed_gpu_cost: 0.37 },
    { listed: false, listed_gpu_cost: 9 },
  );

  expect(formatAskingRange(machines)).toBe('$0.37–0.42');
});

test('the asking range is a dash without a price', () => {
  expect(formatAskingRange(parseRows({}))).toBe('—');
});

test('the market’s occupancy covers only the days that the server sampled', () => {
  const models = [{ gpuName: 'L40S', rentedSlotSum: [null, 30, 10], knownSlotSum: [null, 40, 40] }];
  const [model] = listGpuModels(parseRows({}));

  const comparison = compareOccupancy(model, { fleetHistory: { ...AXIS, models }, market: MARKET });

  expect(comparison).toEqual({ ownShare: 0.5, marketShare: 0.7, dayCount: 2 });
});

test('without history, the online machines are compared with the latest market', () => {
  const machines = parseRows({ gpu_occupancy: 'D x x x' }, { gpu_occupancy: 'D D', timeout: 900 });

  const comparison = compareOccupancy(listGpuModels(machines)[0], { market: MARKET });

  expect(comparison).toEqual({ ownShare: 0.25, marketShare: 0.6, dayCount: null });
});

test('the median is a gap before the first price and long after the last', () => {
  const medianPrices = [
    [DAY_MS, 0.4],
    [2 * DAY_MS, 0.5],
  ];

  const series = getMedianSeries({ medianPrices }, { ...AXIS, pointCount: 5 });

  expect(series).toEqual([null, 0.4, 0.5, 0.5, null]);
});

test('a price from a week before the request is not the latest median', () => {
  const medianPrices = [
    [21 * DAY_MS, 0.4],
    [22 * DAY_MS, 0.5],
  ];

  const { medians } = getMedianTrend({ medianPrices }, new Date(29 * DAY_MS).toISOString());

  expect([medians[22], medians.at(-1)]).toEqual([0.5, null]);
});
