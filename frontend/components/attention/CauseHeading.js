import { View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Figure from '@/components/ui/Figure';
import IconTile from '@/components/ui/IconTile';
import { formatMoney } from '@/domain/app/formatNumber';
import { layout } from '@/styles/layout';
import { getKindAppearance } from './kindAppearances';

function LossFigure({ cause: { dailyLossDollars, lossType } }) {
  const amount = formatMoney(dailyLossDollars, 0);
  const label = dailyLossDollars === null ? 'An unknown amount' : `An estimated ${amount} a day`;
  return (
    <View accessible aria-label={`${label} ${lossType}`} style={layout.end}>
      <Figure value={amount} unit="/day" />
      <AppText variant="caption">{lossType}</AppText>
    </View>
  );
}

/**
 * The icon, title, summary and loss of a cause, for a parent that is a row.
 * @param {{ cause: import('@/domain/attention/causes').Cause, title: string, summary: string, isShortened?: boolean }} props
 */
export default function CauseHeading({ cause, title, summary, isShortened = false }) {
  return (
    <>
      <IconTile {...getKindAppearance(cause.problems[0])} />
      <View style={layout.fill}>
        <AppText testID="problem-title" variant="label" role={isShortened ? undefined : 'heading'}>
          {title}
        </AppText>
        {summary !== '' && (
          <AppText variant="caption" selectable={!isShortened} numberOfLines={isShortened ? 2 : 0}>
            {summary}
          </AppText>
        )}
      </View>
      {cause.lossType && <LossFigure cause={cause} />}
    </>
  );
}
