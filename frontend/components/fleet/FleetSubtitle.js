import Age from '@/components/ui/Age';
import { formatQuantity } from '@/domain/app/formatNumber';
import { useStoreValue } from '@/hooks/app/useRuntime';

/**
 * The text under the Fleet title: how many machines run, and the age of the data.
 * @param {{ machineCount: number, liveCount: number, runningCount: number }} props
 */
export default function FleetSubtitle({ machineCount, liveCount, runningCount }) {
  const fetchedAt = useStoreValue('fleet', (fleet) => fleet.fetchedAt);
  const total = formatQuantity(machineCount);
  const counts = machineCount > 0 ? `${formatQuantity(runningCount)} of ${total} running · ` : '';
  return (
    <>
      {liveCount < machineCount
        ? `Free plan · ${liveCount} of ${total} live · `
        : `${counts}Updated `}
      <Age time={fetchedAt} />
    </>
  );
}
