import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import MachinePicker from './MachinePicker';

/**
 * Limits Activity to one machine. `selectedMachine` is undefined for the whole fleet.
 * @param {{ machines: import('@/domain/fleet').FleetMachine[], selectedMachine?: import('@/domain/fleet').FleetMachine, onChange: (machineId: string | undefined) => void }} props
 */
export default function MachineFilter({ machines, selectedMachine, onChange }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = selectedMachine?.name ?? 'All machines';

  function selectMachine(machineId) {
    setIsPickerOpen(false);
    onChange(machineId);
  }

  return (
    <View style={[layout.row, styles.filter]}>
      <Button
        variant="secondary"
        icon={selectedMachine ? 'funnel' : 'funnel-outline'}
        label={label}
        aria-label={`Filter by machine: ${label}`}
        isCompact
        onPress={() => setIsPickerOpen(true)}
        style={layout.shrink}
      />
      {selectedMachine && (
        <IconButton icon="close" label="Clear filter" onPress={() => onChange(undefined)} />
      )}
      {isPickerOpen && (
        <MachinePicker
          machines={machines}
          onSelect={selectMachine}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ filter: { gap: space.sm } });
