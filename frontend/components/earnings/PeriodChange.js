import AppText from '@/components/ui/AppText';
import { countDays } from '@/domain/app/dayRange';
import { formatQuantity } from '@/domain/app/formatNumber';
import { getChangePercent } from '@/domain/earnings/periods';

/**
 * How a period's complete days compare with as many days before them.
 * @param {{ comparison: Record<'current' | 'previous', import('@/domain/earnings/report').Report> }} props
 */
export default function PeriodChange({ comparison: { current, previous } }) {
  const percent = getChangePercent(current.totals.total, previous.totals.total);
  const dayCount = countDays(previous);
  const reference = dayCount === 1 ? 'the day before' : `the ${dayCount} days before`;
  if (!percent) {
    return (
      <AppText testID="earnings-change" variant="caption">
        {percent === null ? `Nothing earned in ${reference}` : `Level with ${reference}`}
      </AppText>
    );
  }
  const isUp = percent > 0;
  const magnitude = `${formatQuantity(Math.abs(percent))}%`;
  return (
    <AppText
      testID="earnings-change"
      variant="caption"
      aria-label={`${isUp ? 'Up' : 'Down'} ${magnitude} on ${reference}`}
    >
      <AppText variant="smallLabel" color={isUp ? 'accent' : 'text'}>
        {isUp ? '▲' : '▼'} {magnitude}
      </AppText>{' '}
      on {reference}
    </AppText>
  );
}
