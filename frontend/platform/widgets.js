import { Platform } from 'react-native';
import { publishToAndroid } from './widgetsAndroid';
import { publishToWidgetKit } from './widgetsIos';

/**
 * Creates the home-screen widgets of this platform.
 * @returns {import('@/services/interfaces').Widgets}
 */
export function createWidgets() {
  return { publish: Platform.OS === 'ios' ? publishToWidgetKit : publishToAndroid };
}
