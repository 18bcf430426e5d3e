import { use } from 'react';
import { Rect } from 'react-native-svg';
import { useTheme } from '@/styles/ThemeContext';
import { ChartScalesContext } from './ChartScalesContext';

const MIN_BAR_HEIGHT = 2;
const BAR_WIDTH_RATIO = 0.7;
const MAX_CORNER_RADIUS = 3;
const INCOMPLETE_OPACITY = 0.4;

function getFill(theme, value) {
  if (value === 0) return theme.freeSlot;
  return value < 0 ? theme.danger : theme.rentedSlot;
}

/**
 * A bar from zero for each value of a `Chart`. Zero is a grey stub, and null is no bar.
 * @param {object} props
 * @param {import('@/domain/charts/chartScales').Series} props.values
 * @param {number | null} [props.incompleteIndex] The interval that is still in progress.
 */
export default function BarSeries({ values, incompleteIndex = null }) {
  const theme = useTheme();
  const { getX, getY } = use(ChartScalesContext);
  const barWidth = getX(BAR_WIDTH_RATIO);
  return values.map((value, index) => {
    if (value === null) return null;
    const barHeight = Math.max(Math.abs(getY(value) - getY(0)), MIN_BAR_HEIGHT);
    return (
      <Rect
        key={index}
        x={getX(index + 0.5) - barWidth / 2}
        y={value < 0 ? getY(0) : getY(0) - barHeight}
        width={barWidth}
        height={barHeight}
        rx={Math.min(barWidth / 2, MAX_CORNER_RADIUS)}
        fill={getFill(theme, value)}
        opacity={index === incompleteIndex ? INCOMPLETE_OPACITY : 1}
      />
    );
  });
}
