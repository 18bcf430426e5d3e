import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Icon from '@/components/ui/Icon';
import PageFade from '@/components/ui/PageFade';
import Touchable from '@/components/ui/Touchable';
import { layout } from '@/styles/layout';
import { useTheme } from '@/styles/ThemeContext';
import { space, TAB_BAR_HEIGHT } from '@/styles/tokens';

const TAB_ICONS = {
  Fleet: 'grid',
  Earnings: 'stats-chart',
  Alerts: 'notifications',
  Settings: 'settings',
};

/**
 * The capsule that floats over the bottom of each tab.
 * @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props
 */
export default function FloatingTabBar({ state, navigation, insets }) {
  const theme = useTheme();
  // In landscape, the content beside the capsule stays visible.
  const { width, height } = useWindowDimensions();
  const surface = {
    backgroundColor: theme.card,
    borderColor: theme.border,
    boxShadow: `0 8px 16px ${theme.shadow}`,
  };

  function selectTab(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, space.sm) + space.xs }]}
    >
      {height > width && <PageFade />}
      <View role="tablist" style={[styles.capsule, surface]}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'secondaryText';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={route.name}
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              style={[layout.fill, layout.centered, styles.tab]}
            >
              <Icon
                name={`${TAB_ICONS[route.name]}${isSelected ? '' : '-outline'}`}
                size={21}
                color={color}
              />
              <AppText variant="smallChip" color={color} maxFontSizeMultiplier={1.2}>
                {route.name}
              </AppText>
              <View style={[styles.indicator, isSelected && { backgroundColor: theme.accent }]} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: 14,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  capsule: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 400,
    height: TAB_BAR_HEIGHT,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderRadius: TAB_BAR_HEIGHT / 2,
  },
  tab: { gap: 2, paddingTop: space.xs },
  indicator: { width: 14, height: 2.5, borderRadius: 2 },
});
