import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '@/styles/ThemeContext';

const SQUARE_ORIGINS = [
  [0, 0],
  [55.5, 0],
  [0, 55.5],
  [55.5, 55.5],
];

/**
 * The Rackyield mark: four GPUs, three of them rented.
 * @param {{ size?: number }} props
 */
export default function Logo({ size = 68 }) {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {SQUARE_ORIGINS.map(([x, y], index) => (
          <Rect
            key={index}
            x={x}
            y={y}
            width={44.5}
            height={44.5}
            rx={12.5}
            fill={index === 0 ? theme.freeSlot : theme.rentedSlot}
          />
        ))}
      </Svg>
    </View>
  );
}
