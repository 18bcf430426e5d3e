import { View } from 'react-native';
import { useTheme } from '@/styles/ThemeContext';
import { radii } from '@/styles/tokens';

/**
 * A grey bar in the position of a value that is loading.
 * @param {{ width?: import('react-native').DimensionValue, height?: number }} props
 */
export default function SkeletonBar({ width = '100%', height = 14 }) {
  const backgroundColor = useTheme().divider;
  return <View style={{ width, height, backgroundColor, borderRadius: radii.chip }} />;
}
