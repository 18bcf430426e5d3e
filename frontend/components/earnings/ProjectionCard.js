/** @import { ReportResult } from '@/hooks/earnings/useEarnings' */
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import { getMonthOfDay } from '@/domain/app/dayRange';
import { formatMonthName } from '@/domain/app/formatTime';
import { PACE_DAY_COUNT, projectMonth, projectMonthAtPace } from '@/domain/earnings/projection';
import { useCurrentDay } from '@/hooks/app/useCurrentDay';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import FigureAge from './FigureAge';
import SectionFigure from './SectionFigure';

function describeBasis(projection) {
  if (!projection) return 'From this month so far';
  const dayCounts = `${projection.elapsedDayCount} of ${projection.dayCount} days`;
  return projection.isEarlyEstimate ? `Early estimate, from ${dayCounts}` : `From ${dayCounts}`;
}

function Estimate({ caption, ...figureProps }) {
  return (
    <View accessible style={styles.estimate}>
      <SectionFigure variant="title" {...figureProps} />
      <AppText variant="caption">{caption}</AppText>
    </View>
  );
}

/**
 * The month's total as projected from its own days and from the last seven, as of the day on which
 * the month was fetched.
 * @param {Record<'month' | 'recent', ReportResult>} props
 */
export default function ProjectionCard({ month, recent }) {
  const monthName = formatMonthName(getMonthOfDay(useCurrentDay()));
  const projection = month.report && projectMonth(month.report);
  const paceAmount =
    month.report &&
    recent.report &&
    projectMonthAtPace({ month: month.report, recent: recent.report });
  const isLoading = ({ report, error }) => !report && !error;
  return (
    <Card testID="earnings-projection" style={styles.card}>
      <View style={layout.spread}>
        <AppText variant="overline" role="heading">
          {monthName} projection
        </AppText>
        <FigureAge fetchedAt={month.report?.fetchedAt} />
      </View>
      <View style={styles.estimates}>
        <Estimate
          amount={projection?.amount}
          isLoading={isLoading(month)}
          caption={describeBasis(projection)}
        />
        <Estimate
          amount={paceAmount}
          isLoading={[month, recent].some(isLoading)}
          caption={`At the last ${PACE_DAY_COUNT} days’ pace`}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  estimates: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  estimate: { flexGrow: 1, minWidth: '45%' },
});
