import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import Card from '@/components/ui/Card';
import Touchable from '@/components/ui/Touchable';
import LockedMachineRow from './LockedMachineRow';
import { describeMachine, getMoveActionProps } from './machineAccessibility';
import MachineCard from './MachineCard';
import MachineRow from './MachineRow';
import SearchResultRow from './SearchResultRow';

// Shorter than the grid's drag delay, so that releasing a dragged card is never a tap.
export const LONG_PRESS_DELAY_MS = 300;

/** @typedef {'card' | 'compactRow' | 'searchResult'} FleetItemVariant */

const CONTENT_BY_VARIANT = {
  card: MachineCard,
  compactRow: MachineRow,
  searchResult: SearchResultRow,
};

function LockedContent({ machine, variant }) {
  const row = <LockedMachineRow machine={machine} />;
  return variant === 'card' ? <Card style={{ paddingVertical: 0 }}>{row}</Card> : row;
}

/**
 * A machine in the fleet, as a card or a row. A tap opens it, or the paywall if it is locked.
 * @param {object} props
 * @param {import('@/domain/fleet/fleet').FleetMachine} props.machine
 * @param {FleetItemVariant} [props.variant]
 * @param {(machineId: string, offset: number) => void} props.onMove
 * @param {(machineId: string) => void} props.onLongPress
 */
function FleetItem({ machine, variant = 'card', onMove, onLongPress }) {
  const navigation = useNavigation();
  const LiveContent = CONTENT_BY_VARIANT[variant];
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
      {machine.isLocked ? (
        <LockedContent machine={machine} variant={variant} />
      ) : (
        <LiveContent machine={machine} />
      )}
    </Touchable>
  );
}

export default memo(FleetItem);
