import { MISSING_VALUE } from '@/domain/app/formatNumber';
import AppText from './AppText';

/**
 * A value with a smaller, greyer unit on its baseline. A missing value shows no unit or colour.
 * @param {{ value: string, unit?: string, color?: string, variant?: string }} props
 */
export default function Figure({ value, unit, color, variant = 'value' }) {
  const isMissing = value === MISSING_VALUE;
  return (
    <AppText variant={variant} color={isMissing ? 'secondaryText' : color}>
      {value}
      {unit && !isMissing && (
        <AppText variant={variant === 'value' ? 'smallLabel' : 'label'} color="secondaryText">
          {unit}
        </AppText>
      )}
    </AppText>
  );
}
