import { useState } from 'react';
import IncomeSection, { IncomeSubtitle } from '@/components/earnings/IncomeSection';
import PricingSection, { PricingSubtitle } from '@/components/market/PricingSection';
import PayoutsSection, { PayoutsSubtitle } from '@/components/payouts/PayoutsSection';
import LockedFeature from '@/components/premium/LockedFeature';
import IconButton from '@/components/ui/IconButton';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { DEFAULT_PERIOD, getPeriodRange } from '@/domain/earnings/periods';
import { useCurrentDay } from '@/hooks/app/useCurrentDay';
import { useIsPremium } from '@/hooks/app/useRuntime';
import { useEarningsRefresh, useIsBillingScopeMissing } from '@/hooks/earnings/useEarnings';

// Each section explains a missing billing permission itself, if it needs that permission.
const SEGMENTS = [
  { value: 'income', label: 'Income', Section: IncomeSection, Subtitle: IncomeSubtitle },
  { value: 'payouts', label: 'Payouts', Section: PayoutsSection, Subtitle: PayoutsSubtitle },
  { value: 'pricing', label: 'Pricing', Section: PricingSection, Subtitle: PricingSubtitle },
];

function PremiumEarnings({ navigation }) {
  const [segmentValue, setSegmentValue] = useState('income');
  const [period, setPeriod] = useState(DEFAULT_PERIOD);
  const currentDay = useCurrentDay();
  const isBillingScopeMissing = useIsBillingScopeMissing();
  const refresh = useEarningsRefresh();
  const { Section, Subtitle } = SEGMENTS.find(({ value }) => value === segmentValue);

  // A host who is looking at an earlier month or year gets the statement of that one.
  function openStatement() {
    const range = period.offset ? getPeriodRange(period, currentDay) : undefined;
    navigation.navigate('Statement', { range });
  }

  return (
    <Screen refresh={refresh}>
      <ScreenHeader title="Earnings" subtitle={Subtitle && <Subtitle />}>
        {!isBillingScopeMissing && (
          <IconButton icon="share-outline" label="Export statement" onPress={openStatement} />
        )}
      </ScreenHeader>
      <SegmentedControl
        label="Section"
        options={SEGMENTS}
        value={segmentValue}
        onChange={setSegmentValue}
      />
      <Section period={period} onChangePeriod={setPeriod} onExport={openStatement} />
    </Screen>
  );
}

/** What the fleet earned, and what the marketplace paid out. */
export default function EarningsScreen({ navigation }) {
  if (useIsPremium()) return <PremiumEarnings navigation={navigation} />;
  return (
    <Screen>
      <ScreenHeader title="Earnings" />
      <LockedFeature
        icon="stats-chart"
        title="See what your fleet earns"
        message="Premium shows your balance, earnings for any period, each machine’s share and your payouts, with PDF and CSV statements."
      />
    </Screen>
  );
}
