import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_ALERT_SETTINGS, isAnyAlertEnabled, isWithinQuietHours } from './alertSettings.js';

function createSettings(start, end, timeZone) {
  return { quietHours: { enabled: true, start, end }, timeZone };
}

const BERLIN_NIGHT = createSettings('22:00', '07:00', 'Europe/Berlin');

// Each boundary is the instant at which quiet hours start or end.
const BOUNDARIES = [
  ['start in winter', BERLIN_NIGHT, '2027-01-10T21:00Z', true],
  ['end after midnight', BERLIN_NIGHT, '2027-01-11T06:00Z', false],
  ['start before the clocks go forward', BERLIN_NIGHT, '2027-03-27T21:00Z', true],
  ['end after the clocks go forward', BERLIN_NIGHT, '2027-03-28T05:00Z', false],
  ['start before the clocks go back', BERLIN_NIGHT, '2027-10-30T20:00Z', true],
  ['end after the clocks go back', BERLIN_NIGHT, '2027-10-31T06:00Z', false],
  [
    'start inside the skipped hour',
    createSettings('02:30', '07:00', 'Europe/Berlin'),
    '2027-03-28T01:00Z',
    true,
  ],
  ['start within one day', createSettings('13:00', '14:30'), '2027-01-10T13:00Z', true],
  ['end within one day', createSettings('13:00', '14:30'), '2027-01-10T14:30Z', false],
  [
    'start at midnight',
    createSettings('00:00', '06:00', 'Asia/Kolkata'),
    '2027-01-10T18:30Z',
    true,
  ],
  ['end at midnight', createSettings('22:00', '00:00'), '2027-01-11T00:00Z', false],
];

for (const [name, settings, boundary, isQuietAfter] of BOUNDARIES) {
  test(`quiet hours ${name}, and not a millisecond earlier`, () => {
    const boundaryMs = Date.parse(boundary);

    assert.equal(isWithinQuietHours(settings, new Date(boundaryMs - 1)), !isQuietAfter);
    assert.equal(isWithinQuietHours(settings, new Date(boundaryMs)), isQuietAfter);
  });
}

test('quiet hours continue through midnight', () => {
  assert.equal(isWithinQuietHours(BERLIN_NIGHT, new Date('2027-01-10T23:00Z')), true);
});

test('quiet hours with equal start and end never apply', () => {
  const settings = createSettings('22:00', '22:00');

  assert.equal(isWithinQuietHours(settings, new Date('2027-01-10T22:00Z')), false);
});

test('disabled quiet hours never apply', () => {
  assert.equal(isWithinQuietHours(DEFAULT_ALERT_SETTINGS, new Date('2027-01-10T23:00Z')), false);
});

test('the default settings enable no alert', () => {
  assert.equal(isAnyAlertEnabled(DEFAULT_ALERT_SETTINGS), false);
});

test('one toggle is enough to enable alerts', () => {
  assert.equal(isAnyAlertEnabled({ ...DEFAULT_ALERT_SETTINGS, idle: true }), true);
});
