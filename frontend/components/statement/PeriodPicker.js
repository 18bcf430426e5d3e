import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import RowGroup from '@/components/ui/RowGroup';
import SectionLabel from '@/components/ui/SectionLabel';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { getDateOfDay, getDayOfDate } from '@/domain/app/dayRange';
import { PERIOD_PRESETS } from '@/domain/statement/statementPeriod';
import { useCurrentDay } from '@/hooks/app/useCurrentDay';
import { useRuntime } from '@/hooks/app/useRuntime';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

const PRESET_GROUPS = [
  { label: 'Current period', options: PERIOD_PRESETS.filter(({ offset }) => offset === 0) },
  { label: 'Previous period', options: PERIOD_PRESETS.filter(({ offset }) => offset < 0) },
];

function DateRow({ label, dayNumber, onChange }) {
  const { DatePicker } = useRuntime().services;
  const currentDay = useCurrentDay();
  return (
    <View style={[layout.row, styles.dateRow]}>
      <AppText variant="label" style={layout.fill}>
        {label}
      </AppText>
      <View style={styles.datePicker}>
        <DatePicker
          label={label}
          value={getDateOfDay(dayNumber)}
          maximumDate={getDateOfDay(currentDay)}
          onChange={(date) => onChange(getDayOfDate(date))}
        />
      </View>
    </View>
  );
}

/**
 * The presets and the two dates of a statement. Changing a date makes the range custom.
 * @param {object} props
 * @param {string | null} props.presetValue
 * @param {import('@/domain/app/dayRange').DayRange} props.range
 * @param {(presetValue: string) => void} props.onSelectPreset
 * @param {(range: import('@/domain/app/dayRange').DayRange) => void} props.onSelectRange
 */
export default function PeriodPicker({ presetValue, range, onSelectPreset, onSelectRange }) {
  return (
    <>
      <SectionLabel>Period</SectionLabel>
      <View style={styles.presets}>
        {PRESET_GROUPS.map((group) => (
          <SegmentedControl
            key={group.label}
            {...group}
            value={presetValue}
            onChange={onSelectPreset}
          />
        ))}
      </View>
      <RowGroup>
        <DateRow
          label="Start date"
          dayNumber={range.startDay}
          onChange={(startDay) => onSelectRange({ ...range, startDay })}
        />
        <DateRow
          label="End date"
          dayNumber={range.endDay}
          onChange={(endDay) => onSelectRange({ ...range, endDay })}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  presets: { gap: space.sm },
  dateRow: { paddingVertical: space.sm },
  datePicker: { maxWidth: '65%' },
});
