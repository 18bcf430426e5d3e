import { useNavigation } from '@react-navigation/native';
import Banner from '@/components/ui/Banner';
import { usePlanState } from '@/hooks/premium/usePlanState';
import BillingNotice from './BillingNotice';

/**
 * Offers Premium on the free plan, and says so instead when the plan is unknown or a purchase is
 * pending. Renders nothing with Premium.
 * @param {Partial<Parameters<typeof Banner>[0]>} bannerProps The offer's text and appearance.
 */
export default function UpgradeBanner(bannerProps) {
  const navigation = useNavigation();
  const planState = usePlanState();
  if (planState !== 'free') return <BillingNotice outcome={planState} />;
  return (
    <Banner
      tone="accent"
      icon="diamond"
      title="More with Premium"
      {...bannerProps}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
