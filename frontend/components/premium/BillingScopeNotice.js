import { useNavigation } from '@react-navigation/native';
import Banner from '@/components/ui/Banner';
import { useBillingScopeCheck } from '@/hooks/premium/useBillingScopeCheck';

/** Warns before a purchase that the key cannot read earnings, and opens Replace key. */
export default function BillingScopeNotice() {
  const navigation = useNavigation();
  if (useBillingScopeCheck() !== false) return null;
  return (
    <Banner
      tone="warning"
      icon="key"
      title="Your key cannot read earnings"
      message="Earnings, profit and payouts need a key with billing read. Tap to replace it."
      onPress={() => navigation.navigate('ReplaceKey')}
    />
  );
}
