// FixtureTests.swift compares the iOS extension's names, messages and colours with the same file.
import { readFileSync } from 'node:fs';
import { MARKETPLACE_ORIGIN } from '@rackyield/core';
import { ATTENTION_LINK, EARNINGS_LINK, FLEET_LINK, LINK_PREFIX } from '@/domain/app/links';
import { APP_GROUP, KEY_ITEM_NAME } from '@/platform/keychain';
import { EXTENSION_CACHE_KEYS, IOS_WIDGETS, SNAPSHOT_KEY } from '@/platform/widgetsIos';
import { darkTheme, lightTheme } from '@/styles/tokens';
import { MESSAGES } from '@/widgets/display';
import appJson from '../../app.json';
import names from './fixtures/names.json';

jest.mock('@bacons/apple-targets', () => ({}));
jest.mock('expo-secure-store', () => ({}));

test('the app has the shared names', () => {
  expect(names).toMatchObject({
    appGroup: APP_GROUP,
    keyItemName: KEY_ITEM_NAME,
    snapshotKey: SNAPSHOT_KEY,
    cacheKeys: EXTENSION_CACHE_KEYS,
    marketplaceOrigin: MARKETPLACE_ORIGIN,
    widgetKinds: IOS_WIDGETS.map(({ kind }) => kind),
    links: [LINK_PREFIX, FLEET_LINK, ATTENTION_LINK, EARNINGS_LINK],
  });
});

test('the app has the shared messages', () => {
  expect(MESSAGES).toEqual(names.messages);
});

test.each(Object.entries(names.colors))('the theme has the shared %s colour', (name, expected) => {
  expect([lightTheme[name], darkTheme[name]]).toEqual(expected);
});

test('the app is entitled to the App Group', () => {
  expect(appJson.expo.ios.entitlements['com.apple.security.application-groups']).toEqual([
    names.appGroup,
  ]);
});

// The item's layout is internal to the library, so an upgrade can change it without notice.
test('expo-secure-store still writes the keychain item that the extension queries', () => {
  const [service, suffix] = names.keychainService.split(':');
  const source = readFileSync('node_modules/expo-secure-store/ios/SecureStoreModule.swift', 'utf8');

  expect(source).toContain(`options.keychainService ?? "${service}"`);
  expect(source).toContain(`":\\(requireAuthentication ? "auth" : "${suffix}")"`);
  expect(source).toContain('let encodedKey = Data(key.utf8)');
  expect(source).toContain('kSecAttrAccount as String: encodedKey');
});
