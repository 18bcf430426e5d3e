import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AcknowledgeButton from '@/components/alerts/AcknowledgeButton';
import GroupedCell from '@/components/ui/GroupedCell';
import { formatLocalTime } from '@/domain/app/formatTime';
import { useServerProblems } from '@/hooks/attention/useServerProblems';
import { useMachine } from '@/hooks/fleet/useFleet';
import { space } from '@/styles/tokens';
import EventRow from './EventRow';

// An `offline` event has the start time of its outage, which tells it from earlier ones.
function SiteAcknowledgement({ events }) {
  const outages = useServerProblems().problemList?.outages ?? [];
  const startTimes = new Map(
    events.map((event) => [event.machineId, Date.parse(event.occurredAt)]),
  );
  const machineIds = outages
    .filter(({ machineId, since }) => startTimes.get(machineId) === Date.parse(since))
    .map(({ machineId }) => machineId);
  return <AcknowledgeButton machineIds={machineIds} style={styles.acknowledgement} />;
}

/**
 * A row of the Activity list. An entry of several events expands, and any other opens its machine,
 * unless that has left the fleet.
 * @param {object} props
 * @param {import('@/domain/activity/activity').ActivityRow} props.row
 * @param {boolean} props.isFirst
 * @param {boolean} props.isLast
 * @param {Date} props.currentTime
 * @param {() => void} props.onToggle
 */
export default function EntryCell({ row, isFirst, isLast, currentTime, onToggle }) {
  const navigation = useNavigation();
  const { type, kind, events, occurredAt, isExpanded, isNested } = row;
  const machine = useMachine(events[0].machineId);
  const openMachine = () => navigation.navigate('MachineDetail', { machineId: machine.id });
  return (
    <GroupedCell isFirst={isFirst} isLast={isLast}>
      <View style={isNested && styles.nested}>
        <EventRow
          entry={row}
          timeLabel={formatLocalTime(occurredAt)}
          currentTime={currentTime}
          isExpanded={isExpanded}
          onPress={events.length > 1 ? onToggle : machine && openMachine}
        />
      </View>
      {type === 'site' && kind === 'offline' && <SiteAcknowledgement events={events} />}
    </GroupedCell>
  );
}

const styles = StyleSheet.create({
  nested: { paddingLeft: space.xl },
  acknowledgement: { marginBottom: space.md },
});
