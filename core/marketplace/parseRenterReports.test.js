import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseRenterReports } from './parseRenterReports.js';

for (const time of [
  1_800_000_000,
  '2027-01-15T08:00:00Z',
  '2027-01-15 08:00:00.123456',
  '2027-01-15T09:00:00+01:00',
]) {
  test(`created_at ${time} is 08:00 UTC`, () => {
    const [report] = parseRenterReports([{ created_at: time }]);

    assert.equal(report.createdAt, '2027-01-15T08:00:00.000Z');
  });
}

test('reports are newest first, and one without a time is last', () => {
  const rows = [
    { problem: 'undated', created_at: 'yesterday' },
    { problem: 'older', created_at: 100 },
    { problem: 'newer', created_at: 200 },
  ];

  const problems = parseRenterReports(rows).map(({ problem }) => problem);

  assert.deepEqual(problems, ['newer', 'older', 'undated']);
});

test('markup in a message stays as it is', () => {
  assert.equal(parseRenterReports([{ message: '<b>slow</b>' }])[0].message, '<b>slow</b>');
});

test('a body that is not a list is rejected', () => {
  assert.throws(() => parseRenterReports({ success: false }), /body must be an array/);
});

test('any row leaves the others whole', () => {
  const property = fc.property(fc.jsonValue(), (row) => {
    const reports = parseRenterReports([row, { problem: 'kept' }]);
    assert.ok(reports.some(({ problem }) => problem === 'kept'));
  });
  fc.assert(property, { seed: 1 });
});
