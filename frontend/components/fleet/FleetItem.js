import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import Card from '@/components/ui/Card';
import Touchable from '@/components/ui/Touchable';
import LockedMachineRow from './LockedMachineRow';
import { describeMachine, getMoveActionProps } from './machineAccessibility';
import MachineCard from './MachineCard';
import MachineRow from './MachineRow';

// Shorter than the grid's drag delay, so that releasing a dragged card is never a tap.
export const LONG_PRESS_DELAY_MS = 300;

function FleetItemContent({ machine, isCompact }) {
  if (!machine.isLocked) {
    return isCompact ? <MachineRow machine={machine} /> : <MachineCard machine={machine} />;
  }
  const row = <LockedMachineRow machine={machine} />;
  return isCompact ? row : <Card style={{ paddingVertical: 0 }}>{row}</Card>;
}

/**
 * A machine in the fleet, as a card or a row. A tap opens it, or the paywall if it is locked.
 * @param {object} props
 * @param {import('@/domain/fleet').FleetMachine} props.machine
 * @param {boolean} [props.isCompact]
 * @param {(machineId: string, offset: number) => void} props.onMove
 * @param {(machineId: string) => void} props.onLongPress
 */
function FleetItem({ machine, isCompact = false, onMove, onLongPress }) {
  const navigation = useNavigation();
  const detailRoute = { name: 'MachineDetail', params: { machineId: machine.id } };

  function openMachine() {
    if (machine.isLocked) navigation.navigate('Paywall', { nextRoute: detailRoute });
    else navigation.navigate(detailRoute.name, detailRoute.params);
  }

  return (
    <Touchable
      aria-label={describeMachine(machine)}
      {...getMoveActionProps(machine.id, onMove)}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={() => onLongPress(machine.id)}
      onPress={openMachine}
      style={{ flexGrow: 1 }}
    >
      <FleetItemContent machine={machine} isCompact={isCompact} />
    </Touchable>
  );
}

export default memo(FleetItem);
