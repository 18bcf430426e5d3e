import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '../time.js';
import { findSiteOutages } from './findSiteOutages.js';
import {
  ABSENT,
  createMute,
  evaluateFleetReports,
  getTimestamp,
  OFFLINE,
  ONLINE,
  repeatReport,
} from './testSupport.js';

const sites = [{ id: 'ber', name: 'Berlin', machineIds: ['1', '2', '3'] }];
const REPORTS = { '+': ONLINE, '-': OFFLINE, '?': ABSENT };

// One character per machine of Berlin: `+` online, `-` offline, `?` absent. Machine 4 has no site.
function buildReport(statuses, options) {
  const [first, second, third] = [...statuses].map((status) => REPORTS[status]);
  return { machines: { 1: first, 2: second, 3: third, 4: ONLINE }, ...options };
}

const buildReports = (...statuses) => statuses.map((text) => buildReport(text));
const repeatStatuses = (statuses, minutes) =>
  repeatReport(buildReport(statuses), minutes * MINUTE_MS);
const evaluateSiteReports = (reports, settings) =>
  evaluateFleetReports(reports, { sites, ...settings });
const POWER_CUT = buildReports('+++', '---', '---');

test('a power cut is one push that names the site and carries its machines', () => {
  const [{ title, body, data }, ...others] = evaluateSiteReports(POWER_CUT).messages;

  assert.deepEqual(
    [title, body, data, others],
    [
      'Berlin is offline',
      '3 machines lost contact. Check its power and network · 12:00 UTC',
      { kind: 'offline', machineIds: ['1', '2', '3'] },
      [],
    ],
  );
});

const CASES = [
  [
    'machines that are first reported offline by the confirming poll join its push',
    buildReports('+++', '-++', '---', '---'),
    ['Berlin is offline'],
  ],
  [
    'one machine of a site is pushed without delay',
    buildReports('+++', '-++', '-++'),
    ['rig-1 went offline'],
  ],
  [
    'a site with a machine online is not offline',
    buildReports('+++', '--+', '--+'),
    ['2 machines went offline'],
  ],
  [
    'a machine that outlasts the others completes the incident',
    buildReports('+++', '--+', '--+', '---', '---'),
    ['2 machines went offline', 'Berlin is offline'],
  ],
  [
    'one offline report of the last machine does not complete the incident',
    buildReports('+++', '--+', '--+', '---', '--+'),
    ['2 machines went offline'],
  ],
  ['one offline report of the whole site sends nothing', buildReports('+++', '---', '+++'), []],
  [
    'a machine that has left the list is ignored',
    buildReports('+++', '++?', '--?', '--?'),
    ['Berlin is offline'],
  ],
  [
    'the first machine to return is pushed by name, and the last ones as the site',
    [...POWER_CUT, ...repeatStatuses('+--', 2), ...repeatStatuses('+++', 1)],
    ['Berlin is offline', 'rig-1 is back online', 'Berlin is back online'],
  ],
  [
    'a machine that has not returned after 5 minutes becomes its own incident',
    [...POWER_CUT, ...repeatStatuses('++-', 6), buildReport('+++')],
    ['Berlin is offline', '2 machines are back online', 'rig-3 is back online'],
  ],
];

for (const [name, reports, expectedTitles] of CASES) {
  test(name, () => assert.deepEqual(evaluateSiteReports(reports).titles, expectedTitles));
}

test("the recovery has the duration of the site's longest outage", () => {
  const { messages } = evaluateSiteReports([
    ...POWER_CUT,
    ...repeatStatuses('+--', 3),
    buildReport('+++'),
  ]);

  assert.match(messages.at(-1).body, /^3 machines were offline for 4 min/);
});

test('a site that its last machine completes opens Fleet', () => {
  const { messages } = evaluateSiteReports(buildReports('+++', '--+', '--+', '---', '---'));

  assert.deepEqual(messages[1].data, { kind: 'offline', machineIds: ['3'] });
});

test('a partial recovery is pushed at once, and names the machine that is still offline', () => {
  const { messages } = evaluateSiteReports([...POWER_CUT, buildReport('++-')]);

  assert.match(messages[1].body, /\nStill offline: rig-3$/);
});

test('a later push names the site once', () => {
  const { machines } = buildReport('---');

  const { messages } = evaluateSiteReports([
    ...POWER_CUT,
    { machines: { ...machines, 4: { maxTempC: 90 } } },
  ]);

  assert.match(messages[1].body, /\nStill offline: Berlin$/);
});

test('machines that were pushed in different polls share one reminder', () => {
  const reports = [...buildReports('+++', '--+', '--+'), ...repeatStatuses('---', 9)];

  const { titles } = evaluateSiteReports(reports, { reminderMinutes: 5 });

  assert.deepEqual(titles.slice(1), ['Berlin is offline', 'Berlin is offline']);
});

test('acknowledging one machine ends the reminders of the site', () => {
  const reports = [
    ...POWER_CUT,
    buildReport('---', { acknowledgedIds: ['2'] }),
    ...repeatStatuses('---', 9),
  ];

  assert.deepEqual(evaluateSiteReports(reports, { reminderMinutes: 5 }).titles, [
    'Berlin is offline',
  ]);
});

test('a mute that ends after part of the site has returned does not name the site', () => {
  const reports = [...POWER_CUT, ...repeatStatuses('+--', 2)];

  assert.deepEqual(evaluateSiteReports(reports, createMute(2 * MINUTE_MS, '3')).titles, [
    'Berlin is offline',
    'rig-1 is back online',
    'rig-3 went offline',
  ]);
});

test('the events of the outage and the recovery carry the site', () => {
  const { events } = evaluateSiteReports([...POWER_CUT, buildReport('+++')]);

  assert.deepEqual(
    events.map(({ details }) => [details.siteId, details.siteName, details.siteMachineCount]),
    Array(6).fill(['ber', 'Berlin', 3]),
  );
});

describe('findSiteOutages', () => {
  const findOutages = (...offsetsMs) =>
    findSiteOutages(
      sites,
      offsetsMs.map((offsetMs, index) => ({
        id: `${index + 1}`,
        offlineSince: getTimestamp(offsetMs),
      })),
    );

  test('starts at the earliest last contact', () => {
    assert.deepEqual(findOutages(5, 0, 10 * MINUTE_MS), [
      { siteId: 'ber', siteName: 'Berlin', machineIds: ['1', '2', '3'], since: getTimestamp(0) },
    ]);
  });

  test('leaves out a machine that was offline long before', () => {
    assert.deepEqual(findOutages(-DAY_MS, 0, 0)[0].machineIds, ['2', '3']);
  });

  test('finds none for machines that went offline over 10 minutes apart', () => {
    assert.deepEqual(findOutages(0, 10 * MINUTE_MS + 1), []);
  });

  test('finds none for a site of one machine', () => assert.deepEqual(findOutages(0), []));

  test('finds none for a site without machines', () => assert.deepEqual(findOutages(), []));
});
