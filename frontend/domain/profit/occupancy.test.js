import { getDateOfDay } from '@/domain/app/dayRange';
import { computeOccupancy, isRoughEstimate, summarizeSamples } from './occupancy';
import { buildRange, buildSamples } from './testSupport';

function buildDay([onlineSamples, totalSamples, occupancySamples, rentedSlotSum, knownSlotSum]) {
  return { onlineSamples, totalSamples, occupancySamples, rentedSlotSum, knownSlotSum };
}

function summarizeWeek(ratiosByDate) {
  const samples = buildSamples(buildRange('2026-11-04', '2026-11-11'), ratiosByDate);
  const summary = summarizeSamples(samples, '1', buildRange('2026-11-04', '2026-11-10'));
  return { ...summary, ratio: summary.ratio.toNumber(), joinDate: getDateOfDay(summary.joinDay) };
}

test.each([
  ['half of the slots rented', [288, 288, 288, 576, 1152], '0.5', 288],
  ['fully rented, and offline for a quarter', [75, 100, 75, 300, 300], '0.75', 100],
  ['offline throughout', [0, 12, 0, 0, 0], '0', 12],
  ['half of the samples without slots', [10, 10, 5, 20, 20], '1', 5],
])('occupancy with %s', (_name, totals, expectedRatio, expectedSampleCount) => {
  const { ratio, sampleCount } = computeOccupancy([buildDay(totals)]);

  expect([ratio.toString(), sampleCount]).toEqual([expectedRatio, expectedSampleCount]);
});

test.each([
  ['without samples', [0, 0, 0, 0, 0]],
  ['when no online sample reports slots', [10, 12, 0, 0, 0]],
])('occupancy is unknown %s', (_name, totals) => {
  expect(computeOccupancy([buildDay(totals)])).toBeNull();
});

test('samples after the range are ignored while it has its own', () => {
  const summary = summarizeWeek({ '2026-11-10': { 1: 1 }, '2026-11-11': { 1: 0 } });

  expect(summary).toMatchObject({ ratio: 1, isAfterRange: false });
});

test('a range without samples uses the later ones', () => {
  expect(summarizeWeek({ '2026-11-11': { 1: 0.5 } })).toMatchObject({
    ratio: 0.5,
    isAfterRange: true,
  });
});

test('a machine joined after the last day on which the fleet was sampled without it', () => {
  const summary = summarizeWeek({ '2026-11-05': { 2: 1 }, '2026-11-09': { 1: 1, 2: 1 } });

  expect(summary.joinDate).toBe('2026-11-06');
});

test('samples of machines that are no longer in the fleet say nothing about joining', () => {
  const summary = summarizeWeek({ '2026-11-08': { 9: 1 }, '2026-11-09': { 1: 1 } });

  expect(summary.joinDate).toBe('2026-11-04');
});

test.each([
  [575, true],
  [576, false],
])('an estimate from %d samples of two machines is rough: %s', (sampleCount, expected) => {
  expect(isRoughEstimate(sampleCount, 2)).toBe(expected);
});
