import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import EarningsFailureBanner from '@/components/earnings/EarningsFailureBanner';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import ListHeading from '@/components/ui/ListHeading';
import ListRow from '@/components/ui/ListRow';
import ListScreen from '@/components/ui/ListScreen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { PROFIT_WINDOW_DAY_COUNT } from '@/domain/profit/profit';
import { useEarningsRefresh } from '@/hooks/earnings/useEarnings';
import { useFleetProfit } from '@/hooks/profit/useFleetProfit';
import FleetProfitTotals from './FleetProfitTotals';
import ProfitRow from './ProfitRow';

const PERIOD_OPTIONS = [
  { value: 'month', label: 'This month' },
  { value: 'week', label: `Last ${PROFIT_WINDOW_DAY_COUNT} days` },
];

// Rank 1 is the highest net in either order. Machines without costs follow, without a rank.
function listRankedRows(profit, isLowestFirst) {
  if (!profit) return [];
  const rows = profit.rows.map((row, index) => ({ ...row, rank: profit.rows.length - index }));
  return [...(isLowestFirst ? rows : rows.reverse()), ...profit.machinesWithoutCosts];
}

function RankingRow({ row }) {
  const navigation = useNavigation();
  if (row.rank)
    return <ProfitRow title={`${row.rank}. ${row.name}`} breakdown={row} machineId={row.id} />;
  return (
    <ListRow title={row.name} onPress={() => navigation.navigate('Costs', { machineId: row.id })}>
      <AppText variant="smallLabel" color="accent">
        Add costs
      </AppText>
    </ListRow>
  );
}

/** Every machine by its estimated profit in this month or the last seven complete days. */
export default function ProfitRanking() {
  const [periodName, setPeriodName] = useState('month');
  const [isLowestFirst, setIsLowestFirst] = useState(false);
  const state = useFleetProfit(periodName);
  const rows = listRankedRows(state.profit, isLowestFirst);
  const header = (
    <>
      <ScreenHeader
        hasBackButton
        title="Profit"
        subtitle="Estimated, after power and fixed costs"
      />
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={periodName}
        onChange={setPeriodName}
      />
      <EarningsFailureBanner error={state.error} fetchedAt={state.report?.fetchedAt} />
      <Card testID="ranking-totals">
        <FleetProfitTotals state={state} />
      </Card>
      {rows.length > 0 && (
        <ListHeading
          title={isLowestFirst ? 'Least profitable first' : 'Most profitable first'}
          action={
            rows.length > 1 && { label: 'Reverse', onPress: () => setIsLowestFirst(!isLowestFirst) }
          }
        />
      )}
    </>
  );
  return (
    <ListScreen
      header={header}
      rows={rows}
      getKey={({ id }) => id}
      renderRow={(row) => <RankingRow row={row} />}
      refresh={useEarningsRefresh()}
    />
  );
}
