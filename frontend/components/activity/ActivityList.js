import { MINUTE_MS } from '@rackyield/core';
import { useEffect, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import AcknowledgementBanner from '@/components/alerts/AcknowledgementBanner';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import PullToRefresh from '@/components/ui/PullToRefresh';
import ScreenFrame from '@/components/ui/ScreenFrame';
import SectionLabel from '@/components/ui/SectionLabel';
import { applyMachineNames, formatDayLabel, groupEntriesByDay } from '@/domain/activity/activity';
import { collapseEvents } from '@/domain/activity/entries';
import { useCurrentTime } from '@/hooks/app/useCurrentTime';
import { useEvents } from '@/hooks/activity/useEvents';
import { useFleet } from '@/hooks/fleet/useFleet';
import { useSites } from '@/hooks/sites/useSites';
import { useScreenLayout } from '@/hooks/ui/useScreenLayout';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import ActivityEmptyState from './ActivityEmptyState';
import EntryCell from './EntryCell';
import MachineFilter from './MachineFilter';
import MachinePicker from './MachinePicker';

function DayHeader({ label }) {
  return (
    <View style={styles.dayHeader}>
      <SectionLabel>{label}</SectionLabel>
    </View>
  );
}

function NextPageFooter({ nextPage, entryCount }) {
  const [entryCountAtPress, setEntryCountAtPress] = useState(null);
  // A page can collapse into the last row whole, so a press loads pages until a row is added.
  const isPageDue = entryCountAtPress === entryCount && !nextPage.isPending && !nextPage.hasFailed;
  useEffect(() => {
    if (isPageDue) nextPage.load();
  }, [isPageDue, nextPage]);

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
      onPress={() => setEntryCountAtPress(entryCount)}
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
  const currentTime = useCurrentTime(MINUTE_MS);
  const [expandedIds, setExpandedIds] = useState([]);
  const [selectedMachineId, setSelectedMachineId] = useState();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedMachine = machines.find(({ id }) => id === selectedMachineId);
  const feed = useEvents(selectedMachine?.id);
  const { status, events, refresh, nextPage } = feed;
  const entries = collapseEvents(applyMachineNames(events, machines), useSites());
  const hasFilter = selectedMachine
    ? status !== 'notRegistered'
    : machines.length > 1 && events.length > 0;

  function selectMachine(machineId) {
    setIsPickerOpen(false);
    setSelectedMachineId(machineId);
  }

  function toggleEntry({ id, isExpanded }) {
    setExpandedIds(isExpanded ? expandedIds.filter((other) => other !== id) : [...expandedIds, id]);
  }

  const listHeader = (
    <View style={layout.stack}>
      {header}
      <AcknowledgementBanner />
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
        sections={groupEntriesByDay(entries, expandedIds)}
        renderSectionHeader={({ section }) => (
          <DayHeader label={formatDayLabel(section.key, currentTime)} />
        )}
        renderItem={({ item, index, section }) => (
          <EntryCell
            row={item}
            currentTime={currentTime}
            onToggle={() => toggleEntry(item)}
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
        ListFooterComponent={
          nextPage && <NextPageFooter nextPage={nextPage} entryCount={entries.length} />
        }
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
