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
 * The outages and price changes of a history, newest first. A row moves the cursor to its start.
 * @param {{ plot: import('./HistoryChartCard').HistoryPlot, changes: import('@/domain/history/historyChanges').HistoryChange[] }} props
 */
export default function HistoryChangeList({ plot: { history, cursor }, changes }) {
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
      {newestFirst.slice(0, visibleCount).map(({ kind, startIndex, title, detail }) => (
        <ListRow
          key={`${kind} ${startIndex}`}
          {...APPEARANCES[kind]}
          title={title}
          caption={detail}
          onPress={() => cursor.setState({ index: startIndex })}
        >
          <AppText variant="footnote" style={{ textAlign: 'right' }}>
            {formatInterval(history, startIndex).replace(', ', '\n')}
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
