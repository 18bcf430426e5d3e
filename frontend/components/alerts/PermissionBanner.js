import * as Linking from 'expo-linking';
import Banner from '@/components/ui/Banner';
import { useAction } from '@/hooks/app/useAction';
import { useNotificationPermission } from '@/hooks/alerts/useNotificationPermission';
import { useDemoMode } from '@/hooks/app/useRuntime';

/** Leads to the notification permission while it is missing. */
export default function PermissionBanner() {
  const { isDemo } = useDemoMode();
  const { permission, requestPermission } = useNotificationPermission();
  // iOS lists an app's notification settings only after the app has shown the prompt.
  const openSettings = useAction(async () => {
    if ((await requestPermission()) !== 'granted') await Linking.openSettings();
  });

  if (permission === undefined || permission === 'granted') return null;
  if (isDemo && permission === 'undetermined') {
    return (
      <Banner
        tone="info"
        icon="notifications"
        title="See sample alerts arrive"
        message="Allow notifications on this phone."
        action={{ label: 'Allow', onPress: requestPermission }}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      title="Notifications are off"
      message="Allow them in your phone’s settings to get alerts."
      action={{ label: 'Open settings', onPress: openSettings.run }}
    />
  );
}
