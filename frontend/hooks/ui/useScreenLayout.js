import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, TAB_BAR_HEIGHT } from '@/styles/tokens';

const MIN_COLUMN_WIDTH = 340;
const MAX_COLUMN_COUNT = 3;

/**
 * Returns the padding that keeps scroll content clear of the notch, the home bar and the tab bar,
 * and the number of card columns: one on a phone in portrait, at least two in landscape.
 * @returns {{ contentPadding: import('react-native').ViewStyle, columnCount: number }}
 */
export function useScreenLayout() {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const contentWidth = width - insets.left - insets.right - 2 * space.lg;
  const fittingColumnCount = Math.floor(contentWidth / MIN_COLUMN_WIDTH);
  return {
    contentPadding: {
      paddingTop: space.md,
      paddingLeft: insets.left + space.lg,
      paddingRight: insets.right + space.lg,
      paddingBottom: insets.bottom + space.xl + (hasTabBar ? TAB_BAR_HEIGHT + space.sm : 0),
    },
    columnCount: Math.min(Math.max(fittingColumnCount, width > height ? 2 : 1), MAX_COLUMN_COUNT),
  };
}
