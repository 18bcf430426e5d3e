import EarningsDashboard from '@/components/earnings/EarningsDashboard';
import LockedFeature from '@/components/premium/LockedFeature';
import IconButton from '@/components/ui/IconButton';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import { useEarningsRefresh, useIsBillingScopeMissing } from '@/hooks/earnings/useEarnings';
import { useIsPremium } from '@/hooks/app/useRuntime';

/** What the fleet earned: today, over 30 days, this month and in total. */
export default function EarningsScreen({ navigation }) {
  const isPremium = useIsPremium();
  const isBillingScopeMissing = useIsBillingScopeMissing();
  const refresh = useEarningsRefresh();
  const openStatement = () => navigation.navigate('Statement');
  return (
    <Screen refresh={isPremium ? refresh : undefined}>
      <ScreenHeader title="Earnings" subtitle={isPremium && 'Days end at midnight UTC'}>
        {isPremium && !isBillingScopeMissing && (
          <IconButton icon="share-outline" label="Export statement" onPress={openStatement} />
        )}
      </ScreenHeader>
      {isPremium ? (
        <EarningsDashboard onExport={openStatement} />
      ) : (
        <LockedFeature
          icon="stats-chart"
          title="See what your fleet earns"
          message="Premium shows your balance, daily earnings, a projection for the month and each machine’s share, with PDF and CSV statements."
        />
      )}
    </Screen>
  );
}
