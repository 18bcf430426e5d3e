/** @import { Period } from '@/domain/earnings/periods' */
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import ChoiceChips from '@/components/ui/ChoiceChips';
import IconButton from '@/components/ui/IconButton';
import { PERIODS } from '@/domain/earnings/periods';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

const OPTIONS = Object.entries(PERIODS).map(([value, { label }]) => ({ value, label }));

/**
 * Chooses the dashboard's period, and steps through earlier months or years.
 * @param {{ period: Period, title: string, hasEarlierPeriod: boolean, onChange: (period: Period) => void }} props
 */
export default function PeriodSelector({ period, title, hasEarlierPeriod, onChange }) {
  const { name, offset = 0 } = period;
  return (
    <>
      <ChoiceChips
        fillsWidth
        label="Period"
        options={OPTIONS}
        value={name}
        onChange={(nextName) => onChange({ name: nextName })}
      />
      {'monthCount' in PERIODS[name] && (
        <View style={[layout.row, styles.stepper]}>
          <IconButton
            isPlain
            icon="chevron-back"
            label={`Previous ${name}`}
            disabled={!hasEarlierPeriod}
            onPress={() => onChange({ name, offset: offset - 1 })}
          />
          <AppText variant="label" aria-live="polite" isCentered style={layout.fill}>
            {title}
          </AppText>
          <IconButton
            isPlain
            icon="chevron-forward"
            label={`Next ${name}`}
            disabled={offset === 0}
            onPress={() => onChange({ name, offset: offset + 1 })}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { marginHorizontal: -space.md, marginVertical: -space.sm },
});
