import { MAX_TEMP_THRESHOLD_C, MIN_TEMP_THRESHOLD_C } from '@rackyield/core';
import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import SwitchRow from '@/components/ui/SwitchRow';
import { layout } from '@/styles/layout';
import { useTheme } from '@/styles/ThemeContext';
import { MIN_TOUCH_SIZE, space } from '@/styles/tokens';

/**
 * The temperature alert's switch and threshold. The slider stays enabled while the alert is off,
 * because the threshold also decides which GPUs Fleet shows as hot.
 * @param {{ form: import('@/hooks/alerts/useAlertForm').AlertForm }} props
 */
export default function TemperatureCard({ form }) {
  const theme = useTheme();
  const { tempEnabled, tempThresholdC } = form.settings;
  const trackColor = tempEnabled ? theme.accent : theme.slotOutline;
  return (
    <Card style={styles.card}>
      <SwitchRow
        icon="thermometer"
        tone="warning"
        title="Temperature"
        caption="When any GPU reaches"
        isOn={tempEnabled}
        onChange={(isOn) => form.updateSettings({ tempEnabled: isOn })}
      />
      <AppText variant="hero" color={tempEnabled ? 'text' : 'secondaryText'} isCentered>
        {tempThresholdC}°C
      </AppText>
      <Slider
        accessibilityLabel="Temperature threshold"
        accessibilityValue={{ text: `${tempThresholdC}°C` }}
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
      <View aria-hidden style={layout.spread}>
        <AppText variant="caption">{MIN_TEMP_THRESHOLD_C}°C</AppText>
        <AppText variant="caption">{MAX_TEMP_THRESHOLD_C}°C</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs, gap: 0 },
  slider: { height: MIN_TOUCH_SIZE },
});
