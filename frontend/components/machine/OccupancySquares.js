import Svg from 'react-native-svg';
import { getSlotStates } from '@/domain/fleet/fleet';
import SlotSquare from './SlotSquare';

const SQUARES_PER_ROW = 8;

/**
 * One square per GPU, eight to a row. The drawing scales down when its container is too narrow.
 * @param {{ machine: import('@rackyield/core').Machine, size: number }} props
 */
export default function OccupancySquares({ machine, size }) {
  const slotStates = getSlotStates(machine);
  if (slotStates.length === 0) return null;
  const gap = Math.round(size / 4.5);
  const pitch = size + gap;
  const width = Math.min(slotStates.length, SQUARES_PER_ROW) * pitch - gap;
  const height = Math.ceil(slotStates.length / SQUARES_PER_ROW) * pitch - gap;
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio="xMinYMid meet"
      style={{ flexShrink: 1, minWidth: 0 }}
    >
      {slotStates.map((state, index) => (
        <SlotSquare
          key={index}
          testID={`gpu-${state}`}
          state={state}
          x={(index % SQUARES_PER_ROW) * pitch}
          y={Math.floor(index / SQUARES_PER_ROW) * pitch}
          size={size}
        />
      ))}
    </Svg>
  );
}
