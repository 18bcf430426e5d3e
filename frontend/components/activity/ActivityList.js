import { MINUTE_MS } from '@rackyield/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import GroupedCell from '@/components/ui/GroupedCell';
import PullToRefresh from '@/components/ui/PullToRefresh';
import ScreenFrame from '@/components/ui/ScreenFrame';
import SectionLabel from '@/components/ui/SectionLabel';
import { formatDayLabel, groupEventsByDay } from '@/domain/activity/activity';
import { formatLocalTime } from '@/domain/app/formatTime';
import { useCurrentTime } from '@/hooks/app/useCurrentTime';
import { useEvents } from '@/hooks/activity/useEvents';
import { useFleet } from '@/hooks/fleet/useFleet';
import { useScreenLayout } from '@/hooks/ui/useScreenLayout';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import ActivityEmptyState from './ActivityEmptyState';
import EventRow from './EventRow';
import MachineFilter from './MachineFilter';
import MachinePicker from './MachinePicker';

function DayHeader({ date }) {
  const label = formatDayLabel(date, useCurrentTime(MINUTE_MS));
  return (
    <View style={styles.dayHeader}>
      <SectionLabel>{label}</SectionLabel>
    </View>
  );
}

// `machineName` is undefined for a machine that has left the fleet, which has no screen to open.
function EventCell({ event, machineName, isFirst, isLast }) {
  const navigation = useNavigation();
  const openMachine = () => navigation.navigate('MachineDetail', { machineId: event.machineId });
  return (
    <GroupedCell isFirst={isFirst} isLast={isLast}>
      <EventRow
        event={event}
        machineName={machineName}
        timeLabel={formatLocalTime(event.occurredAt)}
        onPress={machineName ? openMachine : undefined}
      />
    </GroupedCell>
  );
}

function NextPageFooter({ nextPage }) {
  if (nextPage.hasFailed) {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline"
        title="Older activity did not load"
        action={{ label: 'Retry', onPress: nextPage.load, isBusy: nextPage.isPending }}
      />
    );
  }
  return (
    <Button
      variant="secondary"
      label="Show older activity"
      isCompact
      isBusy={nextPage.isPending}
      onPress={nextPage.load}
    />
  );
}

/**
 * The Activity segment of the Alerts screen: events by day, under `header`.
 * @param {{ header: import('react').ReactNode, onOpenSettings: () => void }} props
 */
export default function ActivityList({ header, onOpenSettings }) {
  const { contentPadding } = useScreenLayout();
  const machines = useFleet() ?? [];
  const machinesById = new Map(machines.map((machine) => [machine.id, machine]));
  const [selectedMachineId, setSelectedMachineId] = useState();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedMachine = machinesById.get(selectedMachineId);
  const feed = useEvents(selectedMachine?.id);
  const { status, events, refresh, nextPage } = feed;
  const hasFilter = selectedMachine
    ? status !== 'notRegistered'
    : machines.length > 1 && events.length > 0;

  function selectMachine(machineId) {
    setIsPickerOpen(false);
    setSelectedMachineId(machineId);
  }

  const listHeader = (
    <View style={layout.stack}>
      {header}
      {status === 'stale' && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title="Showing saved activity"
          message="Newer events did not load."
          action={{ label: 'Retry', onPress: refresh.run, isBusy: refresh.isPending }}
        />
      )}
      {hasFilter && (
        <MachineFilter
          machineName={selectedMachine?.name}
          onOpenPicker={() => setIsPickerOpen(true)}
          onClear={() => selectMachine(undefined)}
        />
      )}
    </View>
  );

  return (
    <ScreenFrame>
      <SectionList
        sections={groupEventsByDay(events)}
        renderSectionHeader={({ section }) => <DayHeader date={section.key} />}
        renderItem={({ item, index, section }) => (
          <EventCell
            event={item}
            machineName={machinesById.get(item.machineId)?.name}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
          />
        )}
        stickySectionHeadersEnabled={false}
        initialNumToRender={14}
        windowSize={7}
        onEndReached={nextPage?.hasFailed === false ? nextPage.load : undefined}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <ActivityEmptyState
            feed={feed}
            machineName={selectedMachine?.name}
            onOpenSettings={onOpenSettings}
          />
        }
        ListFooterComponent={nextPage && <NextPageFooter nextPage={nextPage} />}
        ListFooterComponentStyle={styles.footer}
        contentContainerStyle={[styles.content, contentPadding]}
        refreshControl={<PullToRefresh refresh={refresh} />}
      />
      {isPickerOpen && (
        <MachinePicker
          machines={machines}
          onSelect={selectMachine}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  dayHeader: { paddingVertical: space.md },
  footer: { marginTop: space.md },
});
