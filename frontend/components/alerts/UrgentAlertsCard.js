import { View } from 'react-native';
import ListRow from '@/components/ui/ListRow';
import RowGroup from '@/components/ui/RowGroup';
import SwitchRow from '@/components/ui/SwitchRow';
import { useUrgentAlertAccess } from '@/hooks/alerts/useUrgentAlertAccess';
import { useAction } from '@/hooks/app/useAction';
import { useRuntime } from '@/hooks/app/useRuntime';
import ReminderSetting from './ReminderSetting';
import TemperatureSetting from './TemperatureSetting';

const OFFLINE_CAPTIONS = {
  timeSensitive: 'Sounds through Focus',
  allowed: 'Sounds through Do Not Disturb',
};
const DO_NOT_DISTURB_ROWS = {
  allowed: { tone: 'accent', caption: 'These two alerts override it' },
  blocked: { tone: 'warning', caption: 'It silences these two alerts. Let them override it.' },
};

function DoNotDisturbRow({ tone, caption }) {
  const { pushGateway } = useRuntime().services;
  const openSettings = useAction(() => pushGateway.openUrgentAlertSettings());
  return (
    <ListRow
      icon="alarm"
      tone={tone}
      title="Do Not Disturb"
      caption={
        openSettings.error
          ? 'It did not open. Look under Apps, Rackyield, Notifications in your phone’s settings.'
          : caption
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
  const access = useUrgentAlertAccess();
  return (
    <RowGroup>
      <View>
        <SwitchRow
          icon="cloud-offline"
          tone="danger"
          title="Goes offline"
          caption={OFFLINE_CAPTIONS[access] ?? 'And when it comes back'}
          isOn={form.settings.offline}
          onChange={(offline) => form.updateSettings({ offline })}
        />
        {form.settings.offline && <ReminderSetting form={form} />}
      </View>
      <TemperatureSetting form={form} />
      {access in DO_NOT_DISTURB_ROWS && <DoNotDisturbRow {...DO_NOT_DISTURB_ROWS[access]} />}
    </RowGroup>
  );
}
