import { MAX_TEMP_THRESHOLD_C, MIN_TEMP_THRESHOLD_C } from '@rackyield/core';
import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import SwitchRow from '@/components/ui/SwitchRow';
import { formatTemperature } from '@/domain/app/formatNumber';
import { useTheme } from '@/styles/ThemeContext';
import { MIN_TOUCH_SIZE, space } from '@/styles/tokens';

/**
 * The temperature alert's switch and threshold. The slider stays enabled while the alert is off,
 * because the threshold also decides which GPUs Fleet shows as hot.
 * @param {{ form: import('@/hooks/alerts/useAlertForm').AlertForm }} props
 */
export default function TemperatureSetting({ form }) {
  const theme = useTheme();
  const { tempEnabled, tempThresholdC } = form.settings;
  const threshold = formatTemperature(tempThresholdC);
  const trackColor = tempEnabled ? theme.accent : theme.slotOutline;
  return (
    <View>
      <SwitchRow
        icon="thermometer"
        tone="warning"
        title="Temperature"
        caption={`When any GPU reaches ${threshold}`}
        isOn={tempEnabled}
        onChange={(isOn) => form.updateSettings({ tempEnabled: isOn })}
      />
      <Slider
        accessibilityLabel="Temperature threshold"
        accessibilityValue={{ text: threshold }}
        minimumValue={MIN_TEMP_THRESHOLD_C}
        maximumValue={MAX_TEMP_THRESHOLD_C}
        step={1}
        tapToSeek
        thumbSize={26}
        value={tempThresholdC}
        // The native slider reports a float, and the API requires an integer.
        onValueChange={(value) => form.updateSettings({ tempThresholdC: Math.round(value) })}
        minimumTrackTintColor={trackColor}
        maximumTrackTintColor={theme.freeSlot}
        thumbTintColor={theme.isDark ? theme.thumb : trackColor}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: MIN_TOUCH_SIZE, marginBottom: space.sm } });
