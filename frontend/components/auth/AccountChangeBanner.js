import { useNavigation } from '@react-navigation/native';
import Banner from '@/components/ui/Banner';
import { useRuntime } from '@/hooks/app/useRuntime';

/** Says that another account's key turned alerts off, until the user has opened them from here. */
export default function AccountChangeBanner() {
  const navigation = useNavigation();
  const { stores } = useRuntime();

  function openAlerts() {
    stores.alerts.setState({ hasAccountChangeNotice: false });
    navigation.navigate('Alerts', { segment: 'settings' });
  }

  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      title="Alerts are off for this key"
      message="It lists none of your earlier machines, so it was not sent to the alert server. Alerts resume when it lists one, or when you turn them on."
      onPress={openAlerts}
    />
  );
}
