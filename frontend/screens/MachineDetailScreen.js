import RecentActivityCard from '@/components/activity/RecentActivityCard';
import MuteRow from '@/components/alerts/MuteRow';
import ListingCard from '@/components/attention/ListingCard';
import MachineProblems from '@/components/attention/MachineProblems';
import MachineEarningsCard from '@/components/earnings/MachineEarningsCard';
import FleetPending from '@/components/fleet/FleetPending';
import RefreshFailureBanner from '@/components/fleet/RefreshFailureBanner';
import GpuCard from '@/components/machine/GpuCard';
import HardwareCard from '@/components/machine/HardwareCard';
import NicknameRow from '@/components/machine/NicknameRow';
import { getStatusAppearance } from '@/components/machine/statusAppearance';
import UptimeCard from '@/components/uptime/UptimeCard';
import MarketContextCard from '@/components/market/MarketContextCard';
import LockedFeature from '@/components/premium/LockedFeature';
import MachineProfitCard from '@/components/profit/MachineProfitCard';
import Chip from '@/components/ui/Chip';
import Columns from '@/components/ui/Columns';
import EmptyState from '@/components/ui/EmptyState';
import RowGroup from '@/components/ui/RowGroup';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import { formatModelAndId } from '@/domain/fleet/fleet';
import { useFleetRefresh, useMachine } from '@/hooks/fleet/useFleet';
import { useIsPremium, useStoreValue } from '@/hooks/app/useRuntime';

function MachineSections({ machine }) {
  const isPremium = useIsPremium();
  return (
    <Columns>
      <>
        <GpuCard machine={machine} />
        <MachineProblems machine={machine} />
        <UptimeCard machineId={machine.id} />
        <MachineEarningsCard machine={machine} />
        {isPremium && <MachineProfitCard machine={machine} />}
      </>
      <>
        {isPremium && <MarketContextCard machine={machine} />}
        <HardwareCard machine={machine} />
        <ListingCard machine={machine} />
        {isPremium && <RecentActivityCard machine={machine} />}
        <RowGroup>
          <NicknameRow machine={machine} />
          {isPremium && <MuteRow machine={machine} />}
        </RowGroup>
      </>
    </Columns>
  );
}

function UnknownMachine() {
  if (!useStoreValue('fleet', (fleet) => fleet.machines !== null)) return <FleetPending />;
  return (
    <EmptyState
      icon="help"
      tone="neutral"
      title="Machine not found"
      message="Vast.ai does not list this machine for your key. Pull down to check again."
    />
  );
}

/** Everything about one machine. */
export default function MachineDetailScreen({ route }) {
  const machine = useMachine(route.params.machineId);
  const refresh = useFleetRefresh();
  return (
    <Screen refresh={refresh}>
      <ScreenHeader
        hasBackButton
        title={machine?.name ?? 'Machine'}
        subtitle={machine && formatModelAndId(machine)}
      >
        {machine?.isLocked === false && <Chip {...getStatusAppearance(machine.status)} />}
      </ScreenHeader>
      <RefreshFailureBanner />
      {!machine && <UnknownMachine />}
      {machine?.isLocked && (
        <LockedFeature
          title="This machine is locked"
          message="The free plan shows one live machine. Premium shows them all."
        />
      )}
      {/* A notification can switch the machine, and an open dialog must not follow. */}
      {machine?.isLocked === false && <MachineSections key={machine.id} machine={machine} />}
    </Screen>
  );
}
