import { Rect } from 'react-native-svg';
import { useTheme } from '@/styles/ThemeContext';

/**
 * One GPU inside an `Svg`: filled when its state is known, and an outline when it is not.
 * @param {{ state: import('@/domain/fleet/fleet').SlotState, x: number, y?: number, size: number, testID?: string }} props
 */
export default function SlotSquare({ state, x, y = 0, size, testID }) {
  const theme = useTheme();
  const fill = { rented: theme.rentedSlot, free: theme.freeSlot }[state];
  if (fill) {
    return (
      <Rect testID={testID} x={x} y={y} width={size} height={size} rx={size * 0.28} fill={fill} />
    );
  }
  return (
    <Rect
      testID={testID}
      x={x + 0.5}
      y={y + 0.5}
      width={size - 1}
      height={size - 1}
      rx={size * 0.28}
      fill="none"
      stroke={theme.slotOutline}
      strokeDasharray={state === 'offline' ? '3 2' : undefined}
    />
  );
}
