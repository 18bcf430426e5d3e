import Svg, { Line, Rect } from 'react-native-svg';
import { useTheme } from '@/styles/ThemeContext';

export const PLOT_HEIGHT = 136;
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH_RATIO = 0.68;
const DIMMED_OPACITY = 0.4;

/**
 * The bars and gridlines of the daily chart. Horizontal positions are percentages of the width.
 * @param {object} props
 * @param {{ date: string, total: string }[]} props.days
 * @param {number} props.axisMaximum
 * @param {number | null} props.bestIndex
 * @param {number | null} props.selectedIndex
 */
export default function DailyBars({ days, axisMaximum, bestIndex, selectedIndex }) {
  const theme = useTheme();
  const getX = (slotOffset) => `${(100 * slotOffset) / days.length}%`;

  function getFill(total, index) {
    if (index === bestIndex) return theme.warning;
    if (total === 0) return theme.freeSlot;
    return total < 0 ? theme.danger : theme.rentedSlot;
  }

  // Without a selection the last day is dimmed, because it was incomplete when it was fetched.
  const isDimmed = (index) =>
    selectedIndex === null ? index === days.length - 1 : index !== selectedIndex;
  const selectedX = getX((selectedIndex ?? 0) + 0.5);

  return (
    <Svg width="100%" height={PLOT_HEIGHT}>
      {[0.5, PLOT_HEIGHT / 2, PLOT_HEIGHT - 0.5].map((y) => (
        <Line key={y} x1="0" x2="100%" y1={y} y2={y} stroke={theme.divider} />
      ))}
      {selectedIndex !== null && (
        <Line
          x1={selectedX}
          x2={selectedX}
          y1={0}
          y2={PLOT_HEIGHT}
          stroke={theme.slotOutline}
          strokeDasharray="3 3"
        />
      )}
      {days.map((day, index) => {
        const total = Number(day.total);
        const height = Math.max((total / axisMaximum) * PLOT_HEIGHT, MIN_BAR_HEIGHT);
        return (
          <Rect
            key={day.date}
            x={getX(index + (1 - BAR_WIDTH_RATIO) / 2)}
            y={PLOT_HEIGHT - height}
            width={getX(BAR_WIDTH_RATIO)}
            height={height}
            rx={3}
            fill={getFill(total, index)}
            opacity={isDimmed(index) ? DIMMED_OPACITY : 1}
          />
        );
      })}
    </Svg>
  );
}
