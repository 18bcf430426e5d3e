import { View } from 'react-native';
import ListRow from '@/components/ui/ListRow';
import RowGroup from '@/components/ui/RowGroup';
import SwitchRow from '@/components/ui/SwitchRow';
import { useNotificationPermission } from '@/hooks/alerts/useNotificationPermission';
import { useAction } from '@/hooks/app/useAction';
import { useDemoMode, useRuntime } from '@/hooks/app/useRuntime';
import ReminderSetting from './ReminderSetting';
import TemperatureSetting from './TemperatureSetting';

function DoNotDisturbRow() {
  const { pushGateway } = useRuntime().services;
  const openSettings = useAction(() => pushGateway.openUrgentChannelSettings());
  return (
    <ListRow
      icon="alarm"
      tone="info"
      title="Do Not Disturb"
      caption={
        openSettings.error
          ? 'It did not open. Look under Apps, Rackyield, Notifications in your phone’s settings.'
          : 'It silences these two unless you let them override it'
      }
      onPress={openSettings.run}
    />
  );
}

/**
 * The settings of the alerts that wake the user: offline and temperature.
 * @param {{ form: import('@/hooks/alerts/useAlertForm').AlertForm }} props
 */
export default function UrgentAlertsCard({ form }) {
  const { hasUrgentChannel } = useRuntime().services.pushGateway;
  const { permission } = useNotificationPermission();
  const { isDemo } = useDemoMode();
  // Only the server's pushes to an iPhone are time-sensitive without a choice by the user.
  const isTimeSensitive = !hasUrgentChannel && !isDemo && permission !== 'denied';
  return (
    <RowGroup>
      <View>
        <SwitchRow
          icon="cloud-offline"
          tone="danger"
          title="Goes offline"
          caption={isTimeSensitive ? 'Sounds through Focus' : 'And when it comes back'}
          isOn={form.settings.offline}
          onChange={(offline) => form.updateSettings({ offline })}
        />
        {form.settings.offline && <ReminderSetting form={form} />}
      </View>
      <TemperatureSetting form={form} />
      {hasUrgentChannel && <DoNotDisturbRow />}
    </RowGroup>
  );
}
