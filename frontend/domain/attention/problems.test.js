import { DAY_MS } from '@rackyield/core';
import {
  createInputs,
  CURRENT_TIME,
  DEVERIFIED,
  IDLE_PROBLEM,
  LOW_DISK,
} from '../../../tests/support/app/problems';
import { createProblemSelector, getProblemKey, listProblems } from './problems';

const REPORTED_PROBLEM = {
  ...IDLE_PROBLEM,
  kind: 'reported',
  details: { reportCount: 1, addedReportCount: 1 },
};

const listProblemKeys = (...options) => listProblems(createInputs(...options)).map(getProblemKey);

describe('listProblems', () => {
  test('omits a locked machine, also when the server reports its problem', () => {
    const options = { isPremium: false, serverProblems: [{ ...IDLE_PROBLEM, machineId: '2' }] };

    expect(listProblemKeys([DEVERIFIED, { ...DEVERIFIED, slots: 'xx' }], options)).toEqual([
      '1:deverified',
    ]);
  });

  test('drops the server’s idle problem once the machine is rented', () => {
    expect(listProblemKeys([{ slots: 'DD' }], { serverProblems: [IDLE_PROBLEM] })).toEqual([]);
  });

  test('keeps a kind that only the server knows', () => {
    const serverProblems = [{ ...IDLE_PROBLEM, kind: 'future_kind' }];

    expect(listProblemKeys([{}], { serverProblems })).toEqual(['1:future_kind']);
  });

  test.each([
    ['omits the report that was read', REPORTED_PROBLEM.since, []],
    ['lists a report after the one that was read', '2026-11-17T05:00:00Z', ['1:reported']],
  ])('%s', (_, readSince, expectedKeys) => {
    const options = { serverProblems: [REPORTED_PROBLEM], readReportTimes: { 1: readSince } };

    expect(listProblemKeys([{}], options)).toEqual(expectedKeys);
  });

  test('compares each price with the market of its own GPU model', () => {
    const markets = [
      { gpuName: 'RTX 4090', priceP10: '0.3' },
      { gpuName: 'RTX 3090', priceP10: '0.1' },
    ];
    const rows = [{ listed_gpu_cost: 0.14 }, { listed_gpu_cost: 0.14, gpu_name: 'RTX 3090' }];

    expect(listProblemKeys(rows, { markets })).toEqual(['1:underpriced']);
  });
});

describe('createProblemSelector', () => {
  test('returns the same list for a refresh with the same problems', () => {
    const selectProblems = createProblemSelector({ now: () => CURRENT_TIME });
    const firstProblems = selectProblems(createInputs([DEVERIFIED, {}]));

    expect(selectProblems(createInputs([DEVERIFIED, { slots: 'DDDD' }]))).toBe(firstProblems);
  });

  test('reuses an unchanged problem when its index changes', () => {
    const selectProblems = createProblemSelector({ now: () => CURRENT_TIME });
    const [lowDiskProblem] = selectProblems(createInputs([{}, LOW_DISK]));

    expect(selectProblems(createInputs([DEVERIFIED, LOW_DISK]))[1]).toBe(lowDiskProblem);
  });

  test('evaluates the rules at the current time after a fetch that changes no machine', () => {
    const now = jest.fn(() => CURRENT_TIME);
    const selectProblems = createProblemSelector({ now });
    const inputs = createInputs([{ end_date: (CURRENT_TIME.getTime() + 8 * DAY_MS) / 1000 }]);
    expect(selectProblems({ ...inputs, fetchedAt: 'first' })).toEqual([]);

    now.mockReturnValue(new Date(CURRENT_TIME.getTime() + DAY_MS));

    expect(selectProblems({ ...inputs, fetchedAt: 'second' })).toMatchObject([
      { kind: 'listing_ending' },
    ]);
  });
});
