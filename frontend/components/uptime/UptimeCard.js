import { formatDuration, MINUTE_MS } from '@rackyield/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Figure from '@/components/ui/Figure';
import IconButton from '@/components/ui/IconButton';
import { addMonths, getUtcMonth, listMonthDates } from '@/domain/app/calendar';
import { formatCount, formatPercent, formatQuantity } from '@/domain/app/formatNumber';
import { formatDate, formatMonth } from '@/domain/app/formatTime';
import { getMachineDays, summarizeUptime } from '@/domain/uptime/uptime';
import { useCurrentTime } from '@/hooks/app/useCurrentTime';
import { useUptimeMonth } from '@/hooks/uptime/useUptimeMonth';
import { layout } from '@/styles/layout';
import { useTheme } from '@/styles/ThemeContext';
import { space } from '@/styles/tokens';
import HistoryFailureBanner from './HistoryFailureBanner';

const MAJOR_OUTAGE_RATIO = 0.9;

// Height repeats what colour says, for users who cannot tell the colours apart.
function getBarStyle(theme, day) {
  if (!day?.totalSamples) return { backgroundColor: theme.freeSlot };
  const ratio = day.onlineSamples / day.totalSamples;
  if (ratio === 1) return { backgroundColor: theme.rentedSlot };
  if (ratio >= MAJOR_OUTAGE_RATIO) return { backgroundColor: theme.warning, height: '80%' };
  return { backgroundColor: theme.danger, height: '55%' };
}

function describeSamples({ onlineSamples, totalSamples, downtimeMs }) {
  if (totalSamples === 0) return 'No checks in this month';
  if (downtimeMs === null) {
    return `Offline in ${formatQuantity(totalSamples - onlineSamples)} of ${formatCount(totalSamples, 'check')}`;
  }
  const downtime = downtimeMs === 0 ? 'No downtime' : `${formatDuration(downtimeMs)} down`;
  return `${downtime} · ${formatCount(totalSamples, 'check')}`;
}

function describeOutageDays(days) {
  const dates = days.filter((day) => day.onlineSamples < day.totalSamples).map(({ date }) => date);
  return `Days with downtime: ${dates.map(formatDate).join(', ') || 'none'}`;
}

function MonthUptime({ month, monthRecords, machineId }) {
  const theme = useTheme();
  const days = monthRecords ? getMachineDays(monthRecords, machineId) : [];
  const summary = summarizeUptime(days);
  return (
    <>
      <View accessible style={[layout.spread, styles.figures]}>
        <Figure variant="figure" value={formatPercent(summary.ratio)} />
        {monthRecords && <AppText variant="caption">{describeSamples(summary)}</AppText>}
      </View>
      <View accessible role="img" aria-label={describeOutageDays(days)} style={styles.bars}>
        {listMonthDates(month).map((date, index) => (
          <View key={date} style={[styles.bar, getBarStyle(theme, days[index])]} />
        ))}
      </View>
    </>
  );
}

/**
 * A machine's uptime for one UTC month, with a bar per day and a month picker.
 * @param {{ machineId: string }} props
 */
export default function UptimeCard({ machineId }) {
  const [monthOffset, setMonthOffset] = useState(0);
  const month = addMonths(getUtcMonth(useCurrentTime(MINUTE_MS)), monthOffset);
  const { monthRecords, hasFailed, retry } = useUptimeMonth(month, machineId);
  return (
    <Card style={styles.card}>
      <View style={layout.spread}>
        <AppText variant="overline" role="heading">
          Uptime
        </AppText>
        <View style={styles.picker}>
          <IconButton
            isPlain
            icon="chevron-back"
            label="Previous month"
            onPress={() => setMonthOffset(monthOffset - 1)}
          />
          <AppText variant="label" aria-live="polite" style={layout.shrink}>
            {formatMonth(month)}
          </AppText>
          <IconButton
            isPlain
            icon="chevron-forward"
            label="Next month"
            disabled={monthOffset === 0}
            onPress={() => setMonthOffset(monthOffset + 1)}
          />
        </View>
      </View>
      {hasFailed ? (
        <HistoryFailureBanner onRetry={retry} />
      ) : (
        <MonthUptime month={month} monthRecords={monthRecords} machineId={machineId} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs, gap: 0 },
  picker: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, marginRight: -space.md },
  figures: { alignItems: 'baseline' },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2.5, height: 30, marginTop: 10 },
  bar: { flex: 1, height: '100%', borderRadius: 3 },
});
