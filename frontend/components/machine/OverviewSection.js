import RecentActivityCard from '@/components/activity/RecentActivityCard';
import ListingCard from '@/components/attention/ListingCard';
import MachineProblems from '@/components/attention/MachineProblems';
import Columns from '@/components/ui/Columns';
import UptimeCard from '@/components/uptime/UptimeCard';
import { useIsPremium } from '@/hooks/app/useRuntime';
import GpuCard from './GpuCard';
import HardwareCard from './HardwareCard';

/**
 * The present state of a machine.
 * @param {{ machine: import('@/domain/fleet/fleet').LiveMachine }} props
 */
export default function OverviewSection({ machine }) {
  const isPremium = useIsPremium();
  return (
    <Columns>
      <>
        <GpuCard machine={machine} />
        <MachineProblems machine={machine} />
        <ListingCard machine={machine} />
      </>
      <>
        <UptimeCard machineId={machine.id} />
        <HardwareCard machine={machine} />
        {isPremium && <RecentActivityCard machine={machine} />}
      </>
    </Columns>
  );
}
