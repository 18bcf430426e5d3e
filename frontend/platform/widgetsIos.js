import { ExtensionStorage } from '@bacons/apple-targets';
import { parseWidgetSnapshot } from '@/widgets/snapshot';
import { APP_GROUP } from './keychain';

// These names are repeated in targets/widgets/Logic/Names.swift.
export const SNAPSHOT_KEY = 'widgetSnapshot';
export const EXTENSION_CACHE_KEYS = ['widgetReadings', 'widgetEarnings'];
export const IOS_WIDGETS = [
  { kind: 'fleet', unusedFields: ['earnings'] },
  { kind: 'machines', unusedFields: ['earnings', 'overview'] },
  { kind: 'earnings', unusedFields: ['fleet', 'tempThresholdC'] },
];

/**
 * Writes `snapshot` to the App Group and reloads the widgets whose input changed. A needless reload
 * would use up WidgetKit's daily budget, and make the earnings widget send a request.
 * @param {import('@/widgets/snapshot').WidgetSnapshot} snapshot
 * @returns {Promise<void>}
 */
export async function publishToWidgetKit(snapshot) {
  const storage = new ExtensionStorage(APP_GROUP);
  const previousSnapshot = parseWidgetSnapshot(storage.get(SNAPSHOT_KEY));
  storage.set(SNAPSHOT_KEY, JSON.stringify(snapshot));
  if (!snapshot.account) EXTENSION_CACHE_KEYS.forEach((key) => storage.remove(key));
  for (const { kind, unusedFields } of IOS_WIDGETS) {
    const serializeInput = (account) =>
      JSON.stringify(account ?? null, (key, value) =>
        unusedFields.includes(key) ? undefined : value,
      );
    if (serializeInput(snapshot.account) !== serializeInput(previousSnapshot?.account)) {
      ExtensionStorage.reloadWidget(kind);
    }
  }
}
