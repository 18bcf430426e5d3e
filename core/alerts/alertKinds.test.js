import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ALERT_KINDS, ALERT_TOGGLES, EVENT_KINDS, TRACKED_PROBLEM_KINDS } from './alertKinds.js';
import { isAnyAlertEnabled } from './alertSettings.js';

test('every event has a toggle, except those that take the toggle of their condition', () => {
  assert.deepEqual(
    EVENT_KINDS.filter((kind) => !ALERT_KINDS[kind].toggle),
    ['flapping', 'cleared'],
  );
});

for (const kind of TRACKED_PROBLEM_KINDS) {
  test(`${kind} has the wording of its push and of its flapping`, () => {
    assert.deepEqual(Object.keys(ALERT_KINDS[kind].wording), [
      'adjective',
      'plural',
      'describeOne',
    ]);
  });
}

for (const toggle of ALERT_TOGGLES) {
  test(`${toggle} alone enables alerts`, () => assert.ok(isAnyAlertEnabled({ [toggle]: true })));
}
