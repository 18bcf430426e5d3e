// The widget extension cannot import JavaScript, so it repeats names and values. These tests fail
// when one side changes alone.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createMarketplaceClient, MARKETPLACE_ORIGIN, parseMachineList } from '@rackyield/core';
import { PERIODS } from '@/domain/earnings/periods';
import { EARNINGS_LINK, FLEET_LINK, LINK_PREFIX } from '@/domain/app/links';
import { APP_GROUP, KEY_ITEM_NAME } from '@/platform/keychain';
import { EXTENSION_CACHE_KEYS, IOS_WIDGETS, SNAPSHOT_KEY } from '@/platform/widgetsIos';
import { darkTheme, lightTheme } from '@/styles/tokens';
import { MESSAGES, STATUS_LABELS } from '@/widgets/display';
import { SNAPSHOT_VERSION } from '@/widgets/snapshot';
import appJson from '../../app.json';
import { buildTestSnapshot, FETCHED_AT } from '../support/app/widgets';

jest.mock('@bacons/apple-targets', () => ({}));
jest.mock('expo-secure-store', () => ({}));

const readSource = (filePath) => readFileSync(path.join(__dirname, '../..', filePath), 'utf8');
const readSwift = (name) => readSource(`targets/widgets/${name}.swift`);
const listMatches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match.slice(1));
const readConstant = (name, constantName) =>
  JSON.parse(readSwift(name).match(new RegExp(`let ${constantName} = (.+)`))[1]);

function readDeclaration(typeName) {
  return readSwift('Snapshot').match(new RegExp(`(?:struct|enum) ${typeName}:.*{([^}]*)}`))[1];
}

const readFields = (typeName) => listMatches(readDeclaration(typeName), /(?:var|let) (\w+): (.+)/g);
const readCases = (typeName) => readDeclaration(typeName).replace('case', '').match(/\w+/g);

const PRIMITIVE_CHECKS = {
  Bool: (value) => typeof value === 'boolean',
  Int: Number.isInteger,
  Double: Number.isFinite,
  String: (value) => typeof value === 'string',
  URL: (value) => value.startsWith(LINK_PREFIX),
  Date: (value) => new Date(value).toISOString() === value,
  Status: (value) => readCases('Status').includes(value),
  SlotState: (value) => readCases('SlotState').includes(value),
};

/** Lists the differences between a JSON value and the Swift type that decodes it. */
function listMismatches(value, type, valuePath = 'snapshot') {
  const mismatch = [`${valuePath} is not a ${type}`];
  if (value === null) return type.endsWith('?') ? [] : mismatch;
  const typeName = type.replace('?', '');
  if (typeName.startsWith('[')) {
    return value.flatMap((item) => listMismatches(item, typeName.slice(1, -1), `${valuePath}[]`));
  }
  if (PRIMITIVE_CHECKS[typeName]) return PRIMITIVE_CHECKS[typeName](value) ? [] : mismatch;
  const fields = Object.fromEntries(readFields(typeName));
  return [...new Set([...Object.keys(fields), ...Object.keys(value)])].flatMap((name) =>
    name in fields && name in value
      ? listMismatches(value[name], fields[name], `${valuePath}.${name}`)
      : [`${valuePath}.${name} exists on one side only`],
  );
}

const serializeSnapshot = (state) => JSON.parse(JSON.stringify(buildTestSnapshot(state)));

test.each([
  [
    'every value',
    { entitlement: { premium: true, willRenew: false, expiresAt: FETCHED_AT.toISOString() } },
  ],
  ['no data', { machines: null, earnings: null, entitlement: null }],
  [
    'every status',
    {
      machines: [
        { timeout: 900 },
        { slots: 'xx' },
        { gpu_occupancy: null, current_rentals_running: null, earn_day: null },
      ],
      earnings: { today: null, balance: null },
    },
  ],
])('a snapshot with %s has the fields and types of the Swift model', (_description, state) => {
  expect(listMismatches(serializeSnapshot(state), 'Snapshot')).toEqual([]);
});

test('a key that the Swift model lacks is detected', () => {
  const snapshot = serializeSnapshot();
  snapshot.account.earnings.allTime = '$1.00';

  expect(listMismatches(snapshot, 'Snapshot')).toEqual([
    'snapshot.account.earnings.allTime exists on one side only',
  ]);
});

test.each([
  ['Snapshot', 'snapshotVersion', SNAPSHOT_VERSION],
  ['SharedStorage', 'appGroup', APP_GROUP],
  ['SharedStorage', 'keyItemName', KEY_ITEM_NAME],
  ['SharedStorage', 'snapshotKey', SNAPSHOT_KEY],
  ['SharedStorage', 'readingsCacheKey', EXTENSION_CACHE_KEYS[0]],
  ['SharedStorage', 'earningsCacheKey', EXTENSION_CACHE_KEYS[1]],
  ['Marketplace', 'origin', MARKETPLACE_ORIGIN],
])('%s.swift has the same %s', (name, constantName, expectedValue) => {
  expect(readConstant(name, constantName)).toBe(expectedValue);
});

test('the app is entitled to the App Group', () => {
  expect(appJson.expo.ios.entitlements['com.apple.security.application-groups']).toEqual([
    APP_GROUP,
  ]);
});

test('expo-secure-store still writes the keychain item that the extension queries', () => {
  const librarySource = readSource('node_modules/expo-secure-store/ios/SecureStoreModule.swift');

  expect(readSwift('SharedStorage')).toContain('kSecAttrService as String: "app:no-auth"');
  expect(librarySource).toContain('options.keychainService ?? "app"');
  expect(librarySource).toContain('":\\(requireAuthentication ? "auth" : "no-auth")"');
  expect(librarySource).toContain('let encodedKey = Data(key.utf8)');
  expect(librarySource).toContain('kSecAttrAccount as String: encodedKey');
});

test('the app reloads the widget kinds that the extension declares', () => {
  expect(listMatches(readSwift('RackyieldWidgets'), /kind: "(\w+)"/g).flat()).toEqual(
    IOS_WIDGETS.map(({ kind }) => kind),
  );
});

test('the extension sends the requests of the JavaScript client', async () => {
  const get = jest.fn(async () => ({ data: { machines: [], per_day: [], per_machine: [] } }));
  const client = createMarketplaceClient({ httpClient: { get } });
  await client.fetchMachines({});
  await client.fetchEarnings({ startDay: '\\(startDay)', endDay: '\\(endDay)' });

  expect(listMatches(readSwift('Marketplace'), /"(\/api\/[^"]+)"/g).flat()).toEqual(
    get.mock.calls.map(([requestPath]) => requestPath),
  );
});

test('the extension requests as many days as the dashboard', () => {
  expect(readConstant('Marketplace', 'recentDayCount')).toBe(PERIODS.recent.dayCount);
});

test('the extension has the offline threshold of the JavaScript parser', () => {
  const threshold = readConstant('Marketplace', 'offlineTimeoutSeconds');
  const machines = [threshold - 0.001, threshold].map((timeout, id) => ({ id, timeout }));

  expect(parseMachineList({ machines }, FETCHED_AT).map(({ status }) => status)).toEqual([
    null,
    'offline',
  ]);
});

test('the extension has the temperature range of the JavaScript parser', () => {
  const minimum = readConstant('Marketplace', 'minPlausibleTempC');
  const maximum = readConstant('Marketplace', 'maxPlausibleTempC');
  const readings = [minimum - 0.1, minimum, maximum, maximum + 0.1];
  const machines = readings.map((tempC, id) => ({ id, gpu_max_cur_temp: tempC }));

  expect(parseMachineList({ machines }, FETCHED_AT).map(({ maxTempC }) => maxTempC)).toEqual([
    null,
    minimum,
    maximum,
    null,
  ]);
});

test('the extension has the same messages', () => {
  const pattern = /let (\w+) = Message\(title: "(.+)", detail: "(.+)"\)/g;

  expect(listMatches(readSwift('Display'), pattern)).toEqual(
    Object.entries(MESSAGES).map(([name, { title, detail }]) => [name, title, detail]),
  );
});

test('the extension has the same statuses', () => {
  expect(readCases('Status')).toEqual(Object.keys(STATUS_LABELS));
});

test('the extension has the same links', () => {
  expect(listMatches(readSwift('Display'), /URL\(string: "(.+)"\)/g).flat()).toEqual([
    LINK_PREFIX,
    FLEET_LINK,
    EARNINGS_LINK,
  ]);
});

test.each(listMatches(readSwift('Palette'), /let (\w+) = .*light: 0x(\w+), dark: 0x(\w+)/g))(
  "the extension has the theme's %s colour",
  (name, light, dark) => {
    expect([`#${light}`, `#${dark}`]).toEqual([lightTheme[name], darkTheme[name]]);
  },
);
