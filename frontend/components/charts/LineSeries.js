import { use } from 'react';
import { Path } from 'react-native-svg';
import { createAreaPath, createLinePath } from '@/domain/charts/chartPaths';
import { useTheme } from '@/styles/ThemeContext';
import { ChartScalesContext } from './ChartScalesContext';

const AREA_OPACITY = 0.14;

/**
 * A line through the values of a `Chart`, interrupted wherever a value is null.
 * @param {object} props
 * @param {import('@/domain/charts/chartScales').Series} props.values
 * @param {string} [props.color] The name of a theme colour.
 * @param {'curve' | 'step' | 'area' | 'reference'} [props.variant] `area` is a filled `step`, and
 *   `reference` is a dashed curve for a value to compare with.
 */
export default function LineSeries({ values, color = 'secondaryText', variant = 'curve' }) {
  const stroke = useTheme()[color];
  const scales = use(ChartScalesContext);
  const isStepped = variant === 'step' || variant === 'area';
  const isReference = variant === 'reference';
  return (
    <>
      {variant === 'area' && (
        <Path d={createAreaPath(values, scales)} fill={stroke} opacity={AREA_OPACITY} />
      )}
      <Path
        d={createLinePath(values, scales, { isStepped })}
        fill="none"
        stroke={stroke}
        strokeWidth={isReference ? 1.5 : 2}
        strokeDasharray={isReference ? '2 5' : undefined}
        // A round cap draws a value between two gaps as a dot.
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
