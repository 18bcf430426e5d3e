import UpgradeBanner from '@/components/premium/UpgradeBanner';
import { formatQuantity } from '@/domain/app/formatNumber';

/**
 * Says that the free plan checks one machine only, and opens the paywall.
 * @param {{ machineCount: number }} props
 */
export default function FreePlanBanner({ machineCount }) {
  return (
    <UpgradeBanner
      tone="info"
      icon="lock-closed"
      title={`Free plan: 1 of ${formatQuantity(machineCount)} machines is live`}
      message="Change it once a day, or unlock them all"
    />
  );
}
