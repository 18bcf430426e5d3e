import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Tinted from '@/components/ui/Tinted';
import Touchable from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, radii, space } from '@/styles/tokens';

const INITIAL_CHIP_COUNT = 7;
const PAGE_SIZE = 40;

function ChipButton({ label, ...touchableProps }) {
  return (
    <Touchable {...touchableProps} style={styles.target}>
      <Tinted tone="neutral" style={styles.chip}>
        <AppText variant="smallLabel" numberOfLines={1}>
          {label}
        </AppText>
      </Tinted>
    </Touchable>
  );
}

/**
 * A button for each machine of a cause, which opens the machine.
 * @param {{ machines: { id: string, name: string }[] }} props
 */
export default function MachineChips({ machines }) {
  const navigation = useNavigation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_CHIP_COUNT);
  const hiddenCount = machines.length - visibleCount;
  return (
    <View style={styles.chips}>
      {machines.slice(0, visibleCount).map(({ id, name }) => (
        <ChipButton
          key={id}
          label={machines.length === 1 ? `Open ${name}` : name}
          aria-label={`Open ${name}`}
          onPress={() => navigation.navigate('MachineDetail', { machineId: id })}
        />
      ))}
      {hiddenCount > 0 && (
        <ChipButton
          label={`${hiddenCount} more`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginVertical: -6 },
  target: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: 3,
    justifyContent: 'center',
  },
  chip: { borderRadius: radii.chip, paddingHorizontal: space.md, paddingVertical: 7 },
});
