import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import IconButton from '@/components/ui/IconButton';
import RowGroup from '@/components/ui/RowGroup';
import SwitchRow from '@/components/ui/SwitchRow';
import { QUIET_HOURS_STEP_MINUTES, stepQuietHours } from '@/domain/alerts/quietHours';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

function TimeStepper({ label, time, onStep }) {
  const renderButton = (icon, direction, directionName) => (
    <IconButton
      icon={icon}
      label={`${label} ${QUIET_HOURS_STEP_MINUTES} minutes ${directionName}`}
      aria-valuetext={time}
      onPress={() => onStep(direction)}
    />
  );
  return (
    <View style={[layout.spread, styles.stepper]}>
      <AppText variant="label">{label}</AppText>
      <View style={layout.row}>
        {renderButton('remove', -1, 'earlier')}
        <AppText variant="value" isCentered style={styles.time}>
          {time}
        </AppText>
        {renderButton('add', 1, 'later')}
      </View>
    </View>
  );
}

/**
 * The quiet hours' switch, and their start and end while they are on.
 * @param {{ form: import('@/hooks/alerts/useAlertForm').AlertForm }} props
 */
export default function QuietHoursCard({ form }) {
  const { quietHours } = form.settings;
  const renderStepper = (boundary, label) => (
    <TimeStepper
      label={label}
      time={quietHours[boundary]}
      onStep={(direction) =>
        form.updateSettings({ quietHours: stepQuietHours(quietHours, boundary, direction) })
      }
    />
  );
  return (
    <RowGroup>
      <SwitchRow
        icon="moon"
        tone="info"
        title="Quiet hours"
        caption="These alerts arrive silently"
        isOn={quietHours.enabled}
        onChange={(enabled) => form.updateSettings({ quietHours: { ...quietHours, enabled } })}
      />
      {quietHours.enabled && renderStepper('start', 'Start')}
      {quietHours.enabled && renderStepper('end', 'End')}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingVertical: space.sm },
  time: { minWidth: 52 },
});
