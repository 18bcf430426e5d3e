import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 500;

/**
 * Reports whether the window is as short as a phone's in landscape.
 * @returns {boolean}
 */
export function useIsShortWindow() {
  return useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
}
