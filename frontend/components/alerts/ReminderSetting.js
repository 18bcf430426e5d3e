import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { space } from '@/styles/tokens';

const LABEL = 'Remind me until I respond';
const OPTIONS = [
  { value: 0, label: 'Never' },
  { value: 5, label: '5 min' },
  { value: 15, label: '15 min' },
  { value: 60, label: '1 h' },
];

/**
 * The interval at which an offline push repeats. Before the first save it says why to choose one.
 * @param {{ form: import('@/hooks/alerts/useAlertForm').AlertForm }} props
 */
export default function ReminderSetting({ form }) {
  const { reminderMinutes = 0 } = form.settings;
  return (
    <View style={styles.setting}>
      <AppText variant="caption">{LABEL}</AppText>
      <SegmentedControl
        label={LABEL}
        options={OPTIONS}
        value={reminderMinutes}
        onChange={(minutes) => form.updateSettings({ reminderMinutes: minutes || undefined })}
      />
      {!form.isSetUp && (
        <AppText variant="caption">
          One push is easy to sleep through. Choose an interval, and it repeats until you open it or
          tap “I’m on it”, for a day at most.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ setting: { gap: space.sm, paddingBottom: space.md } });
