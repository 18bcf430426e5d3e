import Age from '@/components/ui/Age';
import { formatQuantity } from '@/domain/app/formatNumber';
import { useStoreValue } from '@/hooks/app/useRuntime';

/** The text under the Fleet title: how many machines run, on any plan, and the age of the data. */
export default function FleetSubtitle() {
  const { machines, runningCount, fetchedAt } = useStoreValue('fleet', (fleet) => fleet);
  const machineCount = machines?.length ?? 0;
  const counts = `${formatQuantity(runningCount)} of ${formatQuantity(machineCount)} running · `;
  return (
    <>
      {machineCount > 0 && counts}Updated <Age time={fetchedAt} />
    </>
  );
}
