import { useNavigation } from '@react-navigation/native';
import Button from '@/components/ui/Button';
import { getMonthOfDay } from '@/domain/app/dayRange';
import { formatMonthName } from '@/domain/app/formatTime';
import { useCurrentDay } from '@/hooks/app/useCurrentDay';
import { useMachineNames } from '@/hooks/fleet/useFleet';
import { useHasCosts } from '@/hooks/profit/useCosts';
import { useFleetProfit } from '@/hooks/profit/useFleetProfit';
import AddCostsCard from './AddCostsCard';
import FleetProfitTotals, { ProfitRowGroup } from './FleetProfitTotals';
import ProfitCard from './ProfitCard';
import ProfitRow from './ProfitRow';

const LEAST_PROFITABLE_ROW_COUNT = 3;

function MonthEstimate() {
  const navigation = useNavigation();
  const currentDay = useCurrentDay();
  const state = useFleetProfit('month');
  const rows = state.profit?.rows ?? [];
  const nextMachine = state.profit?.machinesWithoutCosts[0];
  return (
    <ProfitCard
      testID="fleet-profit"
      title={`Estimated profit · ${formatMonthName(getMonthOfDay(currentDay))}`}
      action={{ label: 'Rank all', onPress: () => navigation.navigate('ProfitRanking') }}
    >
      <FleetProfitTotals state={state}>
        {rows.length > 1 && (
          <ProfitRowGroup title="Least profitable">
            {rows.slice(0, LEAST_PROFITABLE_ROW_COUNT).map((row) => (
              <ProfitRow key={row.id} title={row.name} breakdown={row} machineId={row.id} />
            ))}
          </ProfitRowGroup>
        )}
      </FleetProfitTotals>
      {nextMachine && (
        <Button
          isCompact
          variant="inset"
          icon="add"
          label={`Add costs for ${nextMachine.name}`}
          onPress={() => navigation.navigate('Costs', { machineId: nextMachine.id })}
        />
      )}
    </ProfitCard>
  );
}

/** The fleet's estimated net for the month so far, by site, and its least profitable machines. */
export default function FleetProfitCard() {
  const machines = useMachineNames();
  const hasCosts = useHasCosts(machines);
  if (machines.length === 0) return null;
  if (hasCosts) return <MonthEstimate />;
  return (
    <AddCostsCard
      machineId={machines[0].id}
      message="See what you keep this month, and which machines pay for their power."
    />
  );
}
