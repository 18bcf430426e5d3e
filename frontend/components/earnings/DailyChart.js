import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import { getAxisMaximum } from '@/domain/earnings/earningsChart';
import { formatMoney } from '@/domain/app/formatNumber';
import { formatDate } from '@/domain/app/formatTime';
import { layout } from '@/styles/layout';
import { space, textStyles } from '@/styles/tokens';
import DailyBars, { PLOT_HEIGHT } from './DailyBars';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const LABEL_HEIGHT = textStyles.footnote.lineHeight;

function AxisLabel({ children }) {
  return (
    <AppText variant="footnote" maxFontSizeMultiplier={1.2}>
      {children}
    </AppText>
  );
}

/**
 * A bar per day. A touch or a drag selects a day; a screen reader steps through the days.
 * @param {object} props
 * @param {{ date: string, total: string }[]} props.days
 * @param {boolean} props.endsToday
 * @param {number | null} props.bestIndex
 * @param {number | null} props.selectedIndex
 * @param {(index: number | null) => void} props.onSelect
 */
export default function DailyChart({ days, endsToday, bestIndex, selectedIndex, onSelect }) {
  const [plotWidth, setPlotWidth] = useState(1);
  const axisMaximum = getAxisMaximum(days);
  const lastIndex = days.length - 1;
  const announcedIndex = selectedIndex ?? lastIndex;
  const announcedDay = days[announcedIndex];
  const [firstDate, lastDate] = [days[0], days[lastIndex]].map((day) => formatDate(day.date));

  const selectIndex = (index) => onSelect(Math.min(Math.max(index, 0), lastIndex));
  const selectTouchedDay = ({ nativeEvent }) =>
    selectIndex(Math.floor((nativeEvent.locationX / plotWidth) * days.length));

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.amountAxis}>
        {[axisMaximum, axisMaximum / 2, 0].map((amount) => (
          <AxisLabel key={amount}>
            {formatMoney(amount, Number.isInteger(amount) ? 0 : 2)}
          </AxisLabel>
        ))}
      </View>
      <View style={[layout.fill, layout.tightStack]}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={`Daily earnings, ${firstDate} to ${lastDate}`}
          aria-valuetext={`${formatDate(announcedDay.date)}, ${formatMoney(announcedDay.total)}`}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            selectIndex(announcedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={selectTouchedDay}
          onResponderMove={selectTouchedDay}
          // The touch became a scroll.
          onResponderTerminate={() => onSelect(null)}
          style={styles.plot}
        >
          <DailyBars
            days={days}
            axisMaximum={axisMaximum}
            bestIndex={bestIndex}
            selectedIndex={selectedIndex}
          />
        </View>
        <View aria-hidden style={layout.spread}>
          <AxisLabel>{firstDate}</AxisLabel>
          <AxisLabel>{endsToday ? 'Today' : lastDate}</AxisLabel>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: space.sm, marginTop: space.sm },
  amountAxis: {
    height: PLOT_HEIGHT + LABEL_HEIGHT,
    marginTop: -LABEL_HEIGHT / 2,
    justifyContent: 'space-between',
  },
  // Keeps `locationX` relative to the plot instead of the bar under the finger.
  plot: { pointerEvents: 'box-only' },
});
