import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createMachineHistory, findMachineProblems } from '../../problems/findMachineProblems.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time.js';
import { listTrackedProblems } from '../alertState.js';
import {
  buildMachine,
  evaluateReports,
  getTimestamp,
  listAlertKinds,
  OFFLINE,
} from '../testSupport.js';

const listProblems = (reports) => listTrackedProblems(evaluateReports(reports).state);
// Fully rented, so that no idle problem starts.
const buildReport = (fields, atMs) => ({ occupancy: 'DD', ...fields, atMs });

function findOnPhone(serverProblems, fields, atMs) {
  return findMachineProblems({
    machine: buildMachine(fields),
    currentTime: new Date(getTimestamp(atMs)),
    tempThresholdC: 80,
    history: createMachineHistory(serverProblems),
  });
}

describe('reported', () => {
  const buildReports = (...counts) =>
    counts.map((reportCount, index) => buildReport({ reportCount }, index));

  for (const [name, counts, expectedAlertCount] of [
    ['the count in the first report sends nothing', [4, 4], 0],
    ['a rise is sent once', [0, 3, 3], 1],
    ['each further rise is sent', [0, 1, 2, 3, 4], 4],
    ['a fall sends nothing', [4, 0], 0],
    ['an omitted count is no information', [4, null, 4], 0],
    ['the first known count sends nothing', [null, 4], 0],
    ['a rise is found across an omitted count', [4, null, 5], 1],
  ]) {
    test(name, () => {
      assert.deepEqual(
        listAlertKinds(buildReports(...counts)),
        Array(expectedAlertCount).fill('reported'),
      );
    });
  }

  test('the problem has the time and the size of the latest rise', () => {
    const [{ since, details }] = listProblems(buildReports(0, 1, 4));

    assert.deepEqual([since, details], [getTimestamp(2), { reportCount: 4, addedReportCount: 3 }]);
  });

  for (const [ageMs, expectedCount] of [
    [7 * DAY_MS - 1, 1],
    [7 * DAY_MS, 0],
  ]) {
    test(`${ageMs} ms after the rise there are ${expectedCount} problems`, () => {
      assert.equal(
        listProblems([...buildReports(0, 1), buildReport({}, 1 + ageMs)]).length,
        expectedCount,
      );
    });
  }

  test("the phone finds the server's problem again", () => {
    const problems = listProblems(buildReports(0, 1));

    assert.deepEqual(findOnPhone(problems, { reportCount: 1 }, HOUR_MS), problems);
  });
});

describe('reliability_drop', () => {
  // Each reading is `[reliability, minute]`, after 99.7% at minute 0.
  const buildReports = (...readings) =>
    [[0.997, 0], ...readings].map(([reliability, minute]) =>
      buildReport({ reliability }, minute * MINUTE_MS),
    );
  const WEEK_MINUTES = 7 * 24 * 60;

  for (const [name, readings, expectedAlertCount] of [
    [
      '2 points for 30 minutes is sent',
      [
        [0.977, 1],
        [0.977, 31],
      ],
      1,
    ],
    [
      '2 points for 29 minutes sends nothing',
      [
        [0.977, 1],
        [0.977, 30],
      ],
      0,
    ],
    [
      '1.9 points sends nothing',
      [
        [0.978, 1],
        [0.978, 60],
      ],
      0,
    ],
    [
      'a dip that recovers restarts the 30 minutes',
      [
        [0.786, 1],
        [0.99, 20],
        [0.786, 25],
        [0.786, 40],
      ],
      0,
    ],
    [
      'a further fall is the same incident',
      [
        [0.97, 1],
        [0.97, 31],
        [0.88, 32],
        [0.88, 99],
      ],
      1,
    ],
    [
      'a value around the limit is the same incident',
      [
        [0.977, 1],
        [0.977, 31],
        [0.98, 32],
        [0.977, 33],
        [0.977, 99],
      ],
      1,
    ],
    [
      'a drop after a recovery is sent again',
      [
        [0.9, 1],
        [0.9, 31],
        [0.99, 32],
        [0.9, 33],
        [0.9, 99],
      ],
      2,
    ],
    [
      'a slow fall counts from the high',
      [
        [0.987, 1],
        [0.977, WEEK_MINUTES - 30],
        [0.977, WEEK_MINUTES],
      ],
      1,
    ],
    [
      'a high that is 7 days old does not count',
      [
        [0.987, 1],
        [0.977, WEEK_MINUTES - 29],
        [0.977, WEEK_MINUTES + 1],
      ],
      0,
    ],
    [
      'an omitted value is no information',
      [
        [0.9, 1],
        [null, 15],
        [0.9, 31],
      ],
      1,
    ],
  ]) {
    test(name, () => {
      assert.deepEqual(
        listAlertKinds(buildReports(...readings)),
        Array(expectedAlertCount).fill('reliability_drop'),
      );
    });
  }

  test('an outage restarts the 30 minutes', () => {
    const reports = [
      ...buildReports([0.9, 1]),
      OFFLINE,
      OFFLINE,
      buildReport({ reliability: 0.9 }, HOUR_MS),
    ];

    assert.deepEqual(listAlertKinds(reports), ['offline', 'online']);
  });

  for (const [reliability, verified, expectedSeverity] of [
    [0.899, 'verified', 'critical'],
    [0.9, 'verified', 'warning'],
    [0.899, 'unverified', 'warning'],
  ]) {
    test(`${reliability} is ${expectedSeverity} if the machine is ${verified}`, () => {
      const reports = buildReports([reliability, 1], [reliability, 31]).map((report) => ({
        ...report,
        verified,
      }));

      assert.equal(listProblems(reports)[0].severity, expectedSeverity);
    });
  }

  test('a change under a tenth of a percent leaves the state unchanged', () => {
    assert.deepEqual(
      evaluateReports(buildReports([0.9968, 1])).state.machines,
      evaluateReports(buildReports()).state.machines,
    );
  });

  const DROP = buildReports([0.88, 1], [0.88, 31]);

  test("the phone finds the server's problem again", () => {
    assert.deepEqual(
      findOnPhone(listProblems(DROP), { reliability: 0.88 }, HOUR_MS),
      listProblems(DROP),
    );
  });

  test("the phone drops the server's problem after a recovery", () => {
    assert.deepEqual(findOnPhone(listProblems(DROP), { reliability: 0.99 }, HOUR_MS), []);
  });
});
