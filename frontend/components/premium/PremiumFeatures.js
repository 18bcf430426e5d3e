import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import ListRow from '@/components/ui/ListRow';
import Logo from '@/components/ui/Logo';
import RowGroup from '@/components/ui/RowGroup';
import { layout } from '@/styles/layout';
import { MIN_TOUCH_SIZE, space } from '@/styles/tokens';

// App Review Guideline 4.10 forbids charging for push notifications, so the feature is monitoring.
const FEATURES = [
  { icon: 'alarm', title: 'Monitoring that wakes you', caption: 'Outage alerts and reminders' },
  { icon: 'grid', title: 'Every machine live', caption: 'Unlimited, grouped by site' },
  { icon: 'pulse', title: 'History', caption: 'Rentals, heat and reliability' },
  { icon: 'stats-chart', title: 'Earnings and profit', caption: 'After your power costs' },
  { icon: 'wallet', title: 'Payouts and statements', caption: 'Ready for your accountant' },
];

function CompactHeading() {
  return (
    <View style={styles.compactHeading}>
      <AppText variant="title" role="heading">
        Rackyield Premium
      </AppText>
    </View>
  );
}

function BrandHeading({ hasLogo }) {
  return (
    <View style={[layout.centered, styles.brand]}>
      {hasLogo && <Logo size={52} />}
      <AppText variant="screenTitle" role="heading" isCentered style={hasLogo && styles.title}>
        Rackyield Premium
      </AppText>
      <AppText color="secondaryText" isCentered>
        Your whole fleet, watched day and night.
      </AppText>
    </View>
  );
}

/**
 * The subscription's name and what it includes.
 * @param {{ hasLogo: boolean, isCompact: boolean }} props `isCompact` leaves room for Subscribe on a small
 *   phone, with the name beside the close button.
 */
export default function PremiumFeatures({ hasLogo, isCompact }) {
  return (
    <>
      {isCompact ? <CompactHeading /> : <BrandHeading hasLogo={hasLogo} />}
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
  compactHeading: {
    minHeight: MIN_TOUCH_SIZE,
    paddingRight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  title: { marginTop: space.sm },
});
