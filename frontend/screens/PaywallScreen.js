import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import PremiumFeatures from '@/components/premium/PremiumFeatures';
import PurchasePanel from '@/components/premium/PurchasePanel';
import Columns from '@/components/ui/Columns';
import IconButton from '@/components/ui/IconButton';
import Screen from '@/components/ui/Screen';
import { useIsPremium } from '@/hooks/useRuntime';
import { space } from '@/styles/tokens';

/** Sells Premium. Once the plan is Premium it continues to `route.params.nextRoute`, or goes back. */
export default function PaywallScreen({ navigation, route }) {
  const nextRoute = route.params?.nextRoute;
  const isPremium = useIsPremium();
  const isFocused = useIsFocused();

  // Following the plan covers a purchase, a restore and an approval that arrives later.
  useEffect(() => {
    if (!isPremium || !isFocused) return;
    AccessibilityInfo.announceForAccessibility('Premium is active');
    // popTo replaces this screen when the route is not already in the stack.
    if (nextRoute) navigation.popTo(nextRoute.name, nextRoute.params);
    else navigation.goBack();
  }, [isPremium, isFocused, navigation, nextRoute]);

  return (
    <Screen>
      <View style={styles.closeButton}>
        <IconButton icon="close" label="Close" onPress={() => navigation.goBack()} />
      </View>
      <Columns>
        <PremiumFeatures />
        <PurchasePanel />
      </Columns>
    </Screen>
  );
}

const styles = StyleSheet.create({
  closeButton: { alignSelf: 'flex-end', marginBottom: -space.xl, zIndex: 1 },
});
