import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from '@/styles/ThemeContext';
import { radii } from '@/styles/tokens';
import ListRow from './ListRow';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;
const TIMING = { duration: 150 };

/**
 * A row of a `RowGroup` that is a switch as a whole, so all of it is the touch target.
 * @param {{ icon: string, tone?: import('@/styles/tokens').Tone, title: string, caption?: string, isOn: boolean, onChange: (isOn: boolean) => void }} props
 */
export default function SwitchRow({ isOn, onChange, ...rowProps }) {
  const theme = useTheme();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TIMING) }],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      accessibilityHint={rowProps.caption}
      onPress={() => onChange(!isOn)}
    >
      <View style={[styles.track, { backgroundColor: isOn ? theme.accent : theme.slotOutline }]}>
        <Animated.View style={[styles.thumb, { backgroundColor: theme.thumb }, thumbPosition]} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
});
