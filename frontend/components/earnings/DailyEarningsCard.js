import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import { findBestDayIndex } from '@/domain/earnings/earningsChart';
import { formatMoney } from '@/domain/app/formatNumber';
import { formatDate } from '@/domain/app/formatTime';
import { layout } from '@/styles/layout';
import DailyChart from './DailyChart';
import SectionFigure from './SectionFigure';
import SectionPlaceholder from './SectionPlaceholder';

const CHART_HEIGHT = 164;

/**
 * The 30-day total and chart, with the best day or the selected one.
 * @param {Pick<ReturnType<typeof import('@/hooks/earnings/useEarningsDashboard').useEarningsDashboard>, 'recent'>} props
 */
export default function DailyEarningsCard({ recent: { value, error } }) {
  const [selectedIndex, setSelectedIndex] = useState(null);
  const bestIndex = value && findBestDayIndex(value.days);
  const isOutdated = value?.today === null;
  const isSelected = selectedIndex !== null;
  const featuredDay = value?.days[selectedIndex ?? bestIndex];
  return (
    <Card>
      <View accessible testID="earnings-last-30" style={layout.spread}>
        <View>
          <AppText variant="overline">
            {isOutdated ? `30 days to ${formatDate(value.days.at(-1).date)}` : 'Last 30 days'}
          </AppText>
          <SectionFigure variant="figure" amount={value?.last30} isLoading={!value && !error} />
        </View>
        {featuredDay && (
          <View style={styles.readout}>
            <AppText variant="footnote" maxFontSizeMultiplier={1.2} style={styles.readoutText}>
              {`${isSelected ? '' : 'Best day '}${formatDate(featuredDay.date)}`}
            </AppText>
            <AppText
              variant="value"
              color={isSelected ? 'text' : 'warning'}
              style={styles.readoutText}
            >
              {formatMoney(featuredDay.total)}
            </AppText>
          </View>
        )}
      </View>
      {value ? (
        <DailyChart
          days={value.days}
          endsToday={!isOutdated}
          bestIndex={bestIndex}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
      ) : (
        <SectionPlaceholder
          error={error}
          failureText="Daily earnings could not be loaded."
          height={CHART_HEIGHT}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The minimum width keeps the header from wrapping differently as the selection moves.
  readout: { minWidth: 100, marginLeft: 'auto', gap: 2 },
  readoutText: { textAlign: 'right' },
});
