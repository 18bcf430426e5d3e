import { View } from 'react-native';
import SkeletonBar from '@/components/ui/SkeletonBar';
import { layout } from '@/styles/layout';

/** Occupies the position of a `ProfitSummary` while its inputs load. */
export default function ProfitSkeleton() {
  return (
    <View accessible aria-label="Loading the profit estimate" style={layout.stack}>
      <SkeletonBar width="40%" height={30} />
      <SkeletonBar height={38} />
    </View>
  );
}
