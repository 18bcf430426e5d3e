import { View } from 'react-native';
import { getKindAppearance } from '@/components/attention/kindAppearances';
import AppText from '@/components/ui/AppText';
import Icon from '@/components/ui/Icon';
import ListRow from '@/components/ui/ListRow';
import { describeEntry } from '@/domain/activity/entries';
import { layout } from '@/styles/layout';

/**
 * One entry of Activity. `isExpanded` is given only for an entry that can be expanded.
 * @param {{ entry: import('@/domain/activity/entries').ActivityEntry, timeLabel: string, currentTime: Date, isExpanded?: boolean, onPress?: () => void }} props
 */
export default function EventRow({ entry, timeLabel, currentTime, isExpanded, onPress }) {
  const { title, detail } = describeEntry(entry, currentTime);
  return (
    <ListRow
      accessible
      testID="event-row"
      aria-label={`${title}. ${detail}. ${timeLabel}`}
      aria-expanded={isExpanded}
      {...getKindAppearance(entry)}
      title={title}
      caption={detail}
      onPress={onPress}
    >
      <View style={layout.end}>
        <AppText variant="caption" style={{ textAlign: 'right' }}>
          {timeLabel}
        </AppText>
        {isExpanded !== undefined && (
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />
        )}
      </View>
    </ListRow>
  );
}
