import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import EmptyState from '@/components/ui/EmptyState';
import { space } from '@/styles/tokens';
import EventSkeleton from './EventSkeleton';

/**
 * What Activity shows without events. `machineName` is that of the filter, if one is set.
 * @param {{ feed: import('@/hooks/activity/useEvents').EventFeed, machineName?: string, onOpenSettings: () => void }} props
 */
export default function ActivityEmptyState({ feed, machineName, onOpenSettings }) {
  if (feed.status === 'loading') {
    return (
      <Card style={{ marginTop: space.md }}>
        <EventSkeleton rowCount={5} />
      </Card>
    );
  }
  if (feed.status === 'notRegistered') {
    return (
      <EmptyState
        icon="notifications"
        title="Activity starts with alerts"
        message="Turn on any alert, and Rackyield keeps 90 days of rentals, stops and outages."
      >
        <Button label="Set up alerts" onPress={onOpenSettings} />
      </EmptyState>
    );
  }
  if (feed.status === 'failed') {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="warning"
        title="Activity did not load"
        message="Check your connection and try again."
      >
        <Button label="Retry" onPress={feed.refresh.run} isBusy={feed.refresh.isPending} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="time"
      title={machineName ? `No activity for ${machineName}` : 'No activity yet'}
      message="Rentals, stops, outages and health events show up here, and stay for 90 days."
    />
  );
}
