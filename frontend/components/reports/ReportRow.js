import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Chip from '@/components/ui/Chip';
import Touchable from '@/components/ui/Touchable';
import { MISSING_VALUE } from '@/domain/app/formatNumber';
import { formatDateWithYear, formatLocalTime, getLocalDate } from '@/domain/app/formatTime';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

const formatReportTime = (time) =>
  time
    ? `${formatDateWithYear(getLocalDate(time))}, ${formatLocalTime(time)}`
    : `Time ${MISSING_VALUE}`;

/**
 * One renter report. Its text is shortened until the row is pressed.
 * @param {{ report: import('@rackyield/core').RenterReport, isNew: boolean }} props
 */
export default function ReportRow({ report: { problem, message, createdAt }, isNew }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const numberOfLines = isExpanded ? undefined : 2;
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.row}
    >
      <View style={layout.row}>
        <AppText variant="label" numberOfLines={numberOfLines} style={layout.fill}>
          {problem ?? 'Report'}
        </AppText>
        {isNew && <Chip tone="warning" label="New" />}
      </View>
      {message && (
        <AppText color="secondaryText" numberOfLines={numberOfLines}>
          {message}
        </AppText>
      )}
      <AppText variant="footnote">{formatReportTime(createdAt)}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { gap: space.xs, paddingVertical: space.md } });
