import { View } from 'react-native';
import AppText from './AppText';
import Figure from './Figure';

/**
 * A label over its value, announced as one element.
 * @param {{ label: string, value: string, unit?: string, color?: string, style?: import('react-native').ViewStyle }} props
 */
export default function Stat({ label, style, ...figureProps }) {
  return (
    <View accessible style={[{ gap: 2 }, style]}>
      <AppText variant="footnote">{label}</AppText>
      <Figure {...figureProps} />
    </View>
  );
}
