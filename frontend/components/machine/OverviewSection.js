import RecentActivityCard from '@/components/activity/RecentActivityCard';
import ListingCard from '@/components/attention/ListingCard';
import MachineProblems from '@/components/attention/MachineProblems';
import RentalsCard from '@/components/rentals/RentalsCard';
import ReportsLink from '@/components/reports/ReportsLink';
import Columns from '@/components/ui/Columns';
import UptimeCard from '@/components/uptime/UptimeCard';
import { useIsPremium } from '@/hooks/app/useRuntime';
import { useContracts } from '@/hooks/rentals/useContracts';
import GpuCard from './GpuCard';
import HardwareCard from './HardwareCard';

/**
 * The present state of a machine.
 * @param {{ machine: import('@/domain/fleet/fleet').LiveMachine }} props
 */
export default function OverviewSection({ machine }) {
  const isPremium = useIsPremium();
  const contractsQuery = useContracts(machine);
  return (
    <Columns>
      <>
        <GpuCard machine={machine} contracts={contractsQuery.response?.contracts} />
        <MachineProblems machine={machine} />
        <RentalsCard machine={machine} query={contractsQuery} />
        <ListingCard machine={machine}>
          <ReportsLink machine={machine} />
        </ListingCard>
      </>
      <>
        <UptimeCard machineId={machine.id} />
        <HardwareCard machine={machine} />
        {isPremium && <RecentActivityCard machine={machine} />}
      </>
    </Columns>
  );
}
