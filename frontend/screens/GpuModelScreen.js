import OccupancyText from '@/components/machine/OccupancyText';
import Figure from '@/components/ui/Figure';
import Icon from '@/components/ui/Icon';
import ListRow from '@/components/ui/ListRow';
import ListScreen from '@/components/ui/ListScreen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import { formatCount } from '@/domain/app/formatNumber';
import { formatAskingRange } from '@/domain/market/pricing';
import { useFleet, useFleetRefresh } from '@/hooks/fleet/useFleet';

/** The machines of one GPU model, with their asking prices. */
export default function GpuModelScreen({ navigation, route: { params } }) {
  const refresh = useFleetRefresh();
  const machines = (useFleet() ?? []).filter(
    ({ gpuName, isLocked }) => gpuName === params.gpuName && !isLocked,
  );
  const subtitle = formatCount(machines.length, 'machine');
  return (
    <ListScreen
      refresh={refresh}
      header={<ScreenHeader hasBackButton title={params.gpuName} subtitle={subtitle} />}
      rows={machines}
      getKey={({ id }) => id}
      renderRow={(machine) => (
        <ListRow
          title={machine.name}
          caption={<OccupancyText machine={machine} />}
          onPress={() => navigation.navigate('MachineDetail', { machineId: machine.id })}
        >
          <Figure value={formatAskingRange([machine])} unit="/h" />
          <Icon name="chevron-forward" size={18} />
        </ListRow>
      )}
    />
  );
}
