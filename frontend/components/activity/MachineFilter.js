import { StyleSheet, View } from 'react-native';
import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

/**
 * Shows which machine Activity is limited to. `machineName` is undefined for the whole fleet.
 * @param {{ machineName?: string, onOpenPicker: () => void, onClear: () => void }} props
 */
export default function MachineFilter({ machineName, onOpenPicker, onClear }) {
  const label = machineName ?? 'All machines';
  return (
    <View style={[layout.row, styles.filter]}>
      <Button
        variant="secondary"
        icon={machineName ? 'funnel' : 'funnel-outline'}
        label={label}
        aria-label={`Filter by machine: ${label}`}
        isCompact
        onPress={onOpenPicker}
        style={layout.shrink}
      />
      {machineName && <IconButton icon="close" label="Clear filter" onPress={onClear} />}
    </View>
  );
}

const styles = StyleSheet.create({ filter: { gap: space.sm } });
