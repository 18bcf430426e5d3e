import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import ListRow from '@/components/ui/ListRow';
import Logo from '@/components/ui/Logo';
import RowGroup from '@/components/ui/RowGroup';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

// App Review Guideline 4.10 forbids charging for push notifications, so the feature is monitoring.
const FEATURES = [
  { icon: 'grid', title: 'Unlimited machines', caption: 'Every machine live, in your order' },
  {
    icon: 'pulse',
    title: 'Round-the-clock monitoring',
    caption: 'Rented, stopped, offline and heat alerts',
  },
  {
    icon: 'stats-chart',
    title: 'Earnings dashboard',
    caption: 'Balance, daily chart and projection',
  },
  { icon: 'document-text', title: 'PDF statements', caption: 'Ready for your accountant' },
  { icon: 'apps', title: 'Earnings widget', caption: 'Today’s total on your home screen' },
];

/**
 * The subscription's name and what it includes.
 * @param {{ hasLogo: boolean }} props
 */
export default function PremiumFeatures({ hasLogo }) {
  return (
    <>
      <View style={[layout.centered, styles.brand]}>
        {hasLogo && <Logo size={52} />}
        <AppText variant="screenTitle" role="heading" isCentered style={hasLogo && styles.title}>
          Rackyield Premium
        </AppText>
        <AppText color="secondaryText" isCentered>
          Your whole fleet, watched day and night.
        </AppText>
      </View>
      <RowGroup>
        {FEATURES.map((feature) => (
          <ListRow key={feature.title} tone="accent" {...feature} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  brand: { gap: space.xs, paddingBottom: space.xs },
  title: { marginTop: space.sm },
});
