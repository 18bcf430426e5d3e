import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { requestWidgetUpdate } from 'react-native-android-widget';
import { KIND_BY_WIDGET_NAME, renderAndroidWidget } from '@/widgets/androidWidgets';
import { parseWidgetSnapshot, SIGNED_OUT_SNAPSHOT } from '@/widgets/snapshot';

const SNAPSHOT_KEY = 'widgetSnapshot';
// Keeps an earlier snapshot from being drawn over a later one, such as that of a sign-out.
const mutex = new Mutex();

/**
 * Stores `snapshot` and redraws every widget on the home screen, even if it cannot be stored.
 * @param {import('@/widgets/snapshot').WidgetSnapshot} snapshot
 * @returns {Promise<void>}
 */
export async function publishToAndroid(snapshot) {
  const renderWidget = (widgetInfo) => renderAndroidWidget(snapshot, widgetInfo, new Date());
  await mutex.runExclusive(() =>
    Promise.all([
      // A deletion succeeds on a full disk, so a sign-out never leaves earnings behind.
      snapshot === SIGNED_OUT_SNAPSHOT
        ? AsyncStorage.removeItem(SNAPSHOT_KEY)
        : AsyncStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot)),
      ...Object.keys(KIND_BY_WIDGET_NAME).map((widgetName) =>
        requestWidgetUpdate({ widgetName, renderWidget }),
      ),
    ]),
  );
}

/**
 * Draws one widget from the stored snapshot, which needs neither the keychain nor the network.
 * @param {import('react-native-android-widget').WidgetTaskHandlerProps} task
 * @returns {Promise<void>}
 */
export function drawStoredSnapshot({ widgetInfo, renderWidget }) {
  return mutex.runExclusive(async () => {
    const snapshot = parseWidgetSnapshot(await AsyncStorage.getItem(SNAPSHOT_KEY));
    renderWidget(renderAndroidWidget(snapshot ?? SIGNED_OUT_SNAPSHOT, widgetInfo, new Date()));
  });
}
