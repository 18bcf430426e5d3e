import { useNavigation } from '@react-navigation/native';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import { formatMonthName } from '@/domain/app/formatTime';
import { useFleet } from '@/hooks/fleet/useFleet';
import MachineTable from './MachineTable';
import SectionPlaceholder from './SectionPlaceholder';

/**
 * This month's earnings by machine. A row opens its machine, unless that was deleted.
 * @param {Pick<ReturnType<typeof import('@/hooks/earnings/useEarningsDashboard').useEarningsDashboard>, 'month'>} props
 */
export default function ByMachineCard({ month: { value, error } }) {
  const navigation = useNavigation();
  const listedIds = new Set(useFleet()?.map((machine) => machine.id));
  const getPressHandler = (machineId) =>
    listedIds.has(machineId)
      ? () => navigation.navigate('MachineDetail', { machineId })
      : undefined;
  return (
    <Card>
      <AppText variant="overline" role="heading">
        {value ? `By machine · ${formatMonthName(value.month)}` : 'By machine'}
      </AppText>
      {!value && (
        <SectionPlaceholder
          error={error}
          failureText="This month’s earnings could not be loaded."
          height={160}
        />
      )}
      {value?.rows.length === 0 && (
        <AppText variant="caption">No machine has earned this month yet.</AppText>
      )}
      {value?.rows.length > 0 && <MachineTable table={value} getPressHandler={getPressHandler} />}
    </Card>
  );
}
