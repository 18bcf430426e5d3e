import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import PremiumFeatures from '@/components/premium/PremiumFeatures';
import PurchasePanel from '@/components/premium/PurchasePanel';
import IconButton from '@/components/ui/IconButton';
import Screen from '@/components/ui/Screen';
import { useIsPremium } from '@/hooks/app/useRuntime';
import { layout } from '@/styles/layout';
import { MIN_TOUCH_SIZE, space } from '@/styles/tokens';

// Below this height in points, the logo would push Subscribe off the screen.
const MIN_FULL_HEIGHT = 700;

/** Sells Premium. Once the plan is Premium it continues to `route.params.nextRoute`, or goes back. */
export default function PaywallScreen({ navigation, route }) {
  const nextRoute = route.params?.nextRoute;
  const isPremium = useIsPremium();
  const isFocused = useIsFocused();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const isCompact = !isLandscape && height < MIN_FULL_HEIGHT;

  // Following the plan covers a purchase, a restore and an approval that arrives later.
  useEffect(() => {
    if (!isPremium || !isFocused) return;
    AccessibilityInfo.announceForAccessibility('Premium is active');
    // popTo replaces this screen when the route is not already in the stack.
    if (nextRoute) navigation.popTo(nextRoute.name, nextRoute.params);
    else navigation.goBack();
  }, [isPremium, isFocused, navigation, nextRoute]);

  return (
    <Screen isNarrow={!isLandscape}>
      <View style={styles.closeButton}>
        <IconButton icon="close" label="Close" onPress={() => navigation.goBack()} />
      </View>
      <View style={isLandscape ? styles.landscape : [styles.portrait, isCompact && styles.compact]}>
        <View style={[layout.stack, isLandscape && layout.fill]}>
          <PremiumFeatures hasLogo={!isLandscape} isCompact={isCompact} />
        </View>
        <View style={isLandscape && styles.sidePanel}>
          <PurchasePanel />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  closeButton: { position: 'absolute', top: 0, right: 0, zIndex: 1 },
  portrait: { gap: space.md, paddingTop: space.xxl },
  compact: { paddingTop: 0 },
  landscape: { flexDirection: 'row', gap: space.xl },
  sidePanel: { flex: 1, justifyContent: 'center', paddingTop: MIN_TOUCH_SIZE + space.sm },
});
