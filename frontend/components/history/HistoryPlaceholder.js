import { useNavigation } from '@react-navigation/native';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import EmptyState from '@/components/ui/EmptyState';
import SkeletonBar from '@/components/ui/SkeletonBar';

/**
 * What History shows in place of its charts.
 * @param {{ query: ReturnType<typeof import('@/hooks/history/useServerHistory').useServerHistory> }} props
 */
export default function HistoryPlaceholder({ query: { isRegistered, history, hasFailed, retry } }) {
  const navigation = useNavigation();
  const openAlertSettings = () =>
    navigation.popTo('Tabs', { screen: 'Alerts', params: { segment: 'settings' } });

  if (!isRegistered) {
    return (
      <EmptyState
        icon="analytics"
        title="History starts with alerts"
        message="Turn on any alert, and Rackyield records rentals, reliability, temperature and price every 5 minutes, for up to two years. There is nothing to install."
      >
        <Button label="Set up alerts" onPress={openAlertSettings} />
      </EmptyState>
    );
  }
  if (history) {
    return (
      <EmptyState
        icon="time"
        title="Nothing recorded in this period"
        message="Rackyield records this machine every 5 minutes while alerts are on. The charts fill in from the first check."
      />
    );
  }
  if (hasFailed) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="warning"
        title="History did not load"
        message="Check your connection and try again."
      >
        <Button label="Retry" {...retry} />
      </EmptyState>
    );
  }
  return [0, 1, 2].map((index) => (
    <Card key={index} accessible aria-busy aria-label="Loading history">
      <SkeletonBar width={110} />
      <SkeletonBar height={108} />
    </Card>
  ));
}
