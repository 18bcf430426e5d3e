import { useNavigation } from '@react-navigation/native';
import BillingNotice from '@/components/premium/BillingNotice';
import Banner from '@/components/ui/Banner';
import { formatQuantity } from '@/domain/app/formatNumber';
import { usePlanState } from '@/hooks/premium/usePlanState';

/**
 * Says that the free plan checks one machine only, and opens the paywall.
 * @param {{ machineCount: number }} props
 */
export default function FreePlanBanner({ machineCount }) {
  const navigation = useNavigation();
  const planState = usePlanState();
  if (planState !== 'free') return <BillingNotice outcome={planState} />;
  return (
    <Banner
      tone="info"
      icon="lock-closed"
      title={`Free plan: 1 of ${formatQuantity(machineCount)} machines is live`}
      message="Change it once a day, or unlock them all"
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
