import { View } from 'react-native';
import Age from '@/components/ui/Age';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Divider from '@/components/ui/Divider';
import { layout } from '@/styles/layout';
import SectionFigure from './SectionFigure';

function SummaryStat({ label, amount, error, color, testID }) {
  return (
    <View accessible testID={testID} style={{ gap: 2 }}>
      <AppText variant="footnote">{label}</AppText>
      <SectionFigure amount={amount} isLoading={!amount && !error} color={color} />
    </View>
  );
}

/**
 * The balance over today's, this month's and the all-time total.
 * @param {ReturnType<typeof import('@/hooks/earnings/useEarningsDashboard').useEarningsDashboard>} props
 */
export default function BalanceCard({ recent, month, allTime }) {
  return (
    <Card>
      <View accessible testID="earnings-balance">
        <View style={layout.spread}>
          <AppText variant="overline">Balance</AppText>
          {recent.value && (
            <AppText variant="footnote">
              Updated <Age time={recent.value.fetchedAt} />
            </AppText>
          )}
        </View>
        <SectionFigure
          variant="hero"
          amount={recent.value?.balance}
          isLoading={!recent.value && !recent.error}
        />
      </View>
      <Divider />
      <View style={layout.spread}>
        <SummaryStat
          testID="earnings-today"
          label="Today"
          color="accent"
          amount={recent.value?.today}
          error={recent.error}
        />
        <SummaryStat
          testID="earnings-month"
          label="Month to date"
          amount={month.value?.totals.total}
          error={month.error}
        />
        <SummaryStat
          testID="earnings-all-time"
          label="All time"
          amount={allTime.value}
          error={allTime.error}
        />
      </View>
    </Card>
  );
}
