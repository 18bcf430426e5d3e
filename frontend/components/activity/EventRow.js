import { describeEvent } from '@rackyield/core';
import { KIND_APPEARANCES } from '@/components/attention/kindAppearances';
import AppText from '@/components/ui/AppText';
import ListRow from '@/components/ui/ListRow';

// The server is deployed ahead of the installed apps, so it can send a kind that is new.
const UNKNOWN_KIND_APPEARANCE = { icon: 'ellipsis-horizontal', tone: 'neutral' };

/**
 * One event. `machineName` replaces the hostname that the server recorded.
 * @param {{ event: import('@/domain/activity/activity').ActivityEvent, machineName?: string, timeLabel: string, onPress?: () => void }} props
 */
export default function EventRow({ event, machineName, timeLabel, onPress }) {
  const name = machineName ?? event.machineName;
  const appearance = KIND_APPEARANCES[event.kind];
  const { title, detail } = appearance
    ? describeEvent({ ...event, machineName: name })
    : { title: name, detail: 'Update Rackyield to see this event' };
  return (
    <ListRow
      accessible
      testID="event-row"
      aria-label={`${title}. ${detail}. ${timeLabel}`}
      {...(appearance ?? UNKNOWN_KIND_APPEARANCE)}
      title={title}
      caption={detail}
      onPress={onPress}
    >
      <AppText variant="caption" style={{ textAlign: 'right' }}>
        {timeLabel}
      </AppText>
    </ListRow>
  );
}
