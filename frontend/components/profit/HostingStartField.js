import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';
import { getDateOfDay } from '@/domain/app/dayRange';
import { useCurrentDay } from '@/hooks/app/useCurrentDay';
import { useRuntime } from '@/hooks/app/useRuntime';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

const LABEL = 'Hosting since';

/**
 * The optional date from which payback counts a machine's earnings and costs.
 * @param {{ date: string, onChange: (date: string) => void }} props `date` is empty when not set.
 */
export default function HostingStartField({ date, onChange }) {
  const { DatePicker } = useRuntime().services;
  const currentDate = getDateOfDay(useCurrentDay());
  return (
    <View style={styles.field}>
      <AppText variant="overline">{LABEL} (optional)</AppText>
      {date === '' ? (
        <Button
          isCompact
          variant="inset"
          icon="calendar-outline"
          label="Set start date"
          onPress={() => onChange(currentDate)}
        />
      ) : (
        <View style={layout.spread}>
          <View style={layout.shrink}>
            <DatePicker label={LABEL} value={date} maximumDate={currentDate} onChange={onChange} />
          </View>
          <IconButton
            isPlain
            icon="close-circle"
            label="Clear start date"
            onPress={() => onChange('')}
          />
        </View>
      )}
      <AppText variant="footnote">
        Payback counts from this day, or else from your account’s first earnings.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.sm } });
