import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import RemoveMachineButton from '@/components/machine/RemoveMachineButton';
import Card from '@/components/ui/Card';
import TextButton from '@/components/ui/TextButton';
import Touchable from '@/components/ui/Touchable';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import LockedMachineRow from './LockedMachineRow';
import { describeMachine, getMoveActionProps } from './machineAccessibility';
import MachineCard from './MachineCard';
import MachineRow from './MachineRow';

// Shorter than the grid's drag delay, so that releasing a dragged card is never a tap.
export const LONG_PRESS_DELAY_MS = 300;

/** @typedef {(machine: import('@/domain/fleet/fleet').FleetMachine, onLongPress: (machineId: string) => void) => import('react').ReactElement} RenderMachine */

/**
 * A machine in the fleet, as a card or a row. A tap opens it, or the paywall if it is locked.
 * @param {object} props
 * @param {import('@/domain/fleet/fleet').FleetMachine} props.machine
 * @param {boolean} props.isRow
 * @param {string} [props.note] An additional line of text.
 * @param {boolean} props.hasReliabilityDrop
 * @param {boolean} props.isMovable Whether the list is in the user's order, so that a move is visible.
 * @param {(machineId: string, offset: number) => void} props.onMove
 * @param {(machineId: string) => void} props.onLongPress
 */
function FleetItem({ machine, isRow, note, hasReliabilityDrop, isMovable, onMove, onLongPress }) {
  const navigation = useNavigation();
  const detailRoute = { name: 'MachineDetail', params: { machineId: machine.id } };
  const touchableProps = {
    'aria-label': describeMachine(machine, note),
    ...(isMovable && getMoveActionProps(machine.id, onMove)),
    delayLongPress: LONG_PRESS_DELAY_MS,
    onLongPress: () => onLongPress(machine.id),
  };

  if (machine.isLocked) {
    const Container = isRow ? View : Card;
    // The buttons are siblings, because a screen reader cannot reach one inside another.
    return (
      <Container style={[layout.row, styles.locked]}>
        <Touchable
          {...touchableProps}
          onPress={() => navigation.navigate('Paywall', { nextRoute: detailRoute })}
          style={layout.fill}
        >
          <LockedMachineRow machine={machine} />
        </Touchable>
        {machine.absentSince ? (
          <RemoveMachineButton
            machine={machine}
            ButtonComponent={TextButton}
            color="danger"
            style={styles.action}
          />
        ) : (
          <TextButton
            label="Set live"
            aria-label={`Set live: ${machine.name}`}
            onPress={() => onMove(machine.id, -Infinity)}
            style={styles.action}
          />
        )}
      </Container>
    );
  }
  const Content = isRow ? MachineRow : MachineCard;
  return (
    <Touchable
      {...touchableProps}
      onPress={() => navigation.navigate(detailRoute.name, detailRoute.params)}
      style={styles.live}
    >
      <Content machine={machine} note={note} hasReliabilityDrop={hasReliabilityDrop} />
    </Touchable>
  );
}

export default memo(FleetItem);

const styles = StyleSheet.create({
  live: { flexGrow: 1 },
  locked: { paddingVertical: 0, gap: 0 },
  action: { marginRight: -space.sm, maxWidth: '40%' },
});
