import LockedFeature from '@/components/premium/LockedFeature';
import CostForm from '@/components/profit/CostForm';
import EmptyState from '@/components/ui/EmptyState';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import { formatGpuModel } from '@/domain/fleet/fleet';
import { useMachine } from '@/hooks/fleet/useFleet';
import { useIsPremium } from '@/hooks/app/useRuntime';

/** The inputs of one machine's profit estimate. */
export default function CostsScreen({ route }) {
  const machine = useMachine(route.params.machineId);
  const isPremium = useIsPremium();
  return (
    <Screen isNarrow>
      <ScreenHeader
        hasBackButton
        title="Costs"
        subtitle={machine && `${machine.name} · ${formatGpuModel(machine)}`}
      />
      {!isPremium && (
        <LockedFeature
          title="See profit after electricity"
          message="Premium estimates what each machine earns after power and fixed costs. Costs you already saved are kept."
        />
      )}
      {isPremium && machine && <CostForm key={machine.id} machine={machine} />}
      {isPremium && !machine && (
        <EmptyState
          icon="help"
          tone="neutral"
          title="Machine not found"
          message="Vast.ai no longer lists this machine for your key. Go back to choose another."
        />
      )}
    </Screen>
  );
}
