import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Columns from '@/components/ui/Columns';
import EmptyState from '@/components/ui/EmptyState';
import SkeletonBar from '@/components/ui/SkeletonBar';
import { useFleetFailure, useFleetRefresh } from '@/hooks/fleet/useFleet';
import { layout } from '@/styles/layout';

function SkeletonCard() {
  return (
    <Card>
      <View style={layout.spread}>
        <SkeletonBar width="40%" height={20} />
        <SkeletonBar width="22%" height={20} />
      </View>
      <SkeletonBar width="55%" />
      <SkeletonBar height={42} />
      <SkeletonBar height={32} />
      <SkeletonBar width="70%" />
    </Card>
  );
}

/** What shows before the first machine list: a skeleton, or why the request failed. */
export default function FleetPending() {
  const navigation = useNavigation();
  const failure = useFleetFailure();
  const refresh = useFleetRefresh();
  if (failure) {
    return (
      <EmptyState
        icon={failure.icon}
        tone="warning"
        title={failure.title}
        message={failure.message}
      >
        {failure.needsNewKey ? (
          <Button label="Replace key" onPress={() => navigation.navigate('ReplaceKey')} />
        ) : (
          <Button label="Retry" onPress={refresh.run} isBusy={refresh.isPending} />
        )}
      </EmptyState>
    );
  }
  return (
    <View accessible role="progressbar" aria-label="Loading your machines">
      <Columns>
        <SkeletonCard />
        <SkeletonCard />
      </Columns>
    </View>
  );
}
