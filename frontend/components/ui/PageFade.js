import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '@/styles/ThemeContext';

/** Fills its parent with a fade into the page colour, which hides content that scrolls under a bar. */
export default function PageFade() {
  const theme = useTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="pageFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={theme.page} stopOpacity={0} />
            <Stop offset="0.7" stopColor={theme.page} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#pageFade)" />
      </Svg>
    </View>
  );
}
