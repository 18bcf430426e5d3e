import { useNavigation } from '@react-navigation/native';
import AccountChangeBanner from '@/components/auth/AccountChangeBanner';
import Banner from '@/components/ui/Banner';
import { useAlertHealth } from '@/hooks/alerts/useAlertHealth';
import { useStoreValue, useDemoMode } from '@/hooks/app/useRuntime';

/** Says on Fleet that alerts are on but not working, and opens the Alerts screen. */
export default function AlertHealthBanner() {
  const navigation = useNavigation();
  const { isDemo } = useDemoMode();
  const { message } = useAlertHealth();
  const hasAccountChanged = useStoreValue('alerts', (alerts) => alerts.hasAccountChangeNotice);
  if (hasAccountChanged) return <AccountChangeBanner />;
  if (isDemo || !message) return null;
  return (
    <Banner
      tone="danger"
      icon="notifications-off"
      title="Alerts are not working"
      message={message}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
