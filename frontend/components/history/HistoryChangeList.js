/** @import { HistoryChange } from '@/domain/history/historyChanges' */
import { useState } from 'react';
import AppText from '@/components/ui/AppText';
import ListRow from '@/components/ui/ListRow';
import RowGroup from '@/components/ui/RowGroup';
import TextButton from '@/components/ui/TextButton';
import { formatInterval } from '@/domain/history/historySeries';

const PAGE_SIZE = 8;
const APPEARANCES = {
  outage: { icon: 'cloud-offline', tone: 'danger' },
  price: { icon: 'pricetag', tone: 'neutral' },
};

/**
 * The outages and price changes of a history, newest first.
 * @param {{ axis: import('@rackyield/core').HistoryAxis, changes: HistoryChange[], onSelect: (change: HistoryChange) => void }} props
 */
export default function HistoryChangeList({ axis, changes, onSelect }) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const newestFirst = [...changes].sort((first, second) => second.startIndex - first.startIndex);
  return (
    <RowGroup>
      {changes.length === 0 && (
        <ListRow
          icon="checkmark"
          tone="accent"
          title="No outage or price change"
          caption="In the time that was checked"
        />
      )}
      {newestFirst.slice(0, visibleCount).map((change) => (
        <ListRow
          key={`${change.kind} ${change.startIndex}`}
          {...APPEARANCES[change.kind]}
          title={change.title}
          caption={change.detail}
          onPress={() => onSelect(change)}
        >
          <AppText variant="footnote" style={{ textAlign: 'right' }}>
            {formatInterval(axis, change.startIndex).replace(', ', '\n')}
          </AppText>
        </ListRow>
      ))}
      {changes.length > visibleCount && (
        <TextButton
          label="Show earlier"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}
