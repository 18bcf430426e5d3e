import { use } from 'react';
import { Rect } from 'react-native-svg';
import { useTheme } from '@/styles/ThemeContext';
import { ChartScalesContext } from './ChartScalesContext';

const MIN_WIDTH = 2;
const BAND_OPACITY = 0.3;

/**
 * Tints runs of intervals over the full height of a `Chart`.
 * @param {object} props
 * @param {{ startIndex: number, endIndex: number }[]} props.runs `endIndex` is exclusive. A run
 *   without length marks the boundary at `startIndex`.
 * @param {string} props.color The name of a theme colour.
 */
export default function MarkedIntervals({ runs, color }) {
  const fill = useTheme()[color];
  const { getX, height } = use(ChartScalesContext);
  return runs.map(({ startIndex, endIndex }) => (
    <Rect
      key={startIndex}
      x={getX(startIndex)}
      y={0}
      width={Math.max(getX(endIndex - startIndex), MIN_WIDTH)}
      height={height}
      fill={fill}
      opacity={BAND_OPACITY}
    />
  ));
}
