import { View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import IconTile from '@/components/ui/IconTile';
import { projectMonth } from '@/domain/earnings/earnings';
import { formatMonthName } from '@/domain/app/formatTime';
import { layout } from '@/styles/layout';
import SectionFigure from './SectionFigure';

function describeBasis(projection) {
  if (!projection) return 'From this month’s earnings so far';
  const dayCounts = `${projection.elapsedDayCount} of ${projection.dayCount} days`;
  return projection.isEarlyEstimate ? `Early estimate, from ${dayCounts}` : `From ${dayCounts}`;
}

/**
 * The month's projected total, as of the day on which its figures were fetched.
 * @param {Pick<ReturnType<typeof import('@/hooks/earnings/useEarningsDashboard').useEarningsDashboard>, 'month'>} props
 */
export default function ProjectionCard({ month: { value, error } }) {
  const projection = value && projectMonth(value.totals.total, value.endDay);
  return (
    <Card accessible testID="earnings-projection" style={layout.row}>
      <IconTile icon="trending-up" tone="accent" size={48} />
      <View style={layout.fill}>
        <AppText variant="overline">
          {projection ? `${formatMonthName(projection.month)} projection` : 'Projection'}
        </AppText>
        <SectionFigure variant="figure" amount={projection?.amount} isLoading={!value && !error} />
        <AppText variant="caption">{describeBasis(projection)}</AppText>
      </View>
    </Card>
  );
}
