import { StyleSheet, View } from 'react-native';
import SkeletonBar from '@/components/ui/SkeletonBar';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

/**
 * Grey rows in the position of events that are loading.
 * @param {{ rowCount: number }} props
 */
export default function EventSkeleton({ rowCount }) {
  return (
    <View accessible role="progressbar" aria-label="Loading activity" style={styles.rows}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={layout.row}>
          <SkeletonBar width={34} height={34} />
          <View style={[layout.fill, styles.lines]}>
            <SkeletonBar width="60%" />
            <SkeletonBar width="40%" height={10} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: space.xl }, lines: { gap: space.sm } });
