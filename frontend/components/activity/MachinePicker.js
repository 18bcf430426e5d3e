import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import MachineQueryField from '@/components/machine/MachineQueryField';
import AppText from '@/components/ui/AppText';
import GroupedCell from '@/components/ui/GroupedCell';
import IconButton from '@/components/ui/IconButton';
import ListRow from '@/components/ui/ListRow';
import ScreenFrame from '@/components/ui/ScreenFrame';
import ScreenModal from '@/components/ui/ScreenModal';
import { formatModelAndId } from '@/domain/fleet/fleet';
import { searchMachines } from '@/domain/fleet/searchMachines';
import { useScreenLayout } from '@/hooks/ui/useScreenLayout';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

/**
 * A searchable, virtualised choice of one machine, shown while it is mounted.
 * @param {{ machines: import('@/domain/fleet/fleet').FleetMachine[], onSelect: (machineId: string) => void, onClose: () => void }} props
 */
export default function MachinePicker({ machines, onSelect, onClose }) {
  const { contentPadding } = useScreenLayout();
  const [query, setQuery] = useState('');
  const matches = searchMachines(machines, query);
  const header = (
    <View style={[layout.stack, styles.header]}>
      <View style={layout.row}>
        <AppText variant="title" role="heading" style={layout.fill}>
          Choose a machine
        </AppText>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
      <MachineQueryField label="Find a machine" value={query} onChangeText={setQuery} />
    </View>
  );
  return (
    <ScreenModal animationType="slide" onRequestClose={onClose}>
      <ScreenFrame>
        <FlatList
          data={matches}
          renderItem={({ item, index }) => (
            <GroupedCell isFirst={index === 0} isLast={index === matches.length - 1}>
              <ListRow
                title={item.name}
                caption={formatModelAndId(item)}
                onPress={() => onSelect(item.id)}
              />
            </GroupedCell>
          )}
          windowSize={5}
          ListHeaderComponent={header}
          ListEmptyComponent={
            <AppText color="secondaryText" isCentered>
              No machine matches. Try part of its name or its ID.
            </AppText>
          }
          contentContainerStyle={contentPadding}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
        />
      </ScreenFrame>
    </ScreenModal>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: space.md } });
