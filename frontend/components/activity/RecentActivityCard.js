import { MINUTE_MS } from '@rackyield/core';
import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Divider from '@/components/ui/Divider';
import TextButton from '@/components/ui/TextButton';
import { applyMachineNames, formatDayLabel } from '@/domain/activity/activity';
import { collapseEvents } from '@/domain/activity/entries';
import { formatLocalTime, getLocalDate } from '@/domain/app/formatTime';
import { useCurrentTime } from '@/hooks/app/useCurrentTime';
import { useEvents } from '@/hooks/activity/useEvents';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import EventRow from './EventRow';
import EventSkeleton from './EventSkeleton';

const RECENT_EVENT_COUNT = 5;

function RecentEvents({ events, machine }) {
  const currentTime = useCurrentTime(MINUTE_MS);
  const entries = collapseEvents(applyMachineNames(events, [machine]), []);
  return (
    <View style={styles.events}>
      {entries.slice(0, RECENT_EVENT_COUNT).map((entry, index) => {
        const dayLabel = formatDayLabel(getLocalDate(entry.occurredAt), currentTime);
        const timeLabel = `${dayLabel}\n${formatLocalTime(entry.occurredAt)}`;
        return (
          <Fragment key={entry.id}>
            {index > 0 && <Divider />}
            <EventRow entry={entry} currentTime={currentTime} timeLabel={timeLabel} />
          </Fragment>
        );
      })}
    </View>
  );
}

function StatusLine({ message, actionLabel, onPress }) {
  return (
    <View style={layout.row}>
      <AppText variant="caption" style={layout.fill}>
        {message}
      </AppText>
      {onPress && <TextButton label={actionLabel} onPress={onPress} style={styles.action} />}
    </View>
  );
}

/**
 * A machine's latest events.
 * @param {{ machine: import('@/domain/fleet/fleet').LiveMachine }} props
 */
export default function RecentActivityCard({ machine }) {
  const navigation = useNavigation();
  const { status, events, refresh } = useEvents(machine.id);
  const retryProps = { actionLabel: 'Retry', onPress: refresh.run };
  return (
    <Card>
      <AppText variant="overline" role="heading">
        Recent activity
      </AppText>
      {status === 'loading' && <EventSkeleton rowCount={2} />}
      {status === 'notRegistered' && (
        <StatusLine
          message="Turn on alerts to keep a history of rentals and outages."
          actionLabel="Open Alerts"
          onPress={() => navigation.popTo('Tabs', { screen: 'Alerts' })}
        />
      )}
      {status === 'failed' && <StatusLine message="Activity did not load." {...retryProps} />}
      {status === 'stale' && <StatusLine message="Newer activity did not load." {...retryProps} />}
      {status === 'current' && events.length === 0 && (
        <StatusLine message="Nothing yet. Rentals and outages will show up here." />
      )}
      {events.length > 0 && <RecentEvents events={events} machine={machine} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  events: { marginVertical: -space.sm },
  action: { marginVertical: -space.sm, marginRight: -space.sm },
});
