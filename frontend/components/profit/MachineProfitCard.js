import { useCosts } from '@/hooks/profit/useCosts';
import { useDailyProfit } from '@/hooks/profit/useDailyProfit';
import AddCostsCard from './AddCostsCard';
import DailyProfitCard from './DailyProfitCard';
import PaybackCard from './PaybackCard';

function Estimates({ machine, costs }) {
  const state = useDailyProfit(machine, costs);
  return (
    <>
      <DailyProfitCard machineId={machine.id} costs={costs} state={state} />
      <PaybackCard machine={machine} costs={costs} dailyProfitState={state} />
    </>
  );
}

/**
 * A machine's profit per day and its payback, or the invitation to enter its costs.
 * @param {{ machine: import('@/domain/fleet/fleet').LiveMachine }} props
 */
export default function MachineProfitCard({ machine }) {
  const costs = useCosts(machine.id);
  if (costs !== null) return <Estimates machine={machine} costs={costs} />;
  return (
    <AddCostsCard
      machineId={machine.id}
      message="See whether this machine pays for its power, and when it pays for itself."
    />
  );
}
