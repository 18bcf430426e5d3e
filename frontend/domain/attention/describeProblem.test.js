import {
  createInputs,
  CURRENT_TIME,
  DEVERIFIED,
  IDLE_PROBLEM,
} from '../../../tests/support/app/problems';
import { describeProblem } from './describeProblem';
import { listProblems } from './problems';

function describeFirstProblem(...options) {
  const inputs = createInputs(...options);
  const { machines } = inputs;
  const context = { machine: machines[0], fleet: machines, currentTime: CURRENT_TIME };
  return describeProblem(listProblems(inputs)[0], context);
}

const describeIdleMachine = (fields) =>
  describeFirstProblem([fields], { serverProblems: [IDLE_PROBLEM] });

test('an outage states its duration and the GPUs that were rented', () => {
  expect(describeFirstProblem([{ timeout: 14 * 60 }]).summary).toBe(
    'For 14 min · 2 GPUs were rented',
  );
});

test('a problem whose start is unknown states no duration', () => {
  expect(describeFirstProblem([DEVERIFIED]).summary).toBe('Most renters will not see it');
});

test('an error shows the marketplace’s text', () => {
  expect(describeFirstProblem([{ error_description: 'Xid 79' }]).summary).toBe('Xid 79');
});

test('a partly rented idle machine states its free GPUs and its price', () => {
  expect(describeIdleMachine({ slots: 'DDxx', listed_gpu_cost: 1.85 })).toMatchObject({
    predicate: 'has 2 free GPUs',
    summary: 'For 9 h at $1.85',
  });
});

test.each([
  [
    'the minimum rental size',
    { listed_min_gpu_count: 4 },
    /^Its smallest rental is 4 GPUs, and it has only 2 free/,
  ],
  ['the disk', { disk_space: 3 }, /^Only 3 GB of its disk can still be rented/],
])('the advice for idle GPUs names %s when that is the cause', (_, fields, expectedAdvice) => {
  expect(describeIdleMachine({ slots: 'DDxx', ...fields }).advice).toMatch(expectedAdvice);
});

test('a fall in reliability states the high and the present value', () => {
  const serverProblems = [
    { ...IDLE_PROBLEM, kind: 'reliability_drop', details: { highReliability: 0.997 } },
  ];

  const { summary } = describeFirstProblem([{ reliability2: 0.961 }], { serverProblems });

  expect(summary).toBe('99.7% to 96.1% · For 9 h');
});

test('an unknown kind asks for an update', () => {
  const serverProblems = [{ ...IDLE_PROBLEM, kind: 'future_kind' }];

  expect(describeFirstProblem([{}], { serverProblems }).advice).toBe('Update Rackyield to see it.');
});

test('mentions maintenance for a machine that is offline during a window', () => {
  const window = { start_time: CURRENT_TIME.getTime() / 1000, duration_hours: 1 };

  const { advice } = describeFirstProblem([{ timeout: 60, machine_maintenance: [window] }]);

  expect(advice).toBe('Bring it back before its scheduled maintenance ends.');
});

test.each([
  ['cheaper', [{ listed_gpu_cost: 0.38 }, { listed_gpu_cost: 0.37 }], /ask \$0.37 to \$0.38\.$/],
  ['cheaper, at one price', [{ listed_gpu_cost: 0.45 }], /machines ask \$0.45\.$/],
  ['as expensive', [{ listed_gpu_cost: 0.46 }], /^Compare its \$0.46 per GPU-hour/],
  ['of another model', [{ listed_gpu_cost: 0.1, gpu_name: 'RTX 3090' }], /^Compare/],
])('advises on an idle machine’s price when rented machines are %s', (_, otherRows, expected) => {
  const { advice } = describeFirstProblem([{ slots: 'xx', listed_gpu_cost: 0.46 }, ...otherRows], {
    serverProblems: [IDLE_PROBLEM],
  });

  expect(advice).toMatch(expected);
});
