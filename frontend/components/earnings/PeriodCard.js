import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import { getDateOfDay } from '@/domain/app/dayRange';
import { formatDateWithYear } from '@/domain/app/formatTime';
import { getPeriodRange } from '@/domain/earnings/periods';
import { findFirstEarningDay } from '@/domain/earnings/report';
import { useCurrentDay } from '@/hooks/app/useCurrentDay';
import { space } from '@/styles/tokens';
import FigureAge from './FigureAge';
import PeriodChange from './PeriodChange';
import PeriodChart from './PeriodChart';
import PeriodSelector from './PeriodSelector';
import SectionFigure from './SectionFigure';
import SectionPlaceholder from './SectionPlaceholder';

const CHART_HEIGHT = 172;

/**
 * The choice of a period, with its total, its change and its chart.
 * @param {object} props
 * @param {import('@/domain/earnings/periods').Period} props.period
 * @param {string} props.title
 * @param {ReturnType<typeof import('@/hooks/earnings/useEarningsDashboard').useEarningsDashboard>} props.dashboard
 * @param {(period: import('@/domain/earnings/periods').Period) => void} props.onChangePeriod
 */
export default function PeriodCard({ period, title, dashboard, onChangePeriod }) {
  const { selected, comparison, allTime } = dashboard;
  const { report, error } = selected;
  const currentDay = useCurrentDay();
  const isAllTime = period.name === 'all';
  const firstEarningDay = findFirstEarningDay(allTime.report);
  const firstDay = firstEarningDay ?? getPeriodRange({ name: 'all' }, currentDay).startDay;
  const isOutdated = report && !period.offset && report.endDay !== currentDay;
  return (
    <Card>
      <PeriodSelector
        period={period}
        title={title}
        hasEarlierPeriod={getPeriodRange(period, currentDay).startDay > firstDay}
        onChange={onChangePeriod}
      />
      <View testID="earnings-period" style={styles.headline}>
        <SectionFigure
          variant="figure"
          amount={report?.totals.total}
          isLoading={!report && !error}
        />
        {comparison && <PeriodChange comparison={comparison} />}
        {isAllTime && firstEarningDay !== null && (
          <AppText variant="caption">since {formatDateWithYear(getDateOfDay(firstDay))}</AppText>
        )}
        {isOutdated && (
          <AppText variant="caption">to {formatDateWithYear(getDateOfDay(report.endDay))}</AppText>
        )}
        {!period.offset && <FigureAge fetchedAt={report?.fetchedAt} />}
      </View>
      {report?.byDay ? (
        <PeriodChart
          key={`${period.name} ${report.startDay}`}
          report={report}
          startDay={isAllTime ? firstDay : report.startDay}
          previous={comparison?.previous}
        />
      ) : (
        <SectionPlaceholder
          error={error}
          failureText="The chart could not be loaded."
          height={CHART_HEIGHT}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
});
