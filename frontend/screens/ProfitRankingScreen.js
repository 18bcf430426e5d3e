import LockedScreen from '@/components/premium/LockedScreen';
import ProfitRanking from '@/components/profit/ProfitRanking';
import { useIsPremium } from '@/hooks/app/useRuntime';

/** Every machine ranked by estimated profit. */
export default function ProfitRankingScreen() {
  if (useIsPremium()) return <ProfitRanking />;
  return (
    <LockedScreen
      screenTitle="Profit"
      title="See profit after electricity"
      message="Premium ranks your machines by what they earn after power and fixed costs."
    />
  );
}
