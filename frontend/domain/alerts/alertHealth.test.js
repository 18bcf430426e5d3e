import { DEFAULT_ALERT_SETTINGS, MINUTE_MS, SECOND_MS } from '@rackyield/core';
import { getAlertHealth } from './alertHealth';

const CURRENT_TIME = new Date('2026-11-18T14:00:00Z');
const getTimeBefore = (ageMs) => new Date(CURRENT_TIME - ageMs).toISOString();

function getState({ status, ...inputs }) {
  return getAlertHealth({
    savedSettings: { ...DEFAULT_ALERT_SETTINGS, offline: true },
    isRegistered: true,
    isPermissionMissing: false,
    currentTime: CURRENT_TIME,
    status: { checkedAt: getTimeBefore(0), lastSuccessfulPollAt: getTimeBefore(0), ...status },
    ...inputs,
  }).state;
}

function buildFailure(code, status, durationMs = 0) {
  return {
    failure: { code, status, isServerAtFault: status >= 500, since: getTimeBefore(durationMs) },
  };
}

test.each([
  ['active', 'after a recent poll', {}],
  ['off', 'before the first save', { savedSettings: null }],
  [
    'off',
    'with every toggle off, whatever the permission',
    { savedSettings: DEFAULT_ALERT_SETTINGS, isPermissionMissing: true },
  ],
  ['blocked', 'without permission', { isPermissionMissing: true }],
  ['checking', 'while the registration is being restored', { isRegistered: false }],
  [
    'failing',
    'when the registration cannot be restored',
    { isRegistered: false, status: buildFailure('store_unavailable', 503) },
  ],
  ['failing', 'when a new key is refused', { status: buildFailure('key_rejected', 422) }],
  ['unknown', 'when rate limited', { status: buildFailure('rate_limited', 429) }],
  ['unknown', 'behind a captive portal', { status: buildFailure('unreachable', 403) }],
])('alerts are %s %s', (expectedState, _name, inputs) => {
  expect(getState(inputs)).toBe(expectedState);
});

test.each([
  [10 * MINUTE_MS - 1, 'active'],
  [10 * MINUTE_MS, 'failing'],
])('a last poll %i ms old is %s', (ageMs, expectedState) => {
  expect(getState({ status: { lastSuccessfulPollAt: getTimeBefore(ageMs) } })).toBe(expectedState);
});

test.each([
  [{ pollingError: 'invalid_key' }, 'failing'],
  [{ pollingError: 'missing_permission' }, 'failing'],
  [{ pollingError: 'two_factor_required' }, 'failing'],
  [{ pollingError: 'unauthorized' }, 'failing'],
  [{ pollingError: 'transient' }, 'active'],
  [{ pollingError: 'provider_error' }, 'active'],
  [{ deliveryError: 'invalid_token' }, 'failing'],
  [{ deliveryError: 'rejected' }, 'failing'],
])('the status %j is %s', (status, expectedState) => {
  expect(getState({ status })).toBe(expectedState);
});

test.each([
  [3 * MINUTE_MS, 'failing'],
  [3 * MINUTE_MS + 1, 'checking'],
])('a polling error read %i ms ago is %s', (ageMs, expectedState) => {
  const status = { checkedAt: getTimeBefore(ageMs), pollingError: 'unauthorized' };

  expect(getState({ status })).toBe(expectedState);
});

test.each([
  [20 * SECOND_MS - 1, 'unknown'],
  [20 * SECOND_MS, 'failing'],
])('%i ms of 502 responses is %s', (durationMs, expectedState) => {
  expect(getState({ status: buildFailure('unreachable', 502, durationMs) })).toBe(expectedState);
});

test('no response is unknown however long the phone has been offline', () => {
  expect(getState({ status: buildFailure('unreachable', null, 30 * MINUTE_MS) })).toBe('unknown');
});
