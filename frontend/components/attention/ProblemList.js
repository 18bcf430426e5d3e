import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet, View } from 'react-native';
import MuteButton from '@/components/alerts/MuteButton';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import PullToRefresh from '@/components/ui/PullToRefresh';
import { getProblemKey } from '@/domain/attention/problems';
import { useMachine } from '@/hooks/fleet/useFleet';
import { useProblemRefresh } from '@/hooks/attention/useProblems';
import { useScreenLayout } from '@/hooks/ui/useScreenLayout';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import CoverageNotice from './CoverageNotice';
import ProblemCard from './ProblemCard';

const CELL_INSET = space.md / 2;

function ProblemItem({ problem }) {
  const navigation = useNavigation();
  const machine = useMachine(problem.machineId);
  return (
    <ProblemCard problem={problem} machine={machine} style={styles.card}>
      <View style={styles.buttons}>
        <MuteButton machine={machine} style={styles.button} />
        <Button
          variant="inset"
          label="Open machine"
          accessibilityHint={`Shows ${machine.name}`}
          isCompact
          onPress={() => navigation.navigate('MachineDetail', { machineId: machine.id })}
          style={styles.button}
        />
      </View>
    </ProblemCard>
  );
}

function ListFooter({ hasEstimate }) {
  return (
    <View style={layout.stack}>
      <CoverageNotice />
      {hasEstimate && (
        <AppText variant="footnote" isCentered>
          Estimates are a machine’s average per day, or for an idle one, a full day at its price. A
          machine with several problems counts once in the total.
        </AppText>
      )}
    </View>
  );
}

/**
 * The virtualised list of problems.
 * @param {{ problems: import('@/domain/attention/problems').RankedProblem[], header: import('react').ReactElement }} props
 */
export default function ProblemList({ problems, header }) {
  const { contentPadding, columnCount } = useScreenLayout();
  const refresh = useProblemRefresh();
  const cellStyle = { width: `${100 / columnCount}%`, paddingHorizontal: CELL_INSET };
  return (
    <FlatList
      // FlatList cannot change its column count in place.
      key={columnCount}
      data={problems}
      keyExtractor={getProblemKey}
      renderItem={({ item }) => (
        <View style={columnCount > 1 && cellStyle}>
          <ProblemItem problem={item} />
        </View>
      )}
      numColumns={columnCount}
      columnWrapperStyle={columnCount > 1 ? styles.columns : undefined}
      windowSize={5}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <EmptyState
          icon="checkmark-circle"
          title="Nothing needs attention"
          message="A machine that goes offline, runs hot or stops earning shows up here."
        />
      }
      ListFooterComponent={
        <ListFooter hasEstimate={problems.some((problem) => problem.dailyRiskDollars > 0)} />
      }
      contentContainerStyle={[styles.content, contentPadding]}
      refreshControl={<PullToRefresh refresh={refresh} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: { marginBottom: space.md },
  columns: { marginHorizontal: -CELL_INSET },
  card: { flexGrow: 1, marginBottom: space.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
