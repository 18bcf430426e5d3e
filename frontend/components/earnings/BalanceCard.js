/** @import { ReportResult } from '@/hooks/earnings/useEarnings' */
import { View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Divider from '@/components/ui/Divider';
import { getTodayEarnings } from '@/domain/earnings/summary';
import { useCurrentDay } from '@/hooks/app/useCurrentDay';
import { layout } from '@/styles/layout';
import DatedStat from './DatedStat';
import FigureAge from './FigureAge';
import SectionFigure from './SectionFigure';

const getTotalProps = ({ report, error }) => ({
  amount: report?.totals.total,
  fetchedAt: report?.fetchedAt,
  error,
});

/**
 * The balance over today's, this month's and the all-time total.
 * @param {Record<'recent' | 'month' | 'allTime', ReportResult>} props
 */
export default function BalanceCard({ recent, month, allTime }) {
  const today = getTodayEarnings({ recent: recent.report, month: month.report }, useCurrentDay());
  return (
    <Card>
      <View accessible testID="earnings-balance">
        <View style={layout.spread}>
          <AppText variant="overline">Balance</AppText>
          <FigureAge fetchedAt={recent.report?.fetchedAt} />
        </View>
        <SectionFigure
          variant="hero"
          amount={recent.report?.balance}
          isLoading={!recent.report && !recent.error}
        />
      </View>
      <Divider />
      <View style={layout.spread}>
        <DatedStat
          testID="earnings-today"
          label="Today"
          color="accent"
          error={recent.error}
          {...today}
        />
        <DatedStat testID="earnings-month" label="Month to date" {...getTotalProps(month)} />
        <DatedStat testID="earnings-all-time" label="All time" {...getTotalProps(allTime)} />
      </View>
    </Card>
  );
}
